import { create } from 'zustand';

/** This phone's latest attempt to get one user message answered. */
export interface Turn {
  status: 'waiting' | 'answered' | 'failed';
  /** The server's refusal, in the user's words. */
  refusalMessage?: string;
}

export type TurnsByMessageId = Record<string, Turn | undefined>;

/** Outside any screen, because a turn continues after the user has left the conversation. */
export const useTurnStore = create<TurnsByMessageId>(() => ({}));

export function getTurn(messageId: string): Turn | undefined {
  return useTurnStore.getState()[messageId];
}

export function setTurn(messageId: string, turn: Turn): void {
  useTurnStore.setState({ [messageId]: turn });
}
