import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { Modal, Pressable, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  BORDER_WIDTHS,
  createThemedStyles,
  DURATIONS_MS,
  GUTTER,
  RADII,
  SPACING,
} from '@/constants/theme';

import { Heading } from './heading';

/** True under the app lock, which cannot cover a native modal. */
export const OverlaysHiddenContext = createContext(false);

interface OverlayProps {
  visible: boolean;
  title: string;
  position?: 'bottom' | 'center';
  /** Called for a tap outside the panel, Android Back and the screen reader's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

/** A modal panel over a scrim: the base of dialogs and bottom sheets. */
export function Overlay({
  visible,
  title,
  position = 'bottom',
  onClose,
  children,
}: OverlayProps): ReactElement {
  const styles = useStyles();
  const isHidden = use(OverlaysHiddenContext);
  const insets = useSafeAreaInsets();
  const margins = { marginTop: insets.top + GUTTER, marginBottom: insets.bottom + GUTTER };

  return (
    <Modal
      visible={visible && !isHidden}
      aria-label={title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={[styles.scrim, styles[position]]}>
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <Animated.View
          entering={FadeInDown.duration(DURATIONS_MS.standard)}
          onAccessibilityEscape={onClose}
          style={[styles.panel, margins]}
        >
          <ScrollView
            alwaysBounceVertical={false}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <Heading variant="title">{title}</Heading>
            {children}
          </ScrollView>
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center', paddingHorizontal: SPACING.md },
  panel: {
    flexShrink: 1,
    marginHorizontal: GUTTER,
    overflow: 'hidden',
    borderRadius: RADII.lg,
    borderWidth: BORDER_WIDTHS.thin,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  content: { gap: SPACING.md, padding: SPACING.xl },
}));
