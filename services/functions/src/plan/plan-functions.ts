import { z } from 'zod';

import { defineCallable, type Callable, type DependencyProvider } from '../lib/define-callable';
import { generatePlan } from './generate-plan';

export function createPlanFunctions(getDependencies: DependencyProvider): {
  generatePlan: Callable<'generatePlan'>;
} {
  return {
    generatePlan: defineCallable(getDependencies, 'generatePlan', z.strictObject({}), generatePlan),
  };
}
