import { logError } from '@fiveline/client/logError.js';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useErrorToast } from '../../hooks/useErrorToast';
import { selectIsOnline } from '../../store/device/deviceSlice';
import { selectNumberState } from '../../store/identity/identitySlice';
import { sendHeartbeat, updateReachability } from '../../store/identity/identityThunks';
import { sizes, spacing } from '../../theme/tokens';
import ListRow from '../ui/ListRow';
import Spinner from '../ui/Spinner';
import Toggle from '../ui/Toggle';

/**
 * A switch for a setting that the server enforces. It shows only what the server has confirmed.
 *
 * @param {{ settingName: 'allowsWebCallers' | 'isDoNotDisturbOn' }} props
 */
export default function ReachabilityRow({ settingName, icon, title, onText, offText }) {
  const dispatch = useDispatch();
  const showErrorToast = useErrorToast(`Couldn't change ${title}. Try again.`);
  const isOnline = useSelector(selectIsOnline);
  const isOn = useSelector(selectNumberState)?.[settingName];
  const isKnown = isOn !== undefined;

  const update = useAsyncAction((value) => dispatch(updateReachability({ [settingName]: value })), {
    onError(error) {
      showErrorToast(error);
      // The server may have applied the change before its response was lost.
      dispatch(sendHeartbeat()).catch((cause) => logError('refreshReachability', cause));
    },
  });

  const knownText = isOn ? onText : offText;

  return (
    <ListRow
      icon={icon}
      title={title}
      subtitle={isKnown ? knownText : 'Not known until Fiveline connects'}
      trailing={
        <View style={styles.controls}>
          {update.isPending && <Spinner size={sizes.iconSmall} label="Saving" />}
          {isKnown && (
            <Toggle
              label={title}
              value={isOn}
              isDisabled={!isOnline || update.isPending}
              onValueChange={update.runAction}
            />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  controls: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
