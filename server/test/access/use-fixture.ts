import { MINUTE_MS } from '@eloba/contract/durations';
import { beforeAll, beforeEach } from 'vitest';
import type { TestServer } from '../test-server';
import { createFixture, type Fixture } from './fixture';
import { createSnapshot } from './snapshot';

/** Creates the fixture once. A test that changes the database calls `restoreDatabase`. */
export function useFixture(server: TestServer) {
  const fixture = {} as Fixture & { restoreDatabase(): Promise<void> };
  beforeAll(async () => {
    Object.assign(fixture, await createFixture(server));
    fixture.restoreDatabase = await createSnapshot(server.context.pool);
  });
  // Starts a new window for the rate limits that count in memory.
  beforeEach(() => server.clock.advance(MINUTE_MS));
  return fixture;
}
