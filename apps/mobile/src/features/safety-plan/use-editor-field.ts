import { useDraftField, type DraftField } from '@/lib/use-draft-field';

/** Items have no id and their indexes shift, so the saved text identifies the draft. */
export function useEditorField(fieldName: string, savedText: string): DraftField {
  return useDraftField(`safety-plan:${fieldName}:${savedText}`, savedText);
}
