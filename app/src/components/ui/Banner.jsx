import X from 'lucide-react-native/icons/x';
import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, toneColors } from '../../theme/tokens';
import AppText from './AppText';
import IconButton from './IconButton';
import Touchable from './Touchable';

function BannerAction({ label, isLoading, onPress, style }) {
  return (
    <Touchable
      label={label}
      isDisabled={isLoading}
      onPress={() => onPress()}
      style={[styles.action, style]}
    >
      <AppText variant="captionStrong" color="accent">
        {label}
      </AppText>
    </Touchable>
  );
}

/** @param {{ actions?: { label: string, onPress: () => void, isLoading?: boolean }[] }} props */
export default function Banner({
  icon: Icon,
  tone = 'warning',
  title,
  message,
  actions = [],
  onDismiss,
}) {
  const hasInlineAction = actions.length === 1 && !message;

  return (
    <View style={styles.banner}>
      <View style={styles.summary}>
        {Icon && <Icon size={sizes.icon} color={toneColors[tone]} />}
        <View style={styles.body}>
          <View style={styles.text}>
            <AppText variant="captionStrong">{title}</AppText>
            {Boolean(message) && (
              <AppText variant="caption" color="textSecondary">
                {message}
              </AppText>
            )}
          </View>
          {hasInlineAction && <BannerAction {...actions[0]} />}
        </View>
        {onDismiss && <IconButton icon={X} label="Dismiss" variant="plain" onPress={onDismiss} />}
      </View>
      {actions.length > 0 && !hasInlineAction && (
        <View style={styles.actions}>
          {actions.map((action) => (
            <BannerAction key={action.label} {...action} style={styles.rowAction} />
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
    paddingRight: spacing.xs,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
  },
  text: { maxWidth: '100%', paddingVertical: spacing.md },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderTopWidth: 1,
    borderTopColor: colors.border,
  },
  action: { maxWidth: '100%', justifyContent: 'center' },
  rowAction: { flexGrow: 1, alignItems: 'center', paddingHorizontal: spacing.sm },
});
