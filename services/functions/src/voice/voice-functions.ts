import { RECORDING_MIME_TYPES } from '@tendril/domain/callables';
import { MAX_RECORDING_BYTES } from '@tendril/domain/limits';
import { z } from 'zod';

import { defineCallable, type Callable, type DependencyProvider } from '../lib/define-callable';
import { transcribe } from './transcribe';

const MAX_BASE64_LENGTH = Math.ceil(MAX_RECORDING_BYTES / 3) * 4;

const transcribeSchema = z.strictObject({
  audioBase64: z.string().min(1).max(MAX_BASE64_LENGTH).pipe(z.base64()),
  mimeType: z.enum(RECORDING_MIME_TYPES),
});

interface VoiceFunctions {
  transcribe: Callable<'transcribe'>;
}

export function createVoiceFunctions(getDependencies: DependencyProvider): VoiceFunctions {
  return {
    transcribe: defineCallable(getDependencies, 'transcribe', transcribeSchema, transcribe),
  };
}
