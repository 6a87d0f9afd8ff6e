import { screen } from '@testing-library/react-native';

import {
  openTab,
  pressButton,
  pressControl,
  renderApp,
  typeText,
} from '../support/renderApp';

async function openFeedback() {
  const context = await renderApp();
  await openTab('More');
  await pressButton('Feedback');
  return context;
}

test('sends the chosen category and the message', async () => {
  const { platform } = await openFeedback();

  await pressControl('radio', 'Bug');
  await typeText('Message', 'The score is wrong.');
  await pressButton('Send');

  expect(await screen.findByText(/has been sent/)).toBeOnTheScreen();
  expect([...platform.server.feedbackById.values()]).toMatchObject([
    { category: 'bug', message: 'The score is wrong.' },
  ]);
});

test('counts an emoji as one character', async () => {
  await openFeedback();

  await typeText('Message', '🧢🧢🧢');

  expect(screen.getByText('3 / 2,000')).toBeVisible();
});

test('shows no error while the first words are typed', async () => {
  await openFeedback();

  await typeText('Message', 'The');

  expect(screen.queryByRole('alert')).toBeNull();
});

test('does not send a message under 10 characters', async () => {
  await openFeedback();

  await typeText('Message', 'Too short');
  await pressButton('Send');

  expect(screen.getByRole('alert')).toHaveTextContent(/at least 10/);
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('says that an offline message is waiting', async () => {
  const { platform } = await openFeedback();
  platform.connection.isOffline = true;

  await typeText('Message', 'The score is wrong.');
  await pressButton('Send');
  await pressButton('Feedback');

  expect(await screen.findByText(/1 message is waiting/)).toBeVisible();
});
