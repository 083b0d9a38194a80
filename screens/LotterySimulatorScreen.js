import { useState } from 'react';

import { parseSimulationForm, toSimulationForm } from '../analysis/lottery/forms';
import Card from '../components/Card';
import IconButton from '../components/IconButton';
import CopySeedButton from '../components/lottery/CopySeedButton';
import FormFooter from '../components/lottery/FormFooter';
import GameFields from '../components/lottery/GameFields';
import RunHistorySheet from '../components/lottery/RunHistorySheet';
import Screen from '../components/Screen';
import ScrollContent from '../components/ScrollContent';
import TextField from '../components/TextField';
import { LOTTERY_PRESETS } from '../data/lotteryPresets';
import { useServices } from '../hooks/contexts';
import { useTask } from '../hooks/useTask';

const DEFAULT_DRAW_COUNT = 1000;

const LotterySimulatorScreen = ({ navigation }) => {
  const { lottery } = useServices();
  const task = useTask();
  const [isHistoryOpen, setIsHistoryOpen] = useState(false);
  const [form, setForm] = useState(() =>
    toSimulationForm({
      game: LOTTERY_PRESETS[0].game,
      drawCount: DEFAULT_DRAW_COUNT,
      seed: lottery.createSeed(),
    }),
  );
  const { simulation, errors } = parseSimulationForm(form);
  const changeForm = (fields) => setForm({ ...form, ...fields });

  const startRun = (run) =>
    task.run(async () => navigation.navigate('SimulationRun', { runId: await lottery.recordRun(run) }));

  function handleRepeat(run) {
    setIsHistoryOpen(false);
    setForm(toSimulationForm(run));
    startRun(run);
  }

  const seedButtons = (
    <>
      <CopySeedButton seed={form.seed.trim()} />
      <IconButton
        icon="shuffle"
        size={22}
        label="New seed"
        onPress={() => changeForm({ seed: lottery.createSeed() })}
      />
    </>
  );
  const footer = (
    <FormFooter
      label="Run"
      icon="play"
      isValid={simulation !== null}
      task={task}
      onPress={() => startRun(simulation)}
    />
  );

  return (
    <Screen
      title="Lottery simulator"
      actions={<IconButton icon="time-outline" label="History" onPress={() => setIsHistoryOpen(true)} />}
      footer={footer}
    >
      <ScrollContent>
        <Card>
          <TextField
            label="Number of draws"
            error={errors.drawCount}
            value={form.drawCount}
            onChangeText={(drawCount) => changeForm({ drawCount })}
            keyboardType="number-pad"
            selectTextOnFocus
          />
          <TextField
            label="Seed"
            hint="The same seed always gives the same draws."
            error={errors.seed}
            value={form.seed}
            onChangeText={(seed) => changeForm({ seed })}
            autoCapitalize="none"
            autoCorrect={false}
            trailing={seedButtons}
          />
        </Card>
        <GameFields form={form} onChange={changeForm} />
      </ScrollContent>
      {isHistoryOpen && <RunHistorySheet onRepeat={handleRepeat} onClose={() => setIsHistoryOpen(false)} />}
    </Screen>
  );
};

export default LotterySimulatorScreen;
