import { getErrorText } from '@fiveline/client/presentation/errorText.js';
import { ERROR_CODES } from '@fiveline/contract/errors.js';
import { StyleSheet, View } from 'react-native';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import AppText from '../ui/AppText';
import ErrorText from '../ui/ErrorText';
import Touchable from '../ui/Touchable';

/** Says why a call did not start, with a link to Settings if the microphone is denied. */
export default function CallErrorText({ error }) {
  const { permissions } = useServices();
  const { runAction: openSettings } = useAsyncAction(() => permissions.openSettings());

  return (
    <View>
      <ErrorText isCentered>{getErrorText(error)}</ErrorText>
      {error.code === ERROR_CODES.microphoneDenied && (
        <Touchable label="Open Settings" onPress={openSettings} style={styles.link}>
          <AppText variant="captionStrong" style={styles.linkText}>
            Open Settings
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  link: { alignSelf: 'center', justifyContent: 'center' },
  linkText: { textDecorationLine: 'underline' },
});
