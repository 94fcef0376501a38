import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, toneColors } from '../../theme/tokens';
import AppText from './AppText';
import IconButton from './IconButton';
import Touchable from './Touchable';

/** @param {{ actions?: { label: string, onPress: () => void, isLoading?: boolean }[] }} props */
export default function Banner({
  icon: Icon,
  tone = 'warning',
  title,
  message,
  actions = [],
  onDismiss,
}) {
  return (
    <View style={styles.banner}>
      <View style={styles.summary}>
        {Icon && <Icon size={sizes.icon} color={toneColors[tone]} />}
        <View style={styles.text}>
          <AppText variant="captionStrong">{title}</AppText>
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
          {actions.map(({ label, isLoading, onPress }) => (
            <Touchable
              key={label}
              label={label}
              isDisabled={isLoading}
              onPress={() => onPress()}
              style={styles.action}
            >
              <AppText variant="captionStrong" color="accent" isCentered>
                {label}
              </AppText>
            </Touchable>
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
    gap: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.xs,
  },
  text: { flex: 1, paddingVertical: spacing.md, paddingRight: spacing.sm },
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
