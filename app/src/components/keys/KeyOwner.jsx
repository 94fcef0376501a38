import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import AppText from '../ui/AppText';
import NumberAvatar from '../ui/NumberAvatar';

const AVATAR_SIZE = 64;

export default function KeyOwner({ number }) {
  return (
    <View style={styles.owner}>
      <NumberAvatar number={number} size={AVATAR_SIZE} />
      <AppText variant="number">{number}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  owner: { alignItems: 'center', gap: spacing.sm, paddingVertical: spacing.sm },
});
