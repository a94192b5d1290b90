import type { ReactElement } from 'react';

import { Icon } from '@/components/icon';
import { ListRow } from '@/components/list-row';

import { NoteEditor } from './note-editor';
import { saveSafetyPlan, type SafetyPlanContent } from './safety-plan-data';
import { SectionCard } from './section-card';
import { SUGGESTIONS, type NoteSectionName } from './sections';
import { useListEditor } from './use-list-editor';

interface NoteSectionProps {
  plan: SafetyPlanContent;
  sectionName: NoteSectionName;
}

export function NoteSection({ plan, sectionName }: NoteSectionProps): ReactElement {
  const notes = plan[sectionName];
  const { editItem, editorProps } = useListEditor(notes, (nextNotes) =>
    saveSafetyPlan({ ...plan, [sectionName]: nextNotes }),
  );
  const suggestions = SUGGESTIONS[sectionName].filter((suggestion) => !notes.includes(suggestion));

  return (
    <>
      <SectionCard
        sectionName={sectionName}
        itemCount={notes.length}
        onAdd={() => editItem(notes.length)}
      >
        {notes.map((note, index) => (
          <ListRow
            key={index}
            label={note}
            aria-label={`${note}, edit`}
            trailing={<Icon name="edit" color="textMuted" size="small" />}
            onPress={() => editItem(index)}
          />
        ))}
      </SectionCard>
      {editorProps && (
        <NoteEditor sectionName={sectionName} suggestions={suggestions} {...editorProps} />
      )}
    </>
  );
}
