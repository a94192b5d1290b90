import type { ReactElement } from 'react';

import { Chip } from '@/components/chip';
import { ChipRow } from '@/components/chip-row';
import { getPromptChips } from '@/data/prompt-chips';
import { useOpenChat } from '@/features/chat/use-open-chat';

export function PromptChips(): ReactElement {
  const openChat = useOpenChat();

  return (
    <ChipRow layout="scroll">
      {getPromptChips('home').map(({ id, label }) => (
        <Chip key={id} label={label} onPress={() => openChat({ action: 'send', text: label })} />
      ))}
    </ChipRow>
  );
}
