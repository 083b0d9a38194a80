import { getRoleColumns } from '../../analysis/charts/chartConfig';
import { toColumnOption } from '../../data/columnTypes';
import CardGrid from '../CardGrid';
import SelectField from '../SelectField';

const RoleField = ({ role, config, columns, onChange }) => {
  const options = columns.filter(({ type }) => role.accepts.includes(type)).map(toColumnOption);
  const columnIds = getRoleColumns(role, config, columns).map(({ id }) => id);
  const noneOption = { value: null, label: role.noneLabel ?? 'None', icon: 'remove-outline' };

  if (role.maxCount > 1) {
    return (
      <SelectField
        label={role.label}
        options={options}
        value={columnIds}
        maxCount={role.maxCount}
        onChange={onChange}
      />
    );
  }
  return (
    <SelectField
      label={role.label}
      options={role.isOptional ? [noneOption, ...options] : options}
      value={columnIds[0] ?? null}
      onChange={(columnId) => onChange(role.maxCount ? [columnId].filter(Boolean) : columnId)}
    />
  );
};

/** One column picker for each role of `definition`. */
const ChartRoleFields = ({ definition, config, columns, onChange }) => (
  <CardGrid>
    {definition.roles
      .filter((role) => !role.isHidden)
      .map((role) => (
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
