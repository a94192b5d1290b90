import { MAX_NAME_LENGTH } from '../limits';
import { createStep, type Script } from './script';

function formatNameSuffix(displayName: string): string {
  return displayName === '' ? '' : `, ${displayName}`;
}

export function buildIntroScript(displayName: string): Script {
  const nameSuffix = formatNameSuffix(displayName);
  return {
    opening:
      'Hi, I’m Pip, an AI companion. I have six short questions, and then I’ll make a ten-day plan that fits you. There are no wrong answers.',
    steps: [
      createStep('name', 'What should I call you?'),
      // Asked only when the first answer holds no name.
      createStep(
        'name',
        `Is there a name you’d like me to use? A nickname is fine, up to ${MAX_NAME_LENGTH} letters.`,
        1,
      ),
      createStep('feelings', `How have you been feeling lately${nameSuffix}?`),
      createStep('stressors', 'What’s weighing on you most?'),
      createStep('goals', 'Ten days from now, what would you like to be a little different?'),
      createStep('tone', 'How should I talk with you: gentle, direct or playful?'),
      createStep('replyLength', 'Last one. Do you like short replies, or a little longer?'),
      createStep('done', 'That’s all I need. Let me put your ten days together.'),
    ],
  };
}

export function buildCheckInScript(displayName: string): Script {
  return {
    opening: `You made it through all ten days${formatNameSuffix(displayName)}. I have three short questions, so that the next ten fit where you are now.`,
    steps: [
      createStep('feelings', 'How are you feeling these days?'),
      createStep('stressors', 'What’s still weighing on you, or has come up since?'),
      createStep('goals', 'What would you like the next ten days to help with?'),
      createStep('done', 'Thank you. Let me put your next ten days together.'),
    ],
  };
}
