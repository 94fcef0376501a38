import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { ScreenNoticeContext } from '../../context/ScreenNoticeContext';
import { colors, spacing } from '../../theme/tokens';
import Glow from './Glow';

/**
 * The frame of every screen: background, safe areas, gutters, scrolling and keyboard avoidance.
 * With `isNoticeShown={false}`, the screen renders `ScreenNoticeContext` itself.
 */
export default function Screen({
  header,
  footer,
  isScrollable = true,
  isNoticeShown = true,
  contentStyle,
  children,
}) {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = use(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  // Without a footer, the content scrolls under the bottom inset.
  const scrolledInset = isScrollable && !footer ? bottomInset : 0;
  const notice = use(ScreenNoticeContext);

  return (
    <View style={styles.screen}>
      <Glow />
      {/* The keyboard covers the bottom inset, so the offset removes it from the padding. */}
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottomInset}
        style={styles.fill}
      >
        <View
          style={[
            styles.fill,
            { paddingTop: insets.top, paddingBottom: bottomInset - scrolledInset },
          ]}
        >
          {header}
          {isNoticeShown && notice && <View style={styles.notice}>{notice}</View>}
          {isScrollable ? (
            <ScrollView
              alwaysBounceVertical={false}
              indicatorStyle="white"
              keyboardShouldPersistTaps="handled"
              contentContainerStyle={[
                styles.content,
                { paddingBottom: isAboveTabBar ? spacing.xxl : spacing.lg + scrolledInset },
                contentStyle,
              ]}
            >
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.content, styles.fill, contentStyle]}>{children}</View>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
  fill: { flex: 1 },
  notice: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
    paddingBottom: spacing.md,
  },
});
