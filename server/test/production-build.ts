import { buildServer } from './server-process';

/** Builds once per run, so that parallel test files never read a half-written bundle. */
export default function setUpProductionBuild(): void {
  buildServer();
}
