import { getRemainingSteps } from '@tendril/domain/conversation/script';
import { buildSessionScript } from '@tendril/domain/conversation/session-script';
import type { Conversation, PlanDay } from '@tendril/domain/records';
import type { ReactElement } from 'react';

import { GuidedHeader } from '@/features/conversation/guided-header';

interface SessionHeaderProps {
  day: PlanDay;
  conversation: Conversation | null;
}

export function SessionHeader({ day, conversation }: SessionHeaderProps): ReactElement {
  const script = buildSessionScript(day);
  const stepCount = script.steps.length;
  const remainingCount = conversation ? getRemainingSteps(script, conversation).length : stepCount;
  const isCompleted = day.state === 'completed' || remainingCount === 0;
  return (
    <GuidedHeader
      title={day.title}
      subtitle={`Day ${day.dayNumber}`}
      stepNumber={isCompleted ? stepCount : stepCount - remainingCount + 1}
      stepCount={stepCount}
    />
  );
}
