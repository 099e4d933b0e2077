import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import logoImage from '@assets/images/logo.png';
import { AppText } from '@presentation/components/base/app-text';
import { ListRow } from '@presentation/components/controls/list-row';
import { RowGroup } from '@presentation/components/layout/row-group';
import { Section } from '@presentation/components/layout/section';
import { Screen } from '@presentation/components/screen/screen';
import { StackHeader } from '@presentation/components/screen/screen-header';
import { ScrollBody } from '@presentation/components/screen/scroll-body';
import { FinishedTimerBanner } from '@presentation/components/timers/timer-banner';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';
import type { StackScreenProps } from '@presentation/navigation/routes';
import { SPACING } from '@presentation/theme/tokens';

export function AboutScreen({ navigation }: StackScreenProps<'About'>): ReactNode {
  const strings = useStrings();
  const { system } = useServices();
  return (
    <Screen footer={<FinishedTimerBanner />}>
      <StackHeader title={strings.about.title} />
      <ScrollBody>
        <View style={styles.identity}>
          <Image source={logoImage} accessibilityLabel="" style={styles.logo} />
          <AppText variant="title">{strings.common.appName}</AppText>
          <AppText style={styles.tagline}>{strings.about.tagline}</AppText>
          <AppText variant="caption" color="mutedText">
            {strings.about.formatVersion(system.appVersion)}
          </AppText>
        </View>
        <Section title={strings.about.privacyGroup}>
          {strings.about.privacy.map((paragraph) => (
            <AppText key={paragraph}>{paragraph}</AppText>
          ))}
        </Section>
        <RowGroup>
          <ListRow
            icon="document-text-outline"
            label={strings.about.licences}
            hasChevron
            onPress={() => navigation.navigate('Licences')}
          />
        </RowGroup>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: SPACING.xs },
  logo: { width: 88, height: 88, marginBottom: SPACING.sm },
  tagline: { textAlign: 'center' },
});
