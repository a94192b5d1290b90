import { MAX_JOURNAL_ENTRY_LENGTH } from '@tendril/domain/limits';
import { z } from 'zod';

import { defineCallable, type Callable, type DependencyProvider } from '../lib/define-callable';
import { documentIdSchema } from '../lib/field-schemas';
import { screenUserText } from './screen-user-text';

// A written exercise is the longest text that the app screens.
const screenCrisisSchema = z.strictObject({
  text: z.string().trim().min(1).max(MAX_JOURNAL_ENTRY_LENGTH),
  conversationId: documentIdSchema.optional(),
});

interface SafetyFunctions {
  screenCrisis: Callable<'screenCrisis'>;
}

export function createSafetyFunctions(getDependencies: DependencyProvider): SafetyFunctions {
  return {
    screenCrisis: defineCallable(
      getDependencies,
      'screenCrisis',
      screenCrisisSchema,
      async (context, { text, conversationId }) => ({
        crisisCategory: await screenUserText(context, text, conversationId),
      }),
    ),
  };
}
