import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/button';
import { useIsOnline } from '@/lib/connectivity';

import type { Purchase } from './use-purchase';

const LINK_PROPS = { variant: 'plain', size: 'small' } as const;

export function PaywallLinks({ purchase }: { purchase: Purchase }): ReactElement {
  const isOnline = useIsOnline();
  return (
    <View style={styles.row}>
      <Button
        {...LINK_PROPS}
        label="Restore purchases"
        busy={purchase.status === 'restoring'}
        disabled={!isOnline || purchase.status === 'purchasing'}
        onPress={purchase.restorePurchases}
      />
      <View style={styles.row}>
        <Button
          {...LINK_PROPS}
          role="link"
          label="Terms"
          onPress={() => router.navigate('/terms')}
        />
        <Button
          {...LINK_PROPS}
          role="link"
          label="Privacy"
          onPress={() => router.navigate('/privacy')}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
