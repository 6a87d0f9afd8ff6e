import { createI18n } from '@/i18n/createI18n';
import { describeGameLines } from '@/i18n/describeLines';

import { buildBattingLine, buildGame } from '../support/testContext';

test.each([
  ['en', '2-for-4 · 2\u00A0RBI'],
  ['ko', '4\u2060타수\u00A02\u2060안타 · 2\u2060타점'],
])(
  'a summary in %s cannot break between a number and its label',
  (language, expectedText) => {
    const game = buildGame({
      batting: buildBattingLine({ pa: 4, ab: 4, h: 2, rbi: 2 }),
    });

    expect(describeGameLines(game, createI18n(language).t, 3)).toBe(
      expectedText,
    );
  },
);
