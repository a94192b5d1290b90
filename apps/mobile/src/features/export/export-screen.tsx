import { useNavigation } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { Card } from '@/components/card';
import { DayIllustration } from '@/components/day-illustration';
import { Heading } from '@/components/heading';
import { Notice } from '@/components/notice';
import { RadioCard } from '@/components/radio-card';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { SPACING, useIsCompactLayout } from '@/constants/theme';
import { getServerNow } from '@/features/account/server-clock';
import { useAppLockStore } from '@/features/app-lock/app-lock-store';
import { useIsOnline } from '@/lib/connectivity';
import { useServices } from '@/lib/services';
import { useAction } from '@/lib/use-action';

import { buildExportFile, type ExportFormat } from './build-export-file';
import { useDownloadDocuments } from './export-data';

const ILLUSTRATION_SIZE = 152;

const FORMAT_OPTIONS = [
  {
    id: 'journal',
    label: 'My journal, to read',
    description: 'Completed days, moods, small steps and entries, as a text file.',
  },
  {
    id: 'json',
    label: 'Everything, as data',
    description: 'Also your chats, Pip’s notes and settings, as a JSON file.',
  },
] as const;

export function ExportScreen(): ReactElement {
  const { fileAccess } = useServices();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isCompact = useIsCompactLayout();
  const downloadDocuments = useDownloadDocuments();
  const [exportFormat, setExportFormat] = useState<ExportFormat>('journal');
  const { runAction, isRunning, errorMessage } = useAction(async () => {
    const documents = await downloadDocuments();
    // After a long download, the share sheet must not open over another screen or the app lock.
    if (!navigation.isFocused() || useAppLockStore.getState().isLocked) return;
    await fileAccess.shareFile(buildExportFile(exportFormat, documents, getServerNow()));
  });

  return (
    <Screen
      header={<ScreenHeader leading="back" />}
      footer={
        <>
          {!isOnline && <Notice kind="offline" message="You’re offline. Connect to export." />}
          {isOnline && errorMessage && <Notice kind="error" message={errorMessage} />}
          <Button
            label={isRunning ? 'Gathering your data' : 'Export'}
            icon="share"
            busy={isRunning}
            disabled={!isOnline}
            onPress={runAction}
          />
        </>
      }
    >
      <Heading highlight="to keep">Yours to keep</Heading>
      <AppText color="textMuted">Take a copy whenever you like.</AppText>
      {!isCompact && (
        <Card variant="ruled" style={styles.illustration}>
          <DayIllustration dayNumber={7} size={ILLUSTRATION_SIZE} />
          <AppText variant="handwriting">Every word is yours</AppText>
        </Card>
      )}
      <View role="radiogroup" aria-label="What to export" style={styles.options}>
        {FORMAT_OPTIONS.map(({ id, label, description }) => (
          <RadioCard
            key={id}
            label={label}
            description={description}
            selected={id === exportFormat}
            disabled={isRunning}
            onPress={() => setExportFormat(id)}
          />
        ))}
      </View>
      <AppText variant="caption" align="center">
        The file has no password, so keep it somewhere private.
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  illustration: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  options: { gap: SPACING.md },
});
