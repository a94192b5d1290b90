import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Heading } from '@/components/heading';
import { Notice } from '@/components/notice';
import { SPACING } from '@/constants/theme';
import { useProfile } from '@/features/account/profile-data';
import { MoodChart } from '@/features/mood/mood-chart';
import { formatPossessive } from '@/features/plan/format-possessive';
import { useIsOnline } from '@/lib/connectivity';
import type { QueryResult } from '@/lib/mirror/use-mirrored-query';

import { buildDayItems, listDoneSteps, type JournalRecords } from './journal-items';
import { formatCount } from './journal-labels';

const OFFLINE_MESSAGE = 'You’re offline. You can still write, and it’s saved when you reconnect.';
const PARTIAL_OFFLINE_MESSAGE =
  'You’re offline. You can still write, and older pages appear when you reconnect.';

/** Never counts zero of anything. */
function getHeadingParts(dayCount: number, stepCount: number): [lead: string, highlight: string] {
  if (dayCount === 0) return ['In your', 'own words'];
  const days = `${formatCount(dayCount, 'day')},`;
  return [days, stepCount === 0 ? 'planted' : formatCount(stepCount, 'small step')];
}

export function JournalSummary({
  journal,
}: {
  journal: QueryResult<JournalRecords>;
}): ReactElement {
  const displayName = useProfile().data?.displayName;
  const isOffline = !useIsOnline() || journal.status === 'offline';
  const dayItems = buildDayItems(journal.data);
  const [lead, highlight] = getHeadingParts(dayItems.length, listDoneSteps(dayItems).length);

  return (
    <View style={styles.summary}>
      <View>
        <AppText variant="handwriting">{formatPossessive(displayName, 'journal')}</AppText>
        <Heading highlight={highlight}>{`${lead} ${highlight}`}</Heading>
      </View>
      {isOffline && (
        <Notice
          kind="offline"
          message={journal.status === 'ready' ? OFFLINE_MESSAGE : PARTIAL_OFFLINE_MESSAGE}
        />
      )}
      {!isOffline && journal.status === 'error' && (
        <Notice kind="error" message="Some pages didn’t load.">
          <Button label="Retry" size="small" variant="surface" onPress={journal.retryQuery} />
        </Notice>
      )}
      <MoodChart sessions={dayItems} />
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: SPACING.md, marginBottom: SPACING.md } });
