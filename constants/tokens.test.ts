import { expect, it } from 'vitest';

import { PALETTES, PARTY_COLOURS, TONES } from './tokens';

function luminance(hex: string) {
  const linear = (offset: number) => {
    const channel = parseInt(hex.slice(offset, offset + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  };
  return 0.2126 * linear(1) + 0.7152 * linear(3) + 0.0722 * linear(5);
}

const PAIRS = [
  ...(['ink', 'quiet', 'accent', 'warning', 'danger', 'info'] as const).flatMap((color) =>
    (['ground', 'card', 'well'] as const).map((surface) => [color, surface] as const),
  ),
  ...Object.values(TONES),
  ['onAccent', 'accent'] as const,
];

it.each(Object.entries(PALETTES))('keeps text at a contrast of 4.5 in the %s palette', (_name, palette) => {
  const tooFaint = PAIRS.filter((pair) => {
    const levels = pair.map((color) => luminance(palette[color]) + 0.05);
    return Math.max(...levels) / Math.min(...levels) < 4.5;
  });
  expect(tooFaint).toEqual([]);
});

it.each(['light', 'dark'] as const)(
  'keeps a name readable on every studio’s colour in the %s palette',
  (name) => {
    for (const colour of PARTY_COLOURS[name]) {
      const levels = [colour, PALETTES[name].onAccent].map((hex) => luminance(hex) + 0.05);
      expect(Math.max(...levels) / Math.min(...levels)).toBeGreaterThanOrEqual(4.5);
    }
  },
);
