import { REPLY_LENGTHS, type ReplyLength } from '@tendril/domain/records';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { ListRow } from '@/components/list-row';
import { Overlay } from '@/components/overlay';
import { RadioCard } from '@/components/radio-card';
import { SPACING } from '@/constants/theme';

import { useSavePreferences } from './settings-data';

const OPTIONS: Record<ReplyLength, { label: string; description: string }> = {
  short: { label: 'Short', description: 'A few sentences at a time' },
  medium: { label: 'Medium', description: 'A little more to think about' },
};

interface ReplyLengthRowProps {
  replyLength: ReplyLength;
  disabled: boolean;
}

export function ReplyLengthRow({ replyLength, disabled }: ReplyLengthRowProps): ReactElement {
  const savePreferences = useSavePreferences();
  const [isOpen, setIsOpen] = useState(false);

  function closeSheet(): void {
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        icon="textLines"
        label="Reply length"
        value={OPTIONS[replyLength].label}
        disabled={disabled}
        onPress={() => setIsOpen(true)}
      />
      <Overlay visible={isOpen} title="How much should Pip say?" onClose={closeSheet}>
        <View role="radiogroup" aria-label="Reply length" style={styles.options}>
          {REPLY_LENGTHS.map((option) => (
            <RadioCard
              key={option}
              {...OPTIONS[option]}
              selected={option === replyLength}
              onPress={() => {
                closeSheet();
                void savePreferences({ replyLength: option });
              }}
            />
          ))}
        </View>
        <Button label="Cancel" variant="tinted" onPress={closeSheet} />
      </Overlay>
    </>
  );
}

const styles = StyleSheet.create({ options: { gap: SPACING.md } });
