import { once } from 'node:events';
import { createServer } from 'node:http';

import { createHttpClient } from './httpClient';

let server;

async function createClient(handleRequest, options) {
  server = createServer(handleRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');
  return createHttpClient({ baseUrl: `http://127.0.0.1:${server.address().port}`, ...options });
}

function sendJson(response, status, body) {
  response.writeHead(status, { 'X-Server-Time': '2027-01-09T18:00:00.000Z' });
  response.end(JSON.stringify(body));
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

it('sends the token as a Bearer header', async () => {
  const client = await createClient(
    (request, response) => sendJson(response, 200, request.headers),
    { token: 'abc' },
  );

  expect(await client.get('/')).toMatchObject({ authorization: 'Bearer abc' });
});

it("reports the server's time", async () => {
  const onServerTime = jest.fn();
  const client = await createClient((request, response) => sendJson(response, 200, {}), {
    onServerTime,
  });

  await client.get('/');

  expect(onServerTime).toHaveBeenCalledWith(Date.UTC(2027, 0, 9, 18));
});

it("rejects with the server's error code", async () => {
  const client = await createClient((request, response) =>
    sendJson(response, 429, { code: 'rate_limited' }),
  );

  await expect(client.get('/')).rejects.toMatchObject({ status: 429, code: 'rate_limited' });
});

it("treats a captive portal's page as an unreachable server", async () => {
  const client = await createClient((request, response) => response.end('<h1>Airport Wi-Fi</h1>'));

  await expect(client.get('/')).rejects.toMatchObject({ code: 'unreachable' });
});

it("does not treat another server's 410 as a deleted account", async () => {
  const client = await createClient((request, response) => response.writeHead(410).end());

  await expect(client.get('/')).rejects.toMatchObject({ isSessionEnded: false });
});

it('allows a request 15 seconds', async () => {
  const client = await createClient(jest.fn());

  expect(client.defaults.timeout).toBe(15_000);
});

it('rejects an unanswered request with the timeout code', async () => {
  const client = await createClient(jest.fn());

  await expect(client.get('/', { timeout: 1 })).rejects.toMatchObject({ code: 'timeout' });
});
