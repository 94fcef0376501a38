import { NUMBER_LIFETIME_DAYS } from '@fiveline/contract/limits.js';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import SetupProgress from '../../components/setup/SetupProgress';
import AppText from '../../components/ui/AppText';
import Bars from '../../components/ui/Bars';
import Button from '../../components/ui/Button';
import PrivacyOverlay from '../../components/ui/PrivacyOverlay';
import Screen from '../../components/ui/Screen';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { selectIdentity } from '../../store/identity/identitySlice';
import { startIdentity } from '../../store/identity/identityThunks';
import { spacing } from '../../theme/tokens';

const WELCOME_TEXT = {
  title: 'A number.\nNothing else.',
  message: 'No name, no account, no history.',
};

const RELEASE_TEXT = {
  user: {
    title: 'Your number\nis released',
    message: 'Nobody can reach you on it any more. Your phonebook is still here.',
  },
  lapsed: {
    title: 'Your number\nhas expired',
    message:
      `A number lasts ${NUMBER_LIFETIME_DAYS.temporary} days between visits, or ` +
      `${NUMBER_LIFETIME_DAYS.reserved} once reserved. Your phonebook is still here.`,
  },
};

export default function SetupScreen() {
  const dispatch = useDispatch();
  const { phase, errorText, releaseCause } = useSelector(selectIdentity);
  const logoSize = useIsCompactLayout() ? 60 : 84;
  const { title, message } = RELEASE_TEXT[releaseCause] ?? WELCOME_TEXT;
  useAnnouncement(releaseCause && title);

  // Every launch passes through this phase, so it continues the splash screen.
  if (phase === 'loading') return <PrivacyOverlay />;

  const hasFailed = phase === 'failed' || phase === 'storageFailed';
  const requestNumber = () => dispatch(startIdentity());

  return (
    <Screen>
      <View style={styles.hero}>
        <View style={styles.logo}>
          <Bars size={logoSize} />
        </View>
        <AppText role="heading" variant="title" isCentered>
          {title}
        </AppText>
        <AppText color="textSecondary" isCentered>
          {message}
        </AppText>
      </View>
      {phase === 'released' ? (
        <Button label="Get a new number" onPress={requestNumber} />
      ) : (
        <SetupProgress phase={phase} errorText={errorText} />
      )}
      {hasFailed && <Button label="Retry" icon={RotateCcw} onPress={requestNumber} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, paddingVertical: spacing.lg },
  logo: { alignItems: 'center', marginBottom: spacing.sm },
});
