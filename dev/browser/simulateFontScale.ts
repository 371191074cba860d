import { Dimensions } from 'react-native';

import { MAX_FONT_SCALES, type TextVariant, typography } from '../../src/theme/typography';

/**
 * Imitates the system text size, which react-native-web ignores: reports `fontScale` in the window
 * dimensions, and scales the CSS rules of each text variant up to that variant's maximum.
 */
export function simulateFontScale(fontScale: number): void {
  const getDimensions = Dimensions.get.bind(Dimensions);
  Dimensions.get = (name) => Object.assign(getDimensions(name), { fontScale });

  const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]);
  for (const rule of rules) {
    if (!(rule instanceof CSSStyleRule)) continue;
    for (const property of ['fontSize', 'lineHeight'] as const) {
      const size = parseFloat(rule.style[property]);
      const variant = (Object.keys(typography) as TextVariant[]).find(
        (name) => typography[name][property] === size,
      );
      if (variant)
        rule.style[property] = `${size * Math.min(fontScale, MAX_FONT_SCALES[variant])}px`;
    }
  }
}
