import { useWindowDimensions } from 'react-native';

import { MAX_CONTENT_WIDTH, spacing } from '../theme/tokens';

const BORDER_WIDTH = 1;

/** The width inside a card of a screen. Unlike `onLayout`, it is known on a list row's first render. */
export function useCardContentWidth() {
  const { width } = useWindowDimensions();
  return Math.min(width, MAX_CONTENT_WIDTH) - 2 * (spacing.gutter + spacing.lg + BORDER_WIDTH);
}
