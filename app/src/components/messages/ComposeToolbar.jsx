import { MAX_TEXT_CODE_POINTS } from '@fiveline/contract/limits.js';
import Camera from 'lucide-react-native/icons/camera';
import ImageIcon from 'lucide-react-native/icons/image';
import Send from 'lucide-react-native/icons/send';
import { StyleSheet, View } from 'react-native';

import { maxFontScales, spacing } from '../../theme/tokens';
import AppText from '../ui/AppText';
import Button from '../ui/Button';
import IconButton from '../ui/IconButton';
import { formatCount } from './composeText';

const MIN_COUNTER_WIDTH = 72;

export default function ComposeToolbar({ draftImage, characterCount, canSend, isSending, onSend }) {
  const [countText, limitText] = [characterCount, MAX_TEXT_CODE_POINTS].map(formatCount);

  return (
    <View style={styles.toolbar}>
      <IconButton
        icon={ImageIcon}
        label="Choose a photo"
        isDisabled={isSending}
        isLoading={draftImage.isPending}
        onPress={() => draftImage.pickImage('library')}
      />
      <IconButton
        icon={Camera}
        label="Take a photo"
        isDisabled={isSending || draftImage.isPending || draftImage.isCameraDenied}
        onPress={() => draftImage.pickImage('camera')}
      />
      <AppText
        variant="caption"
        color={characterCount > MAX_TEXT_CODE_POINTS ? 'destructiveText' : 'textSecondary'}
        accessibilityLabel={`${countText} of ${limitText} characters`}
        maxFontSizeMultiplier={maxFontScales.fixedLayout}
        style={styles.counter}
      >
        {countText} / {limitText}
      </AppText>
      <Button
        label="Send"
        icon={Send}
        isDisabled={!canSend}
        isLoading={isSending}
        onPress={onSend}
        style={styles.send}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // With large text, Send moves to a line of its own.
  toolbar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.sm,
  },
  counter: { flex: 1, minWidth: MIN_COUNTER_WIDTH, marginLeft: -spacing.sm, textAlign: 'right' },
  send: { paddingHorizontal: spacing.lg },
});
