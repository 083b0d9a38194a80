import { View } from 'react-native';

import { getChartDefinition } from '../../analysis/charts/registry';
import { createThemedStyles } from '../../theme';
import Icon from '../Icon';
import { getChartRenderer } from './renderers';

/** A small drawing of `model` without text. The icon of `type` stands in until there is one to draw. */
const ChartThumbnail = ({ type, model, width, height }) => {
  const styles = useStyles();
  const { Renderer } = getChartRenderer(type);
  const isDrawable = model?.type === type && !model.emptyMessage;
  return (
    <View aria-hidden style={[styles.frame, !isDrawable && styles.placeholder, { width, height }]}>
      {isDrawable ? (
        <Renderer model={model} mode="thumbnail" width={width} height={height} pageIndex={0} />
      ) : (
        <Icon name={getChartDefinition(type).icon} size={24} color="primary" />
      )}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, radii }) => ({
  frame: { overflow: 'hidden', pointerEvents: 'none' },
  placeholder: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.input,
    backgroundColor: colors.tint,
  },
}));

export default ChartThumbnail;
