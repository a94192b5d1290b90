import { formatPromptData } from '../../../services/functions/src/ai/format-prompt-data';
import { buildScriptedReply } from './scripted-reply';

/** `turns` alternate between the user and the assistant, and start with the user. */
function buildReply(turns: string[], stage = 'open') {
  const context = [
    formatPromptData('user', { name: 'Sam', tone: 'playful', replyLength: 'short' }),
    formatPromptData('conversation', { stage, isScriptContinuing: stage !== 'open' }),
  ];
  const history = turns.map((text, index) =>
    index % 2 === 0
      ? { role: 'user' as const, content: formatPromptData('message', text) }
      : { role: 'assistant' as const, content: text },
  );
  return buildScriptedReply({
    task: 'reply',
    messages: [{ role: 'user', content: context.join('\n') }, ...history],
  });
}

it('points to help again after the answer to a crisis reply', () => {
  const reply = buildReply(['I want to die', 'Are you in danger? Please tap Get help.', 'yes']);

  expect(reply).toContain('tap Get help');
});

it('points to help when the crisis reply is not in the history yet', () => {
  expect(buildReply(['I want to die', '', 'yes'])).toContain('tap Get help');
});

it('suggests a step for the topic of an earlier message', () => {
  const reply = buildReply(['I can’t sleep', 'That is draining.', 'What’s one small step?']);

  expect(reply).toContain('putting tomorrow on paper');
});

it.each([
  ['I’m not sure', 'You don’t need to have an answer'],
  ['Something else', 'What’s on your mind?'],
  ['Help me untangle this', 'one thread at a time'],
])('answers the chip "%s" in its own way', (label, expectedText) => {
  expect(buildReply([label])).toContain(expectedText);
});

it('does not take a negated feeling for good news', () => {
  expect(buildReply(['I don’t feel happy'])).not.toMatch(/lovely|deserves a moment/);
});

it('leaves the next question to the script', () => {
  expect(buildReply(['I’m not sure'], 'prompt')).not.toContain('?');
});
