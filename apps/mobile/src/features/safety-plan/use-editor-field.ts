import { useState } from 'react';

import { useDraft } from '@/lib/drafts';

interface EditorField {
  text: string;
  setText: (text: string) => void;
  clearDraft: () => void;
}

/** A field that starts as `savedText`. Unsaved changes survive Back and a restart. */
export function useEditorField(fieldName: string, savedText: string): EditorField {
  // Items have no id and their indexes shift, so the saved text identifies the draft.
  const [draft, setDraft] = useDraft(`safety-plan:${fieldName}:${savedText}`);
  const [text, setText] = useState(draft === '' ? savedText : draft);

  return {
    text,
    setText: (nextText) => {
      setText(nextText);
      setDraft(nextText);
    },
    clearDraft: () => setDraft(''),
  };
}
