export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, gutter: 20, xl: 24, xxl: 32 };
export const radii = { input: 8, card: 12, dialog: 16, sheet: 20 };
export const MIN_TARGET_SIZE = 44;
export const MAX_FONT_SCALE = 1.6;
export const MAX_CONTENT_WIDTH = 720;
export const BRAND_GRADIENT = ['#6366F1', '#8B5CF6', '#A855F7'];

// One family per weight, because Android applies `fontWeight` on top of a registered font.
export const fonts = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
  brand: 'Raleway_700Bold',
};

export const typography = {
  brand: { fontFamily: fonts.brand, fontSize: 24, lineHeight: 32 },
  display: { fontFamily: fonts.bold, fontSize: 28, lineHeight: 34 },
  statistic: { fontFamily: fonts.bold, fontSize: 20, lineHeight: 26 },
  headline: { fontFamily: fonts.semibold, fontSize: 20, lineHeight: 26 },
  title: { fontFamily: fonts.semibold, fontSize: 18, lineHeight: 24 },
  subtitle: { fontFamily: fonts.semibold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 22 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  labelStrong: { fontFamily: fonts.semibold, fontSize: 14, lineHeight: 20 },
  detail: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.regular, fontSize: 12, lineHeight: 16 },
  captionStrong: { fontFamily: fonts.semibold, fontSize: 12, lineHeight: 16 },
};

const sharedTokens = {
  spacing,
  radii,
  fonts,
  typography,
  cardShadow: { boxShadow: '0px 2px 4px rgba(0, 0, 0, 0.1)' },
};

// `success`, `warning` and `error` colour icons and shapes; their `…Text` shades have 4.5:1 contrast.
const statusColors = { success: '#10B981', warning: '#F59E0B', error: '#EF4444' };

export const lightTheme = {
  ...sharedTokens,
  isDark: false,
  colors: {
    ...statusColors,
    primary: '#7C3AED',
    onPrimary: '#FFFFFF',
    tint: '#F5F3FF',
    background: '#F9FAFB',
    card: '#FFFFFF',
    stripe: '#F9FAFB',
    text: '#1F2937',
    secondaryText: '#6B7280',
    secondaryTextOnTint: '#4B5563',
    icon: '#9CA3AF',
    border: '#E5E7EB',
    divider: '#F3F4F6',
    overlay: 'rgba(0, 0, 0, 0.5)',
    successText: '#047857',
    successTint: '#ECFDF5',
    warningText: '#92400E',
    warningTint: '#FFFBEB',
    errorText: '#B91C1C',
    errorTint: '#FEF2F2',
    inverse: '#1F2937',
    onInverse: '#F9FAFB',
    primaryOnInverse: '#C4B5FD',
  },
  seriesColors: ['#7C3AED', '#D55E00', '#009E73', '#374151', '#CC79A7', '#0072B2'],
  // Five steps from the lowest value to the highest, each with its readable text colour.
  intensityColors: ['#EDE9FE', '#D8CCFD', '#B49BFA', '#7C3AED', '#4C1D95'],
  onIntensityColors: ['#1F2937', '#1F2937', '#1F2937', '#FFFFFF', '#FFFFFF'],
};

export const darkTheme = {
  ...sharedTokens,
  isDark: true,
  colors: {
    ...statusColors,
    primary: '#A78BFA',
    onPrimary: '#1E1245',
    tint: '#2E1F5E',
    background: '#111827',
    card: '#1F2937',
    stripe: '#1A2332',
    text: '#F9FAFB',
    secondaryText: '#9CA3AF',
    secondaryTextOnTint: '#D1D5DB',
    icon: '#9CA3AF',
    border: '#374151',
    divider: '#2B3544',
    overlay: 'rgba(0, 0, 0, 0.5)',
    successText: '#6EE7B7',
    successTint: '#0B3329',
    warningText: '#FCD34D',
    warningTint: '#3A2A0B',
    errorText: '#FCA5A5',
    errorTint: '#42191C',
    inverse: '#F3F4F6',
    onInverse: '#111827',
    primaryOnInverse: '#6D28D9',
  },
  seriesColors: ['#A78BFA', '#FB923C', '#34D399', '#D1D5DB', '#F0A6CF', '#56B4E9'],
  intensityColors: ['#2E1F5E', '#47299A', '#6D3FE0', '#A78BFA', '#DDD6FE'],
  onIntensityColors: ['#F9FAFB', '#F9FAFB', '#FFFFFF', '#1E1245', '#1E1245'],
};
