import { TONES, type Profile, type Tone } from '@tendril/domain/records';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/components/chip';
import { ChipRow } from '@/components/chip-row';
import { ListGroup } from '@/components/list-group';
import { SectionLabel } from '@/components/section-label';
import { SwitchRow } from '@/components/switch-row';
import { SPACING } from '@/constants/theme';
import { useIsOnline } from '@/lib/connectivity';

import { NameRow } from './name-row';
import { ReplyLengthRow } from './reply-length-row';
import { useSavePreferences } from './settings-data';

const TONE_LABELS: Record<Tone, string> = {
  gentle: 'Gentle',
  direct: 'Direct',
  playful: 'Playful',
};

export function CompanionSection({ profile }: { profile: Profile }): ReactElement {
  const savePreferences = useSavePreferences();
  const isOffline = !useIsOnline();
  return (
    <>
      <SectionLabel>How Pip talks to you</SectionLabel>
      <ListGroup>
        <NameRow displayName={profile.displayName} disabled={isOffline} />
        <ChipRow role="radiogroup" aria-label="Tone" style={styles.tones}>
          {TONES.map((tone) => (
            <Chip
              key={tone}
              role="radio"
              label={TONE_LABELS[tone]}
              selected={tone === profile.tone}
              disabled={isOffline}
              onPress={() => savePreferences({ tone })}
              style={styles.tone}
            />
          ))}
        </ChipRow>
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

const styles = StyleSheet.create({
  tones: { paddingVertical: SPACING.md },
  tone: { flexGrow: 1, justifyContent: 'center', paddingHorizontal: SPACING.sm },
});
