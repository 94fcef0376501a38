import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';

import { PRIVACY_SECTIONS } from '../../components/settings/privacySummary';
import AppText from '../../components/ui/AppText';
import Card from '../../components/ui/Card';
import ListRow from '../../components/ui/ListRow';
import Screen from '../../components/ui/Screen';
import ScreenHeader from '../../components/ui/ScreenHeader';
import SectionLabel from '../../components/ui/SectionLabel';
import { spacing } from '../../theme/tokens';

export default function PrivacyScreen({ navigation }) {
  return (
    <Screen header={<ScreenHeader title="What Fiveline knows" onBack={navigation.goBack} />}>
      <View style={styles.introduction}>
        <AppText variant="heading" isCentered>
          Very little
        </AppText>
        <AppText color="textSecondary" isCentered>
          Here is all of it, and where the protection ends.
        </AppText>
      </View>
      {PRIVACY_SECTIONS.map(({ title, tone, facts }) => (
        <Fragment key={title}>
          <SectionLabel>{title}</SectionLabel>
          <Card>
            {facts.map((fact) => (
              <ListRow key={fact.title} tone={tone} {...fact} />
            ))}
          </Card>
        </Fragment>
      ))}
    </Screen>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, paddingVertical: spacing.md },
});
