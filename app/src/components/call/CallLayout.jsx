import { getPeerName } from '@fiveline/client/presentation/numberText.js';
import { WEB_CALLER } from '@fiveline/contract/fields.js';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';

import { useIsCompactLayout } from '../../hooks/useIsCompactLayout';
import { colors, maxFontScales, sizes, spacing } from '../../theme/tokens';
import AppText from '../ui/AppText';
import IconButton from '../ui/IconButton';
import Screen from '../ui/Screen';
import CallAvatar from './CallAvatar';
import CallStatus from './CallStatus';
import KeyChangeWarning from './KeyChangeWarning';

function CallHeader({ isEncrypted, onMinimize }) {
  return (
    <View style={styles.header}>
      <View style={styles.headerSide}>
        {onMinimize && <IconButton icon={ChevronDown} label="Minimise" onPress={onMinimize} />}
      </View>
      <View style={styles.encryption}>
        {isEncrypted && (
          <>
            <Lock size={sizes.iconSmall - 2} color={colors.textSecondary} />
            <AppText
              variant="caption"
              color="textSecondary"
              maxFontSizeMultiplier={maxFontScales.fixedLayout}
            >
              End-to-end encrypted
            </AppText>
          </>
        )}
      </View>
      <View style={styles.headerSide} />
    </View>
  );
}

/** What every call screen shares. `controls` stay in view while the rest scrolls. */
export default function CallLayout({ call, controls, onMinimize, children }) {
  const isCompact = useIsCompactLayout();

  return (
    <Screen
      header={
        <CallHeader isEncrypted={call.endReason !== 'verificationFailed'} onMinimize={onMinimize} />
      }
      footer={<View style={[styles.controls, !isCompact && styles.raised]}>{controls}</View>}
      contentStyle={styles.content}
    >
      <View style={styles.peer}>
        <CallAvatar call={call} size={isCompact ? 132 : 248} />
        <AppText
          role="heading"
          variant="numberLarge"
          allowFontScaling={false}
          style={[styles.name, call.peerNumber !== WEB_CALLER && styles.digits]}
        >
          {getPeerName(call.peerNumber)}
        </AppText>
        <CallStatus call={call} />
      </View>
      <View style={[styles.details, { minHeight: isCompact ? 72 : 150 }]}>
        <KeyChangeWarning call={call} />
        {children}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.sm,
  },
  headerSide: { width: sizes.touchTarget, height: sizes.touchTarget },
  encryption: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs + 2,
  },
  content: { justifyContent: 'center', gap: spacing.lg, paddingBottom: 0 },
  peer: { alignItems: 'center', gap: spacing.xs },
  name: { marginTop: spacing.sm },
  digits: { letterSpacing: 2 },
  details: { alignItems: 'center', gap: spacing.sm },
  controls: { flexDirection: 'row' },
  raised: { marginBottom: spacing.xl },
});
