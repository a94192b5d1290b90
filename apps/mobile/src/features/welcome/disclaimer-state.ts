import { create } from 'zustand';

/** Shared with the sign-in routes, so that a deep link cannot skip the disclaimer. */
export const useDisclaimerState = create(() => ({ isAccepted: false }));

export function setDisclaimerAccepted(isAccepted: boolean): void {
  useDisclaimerState.setState({ isAccepted });
}
