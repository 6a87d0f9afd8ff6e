import {
  buildGame,
  buildOtherPlayer,
  buildPlayer,
  buildTeam,
} from '../../dev/fakes/recordFactories';
import { expect, test } from '../support/fixtures';
import { LONG_NAMES } from '../support/longNames';
import { addPlayerPhoto } from '../support/playerPhoto';

const LONG_NAME = 'Maximilian Alexander Featherstonehaugh';

async function openMoreRow(app, label) {
  await app.openTab('More');
  await app.getControl('button', new RegExp(`^${label}`)).click();
}

test('a card with a career', async ({ app, page, captureState }) => {
  const { t } = app;
  await app.launchWithSampleData();
  await app.openTab('More');
  await captureState('cards-more', { isFullHeight: true });
  await app.pressRow(t('playerCard.listTitle'));
  await captureState('cards-list-single');
  await app.pressRow(t('player.positionLabels.SS'));
  await captureState('cards-card');

  await app.pressButton(t('common.edit'));
  await addPlayerPhoto(app);
  await app.pressButton(t('playerCard.photo.change'));
  await captureState('cards-photo-menu');
  await page.evaluate(() => window.previewControls.setPermissionsDenied(true));
  await app.pressButton(t('playerCard.photo.camera'));
  await captureState('cards-editor-denied', { isFullHeight: true });

  await app.pressButton(t('common.save'));
  await expect(
    app.getControl('img', t('playerCard.photo.label')),
  ).toBeVisible();
  await captureState('cards-card-photo');
});

test('two cards with long names', async ({ app, language, captureState }) => {
  const { t } = app;
  const team = buildTeam({ name: LONG_NAMES[language], color: '#F5BE2E' });
  await app.launchWithRecords({
    player: [
      buildPlayer({
        name: LONG_NAME,
        number: 88,
        positions: ['SS', 'P', 'C', '1B', 'LF', 'DH'],
      }),
      buildOtherPlayer({ name: '한민아' }),
    ],
    team: [team],
    game: [buildGame({ teamId: team.id })],
  });
  await captureState('cards-switcher-home');
  await app.pressRow(t('home.addGame'));
  await captureState('cards-game-editor');
  await app.goBack();
  await app.openTab('Records');
  await captureState('cards-switcher-records');
  await app.openTab('Stats');
  await app.pressRow(t('playerCard.switcher'));
  await captureState('cards-switcher-sheet');
  await app.getControl('radio', `${LONG_NAME} #88`).click();

  await app.openTab('More');
  await captureState('cards-more-long');
  await app.pressRow(t('playerCard.listTitle'));
  await captureState('cards-list');
  await app.pressRow('한민아');
  await captureState('cards-card-empty');
  await app.pressButton(t('playerCard.deletion.button'));
  await captureState('cards-delete');
  await app.pressButton(t('common.cancel'));
  await app.goBack();
  await app.pressRow(LONG_NAME);
  await captureState('cards-card-long', { isFullHeight: true });
  await app.pressButton(t('playerCard.deletion.button'));
  await captureState('cards-reassign');
  await app.pressButton(t('playerCard.deletion.confirmMove'));

  await app.pressButton(t('playerCard.add'));
  await app.pressButton(t('common.save'));
  await captureState('cards-editor-errors', { isFullHeight: true });
});

test('teams', async ({ app, page, language, captureState }) => {
  const { t } = app;
  await app.launchWithRecords();
  await openMoreRow(app, t('team.listTitle'));
  await captureState('teams-empty');
  await app.seedRecords({
    team: [
      buildTeam({ shortName: 'HRN', league: 'Sunday League', role: 'captain' }),
      buildTeam({
        name: LONG_NAMES[language],
        league: LONG_NAMES[language],
        color: '#F4F4F2',
        inningsPerGame: 7,
      }),
      buildTeam({ name: 'Old Boys', color: '#14213D', archived: true }),
    ],
  });
  await captureState('teams-list');
  await app.pressRow('Herons');
  await captureState('teams-editor', { isFullHeight: true });
  await app.goBack();
  await app.pressButton(t('team.add'));
  await app.pressButton(t('common.save'));
  await app.fillField(t('team.colorCode'), '#12');
  await captureState('teams-editor-errors');

  await app.fillField(t('team.name'), 'Night Owls');
  await app.fillField(t('team.colorCode'), '#123456');
  await page.evaluate(() => window.previewControls.setDatabaseFailing(true));
  await app.pressButton(t('common.save'));
  await expect(app.getText(t('common.saveFailed'))).toBeVisible();
  await captureState('teams-editor-save-failed');
});

test('a card and a team that cannot be loaded', async ({
  app,
  page,
  captureState,
}) => {
  const { t } = app;
  await app.launchWithRecords({ team: [buildTeam()] });
  await openMoreRow(app, t('team.listTitle'));
  await expect(app.getText('Herons')).toBeVisible();
  await page.evaluate(() => window.previewControls.setDatabaseFailing(true));
  await app.pressRow('Herons');
  await captureState('teams-load-error');
  await app.goBack();
  await app.goBack();
  await app.pressRow(t('playerCard.listTitle'));
  await app.pressRow(t('player.positionLabels.SS'));
  await captureState('cards-load-error');
});

test('a team list that cannot be loaded', async ({
  app,
  page,
  captureState,
}) => {
  const { t } = app;
  await app.launchWithRecords();
  await openMoreRow(app, t('team.listTitle'));
  // The list is cached, so only the reload that follows a commit can fail.
  await page.evaluate(async team => {
    await window.previewControls.seedRecords({ team: [team] });
    window.previewControls.setDatabaseFailing(true);
  }, buildTeam());
  await expect(app.getText(t('common.loadFailedTitle'))).toBeVisible();
  await captureState('teams-list-error');
});

test('the team picker', async ({ app, captureState }) => {
  const { t } = app;
  await app.launchWithRecords();
  await app.pressButton(t('home.addGame'));
  await app.pressRow(t('common.noTeam'));
  await captureState('teams-picker');
});
