import { StyleSheet, View } from 'react-native';

import Icon from '../Icon';
import Ball from './Ball';

const GAP = 4;
const PLUS_SIZE = 14;
const MIN_BALL_SIZE = 26;

/** The balls of a `draw` of `game`, as large as fits on one line of `width`, up to `maxSize`. */
const BallRow = ({ game, draw, width, maxSize, mainTone = 'main', plusColor = 'secondaryText' }) => {
  const spacingWidth = (draw.length - 1) * GAP + (game.bonusPick > 0 ? PLUS_SIZE + GAP : 0);
  const size = Math.max(MIN_BALL_SIZE, Math.min(maxSize, Math.floor((width - spacingWidth) / draw.length)));
  const renderBalls = (numbers, tone) =>
    numbers.map((number, index) => <Ball key={index} number={number} tone={tone} size={size} />);
  return (
    <View style={styles.row}>
      {renderBalls(draw.slice(0, game.mainPick), mainTone)}
      {game.bonusPick > 0 && <Icon name="add" size={PLUS_SIZE} color={plusColor} />}
      {renderBalls(draw.slice(game.mainPick), 'bonus')}
    </View>
  );
};

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: GAP },
});

export default BallRow;
