import type { ReactElement, ReactNode } from 'react';
import { Modal } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaProvider } from 'react-native-safe-area-context';

interface PageModalProps {
  visible: boolean;
  /** The accessible name. */
  label: string;
  /** Called for Android Back and for a swipe down on iOS. */
  onClose: () => void;
  children: ReactNode;
}

/** A full page that needs no navigator, so it also works after a crash. */
export function PageModal({ visible, label, onClose, children }: PageModalProps): ReactElement {
  const isMotionReduced = useReducedMotion();

  return (
    <Modal
      visible={visible}
      aria-label={label}
      presentationStyle="pageSheet"
      animationType={isMotionReduced ? 'fade' : 'slide'}
      allowSwipeDismissal
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose}
    >
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </Modal>
  );
}
