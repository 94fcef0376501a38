import BookMarked from 'lucide-react-native/icons/book-marked';
import Grip from 'lucide-react-native/icons/grip';
import House from 'lucide-react-native/icons/house';
import Mail from 'lucide-react-native/icons/mail';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import AppText from '../components/ui/AppText';
import Badge from '../components/ui/Badge';
import Touchable from '../components/ui/Touchable';
import { useIsNarrowWindow } from '../hooks/useIsNarrowWindow';
import { selectUnreadCount } from '../store/messages/messagesSlice';
import { applyOpacity, colors, radii, sizes, spacing } from '../theme/tokens';

const TAB_ICON_SIZE = 22;

function TabButton({ name, icon: Icon, isSelected, unreadCount = 0, onPress }) {
  const color = isSelected ? 'accent' : 'textSecondary';

  // As in the system's tab bar, labels keep their size, and iOS enlarges one on a long press.
  return (
    <Touchable
      role="tab"
      label={name}
      aria-selected={isSelected}
      aria-valuetext={unreadCount > 0 ? `${unreadCount} unread` : undefined}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={name}
      onPress={onPress}
      style={styles.tab}
    >
      <Icon size={TAB_ICON_SIZE} color={colors[color]} />
      <AppText variant="footnote" color={color} allowFontScaling={false} numberOfLines={1}>
        {name}
      </AppText>
      <Badge count={unreadCount} style={styles.badge} />
    </Touchable>
  );
}

export default function TabBar({ state, navigation, insets }) {
  const unreadCount = useSelector(selectUnreadCount);
  const frameSize = useIsNarrowWindow() ? 58 : 68;

  function getTabProps(name) {
    return {
      name,
      isSelected: state.routes[state.index].name === name,
      onPress: () => navigation.navigate(name),
    };
  }

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
      <TabButton icon={House} {...getTabProps('Home')} />
      <TabButton icon={Mail} unreadCount={unreadCount} {...getTabProps('Messages')} />
      <View style={[styles.dialButtonFrame, { width: frameSize, height: frameSize }]}>
        <Touchable
          label="Dial pad"
          onPress={() => navigation.navigate('DialPad')}
          style={styles.dialButton}
        >
          <Grip size={sizes.iconLarge} color={colors.background} />
        </Touchable>
      </View>
      <TabButton icon={BookMarked} {...getTabProps('Phonebook')} />
      <TabButton icon={Settings} {...getTabProps('Settings')} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    backgroundColor: colors.background,
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingTop: 10, paddingBottom: spacing.sm },
  badge: { position: 'absolute', top: spacing.xs, left: '54%' },
  dialButtonFrame: {
    marginTop: -spacing.xl + spacing.xs,
    marginHorizontal: -2,
    padding: 5,
    borderRadius: radii.pill,
    backgroundColor: colors.background,
    boxShadow: `0 6px 22px ${applyOpacity(colors.accent, 0.3)}`,
  },
  dialButton: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.accent,
  },
});
