import { useEffect, useState } from 'react';

import { parseConfigForm, toConfigForm } from '../analysis/lottery/forms';
import { MAX_BONUS_PICK, MAX_MAIN_PICK } from '../analysis/lottery/game';
import { toColumnOption } from '../data/columnTypes';
import { useServices } from '../hooks/contexts';
import { useTask } from '../hooks/useTask';
import Button from '../components/Button';
import Card from '../components/Card';
import DiscardGuard from '../components/DiscardGuard';
import Screen from '../components/Screen';
import ScrollContent from '../components/ScrollContent';
import Section from '../components/Section';
import SelectField from '../components/SelectField';
import SwitchRow from '../components/SwitchRow';
import FormFooter from '../components/lottery/FormFooter';
import GameFields from '../components/lottery/GameFields';

const NO_DATE_OPTION = { value: null, label: 'None' };

/** Edits and saves the columns and pools in the `config` of `dataset`. */
const LotterySettingsScreen = ({ navigation, route }) => {
  const { dataset, config } = route.params;
  const { lottery } = useServices();
  const task = useTask();
  const [initialForm] = useState(() => toConfigForm(config));
  const [form, setForm] = useState(initialForm);
  const [isFinished, setIsFinished] = useState(false);
  const { config: changedConfig, errors } = parseConfigForm(form, config);
  const changeForm = (fields) => setForm({ ...form, ...fields });

  // Going back waits for the render that turns the discard guard off.
  useEffect(() => {
    if (isFinished) navigation.goBack();
  }, [isFinished, navigation]);

  const finishWith = (saveChange) =>
    task.run(async () => {
      await saveChange();
      setIsFinished(true);
    });

  const listOptions = (excludedIds) =>
    dataset.columns.filter(({ id }) => !excludedIds.includes(id)).map(toColumnOption);
  const dateOptions = dataset.columns.filter(({ type }) => type === 'date').map(toColumnOption);
  const hasBonus = form.bonusMode !== 'none';

  const footer = (
    <FormFooter
      label="Apply"
      isValid={changedConfig !== null}
      task={task}
      onPress={() => finishWith(() => lottery.saveConfig(dataset.id, changedConfig))}
    />
  );

  return (
    <Screen title="Columns and pools" subtitle={dataset.name} footer={footer}>
      <ScrollContent>
        <Section title="Columns">
          <Card>
            <SelectField
              label="Number columns"
              hint="One column for each ball, or one that holds them all."
              error={errors.numberColumnIds}
              options={listOptions(hasBonus ? form.bonusColumnIds : [])}
              value={form.numberColumnIds}
              maxCount={MAX_MAIN_PICK + MAX_BONUS_PICK}
              onChange={(numberColumnIds) => changeForm({ numberColumnIds })}
            />
            {hasBonus && (
              <SelectField
                label="Bonus columns"
                placeholder="After the main numbers"
                options={listOptions(form.numberColumnIds)}
                value={form.bonusColumnIds}
                maxCount={MAX_BONUS_PICK}
                onChange={(bonusColumnIds) => changeForm({ bonusColumnIds })}
              />
            )}
            <SelectField
              label="Date column"
              options={[NO_DATE_OPTION, ...dateOptions]}
              value={form.dateColumnId}
              onChange={(dateColumnId) => changeForm({ dateColumnId })}
            />
            {form.dateColumnId === null && (
              <SwitchRow
                label="Newest draw is first"
                description="Gaps are counted from the newest draw"
                value={form.isNewestFirst}
                onChange={(isNewestFirst) => changeForm({ isNewestFirst })}
              />
            )}
          </Card>
        </Section>
        <GameFields form={form} onChange={changeForm} />
        <Button
          label="Detect from the data"
          icon="sparkles-outline"
          variant="plain"
          onPress={() => finishWith(() => lottery.resetConfig(dataset.id))}
        />
      </ScrollContent>
      <DiscardGuard hasChanges={!isFinished && JSON.stringify(form) !== JSON.stringify(initialForm)} />
    </Screen>
  );
};

export default LotterySettingsScreen;
