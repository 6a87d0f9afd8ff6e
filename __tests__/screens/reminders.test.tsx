import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import {
  openTab,
  pressButton,
  renderApp,
  renderContext,
  typeText,
} from '../support/renderApp';
import { buildScheduleAt } from '../support/schedules';
import { buildGame, createTestContext } from '../support/testContext';

const schedule = buildScheduleAt('2026-09-20T09:30');

function pressFollowUp({ notifications }) {
  const data = { scheduleId: schedule.id, type: 'followUp' };
  return act(async () => notifications.pressNotification({ data }));
}

async function turnOnReminders() {
  await openTab('More');
  await pressButton(/^Reminders/);
  const toggle = await screen.findByLabelText('Remind me');
  await act(async () => fireEvent(toggle, 'valueChange', true));
}

async function turnOnRemindersWithoutPermission() {
  const { platform } = await renderApp({ schedule: [schedule] });
  platform.notifications.isPermissionDenied = true;
  await turnOnReminders();
  await screen.findByText('Notifications are blocked');
  return platform;
}

/** Presses a reminder while the app is not running, then launches the app. */
async function launchFromReminder(type, records) {
  const context = await createTestContext(records);
  context.platform.notifications.pressNotification({
    data: { scheduleId: schedule.id, type },
  });
  renderContext(context);
}

test('turning reminders on schedules them', async () => {
  const { platform } = await renderApp({ schedule: [schedule] });

  await turnOnReminders();

  await waitFor(() => expect(platform.notifications.scheduled).toHaveLength(2));
});

test('a denied permission is explained, with a way to Settings', async () => {
  const platform = await turnOnRemindersWithoutPermission();
  const openSettingsSpy = jest.spyOn(platform.device, 'openSettings');

  await pressButton('Allow access in Settings');

  expect(openSettingsSpy).toHaveBeenCalled();
});

test('reminders start once the permission is allowed in Settings', async () => {
  const { notifications, lifecycle } = await turnOnRemindersWithoutPermission();
  notifications.isPermissionDenied = false;

  await act(async () => lifecycle.enterForeground());

  expect(await screen.findByText('Next reminders')).toBeOnTheScreen();
  expect(notifications.scheduled).toHaveLength(2);
});

test('pressing a scheduled follow-up opens the prefilled editor', async () => {
  const { platform } = await renderApp({ schedule: [schedule] });
  await turnOnReminders();
  await screen.findByText('How did it go?');
  const [, followUp] = platform.notifications.scheduled;

  await act(async () => platform.notifications.pressNotification(followUp));

  expect(await screen.findByDisplayValue('River Cats')).toBeOnTheScreen();
});

test('a follow-up opens its own editor above an open one', async () => {
  const { platform } = await renderApp({ schedule: [schedule] });
  await pressButton('Add game');
  await typeText('Opponent', 'Comets');

  await pressFollowUp(platform);

  expect(await screen.findByDisplayValue('River Cats')).toBeOnTheScreen();
});

test('a follow-up keeps what was typed in its open editor', async () => {
  const { platform } = await renderApp({ schedule: [schedule] });
  await pressFollowUp(platform);
  await typeText('Opponent', 'Comets');

  await pressFollowUp(platform);

  expect(screen.getByLabelText('Opponent')).toHaveDisplayValue('Comets');
});

test("saving a follow-up's record keeps an edit of another game", async () => {
  const { platform } = await renderApp({
    schedule: [schedule],
    game: [buildGame()],
  });
  await pressButton(/Last game/);
  await pressButton('Edit');
  await typeText('Opponent', 'Comets');
  await pressFollowUp(platform);
  await screen.findByDisplayValue('River Cats');

  await pressButton('Save');
  await screen.findByText('Delete game');
  await pressButton('Back');

  expect(screen.getByLabelText('Opponent')).toHaveDisplayValue('Comets');
});

test('a follow-up closes an open sheet', async () => {
  const { platform } = await renderApp({ schedule: [schedule] });
  await pressButton(/vs River Cats/);

  await pressFollowUp(platform);

  expect(screen.queryByText('Rained out or cancelled')).not.toBeOnTheScreen();
});

describe('from a cold start', () => {
  test('a follow-up opens the prefilled editor', async () => {
    await launchFromReminder('followUp', { schedule: [schedule] });

    expect(await screen.findByDisplayValue('River Cats')).toBeOnTheScreen();
  });

  test('a follow-up opens the record if there is one', async () => {
    await launchFromReminder('followUp', {
      schedule: [schedule],
      game: [buildGame({ scheduleId: schedule.id })],
    });

    expect(await screen.findByText('Delete game')).toBeOnTheScreen();
  });

  test('a follow-up of a cancelled schedule opens its day', async () => {
    await launchFromReminder('followUp', {
      schedule: [{ ...schedule, cancelled: true }],
    });

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
  });

  test('a reminder before the start opens its day', async () => {
    await launchFromReminder('lead', { schedule: [schedule] });

    expect(await screen.findByText('Sunday, September 20')).toBeOnTheScreen();
  });

  test('a reminder of a deleted schedule opens the calendar', async () => {
    await launchFromReminder('followUp', {});

    expect(await screen.findByText('Nothing scheduled')).toBeOnTheScreen();
  });
});
