import type { z } from 'zod';
import type { ErrorBody } from './errors';

/** An event that the server emits. `payloadType` exists only in the type system. */
export interface ServerEvent<Payload> {
  name: string;
  payloadType?: Payload;
}

/** An event that a client emits. `resultType` exists only in the type system. */
export interface ClientEvent<Schema extends z.ZodType, Result extends object> {
  name: string;
  schema: Schema;
  resultType?: Result;
}

export type Acknowledgement<Result> = Result | { error: ErrorBody };
