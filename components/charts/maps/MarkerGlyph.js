import { memo } from 'react';
import { View } from 'react-native';

import { createThemedStyles, useTheme } from '../../../theme';
import AppText from '../../AppText';
import Icon from '../../Icon';
import { BUBBLE_HALO_WIDTH, MARKER_ICON_SIZE, measureMarker, PIN_TIP_HEIGHT } from './markerAppearance';

const TIP_SIZE = 10;

/**
 * The picture of a marker, on the tile map and on the grid. Android turns it into a bitmap, so
 * nothing may reach outside its frame, and its text does not follow the system's font size.
 */
const MarkerGlyph = ({ marker }) => {
  const styles = useStyles();
  const theme = useTheme();
  const { shape, icons, text, colors, badgeText, isSelected } = marker;
  const { width, height, bodyWidth, bodyHeight, anchorTop } = measureMarker(marker);
  const selectionColor = theme.colors.text;
  const haloSize = { width: bodyWidth + 2 * BUBBLE_HALO_WIDTH, height: bodyHeight + 2 * BUBBLE_HALO_WIDTH };
  return (
    <View collapsable={false} style={[styles.frame, { width, height }]}>
      {shape === 'bubble' && <View style={[styles.halo, haloSize]} />}
      {shape === 'pin' && (
        <View
          style={[
            styles.tip,
            { top: anchorTop - PIN_TIP_HEIGHT - TIP_SIZE / 2 - 1 },
            { backgroundColor: isSelected ? selectionColor : colors.fill },
          ]}
        />
      )}
      <View
        style={[
          styles.body,
          { width: bodyWidth, height: bodyHeight, backgroundColor: colors.fill },
          isSelected && { borderColor: selectionColor, borderWidth: 2.5 },
        ]}
      >
        {icons?.map((icon) => (
          <Icon key={icon} name={icon} size={MARKER_ICON_SIZE} color={colors.content} />
        ))}
        {text && (
          <AppText
            variant="captionStrong"
            allowFontScaling={false}
            numberOfLines={1}
            style={{ color: colors.content }}
          >
            {text}
          </AppText>
        )}
      </View>
      {badgeText && (
        <View style={styles.badge}>
          <AppText
            variant="captionStrong"
            color="onInverse"
            allowFontScaling={false}
            style={styles.badgeText}
          >
            {badgeText}
          </AppText>
        </View>
      )}
    </View>
  );
};

const useStyles = createThemedStyles(({ colors, radii, isDark }) => ({
  frame: { alignItems: 'center', justifyContent: 'center' },
  halo: { position: 'absolute', borderRadius: radii.sheet, backgroundColor: 'rgba(139, 92, 246, 0.45)' },
  tip: {
    position: 'absolute',
    width: TIP_SIZE,
    height: TIP_SIZE,
    borderRadius: 1.5,
    transform: [{ rotate: '45deg' }],
  },
  body: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 2,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: isDark ? 'rgba(255, 255, 255, 0.35)' : 'rgba(31, 41, 55, 0.2)',
  },
  badge: {
    position: 'absolute',
    top: 0,
    right: 0,
    paddingHorizontal: 4,
    borderRadius: radii.input,
    backgroundColor: colors.inverse,
  },
  badgeText: { fontSize: 10, lineHeight: 15 },
}));

export default memo(MarkerGlyph);
