import { getRoleColumns, listUnusableColumnIds } from '../../analysis/charts/chartConfig';
import { toColumnOption } from '../../data/columnTypes';
import CardGrid from '../CardGrid';
import SelectField from '../SelectField';

// Listed so that the user can untick it.
function createUnusableOption(columnId, columns) {
  const name = columns.find(({ id }) => id === columnId)?.name ?? 'A removed column';
  return { value: columnId, label: name, description: 'Cannot be drawn', icon: 'alert-circle-outline' };
}

const RoleField = ({ role, config, columns, onChange }) => {
  const options = columns.filter(({ type }) => role.accepts.includes(type)).map(toColumnOption);
  const columnIds = getRoleColumns(role, config, columns).map(({ id }) => id);
  const unusableIds = listUnusableColumnIds(role, config, columns);
  const noneOption = { value: null, label: role.noneLabel ?? 'None', icon: 'remove-outline' };

  if (role.maxCount > 1) {
    return (
      <SelectField
        label={role.label}
        options={[...options, ...unusableIds.map((columnId) => createUnusableOption(columnId, columns))]}
        value={[...columnIds, ...unusableIds]}
        maxCount={role.maxCount}
        onChange={onChange}
      />
    );
  }
  return (
    <SelectField
      label={role.label}
      options={role.isOptional ? [noneOption, ...options] : options}
      value={columnIds[0] ?? unusableIds[0] ?? null}
      onChange={(columnId) => onChange(role.maxCount ? [columnId].filter(Boolean) : columnId)}
    />
  );
};

/** One column picker for each role of `definition`. */
const ChartRoleFields = ({ definition, config, columns, onChange }) => (
  <CardGrid>
    {definition.roles.map((role) => (
      <RoleField
        key={role.key}
        role={role}
        config={config}
        columns={columns}
        onChange={(value) => onChange({ [role.key]: value })}
      />
    ))}
  </CardGrid>
);

export default ChartRoleFields;
