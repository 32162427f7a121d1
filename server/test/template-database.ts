import { openServerContext } from '../src/bootstrap';
import { createTestDatabase } from './databases';
import { createTestConfig, createTestServices } from './test-services';

/** Migrates one database per run, which each test server then copies. Returns the teardown. */
export default async function setUpTemplateDatabase() {
  const database = await createTestDatabase();
  const config = createTestConfig({ DATABASE_URL: database.url });
  const context = await openServerContext(config, createTestServices().services);
  await context.pool.end();
  process.env.TEST_TEMPLATE_DATABASE = database.name;
  return () => database.drop();
}
