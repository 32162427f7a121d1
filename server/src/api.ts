import { authenticateMember, registerAccessGuard } from './modules/auth/auth.guard';
import type { ServerContext } from './platform/context';
import { throwListenError } from './platform/errors';
import { registerAccountRateLimits } from './platform/http/account-rate-limits';
import { createHttpApp } from './platform/http/app';
import { registerNetworkRateLimits } from './platform/http/network-rate-limits';
import { registerSystemRoutes } from './platform/http/system.routes';
import { registerRequestLog, startMetricsServer } from './platform/observability';
import { attachPostgresAdapter } from './platform/realtime/postgres-adapter';
import { SocketGateway } from './platform/realtime/socket-gateway';
import { subscribeToCommands } from './platform/realtime/subscriber';
import { startTemporaryFileSweep } from './platform/temporary-files';

const IDLE_CHECK_INTERVAL_MS = 100;

/** Starts the HTTP and Socket.IO server with the routes and events of every module. */
export async function startApi(context: ServerContext, app = createHttpApp(context)) {
  const { config, logger } = context;
  const gateway = new SocketGateway(app.server, context, (token) =>
    authenticateMember(context, token),
  );
  const closeAdapter =
    config.SOCKET_ADAPTER === 'postgres' ? await attachPostgresAdapter(context, gateway) : null;

  // Plugins load first, so that their hooks and the OpenAPI document cover every route.
  await app.after();
  registerRequestLog(app);
  if (config.METRICS_PORT) await startMetricsServer(app, context, gateway);
  registerAccessGuard(app, context);
  registerAccountRateLimits(app, context);
  registerNetworkRateLimits(app, context);
  registerSystemRoutes(app, context);
  for (const module of context.modules) {
    module.registerRoutes?.(app, context, gateway);
    module.registerSocketEvents?.(gateway, context);
  }

  const subscription = await subscribeToCommands(context, gateway);
  const stopSweep = startTemporaryFileSweep(logger);
  app.addHook('preClose', async () => gateway.close());
  app.addHook('onClose', async () => {
    await subscription.close();
    await closeAdapter?.();
    stopSweep();
  });

  await app
    .listen({ host: config.HOST, port: config.PORT })
    .catch((error) => throwListenError(error, 'PORT'));

  async function close(): Promise<void> {
    // A connection that is busy now stays open for the keep-alive timeout after its response.
    const timer = setInterval(() => app.server.closeIdleConnections(), IDLE_CHECK_INTERVAL_MS);
    await app.close();
    clearInterval(timer);
  }

  return { app, gateway, close };
}
