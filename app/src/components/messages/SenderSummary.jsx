import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { selectServerTime } from '../../store/messages/messagesSlice';
import { maxFontScales, spacing } from '../../theme/tokens';
import AppText from '../ui/AppText';
import NumberAvatar from '../ui/NumberAvatar';
import { formatSentTime } from './formatSentTime';

export default function SenderSummary({ header }) {
  const serverTime = useSelector(selectServerTime);

  return (
    <View style={styles.row}>
      <NumberAvatar number={header.from} size={40} />
      <View style={styles.text}>
        <AppText role="heading" variant="number" maxFontSizeMultiplier={maxFontScales.fixedLayout}>
          {header.from}
        </AppText>
        <AppText
          variant="caption"
          color="textSecondary"
          maxFontSizeMultiplier={maxFontScales.fixedLayout}
        >
          {formatSentTime(header.sentAt, serverTime)}
        </AppText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  text: { flex: 1 },
});
