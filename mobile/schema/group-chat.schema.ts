import { threadNameSchema } from '@eloba/contract/chats';
import { z } from 'zod';
import { photoValueSchema } from './photo.schema';

export const groupChatSchema = z.object({ name: threadNameSchema, photo: photoValueSchema });
export type GroupChatValues = z.infer<typeof groupChatSchema>;
