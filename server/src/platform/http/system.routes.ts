import { sql } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { ApiError } from '../errors';
import type { HttpApp } from './app';

// A refused probe would make a load balancer drop a healthy process.
const probeOptions = { config: { access: 'public', skipsNetworkLimit: true } } as const;

export function registerSystemRoutes(app: HttpApp, context: ServerContext): void {
  app.get('/health', probeOptions, () => ({ status: 'ok' }));

  app.get('/ready', probeOptions, async () => {
    await context.db.execute(sql`select 1`).catch(() => {
      throw new ApiError('service_unavailable', 'The database is unreachable.');
    });
    return { status: 'ok' };
  });

  app.get('/openapi.json', { config: { access: 'public' } }, () => app.swagger());
}
