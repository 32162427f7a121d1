import { once } from 'node:events';
import { createServer } from 'node:http';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { ServerContext } from './context';
import { throwListenError } from './errors';
import type { HttpApp } from './http/app';
import type { SocketGateway } from './realtime/socket-gateway';

/** Logs the route's pattern rather than the URL, which can hold search text and coordinates. */
export function registerRequestLog(app: HttpApp): void {
  app.addHook('onRequest', (request, reply, done) => {
    reply.header('X-Request-Id', request.id);
    done();
  });
  app.addHook('onResponse', (request, reply, done) => {
    const { method, routeOptions } = request;
    const durationMs = Math.round(reply.elapsedTime);
    request.log.info({ method, route: routeOptions.url, status: reply.statusCode, durationMs });
    done();
  });
}

/** Serves Prometheus metrics on a port of their own, which the public proxy never forwards to. */
export async function startMetricsServer(
  app: HttpApp,
  context: ServerContext,
  gateway: SocketGateway,
): Promise<void> {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });

  const requestDuration = new Histogram({
    name: 'eloba_http_request_duration_seconds',
    help: 'HTTP response time by route and status.',
    labelNames: ['method', 'route', 'status'],
    registers: [registry],
  });
  app.addHook('onResponse', ({ method, routeOptions }, reply, done) => {
    const labels = { method, route: routeOptions.url ?? 'unknown', status: reply.statusCode };
    requestDuration.observe(labels, reply.elapsedTime / 1000);
    done();
  });

  function addGauge(name: string, help: string, readValue: () => number | Promise<number>) {
    new Gauge({
      name,
      help,
      registers: [registry],
      async collect() {
        this.set(await readValue());
      },
    });
  }
  addGauge('eloba_sockets', 'Open sockets.', () => gateway.io.engine.clientsCount);
  addGauge(
    'eloba_database_waiting',
    'Queries without a connection.',
    () => context.pool.waitingCount,
  );
  addGauge('eloba_jobs', 'Queued, running and failed jobs.', async () => {
    const { rows } = await context.pool.query('select count(*)::int from graphile_worker.jobs');
    return rows[0].count;
  });

  const server = createServer((_request, response) => {
    registry.metrics().then(
      (text) => response.writeHead(200, { 'content-type': registry.contentType }).end(text),
      () => response.writeHead(503).end(),
    );
  });
  app.addHook('onClose', async () => void server.close());
  server.listen(context.config.METRICS_PORT, context.config.METRICS_HOST);
  await once(server, 'listening').catch((error) => throwListenError(error, 'METRICS_PORT'));
}
