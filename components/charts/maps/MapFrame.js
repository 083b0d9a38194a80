import { View } from 'react-native';

import { createThemedStyles } from '../../../theme';

/** The rounded ground of a map. */
const MapFrame = ({ style, ...viewProps }) => {
  const styles = useStyles();
  return <View style={[styles.frame, style]} {...viewProps} />;
};

const useStyles = createThemedStyles(({ colors, radii, isDark }) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: isDark ? colors.background : colors.divider,
  },
}));

export default MapFrame;
