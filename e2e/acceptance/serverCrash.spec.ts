import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { setTimeout } from 'node:timers/promises';

import { buildGame } from '../../dev/fakes/recordFactories';
import { API_URL, baseConfig, PROJECT_ROOT } from '../support/baseConfig';
import {
  createUniqueEmail,
  signInSubscriber,
} from '../support/developmentServer';
import { expect, test } from '../support/fixtures';

const GAME_COUNT = 1_000;
/** Long enough for a request to reach the server, and too short for its response. */
const KILL_DELAY_MS = 10;

/** Starts a second API process on the database of the shared one, which stays up. */
async function startApiProcess() {
  const child = spawn(process.execPath, ['build/dev/main.js'], {
    cwd: `${PROJECT_ROOT}/server`,
    env: { ...process.env, ...baseConfig.webServer[0].env, PORT: '0' },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const [line] = await once(createInterface(child.stdout), 'line');
  return { child, url: line.replace('API listening on ', '') };
}

async function listCloudGameIds(request, headers) {
  const records = [];
  let page;
  do {
    const params = { since: page?.cursor ?? '' };
    const response = await request.get(`${API_URL}/sync/pull`, {
      headers,
      params,
    });
    page = await response.json();
    records.push(...page.records);
  } while (page.remainingCount > 0);
  return records.filter(({ type }) => type === 'game').map(({ id }) => id);
}

test('killing the server in the middle of a push loses nothing', async ({
  app,
  page,
  request,
}) => {
  const games = Array.from({ length: GAME_COUNT }, () => buildGame());
  await app.launchWithRecords({ game: games });
  const { child, url } = await startApiProcess();
  let pushCount = 0;
  let authorization;
  await page.route(/\/sync\/push/, async route => {
    pushCount += 1;
    authorization = route.request().headers().authorization;
    await route.continue({ url: `${url}/sync/push` });
    if (pushCount === 3) {
      await setTimeout(KILL_DELAY_MS);
      child.kill('SIGKILL');
    }
  });

  try {
    await signInSubscriber(app, createUniqueEmail());
    await app.openTab('More');
    await app.pressButton(/^Sync status/);
    await expect(
      app.getControl('heading', "Can't reach the cloud"),
    ).toBeVisible();
    await expect(
      app.getControl('group', /^Pending changes: [1-9]/),
    ).toBeVisible();
  } finally {
    child.kill('SIGKILL');
  }
  await page.unrouteAll();

  await expect(app.getControl('group', 'Pending changes: 0')).toBeVisible({
    timeout: 60_000,
  });
  const cloudIds = await listCloudGameIds(request, { authorization });
  expect(cloudIds.sort()).toEqual(games.map(({ id }) => id).sort());
});
