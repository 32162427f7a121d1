import { startApi } from './api';
import { openProductionContext } from './bootstrap';
import { handleShutdownSignals, runEntry } from './platform/process';

runEntry(async () => {
  const context = await openProductionContext();
  const api = await startApi(context);
  handleShutdownSignals(async () => {
    await api.close();
    await context.pool.end();
  });
});
