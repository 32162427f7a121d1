import { createPostSchema } from '@eloba/contract/posts';

export const postFormSchema = createPostSchema
  .pick({ caption: true, allowsOriginalSound: true })
  .required();
