import { createAdapter } from '@socket.io/postgres-adapter';
import { authenticateMember, registerAccessGuard } from './modules/auth/auth.guard';
import type { ServerContext } from './platform/context';
import { createPool } from './platform/database';
import { StartupError } from './platform/errors';
import { registerAccountRateLimits } from './platform/http/account-rate-limits';
import { createHttpApp } from './platform/http/app';
import { registerSystemRoutes } from './platform/http/system.routes';
import { registerRequestLog, startMetricsServer } from './platform/observability';
import { SocketGateway } from './platform/realtime/socket-gateway';
import { subscribeToCommands } from './platform/realtime/subscriber';

// One connection listens and one publishes; with more, the adapter reorders events.
const ADAPTER_POOL_SIZE = 2;

/** Starts the HTTP and Socket.IO server with the routes and events of every module. */
export async function startApi(context: ServerContext, app = createHttpApp(context)) {
  const { config, logger } = context;
  const gateway = new SocketGateway(app.server, context, (token) =>
    authenticateMember(context, token),
  );
  const adapterPool =
    config.SOCKET_ADAPTER === 'postgres'
      ? createPool(config.DATABASE_URL, ADAPTER_POOL_SIZE, logger)
      : null;
  if (adapterPool) gateway.io.adapter(createAdapter(adapterPool));

  // Plugins load first, so that their hooks and the OpenAPI document cover every route.
  await app.after();
  registerRequestLog(app);
  if (config.METRICS_PORT) await startMetricsServer(app, context, gateway);
  registerAccessGuard(app, context);
  registerAccountRateLimits(app, context);
  registerSystemRoutes(app, context);
  for (const module of context.modules) {
    module.registerRoutes?.(app, context, gateway);
    module.registerSocketEvents?.(gateway, context);
  }

  const subscription = await subscribeToCommands(context, gateway);
  app.addHook('preClose', async () => gateway.close());
  app.addHook('onClose', async () => {
    await subscription.close();
    await gateway.io.sockets.adapter.close();
    await adapterPool?.end();
  });

  await app.listen({ host: config.HOST, port: config.PORT }).catch((error) => {
    if (error.code !== 'EADDRINUSE') throw error;
    throw new StartupError(`Port ${config.PORT} is in use. Free it or set PORT to another one.`);
  });

  return { app, gateway, close: () => app.close() };
}
