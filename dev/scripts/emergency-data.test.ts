import { readFile } from 'node:fs/promises';
import { expect, it } from 'vitest';
import { buildEmergencyData, EMERGENCY_DATA_URL } from './emergency-data';

it('bundles the current content of server/data in the app', async () => {
  const bundledData = JSON.parse(await readFile(EMERGENCY_DATA_URL, 'utf8'));
  expect(bundledData).toEqual(await buildEmergencyData());
});
