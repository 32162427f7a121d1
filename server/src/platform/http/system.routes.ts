import { sql } from 'drizzle-orm';
import type { ServerContext } from '../context';
import { ApiError } from '../errors';
import type { HttpApp } from './app';

export function registerSystemRoutes(app: HttpApp, context: ServerContext): void {
  app.get('/health', { config: { access: 'public' } }, () => ({ status: 'ok' }));

  app.get('/ready', { config: { access: 'public' } }, async () => {
    await context.db.execute(sql`select 1`).catch(() => {
      throw new ApiError('service_unavailable', 'The database is unreachable.');
    });
    return { status: 'ok' };
  });

  app.get('/openapi.json', { config: { access: 'public' } }, () => app.swagger());
}
