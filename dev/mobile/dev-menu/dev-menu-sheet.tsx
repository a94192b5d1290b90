import { format } from 'date-fns/format';
import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { Heading } from '@/components/heading';
import { IconButton } from '@/components/icon-button';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { SectionLabel } from '@/components/section-label';
import { SwitchRow } from '@/components/switch-row';
import { createThemedStyles, GUTTER, SPACING } from '@/constants/theme';
import { getDeviceTimeZone } from '@/lib/device-region';
import { useUid } from '@/lib/signed-in-user';

import {
  getTestLoginEmail,
  TEST_LOGINS,
  type DevCommand,
  type TestLoginId,
} from '../../dev-commands';
import type { FakeBilling } from '../fake-billing';
import { StoreControls } from './store-controls';
import { useDevCommands } from './use-dev-commands';

const SCRIPTED_MODEL_NOTE =
  'Pip’s replies and plans come from a script, not an AI. Set AI_BASE_URL for a real model.';

interface DevMenuSheetProps {
  billing: FakeBilling;
  onClose: () => void;
}

export function DevMenuSheet({ billing, onClose }: DevMenuSheetProps): ReactElement {
  const styles = useStyles();
  const isSignedOut = useUid() === null;
  const { status, errorMessage, runCommand } = useDevCommands();

  async function runAndClose(command: DevCommand): Promise<void> {
    if (await runCommand(command)) onClose();
  }

  function signIn(loginId: TestLoginId): Promise<void> {
    const email = getTestLoginEmail(loginId);
    return runAndClose({ name: 'signIn', loginId, email, timezone: getDeviceTimeZone() });
  }

  return (
    <SafeAreaView style={styles.sheet}>
      <ScrollView contentContainerStyle={styles.content}>
        <View style={styles.header}>
          <Heading variant="title">Dev menu</Heading>
          <IconButton icon="close" label="Close dev menu" onPress={onClose} />
        </View>
        {errorMessage !== null && <Notice kind="error" message={errorMessage} />}
        <ListGroup>
          <ListRow
            label="Latest sign-in code"
            description={status?.latestSignInCode?.address ?? 'No code requested yet'}
            value={status?.latestSignInCode?.code}
          />
          <ListRow
            label="Model"
            description={status?.modelName === null ? SCRIPTED_MODEL_NOTE : undefined}
            value={status ? (status.modelName ?? 'Scripted') : undefined}
          />
        </ListGroup>

        <SectionLabel>Test logins</SectionLabel>
        <ListGroup>
          {TEST_LOGINS.map(({ id, label }) => (
            <ListRow
              key={id}
              label={label}
              description={getTestLoginEmail(id)}
              onPress={() => signIn(id)}
            />
          ))}
        </ListGroup>

        <SectionLabel>Server</SectionLabel>
        <ListGroup>
          <ListRow
            label="Next day"
            value={status ? `Now ${format(status.nowMs, 'EEE d MMM')}` : undefined}
            onPress={() => runAndClose({ name: 'advanceDay' })}
          />
          <ListRow
            label="Expire subscription"
            disabled={isSignedOut}
            onPress={() => runAndClose({ name: 'expireSubscription' })}
          />
          <SwitchRow
            label="Make the model fail"
            value={status?.isModelFailing ?? false}
            onValueChange={(isFailing) => runCommand({ name: 'setModelFailure', isFailing })}
          />
        </ListGroup>

        <StoreControls billing={billing} onClose={onClose} />
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  sheet: { flex: 1, backgroundColor: colors.background },
  content: { gap: SPACING.md, padding: GUTTER },
  header: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
}));
