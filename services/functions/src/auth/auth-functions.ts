import { z } from 'zod';

import {
  definePublicCallable,
  type Callable,
  type DependencyProvider,
} from '../lib/define-callable';
import { requestCode } from './request-code';
import { verifyCode } from './verify-code';

// Bounds the work of normalization. The handlers validate the content, with their own refusals.
const typedInputSchema = z.string().max(1000);

const requestCodeSchema = z.strictObject({ email: typedInputSchema });
const verifyCodeSchema = z.strictObject({ email: typedInputSchema, code: typedInputSchema });

interface AuthFunctions {
  requestCode: Callable<'requestCode'>;
  verifyCode: Callable<'verifyCode'>;
}

export function createAuthFunctions(getDependencies: DependencyProvider): AuthFunctions {
  return {
    requestCode: definePublicCallable(
      getDependencies,
      'requestCode',
      requestCodeSchema,
      requestCode,
    ),
    verifyCode: definePublicCallable(getDependencies, 'verifyCode', verifyCodeSchema, verifyCode),
  };
}
