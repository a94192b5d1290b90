import { z } from 'zod';

import { defineCallable, type Callable, type DependencyProvider } from '../lib/define-callable';
import { generatePlan } from './generate-plan';

interface PlanFunctions {
  generatePlan: Callable<'generatePlan'>;
}

export function createPlanFunctions(getDependencies: DependencyProvider): PlanFunctions {
  return {
    generatePlan: defineCallable(getDependencies, 'generatePlan', z.strictObject({}), generatePlan),
  };
}
