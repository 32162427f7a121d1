import { z } from 'zod';
import { citySchema } from './cities';

export const groupSchema = citySchema.extend({ memberCount: z.number() });
export type Group = z.infer<typeof groupSchema>;
