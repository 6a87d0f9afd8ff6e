import axios from 'axios';

import { InMemoryServer } from '../../dev/inMemoryServer/InMemoryServer';

const codeRequest = { email: 'player@example.com', language: 'en' };

function createClient() {
  const server = new InMemoryServer();
  const connection = server.createConnection();
  const client = axios.create({
    baseURL: 'https://api.example.com',
    adapter: connection.adapter,
    timeout: 20,
  });
  const requestCode = () => client.post('/auth/email/request', codeRequest);
  return { server, connection, requestCode };
}

test('an offline connection does not reach the server', async () => {
  const { server, connection, requestCode } = createClient();
  connection.isOffline = true;

  await expect(requestCode()).rejects.toMatchObject({ code: 'ERR_NETWORK' });
  expect(server.getSignInCode(codeRequest.email)).toBeNull();
});

test('a lost response fails after the route has run', async () => {
  const { server, connection, requestCode } = createClient();
  connection.loseResponses();

  await expect(requestCode()).rejects.toMatchObject({ code: 'ERR_NETWORK' });
  expect(server.getSignInCode(codeRequest.email)).toMatch(/^\d{6}$/);
});

test('an error code applies to the given number of requests', async () => {
  const { connection, requestCode } = createClient();
  connection.failRequests('database_unavailable', { count: 1 });

  await expect(requestCode()).rejects.toMatchObject({
    response: { status: 503, data: { code: 'database_unavailable' } },
  });
  await expect(requestCode()).resolves.toMatchObject({ status: 204 });
});

test('a delay above the timeout fails the request', async () => {
  const { connection, requestCode } = createClient();
  connection.delayMs = 60_000;

  await expect(requestCode()).rejects.toMatchObject({ code: 'ECONNABORTED' });
});
