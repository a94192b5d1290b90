import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { StateView } from '@/components/state-view';
import { GUTTER, SPACING } from '@/constants/theme';
import { useServices } from '@/lib/services';

import { CrisisSheet } from './crisis-sheet';
import { PageModal } from './page-modal';

/** The root error boundary. It replaces the root layout, with its navigator and providers. */
export function CrashScreen({ error, retry }: ErrorBoundaryProps): ReactElement {
  const { crashReporter } = useServices();
  const [isHelpOpen, setIsHelpOpen] = useState(false);
  const closeHelp = (): void => setIsHelpOpen(false);

  useEffect(() => {
    crashReporter.reportError('render', error);
  }, [crashReporter, error]);

  return (
    <KeyboardProvider>
      <Screen
        header={
          <Button
            label="Get help"
            icon="phone"
            variant="dangerTinted"
            size="small"
            style={styles.helpButton}
            onPress={() => setIsHelpOpen(true)}
          />
        }
      >
        <StateView
          kind="error"
          title="Something went wrong"
          message="It’s nothing you did. Try again. “Get help” still works."
          onRetry={retry}
        />
      </Screen>
      <PageModal visible={isHelpOpen} label="Crisis help" onClose={closeHelp}>
        <CrisisSheet onClose={closeHelp} />
      </PageModal>
    </KeyboardProvider>
  );
}

const styles = StyleSheet.create({
  helpButton: { alignSelf: 'flex-end', marginHorizontal: GUTTER, marginVertical: SPACING.sm },
});
