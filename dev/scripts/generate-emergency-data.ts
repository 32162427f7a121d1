import { writeFile } from 'node:fs/promises';
import { buildEmergencyData, EMERGENCY_DATA_URL } from './emergency-data';

await writeFile(EMERGENCY_DATA_URL, JSON.stringify(await buildEmergencyData()));
