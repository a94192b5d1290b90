import type { ReactElement } from 'react';

import { ContactEditor } from './contact-editor';
import { ContactRow } from './contact-row';
import { saveSafetyPlan, type SafetyPlanContent } from './safety-plan-data';
import { SectionCard } from './section-card';
import { useListEditor } from './use-list-editor';

export function ContactSection({ plan }: { plan: SafetyPlanContent }): ReactElement {
  const { contacts } = plan;
  const { editItem, editorProps } = useListEditor(contacts, (nextContacts) =>
    saveSafetyPlan({ ...plan, contacts: nextContacts }),
  );

  return (
    <>
      <SectionCard
        sectionName="contacts"
        itemCount={contacts.length}
        onAdd={() => editItem(contacts.length)}
      >
        {contacts.map((contact, index) => (
          <ContactRow
            key={`${index}:${contact.phoneNumber}`}
            contact={contact}
            onEdit={() => editItem(index)}
          />
        ))}
      </SectionCard>
      {editorProps && <ContactEditor {...editorProps} />}
    </>
  );
}
