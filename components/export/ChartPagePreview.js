import { memo } from 'react';
import { View } from 'react-native';

import { useLayoutSize } from '../../hooks/useLayoutSize';
import { createThemedStyles } from '../../theme';
import ChartPage from './ChartPage';
import Paper from './Paper';

/** The first exported page of `model`, scaled down to the width of the screen. */
const ChartPagePreview = ({ model }) => {
  const styles = useStyles();
  const [frameSize, handleFrameLayout] = useLayoutSize();
  const [pageSize, handlePageLayout] = useLayoutSize();
  const scale = frameSize && pageSize ? frameSize.width / pageSize.width : 0;
  return (
    <View accessible role="img" aria-label={model.summary ?? model.title} style={styles.border}>
      <View onLayout={handleFrameLayout} style={{ height: scale * (pageSize?.height ?? 0) }}>
        <View aria-hidden style={[styles.page, { transform: [{ scale }] }]}>
          <Paper onLayout={handlePageLayout}>
            <ChartPage model={model} pageIndex={0} />
          </Paper>
        </View>
      </View>
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, radii }) => ({
  border: { overflow: 'hidden', borderRadius: radii.card, borderWidth: 1, borderColor: colors.border },
  page: {
    position: 'absolute',
    alignItems: 'flex-start',
    transformOrigin: 'top left',
    pointerEvents: 'none',
  },
}));

export default memo(ChartPagePreview);
