import { createSessionSchema } from '@eloba/contract/auth';

export const addressFormSchema = createSessionSchema.pick({ address: true });
export const codeFormSchema = createSessionSchema.pick({ code: true });
