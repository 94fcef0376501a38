import { StyleSheet } from 'react-native';

import { spacing } from '../../theme/tokens';
import AppText from './AppText';

export default function SectionLabel({ children }) {
  return (
    <AppText role="heading" variant="label" color="textSecondary" style={styles.label}>
      {children}
    </AppText>
  );
}

const styles = StyleSheet.create({
  label: { marginTop: spacing.xs, marginBottom: -spacing.xs, paddingHorizontal: spacing.xs },
});
