import type { SafetyPlanItem } from '@tendril/domain/records';

import { useDraftField, type DraftField } from '@/lib/use-draft-field';

import type { EditedItem } from './use-item-editor';

/** A new item has another id each time the editor opens, so its section identifies the draft. */
export function useEditorField(
  { item, isNew }: EditedItem<SafetyPlanItem>,
  fieldName: string,
  savedText: string,
): DraftField {
  return useDraftField(`safety-plan:${isNew ? item.section : item.id}:${fieldName}`, savedText);
}
