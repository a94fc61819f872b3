import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type PropsWithChildren, type ReactNode, use } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useFocusedInputScroll } from '@/hooks/useFocusedInputScroll';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';
import { createStyles, SCREEN_MARGIN, spacing } from '@/theme';

interface Props extends PropsWithChildren {
  /** Fixed above the content. */
  header?: ReactNode;
  /** Fixed below the content, above the home indicator and the keyboard. */
  footer?: ReactNode;
  /** Decoration behind the whole screen. */
  backdrop?: ReactNode;
  /**
   * `scroll` and `fixed` apply the screen margin and space their children. `list` applies
   * neither, for a child that scrolls itself.
   */
  layout?: 'scroll' | 'fixed' | 'list';
  /** Enables pull-to-refresh in the `scroll` layout. */
  onRefresh?: () => unknown;
}

export function Screen({
  header,
  footer,
  backdrop,
  layout = 'scroll',
  onRefresh,
  children,
}: Props): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const scrollRef = useFocusedInputScroll();
  const refreshProps = usePullToRefresh(onRefresh);
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;

  return (
    <View style={[styles.screen, { paddingTop: insets.top, paddingBottom: bottomInset }]}>
      {backdrop && <View style={styles.backdrop}>{backdrop}</View>}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        {header && <View style={styles.header}>{header}</View>}
        {layout === 'scroll' ? (
          <ScrollView
            ref={scrollRef}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
            refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, layout === 'fixed' && styles.content]}>{children}</View>
        )}
        {footer && <View style={styles.footer}>{footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  backdrop: { position: 'absolute', inset: 0, overflow: 'hidden' },
  fill: { flex: 1 },
  header: {
    gap: spacing.md,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.md,
    paddingBottom: spacing.sm,
  },
  content: {
    flexGrow: 1,
    gap: spacing.lg,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.sm,
    paddingBottom: spacing.lg,
  },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: SCREEN_MARGIN,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
}));
