import {
  createContext,
  use,
  useEffect,
  useEffectEvent,
  type ReactElement,
  type ReactNode,
} from 'react';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { SafeAreaProvider, useSafeAreaInsets } from 'react-native-safe-area-context';

import {
  BORDER_WIDTHS,
  createThemedStyles,
  DURATIONS_MS,
  GUTTER,
  RADII,
  SPACING,
  useIsCompactLayout,
} from '@/constants/theme';

import { Heading } from './heading';
import { Touchable } from './touchable';

/** Set by the app lock, which cannot cover a native modal. `blank` leaves the modal presented. */
export const OverlayVisibilityContext = createContext<'visible' | 'blank' | 'hidden'>('visible');

/** False while another root screen, such as the Crisis sheet, is above this one. */
export const ScreenFocusContext = createContext(true);

interface PanelProps {
  title: string;
  position?: 'bottom' | 'center';
  /** Called for a tap outside the panel, Android Back and the screen reader's escape gesture. */
  onClose: () => void;
  children: ReactNode;
}

function Panel({ title, position = 'bottom', onClose, children }: PanelProps): ReactElement {
  const styles = useStyles();
  const isBlank = use(OverlayVisibilityContext) !== 'visible';
  const isCompact = useIsCompactLayout();
  const insets = useSafeAreaInsets();
  const margins = { marginTop: insets.top + GUTTER, marginBottom: insets.bottom + GUTTER };

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.scrim, styles[position], isBlank && styles.blank]}
    >
      <Touchable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
      <Animated.View
        entering={FadeInDown.duration(DURATIONS_MS.standard)}
        onAccessibilityEscape={onClose}
        style={[styles.panel, margins]}
      >
        <ScrollView
          alwaysBounceVertical={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.content, isCompact && styles.compactContent]}
        >
          <Heading variant="title">{title}</Heading>
          {children}
        </ScrollView>
      </Animated.View>
    </KeyboardAvoidingView>
  );
}

/** A modal panel over a scrim: the base of dialogs and bottom sheets. */
export function Overlay({
  visible,
  ...panelProps
}: PanelProps & { visible: boolean }): ReactElement {
  const isHidden = use(OverlayVisibilityContext) === 'hidden';
  const isScreenFocused = use(ScreenFocusContext);

  // Android would draw the panel above the new screen, and iOS would dismiss it without an event.
  const closePanel = useEffectEvent(panelProps.onClose);
  useEffect(() => {
    if (visible && !isScreenFocused) closePanel();
  }, [visible, isScreenFocused]);

  return (
    <Modal
      visible={visible && isScreenFocused && !isHidden}
      aria-label={panelProps.title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={panelProps.onClose}
    >
      <SafeAreaProvider>
        <Panel {...panelProps} />
      </SafeAreaProvider>
    </Modal>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  blank: { opacity: 0 },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center' },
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
  compactContent: { padding: SPACING.lg },
}));
