import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, GUTTER, SPACING } from '@/constants/theme';

// Keeps the error or counter under a focused field above the keyboard too.
const FOCUSED_FIELD_MARGIN = 56;

interface BodyProps {
  children: ReactNode;
  /** Stays at the bottom, above the keyboard. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

function ScrollingBody({ children, footer, contentStyle }: BodyProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);

  return (
    <>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.scrollContent, contentStyle]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={({ nativeEvent }) => {
          setFooterHeight(nativeEvent.layout.height);
        }}
      >
        {footer ? <View style={styles.footer}>{footer}</View> : null}
      </KeyboardStickyView>
    </>
  );
}

function FixedBody({ children, footer, contentStyle }: BodyProps): ReactElement {
  const styles = useStyles();

  return (
    <KeyboardAvoidingView behavior="padding" automaticOffset style={styles.fill}>
      <View style={[styles.fill, contentStyle]}>{children}</View>
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </KeyboardAvoidingView>
  );
}

interface ScreenProps extends BodyProps {
  header?: ReactNode;
  /** False gives a plain container without gutters, for content that is its own list. */
  scroll?: boolean;
  /** A tab screen leaves the bottom inset to the tab bar. */
  isTab?: boolean;
}

export function Screen({
  header,
  scroll = true,
  isTab = false,
  ...bodyProps
}: ScreenProps): ReactElement {
  const styles = useStyles();

  return (
    <SafeAreaView edges={isTab ? ['top'] : ['top', 'bottom']} style={styles.screen}>
      {header}
      {scroll ? <ScrollingBody {...bodyProps} /> : <FixedBody {...bodyProps} />}
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  scrollContent: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.lg,
  },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
    backgroundColor: colors.background,
  },
}));
