import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { colors, maxFontScales, radii, sizes, spacing, toneColors } from '../../theme/tokens';
import AppText from './AppText';
import IconButton from './IconButton';
import Touchable from './Touchable';

const TEXT_PROPS = { variant: 'captionStrong' };
const LARGE_TEXT_PROPS = {
  variant: 'bodyStrong',
  maxFontSizeMultiplier: maxFontScales.largeBanner,
};

function BannerAction({ label, color = 'accent', textProps, isLoading, onPress }) {
  return (
    <Touchable label={label} isDisabled={isLoading} onPress={() => onPress()} style={styles.action}>
      <AppText {...textProps} color={color} isCentered>
        {label}
      </AppText>
    </Touchable>
  );
}

/**
 * @param {{ actions?: { label: string, onPress: () => void, isLoading?: boolean,
 *   color?: string }[] }} props `color` is a key of `colors`.
 */
export default function Banner({
  icon: Icon,
  tone = 'warning',
  title,
  message,
  actions = [],
  isLarge = false,
  onDismiss,
}) {
  const textProps = isLarge ? LARGE_TEXT_PROPS : TEXT_PROPS;

  return (
    <View style={styles.banner}>
      <View style={[styles.summary, onDismiss && styles.dismissibleSummary]}>
        {Icon && <Icon size={sizes.icon} color={toneColors[tone]} />}
        <View style={styles.text}>
          <AppText {...textProps}>{title}</AppText>
          {Boolean(message) && (
            <AppText variant="caption" color="textSecondary">
              {message}
            </AppText>
          )}
        </View>
        {onDismiss && <IconButton icon={X} label="Dismiss" variant="plain" onPress={onDismiss} />}
      </View>
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <BannerAction key={action.label} textProps={textProps} {...action} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    backgroundColor: colors.elevated,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.md,
  },
  summary: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.lg,
    paddingRight: spacing.md,
  },
  dismissibleSummary: { paddingRight: spacing.xs },
  text: { flex: 1, paddingLeft: spacing.md, paddingVertical: spacing.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  action: {
    flexGrow: 1,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingHorizontal: spacing.sm,
  },
});
