import { openProductionContext } from './bootstrap';
import { serverModules } from './modules';
import { StartupError } from './platform/errors';
import { runEntry } from './platform/process';

runEntry(async () => {
  const [commandName, ...values] = process.argv.slice(2);
  const commands = serverModules.flatMap((module) => module.adminCommands ?? []);
  const command = commands.find(({ name }) => name === commandName);
  if (!command || values.length !== command.argumentNames.length) {
    const usages = commands.map(({ name, argumentNames }) => [name, ...argumentNames].join(' '));
    throw new StartupError(['Usage: npm run admin -w server -- COMMAND', ...usages].join('\n  '));
  }

  const context = await openProductionContext();
  console.log(await command.run(context, ...values));
  await context.pool.end();
});
