import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { maxFontScales, sizes, spacing } from '../../theme/tokens';
import AppText from './AppText';
import IconButton from './IconButton';

// `goBack` removes the top screen, so the second tap of a double tap would remove the one below.
function LeaveButton({ icon, label, onPress }) {
  const navigation = useNavigation();
  return (
    <IconButton icon={icon} label={label} onPress={() => navigation.isFocused() && onPress()} />
  );
}

/**
 * With `onBack` or `onClose` the title is small and centred; without, it is a tab's large title.
 * `children` replaces the title.
 */
export default function ScreenHeader({ title, subtitle, onBack, onClose, trailing, children }) {
  const isCompact = Boolean(onBack ?? onClose);

  return (
    <View style={styles.header}>
      <View style={styles.row}>
        {onBack && <LeaveButton icon={ChevronLeft} label="Back" onPress={onBack} />}
        {onClose && <LeaveButton icon={X} label="Close" onPress={onClose} />}
        <View style={styles.title}>
          {children ?? (
            <AppText
              role="heading"
              variant={isCompact ? 'bodyStrong' : 'title'}
              isCentered={isCompact}
              maxFontSizeMultiplier={maxFontScales.fixedLayout}
            >
              {title}
            </AppText>
          )}
        </View>
        {trailing ?? (isCompact && <View style={styles.spacer} />)}
      </View>
      {Boolean(subtitle) && (
        <AppText
          variant="caption"
          color="textSecondary"
          isCentered={isCompact}
          maxFontSizeMultiplier={maxFontScales.fixedLayout}
        >
          {subtitle}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm, paddingBottom: spacing.md },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
  },
  title: { flex: 1 },
  spacer: { width: sizes.touchTarget },
});
