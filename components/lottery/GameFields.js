import { StyleSheet, View } from 'react-native';

import { parseGameForm, toGameForm } from '../../analysis/lottery/forms';
import { findPreset } from '../../analysis/lottery/game';
import { formatOdds, getJackpotOdds } from '../../analysis/lottery/odds';
import { LOTTERY_PRESETS } from '../../data/lotteryPresets';
import { spacing } from '../../theme/tokens';
import AlertText from '../AlertText';
import AppText from '../AppText';
import Card from '../Card';
import Chip from '../Chip';
import ChipRow from '../ChipRow';
import Section from '../Section';
import SegmentedControl from '../SegmentedControl';
import SwitchRow from '../SwitchRow';
import TextField from '../TextField';

const BONUS_MODES = [
  { value: 'none', label: 'None' },
  { value: 'ownPool', label: 'Own pool' },
  { value: 'mainPool', label: 'Main pool' },
];
const FIELD_LABELS = { Pick: 'Pick', Min: 'Lowest', Max: 'Highest' };

/** The presets and the pools of a game `form`. `onChange` receives the fields that changed. */
const GameFields = ({ form, onChange }) => {
  const { game, errors } = parseGameForm(form);
  const selectedPreset = game && findPreset(game);

  const renderError = (message) => <AlertText key={message} message={message} />;

  // A third of the width is too narrow for a message, so the messages go below the row.
  function renderPoolFields(poolKey, poolName, suffixes) {
    const messages = new Set(suffixes.flatMap((suffix) => errors[poolKey + suffix] ?? []));
    return (
      <View style={styles.pool}>
        <View style={styles.fields}>
          {suffixes.map((suffix) => (
            <View key={suffix} style={styles.field}>
              <TextField
                label={FIELD_LABELS[suffix]}
                aria-label={`${FIELD_LABELS[suffix]}, ${poolName}`}
                value={form[poolKey + suffix]}
                onChangeText={(text) => onChange({ [poolKey + suffix]: text })}
                isInvalid={Boolean(errors[poolKey + suffix])}
                keyboardType="number-pad"
                maxLength={4}
                selectTextOnFocus
              />
            </View>
          ))}
        </View>
        {[...messages].map(renderError)}
      </View>
    );
  }

  return (
    <Section
      title="Lottery"
      description={
        game ? `Jackpot odds ${formatOdds(getJackpotOdds(game))}` : 'Choose a lottery, or correct the pools.'
      }
    >
      <ChipRow isWrapped>
        {LOTTERY_PRESETS.map((preset) => (
          <Chip
            key={preset.name}
            label={preset.name}
            isSelected={preset === selectedPreset}
            onPress={() => onChange(toGameForm(preset.game))}
          />
        ))}
      </ChipRow>
      <Card>
        <AppText variant="subtitle" role="heading">
          Main numbers
        </AppText>
        {renderPoolFields('main', 'main numbers', ['Pick', 'Min', 'Max'])}
        <SwitchRow
          label="Numbers can repeat"
          description="As in digit games such as Pick 3"
          value={form.allowsRepeats}
          onChange={(allowsRepeats) => onChange({ allowsRepeats })}
        />
        <AppText variant="subtitle" role="heading">
          Bonus
        </AppText>
        <SegmentedControl
          label="Bonus"
          options={BONUS_MODES}
          value={form.bonusMode}
          onChange={(bonusMode) => onChange({ bonusMode })}
        />
        {errors.bonusMode && renderError(errors.bonusMode)}
        {form.bonusMode === 'ownPool' && renderPoolFields('bonus', 'bonus', ['Pick', 'Min', 'Max'])}
        {form.bonusMode === 'mainPool' && renderPoolFields('bonus', 'bonus', ['Pick'])}
      </Card>
    </Section>
  );
};

const styles = StyleSheet.create({
  pool: { gap: 6 },
  fields: { flexDirection: 'row', gap: spacing.sm },
  field: { flex: 1 },
});

export default GameFields;
