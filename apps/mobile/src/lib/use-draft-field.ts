import { useState } from 'react';

import { useDraft } from './drafts';

export interface DraftField {
  text: string;
  setText: (text: string) => void;
  clearDraft: () => void;
}

/** A field that starts as `savedText`. Unsaved changes survive Back and a restart. */
export function useDraftField(draftKey: string, savedText: string): DraftField {
  const [draft, setDraft] = useDraft(draftKey);
  // An empty draft means no draft, so it cannot represent a field that the user cleared.
  const [text, setText] = useState(draft || savedText);

  return {
    text,
    setText: (nextText) => {
      setText(nextText);
      setDraft(nextText === savedText ? '' : nextText);
    },
    clearDraft: () => setDraft(''),
  };
}
