import partition from 'lodash/partition';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { AppText } from '@presentation/components/base/app-text';
import { Button } from '@presentation/components/controls/button';
import { AddField } from '@presentation/components/fields/add-field';
import { useNameField } from '@presentation/components/fields/use-name-field';
import { RowList } from '@presentation/components/layout/row-list';
import { Screen } from '@presentation/components/screen/screen';
import { StackHeader } from '@presentation/components/screen/screen-header';
import { filterTags } from '@presentation/components/tags/tag-options';
import { useShownTags } from '@presentation/components/tags/use-shown-tags';
import { useTagCounts } from '@presentation/components/tags/use-tag-counts';
import { FinishedTimerBanner } from '@presentation/components/timers/timer-banner';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';
import { CONTENT_COLUMN, SPACING } from '@presentation/theme/tokens';

import { DeleteUnusedButton } from './delete-unused-button';
import { TagRow } from './tag-row';

export function TagManagerScreen(): ReactNode {
  const strings = useStrings();
  const { tags, visibleTags } = useShownTags();
  const { createTag } = useServices().tagStore.getState();
  const { counts } = useTagCounts();
  const { fieldProps, submitName } = useNameField('', (name, clearField) => createTag(name).then(clearField));
  const matchingTags = filterTags(tags, fieldProps.value);
  const [builtInTags, customTags] = partition(matchingTags, (tag) => tag.builtIn);
  const unusedTags = counts === null ? [] : tags.filter((tag) => !tag.builtIn && !counts.has(tag.id));

  return (
    <Screen footer={<FinishedTimerBanner />}>
      <StackHeader title={strings.tags.title} />
      <View style={styles.field}>
        <AddField
          {...fieldProps}
          label={strings.tags.searchOrAdd}
          placeholder={strings.tags.searchOrAdd}
          buttonLabel={strings.tags.add}
          maxLength={RECIPE_LIMITS.tagNameLength}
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
        header={
          unusedTags.length > 0 && fieldProps.value === '' ? <DeleteUnusedButton unusedTags={unusedTags} /> : undefined
        }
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
