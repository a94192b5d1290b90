import type { PropsWithChildren, ReactElement } from 'react';
import { create } from 'zustand';

import { TextScaleContext } from '@/constants/theme';
import { updateDisplayPreferences } from '@/lib/display-preferences';

import { PREVIEW_DISPLAY_EVENT } from '../preview-display-event';

const useFontScale = create<number>(() => 1);

export function listenForPreviewDisplay(): void {
  addEventListener(PREVIEW_DISPLAY_EVENT, ({ detail: { appearance, fontScale } }) => {
    updateDisplayPreferences({ appearance });
    useFontScale.setState(fontScale);
  });
}

export function PreviewFontScale({ children }: PropsWithChildren): ReactElement {
  return <TextScaleContext value={useFontScale()}>{children}</TextScaleContext>;
}
