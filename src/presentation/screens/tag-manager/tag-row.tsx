import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RECIPE_LIMITS } from '@domain/recipes/recipe-limits';
import { findTagByName, type Tag } from '@domain/tags/tag';
import { AppText } from '@presentation/components/base/app-text';
import { Button } from '@presentation/components/controls/button';
import { IconButton } from '@presentation/components/controls/icon-button';
import { ConfirmSheet } from '@presentation/components/overlays/confirm-sheet';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { RenameSheet } from '@presentation/components/overlays/rename-sheet';
import { useShownTags } from '@presentation/components/tags/use-shown-tags';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';
import { SPACING } from '@presentation/theme/tokens';

import { MergeTagSheet } from './merge-tag-sheet';
import { useMergeTag } from './use-merge-tag';

function RenameTagSheet({ tag }: { readonly tag: Tag }): ReactNode {
  const strings = useStrings();
  const { tagStore } = useServices();
  const confirmMerge = useMergeTag(tag);
  const otherTags = useShownTags().tags.filter(({ id }) => id !== tag.id);

  function renderMergeButton(name: string): ReactNode {
    const conflictingTag = findTagByName(otherTags, name);
    if (conflictingTag === undefined) return null;
    return (
      <Button
        variant="secondary"
        icon="git-merge-outline"
        label={strings.tags.formatMergeInto(conflictingTag.name)}
        onPress={() => confirmMerge(conflictingTag)}
      />
    );
  }

  return (
    <RenameSheet
      title={strings.tags.rename}
      label={strings.tags.name}
      initialName={tag.name}
      maxLength={RECIPE_LIMITS.tagNameLength}
      autoCapitalize="none"
      onSave={(name) => tagStore.getState().renameTag(tag.id, name)}
      renderDetail={renderMergeButton}
    />
  );
}

interface Props {
  readonly tag: Tag;
  /** Null until it is known. */
  readonly recipeCount: number | null;
  readonly isHidden: boolean;
}

export function TagRow({ tag, recipeCount, isHidden }: Props): ReactNode {
  const strings = useStrings();
  const { tagStore, reportError } = useServices();
  const { openSheet } = useOverlays();
  const details = [
    isHidden && strings.tags.hidden,
    recipeCount !== null && strings.common.formatRecipeCount(recipeCount),
  ];

  function confirmDeletion(): void {
    openSheet(
      <ConfirmSheet
        title={strings.common.formatDeleteTitle(tag.name)}
        message={strings.tags.formatDeleteHelp(recipeCount)}
        confirmLabel={strings.tags.deleteTag}
        onConfirm={() => void tagStore.getState().deleteTag(tag.id).catch(reportError)}
      />,
    );
  }

  return (
    <View style={styles.row}>
      <View accessible style={styles.texts}>
        <AppText variant="bodyBold" color={isHidden ? 'mutedText' : 'text'}>
          {tag.name}
        </AppText>
        <AppText variant="caption" color="mutedText">
          {details.filter(Boolean).join(' · ')}
        </AppText>
      </View>
      {tag.builtIn ? (
        <IconButton
          variant="plain"
          icon={isHidden ? 'eye-off-outline' : 'eye-outline'}
          color={isHidden ? 'mutedText' : 'primary'}
          label={isHidden ? strings.tags.formatShow(tag.name) : strings.tags.formatHide(tag.name)}
          onPress={() => void tagStore.getState().setTagHidden(tag, !isHidden).catch(reportError)}
        />
      ) : (
        <>
          <IconButton
            variant="plain"
            icon="create-outline"
            label={strings.tags.formatRename(tag.name)}
            onPress={() => openSheet(<RenameTagSheet tag={tag} />)}
          />
          <IconButton
            variant="plain"
            icon="git-merge-outline"
            label={strings.tags.formatMerge(tag.name)}
            onPress={() => openSheet(<MergeTagSheet tag={tag} />)}
          />
          <IconButton
            variant="plain"
            icon="trash-outline"
            color="danger"
            label={strings.tags.formatDelete(tag.name)}
            onPress={confirmDeletion}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: SPACING.xs },
  texts: { flex: 1, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
});
