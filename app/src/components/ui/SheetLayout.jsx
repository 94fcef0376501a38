import { StyleSheet, View } from 'react-native';

import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme/tokens';
import AppText from './AppText';
import IconTile from './IconTile';

export default function SheetLayout({ icon, tone, title, message, children }) {
  useAnnouncement(title);

  return (
    <View style={styles.layout}>
      <View style={styles.header}>
        {icon && <IconTile icon={icon} tone={tone} isLarge />}
        <AppText role="heading" variant="heading" isCentered style={styles.text}>
          {title}
        </AppText>
        {Boolean(message) && (
          <AppText color="textSecondary" isCentered style={styles.text}>
            {message}
          </AppText>
        )}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  layout: { gap: spacing.md },
  header: { alignItems: 'center', gap: spacing.sm, marginBottom: spacing.sm },
  text: { alignSelf: 'stretch', paddingHorizontal: spacing.sm },
});
