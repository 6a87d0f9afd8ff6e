import {
  buildBattingLine,
  buildGame,
  buildPitchingLine,
  buildPlayer,
  buildTeam,
} from '../../dev/fakes/recordFactories';
import { expect, test } from '../support/fixtures';
import { LONG_NAMES } from '../support/longNames';

test('a four-season career', async ({ app, captureState }) => {
  const { t } = app;
  await app.launchWithSampleData();
  await captureState('home');

  await app.openTab('Records');
  await captureState('records');
  await app.pressRow(t('records.allSeasons'));
  await captureState('records-seasons');
  await app.getControl('radio', '2025').click();
  await app.pressButton(t('records.add'));
  await captureState('records-add-menu');
  await app
    .getControl('button', t('common.close'))
    .click({ position: { x: 9, y: 9 } });

  await app.openTab('Stats');
  await captureState('stats-season', { isFullHeight: true });
  await app.getControl('radio', t('stats.career')).click();
  await captureState('stats-career', { isFullHeight: true });
  await app.pressRow(t('stats.allGameTypes'));
  await captureState('stats-filter');
  await app.getControl('radio', t('game.gameTypes.tournament')).click();
  await captureState('stats-no-match');
});

test('logging a game', async ({ app, captureState }) => {
  const { t } = app;
  await app.launchWithSampleData();
  await app.pressButton(t('home.addGame'));
  await captureState('game-editor-new');
  await app.pressButton(new RegExp(`^${t('common.date')}:`));
  await captureState('game-editor-date');
  await app.pressButton(t('common.done'));

  await app.fillField(t('game.opponent'), 'Comets');
  await app.fillField(t('game.teamScore'), '7');
  await app.fillField(t('game.oppScore'), '4');
  for (const result of ['single', 'strikeout', 'homeRun', 'walk', 'out']) {
    await app.pressButton(t(`game.plateResults.${result}.name`));
  }
  await app.getControl('switch', t('game.pitching')).click();
  await app.getControl('textbox', t('game.wholeInnings')).fill('6');
  await app.fillField(t('statNames.pitching.er.name'), '2');
  await app.fillField(t('statNames.batting.r.name'), '0');
  await captureState('game-editor-error', { isFullHeight: true });

  await app.pressRow(t('common.fixFirst'));
  await expect(
    app.getText(t('validation.earnedRunsExceedRuns')),
  ).toBeInViewport();
  await captureState('game-editor-invalid-field');

  await app.goBack();
  await captureState('game-editor-discard');
  await app.pressButton(t('common.discard.cancel'));
  await app.fillField(t('statNames.pitching.r.name'), '5');
  await app.getControl('radio', t('game.decisions.L')).click();
  await app
    .getText(t('game.hints.decisionContradictsResult'))
    .scrollIntoViewIfNeeded();
  await captureState('game-editor-hints');

  await app.fillField(t('statNames.pitching.r.name'), '3');
  await app.getControl('radio', t('game.decisions.W')).click();
  await app.pressButton(t('common.save'));
  await captureState('game-detail', { isFullHeight: true });

  await app.pressButton(t('game.delete'));
  await captureState('game-delete');
  await app.pressButton(t('common.delete'));
  await captureState('game-deleted');
});

test('many teams', async ({ app, captureState }) => {
  const { t } = app;
  const teamNames = [...'ABCDEFGHIJKLMN'].map(letter => `Herons ${letter}`);
  await app.launchWithRecords({
    team: teamNames.map(name => buildTeam({ name })),
  });
  await app.pressButton(t('home.addGame'));
  await captureState('game-editor-teams');
  await app.pressRow(t('common.noTeam'));
  await captureState('game-editor-team-list');
});

test('long names and large numbers', async ({
  app,
  language,
  captureState,
}) => {
  const { t } = app;
  const name = LONG_NAMES[language];
  const team = buildTeam({ name, inningsPerGame: 7 });
  const game = buildGame({
    teamId: team.id,
    opponent: name,
    venue: name,
    teamScore: 28,
    oppScore: 17,
    memo: `${name} `.repeat(6).trim(),
    batting: buildBattingLine({
      pa: 2222,
      ab: 1955,
      h: 1955,
      hr: 1200,
      r: 1300,
      rbi: 1500,
    }),
    pitching: buildPitchingLine({
      outs: 2,
      h: 9,
      r: 12,
      er: 11,
      so: 2,
      pitches: 104,
    }),
  });
  await app.launchWithRecords({
    player: [buildPlayer({ name })],
    team: [team],
    game: [game],
  });
  await captureState('home-long');
  await app.openTab('Stats');
  await captureState('stats-long', { isFullHeight: true });
  await app.openTab('Records');
  await captureState('records-long');
  await app.getControl('radio', t('records.types.practice')).click();
  await captureState('records-no-match');
  await app.pressButton(t('records.clearFilters'));
  await app.pressRow(name);
  await captureState('game-detail-long', { isFullHeight: true });
});

test('a doubleheader, then a failing database', async ({
  app,
  captureState,
}) => {
  const { t } = app;
  const batting = buildBattingLine({
    pa: 5,
    ab: 4,
    h: 2,
    doubles: 1,
    rbi: 2,
    bb: 1,
  });
  await app.launchWithRecords({
    game: [buildGame({ teamScore: 11, oppScore: 10, batting })],
  });
  await app.seedRecords({ game: [buildGame()] });
  await captureState('home-doubleheader');
  await app.openTab('Records');
  await captureState('records-doubleheader');
  await app.pressRow(t('game.noScore'));
  await captureState('game-detail-bare');

  await app.pressButton(t('common.edit'));
  await app.fillField(t('game.opponent'), 'Comets');
  await app.page.evaluate(() =>
    window.previewControls.setDatabaseFailing(true),
  );
  await app.pressButton(t('common.save'));
  await captureState('game-editor-save-failed');

  await app.goBack();
  await app.pressButton(t('common.discard.confirm'));
  await app.goBack();
  await app.pressRow('11 : 10');
  await captureState('game-detail-load-error');
});
