import { feedbackItemSchema } from '@/domain/feedback';
import { listQueuedFeedback } from '@/storage/feedbackRepository';

import {
  listRequestedRoutes,
  restartApp,
  startServices,
  waitUntilIdle,
} from '../support/accountContext';
import { createTestContext } from '../support/testContext';

const FEEDBACK = { category: 'idea', message: 'Let me log bunts.' };

function listReceivedFeedback(context) {
  return [...context.platform.server.feedbackById.values()];
}

async function createContextWithQueue(messages = [FEEDBACK.message]) {
  const context = await createTestContext();
  context.platform.network.setOnline(false);
  for (const message of messages) {
    await context.feedbackQueue.submitFeedback({ ...FEEDBACK, message });
  }
  return context;
}

test('sends feedback with the app version and the device model', async () => {
  const context = await createTestContext();

  const status = await context.feedbackQueue.submitFeedback(FEEDBACK);

  expect(status).toBe('sent');
  expect(listReceivedFeedback(context)).toMatchObject([
    { ...FEEDBACK, appVersion: '1.0.0', deviceModel: 'Test phone' },
  ]);
});

test('queues feedback while offline', async () => {
  const context = await createContextWithQueue();

  expect(await context.database.read(listQueuedFeedback)).toMatchObject([
    { ...FEEDBACK, status: 'queued' },
  ]);
});

test('stores feedback while an earlier item is waiting for its response', async () => {
  const context = await createContextWithQueue();
  const { network, connection } = context.platform;
  network.setOnline(true);
  connection.runBeforeResponse('POST /feedback', () => new Promise(() => {}));
  void context.feedbackQueue.sendQueuedFeedback();

  void context.feedbackQueue.submitFeedback(FEEDBACK);
  await waitUntilIdle();

  expect(await context.database.read(listQueuedFeedback)).toHaveLength(2);
});

test('sends queued feedback on a reconnect', async () => {
  const context = await createContextWithQueue();
  await startServices(context);

  context.platform.network.setOnline(true);
  await waitUntilIdle();

  expect(listReceivedFeedback(context)).toHaveLength(1);
});

test('sends queued feedback at the next launch, oldest first', async () => {
  const messages = ['The first message.', 'The second message.'];
  const context = await createContextWithQueue(messages);
  context.platform.network.setOnline(true);

  await startServices(await restartApp(context));

  expect(listReceivedFeedback(context).map(item => item.message)).toEqual(
    messages,
  );
});

test('overlapping triggers send an item once', async () => {
  const context = await createContextWithQueue();
  await startServices(context);

  context.platform.network.setOnline(true);
  context.platform.lifecycle.enterForeground();
  await waitUntilIdle();

  expect(listRequestedRoutes(context)).toEqual(['POST /feedback']);
});

test('a retry after a lost response stores no second copy', async () => {
  const context = await createTestContext();
  context.platform.connection.loseResponses({ count: 1 });
  await context.feedbackQueue.submitFeedback(FEEDBACK);

  await context.feedbackQueue.sendQueuedFeedback();

  expect(listRequestedRoutes(context)).toHaveLength(2);
  expect(listReceivedFeedback(context)).toHaveLength(1);
});

test('a refused item does not block the next one', async () => {
  const context = await createContextWithQueue([
    'The first message.',
    'The second message.',
  ]);
  context.platform.network.setOnline(true);
  context.platform.connection.failRequests('invalid_request', { count: 1 });

  await context.feedbackQueue.sendQueuedFeedback();

  expect(listReceivedFeedback(context)).toMatchObject([
    { message: 'The second message.' },
  ]);
});

test.each([
  ['9 characters', 'x'.repeat(9), false],
  ['10 characters', 'x'.repeat(10), true],
  ['2,000 emoji', '🧢'.repeat(2000), true],
  ['2,001 characters', 'x'.repeat(2001), false],
  ['several lines', 'First line.\nSecond line.', true],
  ['U+0000', 'Some text \0 here', false],
  ['a lone surrogate', 'Some text \ud83e here', false],
])('validates a message of %s', (_name, message, isValid) => {
  expect(feedbackItemSchema.shape.message.safeParse(message).success).toBe(
    isValid,
  );
});
