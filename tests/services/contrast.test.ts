/** axe cannot judge text on a gradient, so each gradient's stops are judged here. */
import { expect, test } from 'vitest';
import { palettes } from '@/constants/theme';

function luminance(hex) {
  const [red, green, blue] = [1, 3, 5]
    .map((at) => parseInt(hex.slice(at, at + 2), 16) / 255)
    .map((value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const [darker, lighter] = pair.map(luminance).sort((a, b) => a - b);
  return (lighter + 0.05) / (darker + 0.05);
}

const FAINTEST_TEXT = { primary: 'onPrimary', signIn: 'body' };

test.each(Object.values(palettes))('text on every $scheme gradient reaches 4.5 to 1', ({ colors, gradients }) => {
  for (const [name, stops] of Object.entries(gradients)) {
    const text = colors[FAINTEST_TEXT[name] ?? 'onColorMuted'];
    for (const stop of stops) expect(contrast(text, stop), `${name} at ${stop}`).toBeGreaterThanOrEqual(4.5);
  }
});
