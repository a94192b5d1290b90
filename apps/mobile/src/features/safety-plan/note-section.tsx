import type { SafetyNote, SafetyNoteSection, SafetyPlanItem } from '@tendril/domain/records';
import type { ReactElement } from 'react';

import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';

import { NoteEditor } from './note-editor';
import { SectionCard } from './section-card';
import { SUGGESTIONS } from './sections';
import { createItemMetadata, useItemEditor } from './use-item-editor';

interface NoteSectionProps {
  items: SafetyPlanItem[];
  sectionName: SafetyNoteSection;
}

export function NoteSection({ items, sectionName }: NoteSectionProps): ReactElement {
  const notes = items.filter((item): item is SafetyNote => item.section === sectionName);
  const { addItem, editItem, editorProps } = useItemEditor<SafetyNote>();
  const suggestions = SUGGESTIONS[sectionName].filter((suggestion) =>
    notes.every((note) => note.text !== suggestion),
  );

  return (
    <>
      <SectionCard
        sectionName={sectionName}
        itemCount={notes.length}
        onAdd={() => addItem({ ...createItemMetadata(), section: sectionName, text: '' })}
      >
        {notes.map((note) => (
          <ListRow
            key={note.id}
            label={note.text}
            aria-label={`${note.text}, edit`}
            trailing={<Icon name="edit" color="textMuted" size="small" />}
            onPress={() => editItem(note)}
          />
        ))}
      </SectionCard>
      {editorProps && <NoteEditor suggestions={suggestions} {...editorProps} />}
    </>
  );
}
