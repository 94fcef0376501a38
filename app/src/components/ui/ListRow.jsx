import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { StyleSheet, View } from 'react-native';

import { colors, sizes, spacing } from '../../theme/tokens';
import AppText from './AppText';
import IconTile from './IconTile';
import Touchable from './Touchable';

/** With `onPress` the whole row is one button, so `trailing` must then hold no control. */
export default function ListRow({
  title,
  titleVariant = 'bodyStrong',
  subtitle,
  value,
  icon,
  isDestructive = false,
  tone = isDestructive ? 'destructive' : 'accent',
  leading = icon && <IconTile icon={icon} tone={tone} />,
  trailing,
  hasChevron = false,
  accessibilityLabel = [title, subtitle, value].filter(Boolean).join(', '),
  onPress,
  children,
  ...touchableProps
}) {
  const content = (
    <>
      {leading}
      <View style={styles.text}>
        <AppText variant={titleVariant} color={isDestructive ? 'destructiveText' : 'text'}>
          {title}
        </AppText>
        {Boolean(subtitle) && (
          <AppText variant="caption" color="textSecondary">
            {subtitle}
          </AppText>
        )}
        {children}
      </View>
      {Boolean(value) && (
        <AppText variant="caption" color="textSecondary" style={styles.value}>
          {value}
        </AppText>
      )}
      {trailing}
      {hasChevron && <ChevronRight size={sizes.icon} color={colors.textSecondary} />}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.row}
      {...touchableProps}
    >
      {content}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: 60,
    paddingHorizontal: spacing.md + 2,
    paddingVertical: spacing.sm,
  },
  text: { flex: 1, paddingVertical: 2 },
  value: { maxWidth: '55%', textAlign: 'right' },
});
