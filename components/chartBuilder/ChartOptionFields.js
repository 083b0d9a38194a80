import { View } from 'react-native';

import { applyOptionDefaults } from '../../analysis/charts/chartConfig';
import { MAX_NAME_LENGTH } from '../../utils/limits';
import AppText from '../AppText';
import CardGrid from '../CardGrid';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import SwitchRow from '../SwitchRow';
import TextField from '../TextField';

const MAX_UNIT_LENGTH = 12;

const OptionField = ({ option, value, onChange }) => {
  if (!option.choices)
    return (
      <SwitchRow label={option.label} description={option.description} value={value} onChange={onChange} />
    );
  return (
    <View>
      <AppText variant="label">{option.label}</AppText>
      <ChipRow>
        {option.choices.map((choice) => (
          <Chip
            key={String(choice.value)}
            label={choice.label}
            isSelected={choice.value === value}
            onPress={() => onChange(choice.value)}
          />
        ))}
      </ChipRow>
    </View>
  );
};

/** The options of `definition` that apply to `config`, then the title and the unit. */
const ChartOptionFields = ({ definition, config: partialConfig, columns, defaultTitle, onChange }) => {
  const config = applyOptionDefaults(definition, partialConfig);
  return (
    <>
      {definition.options
        .filter((option) => option.isAvailable?.({ config, columns }) ?? true)
        .map((option) => (
          <OptionField
            key={option.key}
            option={option}
            value={config[option.key]}
            onChange={(value) => onChange({ [option.key]: value })}
          />
        ))}
      <CardGrid columnCount={definition.hasUnit === false ? 1 : 2}>
        <TextField
          label="Title"
          value={config.title ?? ''}
          placeholder={defaultTitle}
          maxLength={MAX_NAME_LENGTH}
          returnKeyType="done"
          onChangeText={(title) => onChange({ title })}
        />
        {definition.hasUnit !== false && (
          <TextField
            label="Unit"
            value={config.unit ?? ''}
            placeholder="$, kg, °C"
            maxLength={MAX_UNIT_LENGTH}
            autoCapitalize="none"
            returnKeyType="done"
            onChangeText={(unit) => onChange({ unit })}
          />
        )}
      </CardGrid>
    </>
  );
};

export default ChartOptionFields;
