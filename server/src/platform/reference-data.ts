import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parse } from 'csv-parse/sync';
import type { z } from 'zod';
import { DATA_DIRECTORY } from '../paths';

export async function readReferenceRows<Schema extends z.ZodType>(
  fileName: string,
  rowSchema: Schema,
): Promise<z.output<Schema>[]> {
  const csv = await readFile(path.join(DATA_DIRECTORY, fileName));
  return rowSchema.array().parse(parse(csv, { columns: true }));
}
