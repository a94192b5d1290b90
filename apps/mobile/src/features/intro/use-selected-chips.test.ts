import type { IntroStage } from '@tendril/domain/records';
import { act, renderHook } from '@testing-library/react-native';

import { discardUnsentText } from '@/features/conversation/composer/use-composer';
import { loadDrafts, useDraftStore } from '@/lib/drafts';

import { useSelectedChips } from './use-selected-chips';

function renderWithSelection(...labels: string[]) {
  const hook = renderHook((stage: IntroStage) => useSelectedChips('intro', stage), {
    initialProps: 'feelings',
  });
  for (const label of labels) act(() => hook.result.current.toggleLabel(label));
  return hook;
}

beforeEach(() => loadDrafts(null));

it('deselects a label that is toggled twice', () => {
  const { result } = renderWithSelection('Tired', 'On edge', 'Tired');

  expect(result.current.labels).toEqual(['On edge']);
});

it('does not carry a selection into the next stage', () => {
  const { result, rerender } = renderWithSelection('Tired');

  rerender('stressors');

  expect(result.current.labels).toEqual([]);
});

it('leaves no draft once the conversation has ended', () => {
  renderWithSelection('Tired');

  act(() => discardUnsentText('intro'));

  expect(useDraftStore.getState()).toEqual({});
});
