import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { describeMissingColumns } from '../../analysis/charts/chartConfig';
import { CHART_DEFINITIONS } from '../../analysis/charts/registry';
import { spacing } from '../../theme/tokens';
import OptionCard from '../OptionCard';

const CARD_WIDTH = 152;

/** Two scrolling rows of chart types. Those that `columns` cannot support come last and say why. */
const ChartTypePicker = ({ columns, selectedType, onSelect }) => {
  const scrollRef = useRef(null);
  const choices = CHART_DEFINITIONS.map((definition) => ({
    definition,
    requirement: describeMissingColumns(definition, columns),
  })).sort((first, second) => Boolean(first.requirement) - Boolean(second.requirement));
  const pairs = choices.flatMap((_, index) => (index % 2 === 0 ? [choices.slice(index, index + 2)] : []));

  function handleContentSizeChange() {
    const pairIndex = pairs.findIndex((pair) =>
      pair.some(({ definition }) => definition.type === selectedType),
    );
    scrollRef.current.scrollTo({
      x: Math.max(0, pairIndex - 0.5) * (CARD_WIDTH + spacing.sm),
      animated: false,
    });
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      role="radiogroup"
      aria-label="Chart type"
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={handleContentSizeChange}
      style={styles.scroll}
      contentContainerStyle={styles.content}
    >
      {pairs.map((pair) => (
        <View key={pair[0].definition.type} style={styles.pair}>
          {pair.map(({ definition, requirement }) => (
            <OptionCard
              key={definition.type}
              icon={requirement ? 'remove-circle-outline' : definition.icon}
              label={definition.label}
              description={requirement ?? definition.description}
              isSelected={definition.type === selectedType}
              onPress={() => onSelect(definition.type)}
              style={styles.card}
            />
          ))}
        </View>
      ))}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scroll: { marginHorizontal: -spacing.gutter },
  content: { paddingHorizontal: spacing.gutter, gap: spacing.sm },
  pair: { width: CARD_WIDTH, gap: spacing.sm },
  card: { flexGrow: 0, minHeight: 76, paddingVertical: spacing.sm, justifyContent: 'center' },
});

export default ChartTypePicker;
