import fc from 'fast-check';

import { getContrastRatio, getReadableTextColor } from '@/theme/contrast';
import { classicPalette, stadiumPalette } from '@/theme/palettes';

const SCREEN_BACKGROUNDS = [
  'background',
  'backgroundGlow',
  'surface',
  'inputBackground',
];
const TILE_BACKGROUNDS = ['battingTileBackground', 'pitchingTileBackground'];

const BACKGROUNDS_BY_TEXT_COLOR = {
  onSurface: [...SCREEN_BACKGROUNDS, ...TILE_BACKGROUNDS, 'primaryContainer'],
  onSurfaceVariant: [
    ...SCREEN_BACKGROUNDS,
    'disabledBackground',
    'battingTileBackground',
  ],
  primary: SCREEN_BACKGROUNDS,
  error: SCREEN_BACKGROUNDS,
  practice: SCREEN_BACKGROUNDS,
  sundayText: ['surface'],
  saturdayText: ['surface'],
  statValue: [...SCREEN_BACKGROUNDS, ...TILE_BACKGROUNDS],
  statTileLabel: TILE_BACKGROUNDS,
  onPrimary: ['primary'],
  onPrimaryContainer: ['primaryContainer', 'surface'],
  onError: ['error'],
  onResult: ['win', 'loss', 'tie'],
  inverseOnSurface: ['inverseSurface'],
  inversePrimary: ['inverseSurface'],
  scoreboardText: ['scoreboardBackground'],
  scoreboardLabel: ['scoreboardBackground'],
  scoreboardMutedText: ['scoreboardBackground'],
};

test.each([
  ['classic', classicPalette],
  ['stadium', stadiumPalette],
])(
  'every text color of %s has a contrast of 4.5 on its backgrounds',
  (_name, palette) => {
    const lowContrastPairs = Object.entries(BACKGROUNDS_BY_TEXT_COLOR).flatMap(
      ([text, backgrounds]) =>
        backgrounds
          .filter(
            background =>
              getContrastRatio(palette[text], palette[background]) < 4.5,
          )
          .map(background => `${text} on ${background}`),
    );

    expect(lowContrastPairs).toEqual([]);
  },
);

test('text on any team color has a contrast of 4.5', () => {
  const anyColor = fc
    .nat(0xffffff)
    .map(value => `#${value.toString(16).padStart(6, '0')}`);

  fc.assert(
    fc.property(anyColor, color => {
      expect(
        getContrastRatio(getReadableTextColor(color), color),
      ).toBeGreaterThanOrEqual(4.5);
    }),
    { seed: 5, numRuns: 500 },
  );
});
