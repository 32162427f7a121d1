import { sql } from 'drizzle-orm';
import { expect, it, vi } from 'vitest';
import { findFreePort } from '../../test/ports';
import { useTestServer } from '../../test/use-test-server';
import { createLogger } from './logger';

const metricsPort = await findFreePort();
const logLines = [];
const logger = createLogger('debug', { write: (line) => logLines.push(line) });
const server = useTestServer({
  settings: { METRICS_PORT: String(metricsPort) },
  services: { logger },
});

async function findRequestLog(response) {
  const requestId = response.headers.get('x-request-id');
  return JSON.parse(await vi.waitUntil(() => logLines.find((line) => line.includes(requestId))));
}

it('logs a request under the id that the response carries', async () => {
  const response = await server.anonymous.request('GET', '/ready');
  expect(await findRequestLog(response)).toMatchObject({ route: '/ready', status: 200 });
});

it('logs no address, code, token or query string', async () => {
  const address = 'private@example.com';
  await server.anonymous.post('/auth/code', { address });
  const code = server.getLatestCode();
  const { token } = await server.anonymous.post('/auth/session', { address, code });
  await findRequestLog(await server.createClient(token).request('GET', '/groups?q=52.5200'));
  expect(logLines.join()).not.toMatch(new RegExp(`${address}|\\b${code}\\b|${token}|52\\.5200`));
});

it('logs a failed query without its parameters', async () => {
  const err = await server.context.db
    .execute(sql`select ${'message text'}::int`)
    .catch((error) => error);
  logger.error({ err }, 'Query failed');
  expect(logLines.at(-1)).toContain('22P02');
  expect(logLines.at(-1)).not.toContain('message text');
});

it('serves metrics on their own port', async () => {
  await findRequestLog(await server.anonymous.request('GET', '/health'));
  const metrics = await (await fetch(`http://127.0.0.1:${metricsPort}/metrics`)).text();
  expect(metrics).toContain(
    'eloba_http_request_duration_seconds_count{method="GET",route="/health",status="200"} 1',
  );
});

it('serves no metrics on the public port', async () => {
  await expect(server.anonymous.get('/metrics')).rejects.toMatchObject({ status: 404 });
});

it('describes the routes in the OpenAPI document', async () => {
  const { paths } = await server.anonymous.get('/openapi.json');
  expect(
    paths['/auth/session'].post.requestBody.content['application/json'].schema.required,
  ).toEqual(['address', 'code']);
});
