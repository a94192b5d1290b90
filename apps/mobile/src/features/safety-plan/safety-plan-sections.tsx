import type { SafetyPlanItem } from '@tendril/domain/records';
import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { Heading } from '@/components/heading';
import { Notice } from '@/components/notice';
import { useIsOnline } from '@/lib/connectivity';

import { CallShortcut } from './call-shortcut';
import { ContactSection } from './contact-section';
import { NoteSection } from './note-section';

export function SafetyPlanSections({ items }: { items: SafetyPlanItem[] }): ReactElement {
  const isOnline = useIsOnline();
  const contacts = items.filter((item) => item.section === 'contacts');
  const [firstContact] = contacts;

  return (
    <>
      <Heading variant="headline" highlight="hard moments">
        For the hard moments
      </Heading>
      <AppText color="textMuted">
        {items.length === 0
          ? 'Fill it in when you feel steadier, a line at a time.'
          : 'Start anywhere.'}{' '}
        Pip never reads it.
      </AppText>
      {firstContact && <CallShortcut contact={firstContact} />}
      {!isOnline && (
        <Notice
          kind="offline"
          message="You’re offline. Changes stay on this phone and sync when you’re back."
        />
      )}
      <NoteSection items={items} sectionName="warningSigns" />
      <NoteSection items={items} sectionName="copingStrategies" />
      <NoteSection items={items} sectionName="placesAndPeople" />
      <ContactSection contacts={contacts} />
      <NoteSection items={items} sectionName="environmentSteps" />
    </>
  );
}
