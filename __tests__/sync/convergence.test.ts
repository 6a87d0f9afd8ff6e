import fc from 'fast-check';

import { RECORD_TYPES } from '@/domain/records';
import { listPlayers } from '@/storage/playerRepository';

import { DEVICE_COUNT, Simulation } from './Simulation';
import { syncInOrder } from './TestDevice';

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 25);
const DAY_MS = 24 * 60 * 60 * 1000;
/** Shrinking a failure would otherwise continue for minutes after Jest's timeout. */
const SHRINK_TIMEOUT_MS = 50_000;

const ACTIONS = {
  create: (simulation, device, { type }) =>
    simulation.createRecord(device, type),
  edit: (simulation, device, { type, recordIndex }) =>
    simulation.editRecord(device, type, recordIndex),
  delete: (simulation, device, { type, recordIndex }) =>
    simulation.deleteRecord(device, type, recordIndex),
  sync: (simulation, device, { choice }) =>
    simulation.syncDevice(device, choice),
  shiftClock: (_, device, { shiftMs }) =>
    device.platform.clock.advanceTime(shiftMs),
  loseResponse: (_, device, { route }) =>
    device.connection.loseResponses({ route, count: 1 }),
  failRequest: (_, device, { route }) =>
    device.connection.failRequests('internal_error', { route, count: 1 }),
  toggleNetwork: (_, { platform: { network } }) =>
    network.setOnline(!network.isOnline()),
  restart: (_, device) => device.restartApp(),
  signOut: (_, device) => device.signOut(),
  saveBackup: (simulation, device) => simulation.saveBackup(device),
  restoreByMerge: (simulation, device) => simulation.restoreByMerge(device),
  restoreByReplace: (simulation, device) => simulation.restoreByReplace(device),
  backUpServer: simulation => simulation.backUpServer(),
  restoreServer: simulation => simulation.restoreServer(),
  toggleRecordLimit({ cloud }) {
    cloud.recordLimit =
      cloud.recordLimit === Infinity ? cloud.listRecords().length : Infinity;
  },
  async editAgainDuringRequest(simulation, device, step) {
    const editRecord = () =>
      simulation.editRecord(device, step.type, step.recordIndex);
    await editRecord();
    await runDuringRequest(device, step, editRecord);
  },
  restartDuringRequest: (_, device, step) =>
    runDuringRequest(device, step, () => device.restartApp()),
};
const ACTION_WEIGHTS = {
  create: 5,
  edit: 6,
  delete: 3,
  sync: 8,
  shiftClock: 3,
};

async function runDuringRequest(device, { route }, task) {
  let runningTask;
  device.connection.runBeforeResponse(route, () => (runningTask = task()));
  await device.syncNow();
  await runningTask;
  device.connection.clearFaults();
}

const stepArbitrary = fc.record({
  action: fc.oneof(
    ...Object.keys(ACTIONS).map(action => ({
      arbitrary: fc.constant(action),
      weight: ACTION_WEIGHTS[action] ?? 1,
    })),
  ),
  deviceIndex: fc.nat(DEVICE_COUNT - 1),
  type: fc.constantFrom('game', 'game', 'game', ...RECORD_TYPES),
  recordIndex: fc.nat(2),
  choice: fc.constantFrom('merge', 'merge', 'cloudOnly', null),
  route: fc.constantFrom('POST /sync/push', 'GET /sync/pull'),
  shiftMs: fc.constantFrom(1, 60_000, -60_000, 40 * DAY_MS, -400 * DAY_MS),
});

async function syncUntilConverged(simulation) {
  simulation.cloud.recordLimit = Infinity;
  for (const device of simulation.devices) {
    device.connection.clearFaults();
    device.platform.network.setOnline(true);
    await simulation.syncDevice(device, 'merge');
  }
  await syncInOrder(...simulation.devices);
}

async function expectSameData({ devices, cloud }) {
  const cloudRecords = RECORD_TYPES.flatMap(recordType =>
    cloud
      .listRecords()
      .filter(({ type, deletedAt }) => type === recordType && !deletedAt)
      .sort((left, right) => left.id.localeCompare(right.id))
      .map(record => ({ ...record, type: undefined })),
  );
  const players = await devices[0].readDatabase(listPlayers);
  for (const device of devices) {
    expect(await device.listAllRecords()).toEqual(cloudRecords);
    expect(await device.readDatabase(listPlayers)).toEqual(players);
    expect(await device.getPendingCount()).toBe(0);
  }
}

function expectNothingLost({ cloud, minimumVersions, deletedIds }) {
  const finalRecords = new Map(
    cloud.listRecords().map(record => [record.id, record]),
  );
  const lostVersions = [...minimumVersions.values()]
    .flatMap(versions => [...versions])
    .filter(
      ([id, updatedAt]) => (finalRecords.get(id)?.updatedAt ?? '') < updatedAt,
    );
  const unrequestedDeletes = [...finalRecords.values()].filter(
    ({ id, deletedAt }) => deletedAt && !deletedIds.has(id),
  );
  expect(lostVersions).toEqual([]);
  expect(unrequestedDeletes).toEqual([]);
}

async function runScenario(steps) {
  const simulation = new Simulation();
  await simulation.startDevices();
  try {
    for (const step of steps) {
      const device = simulation.devices[step.deviceIndex];
      await ACTIONS[step.action](simulation, device, step);
      await device.waitUntilIdle();
    }
    await syncUntilConverged(simulation);
    await expectSameData(simulation);
    expectNothingLost(simulation);
  } finally {
    await simulation.stopDevices();
  }
}

test.each(Array.from({ length: SEED_COUNT }, (_, index) => index + 1))(
  'three devices end with the same data and lose no save (seed %i)',
  seed =>
    fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, { maxLength: 120, size: 'max' }),
        runScenario,
      ),
      {
        seed,
        numRuns: 1,
        unbiased: true,
        interruptAfterTimeLimit: SHRINK_TIMEOUT_MS,
      },
    ),
);
