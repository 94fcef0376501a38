import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme/tokens';
import AppText from '../ui/AppText';
import Spinner from '../ui/Spinner';

export default function ProgressState({ text }) {
  return (
    <View style={styles.container}>
      <Spinner size={sizes.iconLarge} />
      <AppText color="textSecondary" isCentered>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: spacing.lg },
});
