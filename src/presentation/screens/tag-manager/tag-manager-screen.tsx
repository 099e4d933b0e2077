import partition from 'lodash/partition';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@presentation/components/base/app-text';
import { Button } from '@presentation/components/controls/button';
import { AddField } from '@presentation/components/fields/add-field';
import { RowList } from '@presentation/components/layout/row-list';
import { Screen } from '@presentation/components/layout/screen';
import { StackHeader } from '@presentation/components/layout/screen-header';
import { filterTags } from '@presentation/components/tags/tag-options';
import { useTagCounts } from '@presentation/components/tags/use-tag-counts';
import { FinishedTimerBanner } from '@presentation/components/timers/timer-banner';
import { useServices } from '@presentation/hooks/use-services';
import { strings } from '@presentation/i18n/strings';
import { CONTENT_COLUMN, SPACING } from '@presentation/theme/tokens';

import { TagRow } from './tag-row';
import { useTagNameField } from './use-tag-name-field';

export function TagManagerScreen(): ReactNode {
  const { tags, visibleTags, createTag } = useStore(useServices().tagStore);
  const { counts } = useTagCounts();
  const { fieldProps, submitName } = useTagNameField('', createTag);
  const matchingTags = filterTags(tags, fieldProps.value);
  const [builtInTags, customTags] = partition(matchingTags, (tag) => tag.builtIn);

  return (
    <Screen footer={<FinishedTimerBanner />}>
      <StackHeader title={strings.tags.title} />
      <View style={styles.field}>
        <AddField
          {...fieldProps}
          label={strings.tags.searchOrAdd}
          placeholder={strings.tags.searchOrAdd}
          buttonLabel={strings.tags.add}
          onAdd={submitName}
        />
        {matchingTags.length === 0 && (
          <>
            <AppText color="mutedText">{strings.tags.noMatches}</AppText>
            <Button
              variant="dashed"
              icon="add"
              label={strings.tags.formatCreate(fieldProps.value.trim())}
              onPress={submitName}
            />
          </>
        )}
      </View>
      <RowList
        groups={[
          { title: strings.tags.customGroup, rows: customTags },
          { title: strings.tags.builtInGroup, rows: builtInTags },
        ]}
        getRowKey={(tag) => tag.id}
        renderRow={(tag) => (
          <TagRow
            tag={tag}
            recipeCount={counts === null ? null : (counts.get(tag.id) ?? 0)}
            isHidden={!visibleTags.includes(tag)}
          />
        )}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  field: { ...CONTENT_COLUMN, gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
});
