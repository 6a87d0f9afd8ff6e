import dayjs from 'dayjs';

import { SPLIT_PAGE_SIZE } from '@/storage/splitQueries';

import {
  buildBattingLine,
  buildGame,
  buildPitchingLine,
  buildPractice,
  buildTeam,
  PLAYER_ID,
} from '../../dev/fakes/recordFactories';
import {
  generateGame,
  generatePractice,
} from '../../dev/sampleData/generateActivities';
import { SAMPLE_TEXT } from '../../dev/sampleData/sampleText';
import { SeededRandom } from '../../dev/sampleData/SeededRandom';
import { expect, test } from '../support/fixtures';
import { LONG_NAMES } from '../support/longNames';

const FULL_HEIGHT = { isFullHeight: true };

async function captureExplanation(app, captureState, statName) {
  await app.pressRow(app.t(`statNames.batting.${statName}.label`));
  await captureState(`insights-explanation-${statName}`);
  await app.pressButton(app.t('common.done'));
}

async function captureInsightScreens(app, captureState, suffix) {
  const { t } = app;
  await app.pressRow(t('insights.form.title'));
  await captureState(`insights-form-${suffix}`, FULL_HEIGHT);
  await app.goBack();
  await app.pressRow(t('insights.splits.title'));
  for (const kind of ['homeAway', 'month', 'opponent']) {
    await app.getControl('radio', t(`insights.splits.kinds.${kind}`)).click();
    await captureState(`insights-${kind}-${suffix}`);
  }
  await app.goBack();
  await app.pressRow(t('insights.bests.title'));
  await captureState(`insights-bests-${suffix}`, FULL_HEIGHT);
  await app.goBack();
  await app.pressRow(t('insights.practice.title'));
  await captureState(`insights-practice-${suffix}`, FULL_HEIGHT);
  await app.goBack();
}

test('insights of a four-season career', async ({ app, captureState }) => {
  const { t } = app;
  await app.launchWithSampleData();
  await app.openTab('Stats');
  await captureState('insights-season', FULL_HEIGHT);
  for (const name of ['obp', 'ops', 'hbp']) {
    await captureExplanation(app, captureState, name);
  }
  await captureInsightScreens(app, captureState, 'sample');
  await app.getControl('radio', t('stats.career')).click();
  await captureState('insights-career', FULL_HEIGHT);
});

test('insights of 1,000 games against long names', async ({
  app,
  language,
  captureState,
}) => {
  const text = SAMPLE_TEXT[language];
  const random = new SeededRandom(5);
  const team = buildTeam({ name: LONG_NAMES[language], inningsPerGame: 7 });
  const games = Array.from({ length: 1000 }, (_, index) => {
    const day = dayjs('2026-01-01').add(Math.floor(index / 4), 'day');
    const date = day.format('YYYY-MM-DD');
    const source = { random, text, playerId: PLAYER_ID, date };
    const game = generateGame(source, team.id);
    const opponent = `${game.opponent} `.repeat(9).slice(0, 40).trim();
    return { ...game, opponent };
  });
  const earlierGames = games.slice(0, 30).map((game, index) => ({
    ...game,
    id: random.createId(),
    date: `${1996 + index}-05-01`,
    season: 1996 + index,
  }));
  await app.launchWithRecords({
    team: [team],
    game: [...earlierGames, ...games],
    practice: games.map(({ date }) =>
      generatePractice({ random, text, playerId: PLAYER_ID, date }),
    ),
  });
  await app.openTab('Stats');
  await app.pressRow(app.t('stats.allTeams'));
  await app.getControl('radio', team.name).click();
  await app.getControl('radio', app.t('insights.rates.ops')).click();
  await app.page.getByRole('slider').first().click();
  await captureState('insights-season-large', FULL_HEIGHT);
  await captureExplanation(app, captureState, 'slg');
  await captureInsightScreens(app, captureState, 'large');
  await app.getControl('radio', app.t('stats.career')).click();
  await captureState('insights-career-large');
});

test('splits of more opponents than one page holds', async ({
  app,
  captureState,
}) => {
  const { t } = app;
  await app.launchWithRecords({
    game: Array.from({ length: SPLIT_PAGE_SIZE + 1 }, (_, index) =>
      buildGame({
        opponent: `Owls ${index + 1}`,
        batting: buildBattingLine({ pa: 4, ab: 4, h: index % 4 }),
      }),
    ),
  });
  await app.openTab('Stats');
  await app.pressRow(t('insights.splits.title'));
  await app.getControl('radio', t('insights.splits.kinds.opponent')).click();
  await app
    .getControl('button', t('insights.splits.showMore'))
    .scrollIntoViewIfNeeded();
  await captureState('insights-opponent-show-more');
});

test('insights of one game', async ({ app, captureState }) => {
  const game = buildGame({
    batting: buildBattingLine({ pa: 4, ab: 4, h: 2, hr: 1, r: 1, rbi: 1 }),
    pitching: buildPitchingLine({ outs: 6, so: 3, decision: 'W' }),
  });
  await app.launchWithRecords({ game: [game] });
  await app.openTab('Stats');
  await captureState('insights-season-single', FULL_HEIGHT);
  await app.openTab('Home');
  await app.pressRow(game.opponent);
  await captureState('insights-game-milestones');
});

test('insights of sparse games', async ({ app, page, captureState }) => {
  const hitless = buildBattingLine({ pa: 3, ab: 3 });
  await app.launchWithRecords({
    game: [
      buildGame({ date: '2026-03-01', opponent: 'Owls', batting: hitless }),
      buildGame({ date: '2026-05-01', pitching: buildPitchingLine() }),
      buildGame({ date: '2026-09-01', batting: hitless }),
    ],
  });
  await app.openTab('Stats');
  await page.getByRole('slider').click({ position: { x: 50, y: 60 } });
  await expect(app.getControl('button', /Owls/)).toBeVisible();
  await captureState('insights-season-sparse', FULL_HEIGHT);
});

test('insights of a season without a score, a hit or a practice', async ({
  app,
  captureState,
}) => {
  await app.launchWithRecords({
    game: [buildGame({ date: '2025-05-01' }), buildGame()],
  });
  await app.openTab('Stats');
  await captureExplanation(app, captureState, 'avg');
  await captureInsightScreens(app, captureState, 'empty');
});

test('insights that cannot be loaded', async ({ app, page, captureState }) => {
  const { t } = app;
  await app.launchWithRecords({ game: [buildGame()] });
  await app.openTab('Stats');
  await expect(app.getText(t('insights.form.title'))).toBeVisible();
  await page.evaluate(() => window.previewControls.setDatabaseFailing(true));
  for (const area of ['form', 'splits', 'bests', 'practice']) {
    await app.pressRow(t(`insights.${area}.title`));
    await captureState(`insights-${area}-error`);
    await app.goBack();
  }
});

test('practices without a game', async ({ app, captureState }) => {
  await app.launchWithRecords({ practice: [buildPractice()] });
  await app.openTab('Stats');
  await captureState('insights-no-games');
  await app.pressRow(app.t('insights.practice.title'));
  await captureState('insights-practice-single');
});
