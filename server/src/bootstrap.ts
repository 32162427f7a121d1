import { serverModules } from './modules';
import { type Config, loadConfig } from './platform/config';
import {
  createContext,
  createProductionServices,
  type ServerContext,
  type ServerServices,
} from './platform/context';
import { prepareDatabase } from './platform/migrate';

/** Connects to the database and brings it up to date. */
export async function openServerContext(
  config: Config,
  services: ServerServices,
): Promise<ServerContext> {
  const context = createContext(config, services, serverModules);
  await prepareDatabase(context);
  return context;
}

export function openProductionContext(): Promise<ServerContext> {
  const config = loadConfig();
  return openServerContext(config, createProductionServices(config));
}
