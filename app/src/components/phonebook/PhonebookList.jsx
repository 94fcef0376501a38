import { useNavigation } from '@react-navigation/native';
import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Ban from 'lucide-react-native/icons/ban';
import Fingerprint from 'lucide-react-native/icons/fingerprint-pattern';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedRef } from 'react-native-reanimated';
import Sortable from 'react-native-sortables';

import { useBlockNumber } from '../../hooks/blocks/useBlockNumber';
import { usePhonebookActions } from '../../hooks/phonebook/usePhonebookActions';
import { useActionMenu } from '../../hooks/useActionMenu';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../theme/tokens';
import AppText from '../ui/AppText';
import Card from '../ui/Card';
import Divider from '../ui/Divider';
import PhonebookRow from './PhonebookRow';

const getEntryKey = (entry) => entry.number;

export default function PhonebookList({ entries }) {
  const navigation = useNavigation();
  const { haptics } = useServices();
  const openActionMenu = useActionMenu();
  const confirmAndBlockNumber = useBlockNumber();
  const { deleteEntry, moveEntry, moveFailureCount } = usePhonebookActions();
  const scrollViewRef = useAnimatedRef();

  function openEntryMenu({ number, position }) {
    openActionMenu({
      title: number,
      actions: [
        {
          label: 'Compare keys',
          icon: Fingerprint,
          onPress: () => navigation.navigate('Fingerprint', { number }),
        },
        {
          label: 'Move up',
          icon: ArrowUp,
          isDisabled: position === 0,
          onPress: () => moveEntry(number, position - 1),
        },
        {
          label: 'Move down',
          icon: ArrowDown,
          isDisabled: position === entries.length - 1,
          onPress: () => moveEntry(number, position + 1),
        },
        {
          label: 'Block',
          icon: Ban,
          isDestructive: true,
          onPress: () => confirmAndBlockNumber(number),
        },
      ],
    });
  }

  function renderEntry({ item: entry }) {
    return (
      <View>
        {entry.position > 0 && <Divider />}
        <PhonebookRow
          number={entry.number}
          onOpenMenu={() => openEntryMenu(entry)}
          onMessage={() => navigation.navigate('Compose', { to: entry.number })}
          onDelete={() => deleteEntry(entry)}
        />
      </View>
    );
  }

  return (
    <Animated.ScrollView
      ref={scrollViewRef}
      showsVerticalScrollIndicator={false}
      contentContainerStyle={styles.content}
    >
      <Card>
        <Sortable.Grid
          key={moveFailureCount}
          data={entries}
          keyExtractor={getEntryKey}
          renderItem={renderEntry}
          scrollableRef={scrollViewRef}
          customHandle
          overDrag="vertical"
          enableActiveItemSnap={false}
          activeItemScale={1}
          onDragStart={() => haptics.playImpact()}
          onDragEnd={({ key, toIndex }) => moveEntry(key, toIndex)}
        />
      </Card>
      <AppText variant="caption" color="textSecondary" isCentered>
        Tap a number to compare keys.{entries.length > 1 && '\nHold its dots and drag to reorder.'}
      </AppText>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.lg, paddingBottom: spacing.xxxl },
});
