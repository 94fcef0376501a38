import { MAX_PHONEBOOK_ENTRIES } from '@fiveline/contract/limits.js';
import BookMarked from 'lucide-react-native/icons/book-marked';
import Grip from 'lucide-react-native/icons/grip';
import Mail from 'lucide-react-native/icons/mail';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import HomeNotices from '../../components/home/HomeNotices';
import OwnNumberCard from '../../components/home/OwnNumberCard';
import WebsiteRow from '../../components/home/WebsiteRow';
import AppText from '../../components/ui/AppText';
import Badge from '../../components/ui/Badge';
import Bars from '../../components/ui/Bars';
import Card from '../../components/ui/Card';
import ListRow from '../../components/ui/ListRow';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import { selectUnreadCount } from '../../store/messages/messagesSlice';
import { selectPhonebookEntries } from '../../store/phonebook/phonebookSlice';
import { maxFontScales, sizes, spacing } from '../../theme/tokens';

function HomeHeader() {
  return (
    <ScreenHeader>
      <View style={styles.logo}>
        <Bars size={sizes.icon} />
        <AppText role="heading" variant="logo" maxFontSizeMultiplier={maxFontScales.fixedLayout}>
          fiveline
        </AppText>
      </View>
    </ScreenHeader>
  );
}

export default function HomeScreen({ navigation }) {
  const unreadCount = useSelector(selectUnreadCount);
  const savedCount = useSelector(selectPhonebookEntries).length;

  return (
    <Screen header={<HomeHeader />}>
      <HomeNotices />
      <OwnNumberCard />
      <Card>
        <ListRow
          icon={Grip}
          title="Dial pad"
          subtitle="Call or message any number"
          hasChevron
          onPress={() => navigation.navigate('DialPad')}
        />
        <ListRow
          icon={Mail}
          title="Messages"
          subtitle="Read once, then gone"
          accessibilityLabel={`Messages, ${unreadCount} unread`}
          trailing={<Badge count={unreadCount} />}
          hasChevron
          onPress={() => navigation.navigate('Messages')}
        />
        <ListRow
          icon={BookMarked}
          title="Phonebook"
          subtitle={
            savedCount > 0
              ? `${savedCount} of ${MAX_PHONEBOOK_ENTRIES} saved`
              : 'Numbers only, no names'
          }
          hasChevron
          onPress={() => navigation.navigate('Phonebook')}
        />
        <WebsiteRow />
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  logo: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
