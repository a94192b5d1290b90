import type { Profile, Tone } from '@tendril/domain/records';
import type { ReactElement } from 'react';

import { ChoiceRow } from '@/components/choice-row';
import { ListGroup } from '@/components/list-group';
import { SectionLabel } from '@/components/section-label';
import { SwitchRow } from '@/components/switch-row';
import { useIsOnline } from '@/lib/connectivity';

import { NameRow } from './name-row';
import { ReplyLengthRow } from './reply-length-row';
import { useSavePreferences } from './settings-data';

const TONE_OPTIONS: { value: Tone; label: string }[] = [
  { value: 'gentle', label: 'Gentle' },
  { value: 'direct', label: 'Direct' },
  { value: 'playful', label: 'Playful' },
];

export function CompanionSection({ profile }: { profile: Profile }): ReactElement {
  const savePreferences = useSavePreferences();
  const isOffline = !useIsOnline();
  return (
    <>
      <SectionLabel>How Pip talks to you</SectionLabel>
      <ListGroup>
        <NameRow displayName={profile.displayName} disabled={isOffline} />
        <ChoiceRow
          icon="heart"
          label="Tone"
          options={TONE_OPTIONS}
          value={profile.tone}
          disabled={isOffline}
          onChange={(tone) => savePreferences({ tone })}
        />
        <ReplyLengthRow replyLength={profile.replyLength} disabled={isOffline} />
        <SwitchRow
          icon="speaker"
          label="Speak replies aloud"
          description="After a voice message"
          value={profile.voiceEnabled}
          disabled={isOffline}
          onValueChange={(voiceEnabled) => savePreferences({ voiceEnabled })}
        />
      </ListGroup>
    </>
  );
}
