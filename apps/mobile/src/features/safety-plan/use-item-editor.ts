import type { SafetyPlanItem } from '@tendril/domain/records';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';

import { playHaptic } from '@/lib/haptics';

import { deleteSafetyPlanItem, saveSafetyPlanItem } from './safety-plan-data';

export interface EditedItem<Item> {
  item: Item;
  isNew: boolean;
}

export interface ItemEditorProps<Item> extends EditedItem<Item> {
  onSave: (item: Item) => void;
  onRemove: () => void;
  onClose: () => void;
}

interface ItemEditor<Item> {
  addItem: (blankItem: Item) => void;
  editItem: (item: Item) => void;
  /** Null while the editor is closed. */
  editorProps: ItemEditorProps<Item> | null;
}

/** A new item gets its id when the editor opens, so a double tap on Save writes one document. */
export function createItemMetadata(): Pick<SafetyPlanItem, 'id' | 'createdAt'> {
  return { id: randomUUID(), createdAt: new Date() };
}

export function useItemEditor<Item extends SafetyPlanItem>(): ItemEditor<Item> {
  const [editedItem, setEditedItem] = useState<EditedItem<Item> | null>(null);

  function confirmChange(): void {
    playHaptic('soft');
    setEditedItem(null);
  }

  return {
    addItem: (item) => setEditedItem({ item, isNew: true }),
    editItem: (item) => setEditedItem({ item, isNew: false }),
    editorProps: editedItem && {
      ...editedItem,
      onSave: (item) => {
        saveSafetyPlanItem(item);
        confirmChange();
      },
      onRemove: () => {
        deleteSafetyPlanItem(editedItem.item.id);
        confirmChange();
      },
      onClose: () => setEditedItem(null),
    },
  };
}
