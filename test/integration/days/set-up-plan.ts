import { getDayId, getSessionConversationId } from '@tendril/domain/ids';
import type { SessionStage } from '@tendril/domain/records';

import { completeDay } from '../../../services/functions/src/days/complete-day';
import { getUserCollection } from '../../../services/functions/src/lib/user-refs';
import {
  readConversation,
  readDay,
  seedConversation,
  seedPlan,
  type PlanOptions,
  type TestUser,
} from '../../support/integration';

export const SUGGESTED_STEP = 'Take a short walk';

/** Gives `user` a plan, and returns the operations on it. */
export async function setUpPlan(user: TestUser, options?: PlanOptions) {
  const { id: planId, completedDayCount } = (await seedPlan(user, options)).plan;
  const dayNumber = completedDayCount + 1;
  const dayId = getDayId(planId, dayNumber);
  const sessionId = getSessionConversationId(dayId);
  return {
    dayId,
    seedSession: (stage: SessionStage) =>
      seedConversation(user, { id: sessionId, kind: 'session', planId, dayId, stage }),
    submitStep: (smallStepText: string) => completeDay(user, { planId, dayNumber, smallStepText }),
    readSession: () => readConversation(user, sessionId),
    readPlan: async () => (await getUserCollection(user, 'plans').doc(planId).get()).data(),
    readDay: (requestedDayNumber: number) => readDay(user, planId, requestedDayNumber),
  };
}
