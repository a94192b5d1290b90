import { useState, type ReactElement, type ReactNode } from 'react';
import { Modal, Pressable, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { createThemedStyles, GUTTER, RADII, SIZES, SPACING } from '@/constants/theme';

import type { FakeBilling } from '../fake-billing';
import { DevMenuSheet } from './dev-menu-sheet';

interface DevMenuProps {
  billing: FakeBilling;
  children: ReactNode;
}

/** Draws a tab over the app. It stays inside the screens' right gutter, so it covers no control. */
export function DevMenu({ billing, children }: DevMenuProps): ReactElement {
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const closeMenu = (): void => setIsOpen(false);

  return (
    <View style={styles.app}>
      {children}
      <Pressable
        role="button"
        aria-label="Dev menu"
        onPress={() => setIsOpen(true)}
        style={styles.tab}
      >
        <View style={styles.handle} />
      </Pressable>
      <Modal
        visible={isOpen}
        aria-label="Dev menu"
        presentationStyle="pageSheet"
        onRequestClose={closeMenu}
      >
        <SafeAreaProvider>
          <DevMenuSheet billing={billing} onClose={closeMenu} />
        </SafeAreaProvider>
      </Modal>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  app: { flex: 1 },
  tab: {
    position: 'absolute',
    top: '40%',
    right: 0,
    width: GUTTER,
    height: SIZES.touchTarget,
    alignItems: 'flex-end',
  },
  handle: {
    flex: 1,
    width: SPACING.sm,
    borderTopLeftRadius: RADII.sm,
    borderBottomLeftRadius: RADII.sm,
    backgroundColor: colors.control,
    opacity: 0.6,
  },
}));
