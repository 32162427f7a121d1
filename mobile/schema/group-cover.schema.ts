import { z } from 'zod';
import { photoValueSchema } from './photo.schema';

export const groupCoverFormSchema = z.object({ cover: photoValueSchema });
