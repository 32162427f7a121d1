import { resolveCommandLinePath } from '../../platform/config';
import type { ServerModule } from '../../platform/module';
import { registerMoneyRoutes } from './money.routes';
import { backfillRates, importRatesFile, refreshRates } from './rates.source';

export const moneyModule: ServerModule = {
  registerRoutes: registerMoneyRoutes,
  jobs: [
    {
      name: 'money_refresh_rates',
      schedule: '*/15 * * * *',
      runsAtStartup: true,
      run: refreshRates,
    },
    {
      name: 'money_backfill_rates',
      schedule: '40 2 * * *',
      runsAtStartup: true,
      run: backfillRates,
    },
  ],
  adminCommands: [
    {
      name: 'import-rates',
      argumentNames: ['FILE'],
      async run(context, filePath) {
        const rateCount = await importRatesFile(context, resolveCommandLinePath(filePath));
        return `Imported ${rateCount} rates.`;
      },
    },
  ],
};
