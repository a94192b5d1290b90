import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { Heading } from '@/components/heading';
import { Notice } from '@/components/notice';
import { useIsOnline } from '@/lib/connectivity';

import { CallShortcut } from './call-shortcut';
import { ContactSection } from './contact-section';
import { NoteSection } from './note-section';
import type { SafetyPlanContent } from './safety-plan-data';

export function SafetyPlanSections({ plan }: { plan: SafetyPlanContent }): ReactElement {
  const isOnline = useIsOnline();
  const [firstContact] = plan.contacts;

  return (
    <>
      <Heading variant="headline" highlight="hard moments">
        For the hard moments
      </Heading>
      <AppText color="textMuted">
        Fill it in when you feel steadier. When you need it, start anywhere. Pip never reads it.
      </AppText>
      {firstContact && <CallShortcut contact={firstContact} />}
      {!isOnline && (
        <Notice
          kind="offline"
          message="You’re offline. Changes stay on this phone and sync when you’re back."
        />
      )}
      <NoteSection plan={plan} sectionName="warningSigns" />
      <NoteSection plan={plan} sectionName="copingStrategies" />
      <NoteSection plan={plan} sectionName="placesAndPeople" />
      <ContactSection plan={plan} />
      <NoteSection plan={plan} sectionName="environmentSteps" />
    </>
  );
}
