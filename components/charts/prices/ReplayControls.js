import Slider from '@react-native-community/slider';
import { View } from 'react-native';

import { createThemedStyles, useTheme } from '../../../theme';
import { MIN_TARGET_SIZE } from '../../../theme/tokens';
import Button from '../../Button';
import IconButton from '../../IconButton';
import SegmentedControl from '../../SegmentedControl';

const SPEED_OPTIONS = [1, 5, 20].map((value) => ({ value, label: `${value}×` }));
// The slider builds an array of its steps on each render, so their number must not follow the history.
const MAX_STEP_COUNT = 300;

/** Seek, play, restart and speed for `replay` from `useReplay`. */
const ReplayControls = ({ replay }) => {
  const styles = useStyles();
  const { colors } = useTheme();
  const { index, lastIndex, isPlaying } = replay;
  const stepCount = Math.min(MAX_STEP_COUNT, lastIndex);
  return (
    <View style={styles.controls}>
      <View style={styles.row}>
        <IconButton
          icon={isPlaying ? 'pause' : 'play'}
          label={isPlaying ? 'Pause' : 'Play'}
          color="onPrimary"
          onPress={isPlaying ? replay.pause : replay.play}
          style={styles.play}
        />
        <Slider
          accessibilityLabel="Replay position"
          maximumValue={stepCount}
          step={1}
          tapToSeek
          value={Math.round((index / lastIndex) * stepCount)}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.primary}
          onSlidingStart={replay.pause}
          onValueChange={(step) => replay.seek(Math.round((step / stepCount) * lastIndex))}
          style={styles.slider}
        />
      </View>
      <View style={styles.row}>
        <Button
          icon="play-skip-back"
          label="Restart"
          variant="secondary"
          isCompact
          onPress={replay.restart}
        />
        <View style={styles.speed}>
          <SegmentedControl
            label="Speed"
            options={SPEED_OPTIONS}
            value={replay.speed}
            onChange={replay.setSpeed}
          />
        </View>
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  controls: { gap: spacing.sm },
  slider: { flex: 1, height: MIN_TARGET_SIZE },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  play: { width: 48, height: 48, borderRadius: 24, backgroundColor: colors.primary },
  speed: { flex: 1 },
}));

export default ReplayControls;
