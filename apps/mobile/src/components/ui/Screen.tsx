// The frame under every screen: header, banner, content and a pinned footer, clear of the keyboard.
import { use, type ReactElement, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { surfaces } from '@/theme/surfaces';
import { colors, spacing } from '@/theme/tokens';
import { BannerSlot } from './BannerSlot';
import { refreshControlFor } from './refresh-control';

export interface ScreenBodyProps {
  /** True pads, spaces and scrolls the children. False suits a List, which scrolls itself. */
  scroll?: boolean;
  scrollRef?: Ref<ScrollView>;
  onRefresh?: () => Promise<unknown>;
  /** Pinned above the content: search, chips, progress. */
  toolbar?: ReactNode;
  /** Pinned below the content: the main action. */
  footer?: ReactNode;
  /** Lets the content grow past one column on a desktop. */
  wide?: boolean;
  children: ReactNode;
}

interface Props extends ScreenBodyProps {
  /** Laid out in a row. */
  header: ReactNode;
  headerGround?: 'page' | 'card' | 'primary';
  /** The tab bar below already keeps clear of the home bar. */
  aboveTabs?: boolean;
}

export function Screen({
  header,
  headerGround = 'card',
  aboveTabs,
  scroll = true,
  scrollRef,
  onRefresh,
  toolbar,
  footer,
  wide,
  children,
}: Props): ReactElement {
  const insets = useSafeAreaInsets();
  const banner = use(BannerSlot);
  const column = wide ? surfaces.wideColumn : surfaces.column;
  const sides = { paddingLeft: insets.left, paddingRight: insets.right };
  const bottom = { paddingBottom: aboveTabs ? 0 : insets.bottom };
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <View
        style={[
          sides,
          { paddingTop: insets.top, backgroundColor: colors[headerGround] },
          headerGround === 'card' && styles.ruled,
        ]}
      >
        <View style={[column, styles.header]}>{header}</View>
      </View>
      {banner}
      <View role="main" style={[styles.fill, sides, !footer && bottom]}>
        {!!toolbar && (
          <View style={[column, styles.toolbar, headerGround !== 'page' && styles.underBar]}>
            {toolbar}
          </View>
        )}
        {scroll ? (
          <ScrollView
            ref={scrollRef}
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            refreshControl={refreshControlFor(onRefresh)}
            contentContainerStyle={[column, styles.content]}
          >
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.fill, column]}>{children}</View>
        )}
      </View>
      {!!footer && (
        <View style={[styles.footerBar, sides, bottom]}>
          <View style={[column, styles.footer]}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  fill: { flex: 1 },
  ruled: { borderBottomWidth: 1, borderBottomColor: colors.border },
  header: {
    minHeight: 64,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: 10,
  },
  toolbar: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
  underBar: { paddingTop: spacing.md },
  content: { flexGrow: 1, gap: spacing.lg, padding: spacing.lg, paddingBottom: spacing.xxxl },
  footerBar: { backgroundColor: colors.card, borderTopWidth: 1, borderTopColor: colors.border },
  footer: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
