import { z } from 'zod';

export const localFileSchema = z.object({ path: z.string(), size: z.number() });

/** A form's single photo: the URL of the saved one, a newly picked file, or none. */
export const photoValueSchema = z.union([z.string(), localFileSchema]).nullable();
export type PhotoValue = z.infer<typeof photoValueSchema>;
