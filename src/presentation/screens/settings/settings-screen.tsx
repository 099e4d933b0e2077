import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { ListRow } from '@presentation/components/controls/list-row';
import { RowGroup } from '@presentation/components/layout/row-group';
import { Section } from '@presentation/components/layout/section';
import { useSettingSheet } from '@presentation/components/overlays/use-setting-sheet';
import { Screen } from '@presentation/components/screen/screen';
import { TabHeader } from '@presentation/components/screen/screen-header';
import { ScrollBody } from '@presentation/components/screen/scroll-body';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';
import { useStackNavigation } from '@presentation/navigation/routes';
import { CONTENT_COLUMN } from '@presentation/theme/tokens';

import { BackupSection } from './backup-section';
import { LeftoverSection } from './leftover-section';

export function SettingsScreen(): ReactNode {
  const strings = useStrings();
  const { importStore, timerStore, reportError } = useServices();
  const navigation = useStackNavigation();
  const permissionStatus = useStore(timerStore, (state) => state.permissionStatus);
  const unitSetting = useSettingSheet('unitSystem');
  const languageSetting = useSettingSheet('language');
  const appearanceSetting = useSettingSheet('appearance');

  return (
    <Screen unpaddedEdges={['bottom']}>
      <View style={CONTENT_COLUMN}>
        <TabHeader title={strings.common.tabs.Settings} />
      </View>
      <ScrollBody>
        <BackupSection />
        <Section title={strings.settings.notebookGroup}>
          <RowGroup>
            <ListRow
              icon="download-outline"
              label={strings.settings.importRecipes}
              help={strings.settings.importHelp}
              hasChevron
              onPress={() => void importStore.getState().pickFile()}
            />
            <ListRow
              icon="pricetags-outline"
              label={strings.tags.title}
              hasChevron
              onPress={() => navigation.navigate('TagManager')}
            />
            <ListRow
              icon="scale-outline"
              label={strings.scaling.units}
              value={unitSetting.valueLabel}
              onPress={unitSetting.openChoices}
            />
          </RowGroup>
        </Section>
        <Section title={strings.settings.appGroup}>
          <RowGroup>
            <ListRow
              icon="notifications-outline"
              label={strings.settings.notifications}
              value={strings.settings.permissionStatuses[permissionStatus]}
              onPress={() => void timerStore.getState().allowAlerts().catch(reportError)}
            />
            <ListRow
              icon="language-outline"
              label={strings.settings.language}
              value={languageSetting.valueLabel}
              onPress={languageSetting.openChoices}
            />
            <ListRow
              icon="contrast-outline"
              label={strings.settings.appearance}
              value={appearanceSetting.valueLabel}
              onPress={appearanceSetting.openChoices}
            />
            <ListRow
              icon="information-circle-outline"
              label={strings.about.title}
              hasChevron
              onPress={() => navigation.navigate('About')}
            />
          </RowGroup>
        </Section>
        <LeftoverSection />
      </ScrollBody>
    </Screen>
  );
}
