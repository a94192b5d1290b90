import type { ReactElement } from 'react';

import { Chip } from '@/components/chip';
import { ChipRow } from '@/components/chip-row';
import { useIsLargeTextLayout } from '@/constants/theme';
import { getPromptChips } from '@/data/prompt-chips';
import { useOpenChat } from '@/features/chat/use-open-chat';

export function PromptChips(): ReactElement {
  const openChat = useOpenChat();
  // One chip fills the width then, so nothing would show that the row scrolls.
  const isLargeText = useIsLargeTextLayout();

  return (
    <ChipRow layout={isLargeText ? 'stack' : 'scroll'}>
      {getPromptChips('home').map(({ id, label }) => (
        <Chip key={id} label={label} onPress={() => openChat({ action: 'send', text: label })} />
      ))}
    </ChipRow>
  );
}
