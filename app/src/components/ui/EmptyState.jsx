import { StyleSheet, View } from 'react-native';

import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { applyOpacity, colors, radii, spacing, toneColors } from '../../theme/tokens';
import AppText from './AppText';
import Bars from './Bars';
import Button from './Button';
import Rings, { RINGS_CONTENT_RATIO } from './Rings';

const IDLE_BAR_HEIGHTS = [0.26, 0.26, 0.26, 0.26, 0.26];

/** @param {{ action?: object }} props `action` holds the props of a `Button`. */
export default function EmptyState({ icon: Icon, tone = 'neutral', title, message, action }) {
  const ringsSize = useIsCompactLayout() ? 140 : 248;
  const discSize = ringsSize * RINGS_CONTENT_RATIO;

  return (
    <View style={styles.container}>
      <Rings size={ringsSize}>
        <View style={[styles.disc, { width: discSize, height: discSize }]}>
          {Icon ? (
            <Icon size={discSize * 0.38} strokeWidth={1.5} color={toneColors[tone]} />
          ) : (
            <Bars
              size={discSize * 0.45}
              heights={IDLE_BAR_HEIGHTS}
              color={applyOpacity(colors.textSecondary, 0.4)}
            />
          )}
        </View>
      </Rings>
      <AppText role="heading" variant="heading" isCentered style={styles.title}>
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      )}
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.card,
  },
  title: { alignSelf: 'stretch', marginTop: spacing.sm },
  action: { maxWidth: '100%', marginTop: spacing.lg, paddingHorizontal: spacing.xxl },
});
