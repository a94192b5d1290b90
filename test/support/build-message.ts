import type { Message } from '@tendril/domain/records';

/** A sent message whose text is its id. An id that ends in `-reply` makes it the assistant's. */
export function buildMessage(id: string, fields: Partial<Message> = {}): Message {
  return {
    id,
    role: id.endsWith('-reply') ? 'assistant' : 'user',
    text: id,
    inputMode: 'text',
    status: 'sent',
    createdAt: new Date(2027, 0, 9, 10),
    ...fields,
  };
}

/** The messages numbered from `newestNumber` downwards, as a listener orders them. */
export function buildMessagePage(newestNumber: number, messageCount: number): Message[] {
  return Array.from({ length: messageCount }, (_, index) =>
    buildMessage(`m${newestNumber - index}`),
  );
}
