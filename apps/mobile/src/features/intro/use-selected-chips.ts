import { INTRO_CHIPS } from '@tendril/domain/conversation/intro-chips';
import type { IntroStage } from '@tendril/domain/records';

import { getChipsDraftKey } from '@/features/conversation/composer/use-composer';
import { useDraft } from '@/lib/drafts';

const LABEL_SEPARATOR = '\n';

interface SelectedChips {
  /** In the order of selection. */
  labels: string[];
  toggleLabel: (label: string) => void;
  clearLabels: () => void;
}

/** The unsent selection among the chips of `stage`. It is a draft, so it survives a restart. */
export function useSelectedChips(
  conversationId: string,
  stage: IntroStage | undefined,
): SelectedChips {
  const [draft, setDraft] = useDraft(getChipsDraftKey(conversationId));
  // The draft can belong to an earlier stage, which another device has answered.
  const stageLabels = stage ? INTRO_CHIPS[stage].labels : [];
  const labels = draft.split(LABEL_SEPARATOR).filter((label) => stageLabels.includes(label));

  function toggleLabel(label: string): void {
    const otherLabels = labels.filter((selectedLabel) => selectedLabel !== label);
    setDraft((labels.includes(label) ? otherLabels : [...labels, label]).join(LABEL_SEPARATOR));
  }

  return { labels, toggleLabel, clearLabels: () => setDraft('') };
}
