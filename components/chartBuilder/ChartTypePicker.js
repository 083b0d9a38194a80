import { range } from 'd3-array';
import { useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { describeMissingColumns } from '../../analysis/charts/chartConfig';
import { CHART_DEFINITIONS } from '../../analysis/charts/registry';
import { spacing } from '../../theme/tokens';
import OptionCard from '../OptionCard';

const CARD_WIDTH = 148;
const MIN_CARD_HEIGHT = 76;

/** Scrolling rows of chart types, as many as fit `height`. Those that `columns` cannot support come last and say why. */
const ChartTypePicker = ({ columns, selectedType, height, onSelect }) => {
  const scrollRef = useRef(null);
  const choices = CHART_DEFINITIONS.map((definition) => ({
    definition,
    requirement: describeMissingColumns(definition, columns),
  })).sort((first, second) => Boolean(first.requirement) - Boolean(second.requirement));
  const rowCount = height >= 2 * MIN_CARD_HEIGHT + spacing.sm ? 2 : 1;
  const stacks = range(0, choices.length, rowCount).map((index) => choices.slice(index, index + rowCount));

  function handleContentSizeChange() {
    const stackIndex = stacks.findIndex((stack) =>
      stack.some(({ definition }) => definition.type === selectedType),
    );
    scrollRef.current.scrollTo({
      x: Math.max(0, stackIndex - 0.5) * (CARD_WIDTH + spacing.sm),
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
      {stacks.map((stack) => (
        <View key={stack[0].definition.type} style={styles.stack}>
          {stack.map(({ definition, requirement }) => (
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
  stack: { width: CARD_WIDTH, gap: spacing.sm },
  card: { flexGrow: 0, minHeight: MIN_CARD_HEIGHT, paddingVertical: spacing.sm },
});

export default ChartTypePicker;
