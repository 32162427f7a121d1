import { getFieldErrorCode } from '@eloba/contract/validation';
import { zodResolver } from '@hookform/resolvers/zod';
import { z } from 'zod';

// Forms report the same field error codes as the server.
z.config({ customError: getFieldErrorCode });

export const createFormResolver = zodResolver;
