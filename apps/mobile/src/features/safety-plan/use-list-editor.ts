import { useState } from 'react';

import { playHaptic } from '@/lib/haptics';

export interface ItemEditorProps<Item> {
  /** Undefined for a new item. */
  item: Item | undefined;
  onSave: (item: Item) => void;
  onRemove: () => void;
  onClose: () => void;
}

interface ListEditor<Item> {
  /** Opens the editor. The index after the last item adds one. */
  editItem: (index: number) => void;
  /** Null while the editor is closed. */
  editorProps: ItemEditorProps<Item> | null;
}

export function useListEditor<Item>(
  items: Item[],
  onChange: (items: Item[]) => void,
): ListEditor<Item> {
  const [editedIndex, setEditedIndex] = useState<number | null>(null);
  if (editedIndex === null) return { editItem: setEditedIndex, editorProps: null };

  const replaceItem = (replacements: Item[]): void => {
    onChange([...items.slice(0, editedIndex), ...replacements, ...items.slice(editedIndex + 1)]);
    playHaptic('soft');
    setEditedIndex(null);
  };

  return {
    editItem: setEditedIndex,
    editorProps: {
      item: items[editedIndex],
      onSave: (item) => replaceItem([item]),
      onRemove: () => replaceItem([]),
      onClose: () => setEditedIndex(null),
    },
  };
}
