import { View } from 'react-native';

import { getPools, hasBonusPool } from '../../analysis/lottery/game';
import { createRandomTicket, EMPTY_TICKET, toggleNumber } from '../../analysis/lottery/ticket';
import { useAdapters, useServices } from '../../hooks/contexts';
import { createThemedStyles } from '../../theme';
import { MIN_TARGET_SIZE } from '../../theme/tokens';
import { formatCount } from '../../utils/formatNumber';
import AppText from '../AppText';
import Button from '../Button';
import ButtonRow from '../ButtonRow';
import Card from '../Card';
import Icon from '../Icon';
import Touchable from '../Touchable';
import Ball from './Ball';
import BallGrid from './BallGrid';

const BALL_SIZE = 40;
const NOUNS_BY_POOL = { main: 'number', bonus: 'bonus number' };

/** Fills in a `ticket` of `game`. The grid shows the first pool in which numbers are missing. */
const TicketCard = ({ game, ticket, onChange }) => {
  const styles = useStyles();
  const { lottery } = useServices();
  const { playSelectionHaptic } = useAdapters();
  const pools = getPools(game);
  const poolKeys = hasBonusPool(game) ? ['main', 'bonus'] : ['main'];
  const countMissing = (poolKey) => pools[poolKey].pick - ticket[poolKey].length;
  const openKey = poolKeys.find((poolKey) => countMissing(poolKey) > 0);

  function changeNumbers(poolKey, numbers) {
    playSelectionHaptic();
    onChange({ ...ticket, [poolKey]: numbers });
  }

  function describeBall(number) {
    const isSelected = !game.allowsRepeats && ticket[openKey].includes(number);
    return {
      isSelected,
      tone: isSelected ? openKey : 'tint',
      label: `Choose ${NOUNS_BY_POOL[openKey]} ${number}`,
    };
  }

  function renderSlot(poolKey, index) {
    const number = ticket[poolKey][index];
    if (number === undefined) {
      return (
        <View key={index} style={styles.slot}>
          <View style={[styles.emptyBall, poolKey === 'bonus' && styles.emptyBonusBall]} />
        </View>
      );
    }
    const otherNumbers = ticket[poolKey].filter((_, otherIndex) => otherIndex !== index);
    return (
      <Touchable
        key={index}
        aria-label={`Remove ${NOUNS_BY_POOL[poolKey]} ${number}`}
        onPress={() => changeNumbers(poolKey, otherNumbers)}
        style={styles.slot}
      >
        <Ball number={number} tone={poolKey} size={BALL_SIZE} />
      </Touchable>
    );
  }

  const renderSlots = (poolKey) =>
    Array.from({ length: pools[poolKey].pick }, (_, index) => renderSlot(poolKey, index));

  return (
    <Card>
      <View style={styles.slots}>
        {renderSlots('main')}
        {hasBonusPool(game) && (
          <View style={styles.bonusSlots}>
            <Icon name="add" size={14} color="secondaryText" />
            {renderSlots('bonus')}
          </View>
        )}
      </View>
      <ButtonRow>
        <Button
          label="Quick pick"
          variant="secondary"
          isCompact
          onPress={() => onChange(createRandomTicket(game, lottery.createSeed()))}
        />
        <Button
          label="Clear"
          variant="neutral"
          isCompact
          disabled={ticket.main.length + ticket.bonus.length === 0}
          onPress={() => onChange(EMPTY_TICKET)}
        />
      </ButtonRow>
      <AppText variant="detail" color="secondaryText" aria-live="polite" style={styles.prompt}>
        {openKey
          ? `Choose ${formatCount(countMissing(openKey), NOUNS_BY_POOL[openKey])}${game.allowsRepeats ? ', in order' : ''}`
          : 'Tap a number to change it'}
      </AppText>
      {openKey && (
        <BallGrid
          pool={pools[openKey]}
          describeBall={describeBall}
          onPress={(number) =>
            changeNumbers(openKey, toggleNumber(ticket[openKey], number, game.allowsRepeats))
          }
        />
      )}
    </Card>
  );
};

const useStyles = createThemedStyles(({ colors, spacing }) => ({
  slots: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', marginHorizontal: -spacing.sm },
  bonusSlots: { flexDirection: 'row', alignItems: 'center' },
  slot: { width: MIN_TARGET_SIZE, height: MIN_TARGET_SIZE, alignItems: 'center', justifyContent: 'center' },
  emptyBall: {
    width: BALL_SIZE,
    height: BALL_SIZE,
    borderRadius: BALL_SIZE / 2,
    borderWidth: 1.5,
    borderStyle: 'dashed',
    borderColor: colors.icon,
  },
  emptyBonusBall: { borderColor: colors.warning },
  prompt: { textAlign: 'center' },
}));

export default TicketCard;
