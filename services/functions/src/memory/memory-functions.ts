import { z } from 'zod';

import { defineCallable, type Callable, type DependencyProvider } from '../lib/define-callable';
import { documentIdSchema } from '../lib/field-schemas';
import { deleteMemory } from './delete-memory';
import { extractMemories } from './extract-memories';

const deleteMemorySchema = z.strictObject({ memoryId: documentIdSchema });

interface MemoryFunctions {
  extractMemories: Callable<'extractMemories'>;
  deleteMemory: Callable<'deleteMemory'>;
}

export function createMemoryFunctions(getDependencies: DependencyProvider): MemoryFunctions {
  return {
    extractMemories: defineCallable(
      getDependencies,
      'extractMemories',
      z.strictObject({}),
      extractMemories,
    ),
    deleteMemory: defineCallable(getDependencies, 'deleteMemory', deleteMemorySchema, deleteMemory),
  };
}
