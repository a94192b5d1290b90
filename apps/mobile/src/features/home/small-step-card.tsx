import type { SmallStep } from '@tendril/domain/records';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Card } from '@/components/card';
import { showFailureToast } from '@/components/failure-toast';
import { Icon } from '@/components/icon';
import { SelectionMark } from '@/components/selection-mark';
import { showToast } from '@/components/toast';
import { SPACING } from '@/constants/theme';
import { useIsOnline } from '@/lib/connectivity';
import { playHaptic } from '@/lib/haptics';

import { useSetSmallStepDone } from './small-step-data';

interface SmallStepCardProps {
  step: SmallStep;
  /** Adds a question about the step, for a user who returns after skipped days. */
  showsFollowUp: boolean;
}

export function SmallStepCard({ step, showsFollowUp }: SmallStepCardProps): ReactElement {
  const isOnline = useIsOnline();
  const setSmallStepDone = useSetSmallStepDone();

  async function toggleDone(): Promise<void> {
    if (!isOnline) {
      showToast('You can change this when you’re back online.');
      return;
    }
    playHaptic(step.done ? 'selection' : 'success');
    await setSmallStepDone(step.id, !step.done).catch(showFailureToast);
  }

  return (
    <Card
      role="checkbox"
      aria-checked={step.done}
      variant={step.done ? 'success' : 'tinted'}
      direction="row"
      onPress={toggleDone}
      style={styles.card}
    >
      <View style={styles.labels}>
        <AppText variant="handwriting" color={step.done ? 'success' : 'primary'}>
          {step.done ? 'Your small step, done' : 'Your small step'}
        </AppText>
        <AppText>{step.text}</AppText>
        {showsFollowUp && !step.done && (
          <AppText variant="caption">Did you get to this? It’s fine if not.</AppText>
        )}
      </View>
      <SelectionMark shape="circle" checked={step.done} />
    </Card>
  );
}

export function EmptySmallStepCard(): ReactElement {
  return (
    <Card variant="tinted" direction="row" style={styles.card}>
      <View style={styles.labels}>
        <AppText variant="handwriting">Your small step</AppText>
        <AppText color="textMuted">You’ll pick one at the end of Day 1.</AppText>
      </View>
      <Icon name="leaf" />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: SPACING.md },
  labels: { flex: 1 },
});
