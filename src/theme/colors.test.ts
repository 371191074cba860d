import { DARK_COLORS, LIGHT_COLORS } from './colors';
import { DARK_TINTS, LIGHT_TINTS } from './tints';

const MIN_TEXT_CONTRAST = 4.5;
const MIN_CONTROL_CONTRAST = 3;

/** WCAG 2 relative luminance. */
function getLuminance(hexColor: string) {
  const [red, green, blue] = [1, 3, 5].map((offset) => {
    const channel = parseInt(hexColor.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrast(firstColor: string, secondColor: string) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_PAIRS = [
  ...['text', 'textSecondary', 'accent', 'success', 'warning', 'danger'].flatMap((foreground) =>
    ['background', 'surface', 'surfaceMuted', 'accentMuted'].map((background) => [
      foreground,
      background,
    ]),
  ),
  ['onAccent', 'accent'],
  ['danger', 'dangerMuted'],
  ['inverseText', 'inverseSurface'],
  ['inverseAccent', 'inverseSurface'],
];

describe.each([
  ['light', LIGHT_COLORS, LIGHT_TINTS],
  ['dark', DARK_COLORS, DARK_TINTS],
])('the %s theme', (_, colors, tints) => {
  test.each(TEXT_PAIRS)('%s on %s has a contrast of at least 4.5', (foreground, background) => {
    expect(getContrast(colors[foreground], colors[background])).toBeGreaterThanOrEqual(
      MIN_TEXT_CONTRAST,
    );
  });

  test.each(Object.entries(tints))(
    'text on the %s tint has a contrast of at least 4.5',
    (_name, tint) => {
      const contrasts = [tint.foreground, colors.text, colors.textSecondary].map((color) =>
        getContrast(color, tint.background),
      );

      expect(Math.min(...contrasts)).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
    },
  );

  test.each(['background', 'surface'])(
    'outline on %s has a contrast of at least 3',
    (background) => {
      expect(getContrast(colors.outline, colors[background])).toBeGreaterThanOrEqual(
        MIN_CONTROL_CONTRAST,
      );
    },
  );
});
