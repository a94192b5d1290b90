import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { AppText } from '@/components/app-text';
import { Button } from '@/components/button';
import { ConfirmDialog } from '@/components/confirm-dialog';
import { Heading } from '@/components/heading';
import { ListGroup } from '@/components/list-group';
import { ListRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { Screen } from '@/components/screen';
import { ScreenHeader } from '@/components/screen-header';
import { useIsSubscribed } from '@/features/account/profile-data';
import { openStoreSubscriptions } from '@/features/paywall/open-store-subscriptions';
import { useIsOnline } from '@/lib/connectivity';
import { useConfirmation } from '@/lib/use-confirmation';

import { useDeleteAccount } from './use-delete-account';

const DIALOG_MESSAGE =
  'Your account, plans, chats and journal will be erased. This can’t be undone.';
// On a small phone, the screen's own notice about it is below the fold.
const SUBSCRIBER_DIALOG_MESSAGE = `${DIALOG_MESSAGE}\n\nYour subscription keeps renewing until you cancel it in your app store.`;
const FAILURE_MESSAGE = 'We couldn’t confirm the deletion. Check your connection and try again.';

export function DeleteAccountScreen(): ReactElement {
  const isOnline = useIsOnline();
  const isSubscribed = useIsSubscribed();
  const { openDialog, dialogProps } = useConfirmation(useDeleteAccount());

  return (
    <Screen
      header={<ScreenHeader leading="back" />}
      footer={
        <>
          {!isOnline && (
            <Notice kind="offline" message="You’re offline. Connect to delete your account." />
          )}
          <Button
            label="Delete account"
            variant="danger"
            disabled={!isOnline}
            onPress={openDialog}
          />
        </>
      }
    >
      <Heading>Delete your account</Heading>
      <AppText color="textMuted">
        You’ll be signed out right away, and all of this is erased for good.
      </AppText>
      <ListGroup>
        <ListRow icon="calendar" label="Your plans, stamps and small steps" />
        <ListRow icon="chat" label="Your chats and what Pip remembers" />
        <ListRow icon="book" label="Your journal, moods and safety plan" />
        <ListRow icon="person" label="Your name, email and settings" />
      </ListGroup>
      <Notice
        title="A subscription doesn’t end by itself"
        message="If you have one, cancel it in your app store too, or the store will keep charging you."
      />
      <ListGroup>
        <ListRow
          role="link"
          icon="card"
          label="Cancel a subscription"
          onPress={openStoreSubscriptions}
        />
        <ListRow
          icon="share"
          label="Export my data first"
          onPress={() => router.navigate('/export')}
        />
      </ListGroup>
      <ConfirmDialog
        {...dialogProps}
        destructive
        title="Delete everything?"
        message={isSubscribed ? SUBSCRIBER_DIALOG_MESSAGE : DIALOG_MESSAGE}
        confirmLabel="Delete everything"
        cancelLabel="Keep my account"
        error={dialogProps.error && FAILURE_MESSAGE}
      />
    </Screen>
  );
}
