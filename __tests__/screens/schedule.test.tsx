import { act, fireEvent, screen } from '@testing-library/react-native';

import {
  openTab,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../support/renderApp';
import { buildScheduleAt, readSchedules } from '../support/schedules';
import { buildGame, buildPractice, buildTeam } from '../support/testContext';

const morningGame = buildScheduleAt('2026-09-15T09:30');
const eveningGame = buildScheduleAt('2026-09-15T19:00');

async function openSchedule(records) {
  const context = await renderApp(records);
  await openTab('Schedule');
  return context;
}

async function pickValue({ platform }, fieldName, localTime) {
  jest
    .spyOn(platform.dateTimePicker, 'pickValue')
    .mockResolvedValue(new Date(localTime));
  await pressButton(fieldName);
}

async function setClock({ platform }, localTime) {
  platform.clock.setTime(localTime);
  await act(async () => platform.lifecycle.enterForeground());
}

describe('calendar', () => {
  test('a day names the kinds of its schedules', async () => {
    await openSchedule({
      schedule: [
        buildScheduleAt('2026-09-20T09:00'),
        buildScheduleAt('2026-09-20T14:00', { kind: 'practice' }),
      ],
    });

    expect(
      await screen.findByLabelText('Sunday, September 20 · Game · Practice'),
    ).toBeOnTheScreen();
  });

  test('the month and the weekdays follow the language', async () => {
    const { settingsStore } = await openSchedule({});

    await act(async () => settingsStore.setState({ language: 'ko' }));

    expect(screen.getByText('2026년 9월')).toBeOnTheScreen();
    expect(screen.getByLabelText('9월 20일 일요일')).toBeOnTheScreen();
  });

  test('the next month lists its own schedules', async () => {
    await openSchedule({ schedule: [buildScheduleAt('2026-10-01T09:00')] });

    await pressButton('Next month');

    expect(await screen.findByText('vs River Cats')).toBeOnTheScreen();
  });

  test('the selection follows today past midnight', async () => {
    const context = await openSchedule({});

    await setClock(context, '2026-09-16T00:01');

    expect(
      screen.getByLabelText('Wednesday, September 16 · Today'),
    ).toBeChecked();
  });

  test('a chosen day gives way to today on a later day', async () => {
    const context = await openSchedule({});
    await pressControl('radio', 'Friday, September 4');

    await setClock(context, '2026-09-22T08:00');

    expect(
      screen.getByLabelText('Tuesday, September 22 · Today'),
    ).toBeChecked();
  });
});

test("the editor suggests another schedule's opponent", async () => {
  await openSchedule({ schedule: [eveningGame] });
  await pressButton('Add schedule');

  await pressButton('River Cats');

  expect(screen.getByLabelText('Opponent')).toHaveDisplayValue('River Cats');
});

describe('a schedule row', () => {
  test('names its team when there are several', async () => {
    const team = buildTeam({ name: 'Old Boys' });

    await openSchedule({
      team: [buildTeam(), team],
      schedule: [{ ...eveningGame, teamId: team.id }],
    });

    expect(await screen.findByText(/^7:00 PM.* Old Boys$/)).toBeOnTheScreen();
  });

  test('is rained out in two taps', async () => {
    await openSchedule({ schedule: [eveningGame] });

    await pressButton(/^vs River Cats/);
    await pressButton('Rained out or cancelled');

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });

  test.each([
    ['before its start', eveningGame],
    ['when cancelled', { ...morningGame, cancelled: true }],
  ])('has no "Write record" %s', async (_, schedule) => {
    await openSchedule({ schedule: [schedule] });

    await screen.findByText('vs River Cats');

    expect(screen.queryByText('Write record')).toBeNull();
  });

  test('can be recorded after it is un-cancelled', async () => {
    await openSchedule({ schedule: [{ ...morningGame, cancelled: true }] });

    await pressButton(/^vs River Cats/);
    await pressButton("It's back on");

    expect(await screen.findByText('Write record')).toBeOnTheScreen();
  });

  test('opens its record once recorded', async () => {
    await openSchedule({
      schedule: [morningGame],
      game: [buildGame({ scheduleId: morningGame.id })],
    });

    await pressButton(/Recorded/);

    expect(await screen.findByText('Delete game')).toBeOnTheScreen();
  });

  test('returns when its deletion is undone', async () => {
    await openSchedule({ schedule: [eveningGame] });
    await pressButton(/^vs River Cats/);
    await pressButton('Delete schedule');
    await pressButton('Delete');
    await screen.findByText('Nothing scheduled');

    await pressButton('Undo');

    expect(await screen.findByText('vs River Cats')).toBeOnTheScreen();
  });
});

describe('schedule editor', () => {
  test('a new schedule is on the selected day at the picked time', async () => {
    const context = await openSchedule({});
    await pressControl('radio', 'Sunday, September 20');
    await pressButton('Add schedule');
    await typeText('Opponent', 'Comets');
    await pickValue(context, /^Time:/, '2026-09-15T07:00');

    await pressButton('Save');

    await screen.findByText('vs Comets');
    expect(await readSchedules(context)).toMatchObject([
      { startsAt: new Date('2026-09-20T07:00').toISOString() },
    ]);
  });

  test('a new schedule for today starts at a time that has not passed', async () => {
    const context = await openSchedule({});
    await setClock(context, '2026-09-15T14:20');

    await pressButton('Add schedule');

    expect(await screen.findByLabelText('Time: 3:00 PM')).toBeOnTheScreen();
  });

  test('the calendar opens on the day that a schedule moved to', async () => {
    const context = await openSchedule({ schedule: [eveningGame] });
    await pressButton(/^vs River Cats/);
    await pressButton('Edit or move');
    await pickValue(context, /^Date:/, '2026-10-03T00:00');

    await pressButton('Save');

    expect(
      await screen.findByLabelText('Saturday, October 3 · Game'),
    ).toBeChecked();
  });

  test('moving the date past the end of the repeat disables Save', async () => {
    const context = await openSchedule({});
    await pressButton('Add schedule');
    const toggle = await screen.findByLabelText('Repeat weekly');
    await act(async () => fireEvent(toggle, 'valueChange', true));

    await pickValue(context, /^Date:/, '2026-12-01T00:00');

    expect(screen.getByRole('alert')).toHaveTextContent(/a week to a year/);
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });
});

describe('Home', () => {
  test('the empty state opens the schedule editor', async () => {
    await renderApp();

    await pressButton('Add schedule');

    expect(await screen.findByLabelText('Repeat weekly')).toBeOnTheScreen();
  });

  test('"Tomorrow" becomes "Today" past midnight', async () => {
    const context = await renderApp({
      schedule: [buildScheduleAt('2026-09-16T19:00')],
    });
    await screen.findByText('Tomorrow');

    await setClock(context, '2026-09-16T00:01');

    expect(await screen.findByText('Today')).toBeOnTheScreen();
  });

  test('a schedule that has started asks for its record', async () => {
    const context = await renderApp({ schedule: [eveningGame] });
    await screen.findByText('Today');

    await setClock(context, '2026-09-15T21:00');

    expect(await screen.findByText('Write record')).toBeOnTheScreen();
  });

  test.each([
    ['2026-09-15T09:00', 'How was today?'],
    ['2026-09-14T21:00', 'How was yesterday?'],
    ['2026-09-13T09:00', 'How was Sep 13?'],
  ])(
    'a schedule of %s is asked about with "%s"',
    async (localTime, question) => {
      await renderApp({ schedule: [buildScheduleAt(localTime)] });

      expect(await screen.findByText(question)).toBeOnTheScreen();
    },
  );

  test('an upcoming game names its team when there are several', async () => {
    const team = buildTeam({ name: 'Old Boys' });

    await renderApp({
      team: [buildTeam(), team],
      schedule: [{ ...eveningGame, teamId: team.id }],
    });

    expect(await screen.findByText(/^7:00 PM.* Old Boys$/)).toBeOnTheScreen();
  });

  test('a player without a game sees the last practice', async () => {
    await renderApp({ practice: [buildPractice()] });

    expect(await screen.findByText('Batting cage')).toBeOnTheScreen();
  });
});
