import { darkTheme, lightTheme } from './tokens';

// The relative luminance and contrast ratio of WCAG 2.
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(...hexColors) {
  const luminances = hexColors.map(getLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS = [
  ...['text', 'secondaryText', 'primary', 'successText', 'warningText', 'errorText'].flatMap((text) =>
    ['card', 'background', 'stripe'].map((ground) => [text, ground]),
  ),
  ...['text', 'secondaryTextOnTint', 'primary', 'successText', 'errorText'].map((text) => [text, 'tint']),
  ...['success', 'warning', 'error'].map((status) => [`${status}Text`, `${status}Tint`]),
  ['onPrimary', 'primary'],
  ['onInverse', 'inverse'],
  ['primaryOnInverse', 'inverse'],
];

describe.each([
  ['light', lightTheme],
  ['dark', darkTheme],
])('the %s theme', (_, { colors, intensityColors, onIntensityColors }) => {
  test('gives text a contrast of 4.5 on its backgrounds', () => {
    expect(TEXT_PAIRS.filter(([text, ground]) => getContrast(colors[text], colors[ground]) < 4.5)).toEqual(
      [],
    );
  });

  test('gives text a contrast of 4.5 on each intensity step', () => {
    expect(
      intensityColors.filter((color, index) => getContrast(color, onIntensityColors[index]) < 4.5),
    ).toEqual([]);
  });
});
