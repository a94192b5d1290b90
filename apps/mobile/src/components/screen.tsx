import { useState, type ReactElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import {
  KeyboardAvoidingView,
  KeyboardAwareScrollView,
  KeyboardStickyView,
} from 'react-native-keyboard-controller';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { createThemedStyles, GUTTER, SPACING, useIsShortLayout } from '@/constants/theme';

import { Hairline } from './hairline';

// Keeps the error or counter under a focused field above the keyboard too.
const FOCUSED_FIELD_MARGIN = 56;
const CONTENT_END_PADDING = SPACING.lg;
const SCROLL_THROTTLE_MS = 16;

interface BodyProps {
  children: ReactNode;
  /** Stays at the bottom, above the keyboard. In a short layout it ends the scrolling content. */
  footer?: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}

interface ScrollingBodyProps extends BodyProps {
  /** The content scrolls under the home indicator, and ends above it. */
  reachesBottomEdge: boolean;
}

function ScrollingBody({
  children,
  footer,
  contentStyle,
  reachesBottomEdge,
}: ScrollingBodyProps): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const [viewportHeight, setViewportHeight] = useState(Infinity);
  const [contentHeight, setContentHeight] = useState(0);
  const [isScrolled, setIsScrolled] = useState(false);
  const hasOverflow = contentHeight > viewportHeight + CONTENT_END_PADDING;

  return (
    <>
      {isScrolled && <Hairline />}
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + FOCUSED_FIELD_MARGIN}
        keyboardShouldPersistTaps="handled"
        tabIndex={hasOverflow ? 0 : undefined}
        scrollEventThrottle={SCROLL_THROTTLE_MS}
        onScroll={({ nativeEvent }) => setIsScrolled(nativeEvent.contentOffset.y > 0)}
        onLayout={({ nativeEvent }) => setViewportHeight(nativeEvent.layout.height)}
        onContentSizeChange={(_width, height) => setContentHeight(height)}
        contentContainerStyle={[
          styles.scrollContent,
          contentStyle,
          reachesBottomEdge && { paddingBottom: CONTENT_END_PADDING + insets.bottom },
        ]}
      >
        {children}
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: insets.bottom }}
        onLayout={({ nativeEvent }) => {
          setFooterHeight(nativeEvent.layout.height);
        }}
      >
        {Boolean(footer) && hasOverflow && <Hairline />}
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
  children,
  footer,
  contentStyle,
}: ScreenProps): ReactElement {
  const styles = useStyles();
  const isFooterInline = useIsShortLayout() && Boolean(footer);
  const fixedFooter = isFooterInline ? null : footer;
  const reachesBottomEdge = scroll && !isTab && !fixedFooter;

  return (
    <SafeAreaView
      edges={isTab || reachesBottomEdge ? ['top'] : ['top', 'bottom']}
      style={styles.screen}
    >
      {header}
      {scroll ? (
        <ScrollingBody
          footer={fixedFooter}
          contentStyle={contentStyle}
          reachesBottomEdge={reachesBottomEdge}
        >
          {children}
          {isFooterInline && <View style={styles.inlineFooter}>{footer}</View>}
        </ScrollingBody>
      ) : (
        <FixedBody footer={footer} contentStyle={contentStyle}>
          {children}
        </FixedBody>
      )}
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
    paddingBottom: CONTENT_END_PADDING,
  },
  inlineFooter: { alignSelf: 'stretch', gap: SPACING.sm, marginTop: 'auto' },
  footer: {
    gap: SPACING.sm,
    paddingHorizontal: GUTTER,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.md,
    backgroundColor: colors.background,
  },
}));
