import type { SafetyContact } from '@tendril/domain/records';
import type { ReactElement } from 'react';

import { ContactEditor } from './contact-editor';
import { ContactRow } from './contact-row';
import { SectionCard } from './section-card';
import { createItemMetadata, useItemEditor } from './use-item-editor';

export function ContactSection({ contacts }: { contacts: SafetyContact[] }): ReactElement {
  const { addItem, editItem, editorProps } = useItemEditor<SafetyContact>();

  function addContact(): void {
    addItem({ ...createItemMetadata(), section: 'contacts', name: '', phoneNumber: '' });
  }

  return (
    <>
      <SectionCard sectionName="contacts" itemCount={contacts.length} onAdd={addContact}>
        {contacts.map((contact) => (
          <ContactRow key={contact.id} contact={contact} onEdit={() => editItem(contact)} />
        ))}
      </SectionCard>
      {editorProps && <ContactEditor {...editorProps} />}
    </>
  );
}
