import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme/tokens';
import AppText from '../ui/AppText';
import { DIRECTION_STYLES, splitByDirection } from './textDirection';

/** Not selectable: the clipboard would keep a copy after the message is destroyed. */
export default function MessageText({ text }) {
  return (
    <View style={styles.container}>
      {splitByDirection(text).map((block, index) => (
        <AppText key={index} variant="message" style={DIRECTION_STYLES[block.direction]}>
          {block.text}
        </AppText>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { padding: spacing.xs },
});
