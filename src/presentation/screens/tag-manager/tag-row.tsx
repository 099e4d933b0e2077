import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { Tag } from '@domain/tags/tag';
import { AppText } from '@presentation/components/base/app-text';
import { Button } from '@presentation/components/controls/button';
import { IconButton } from '@presentation/components/controls/icon-button';
import { TextField } from '@presentation/components/fields/text-field';
import { ConfirmSheet } from '@presentation/components/overlays/confirm-sheet';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { Sheet } from '@presentation/components/overlays/sheet';
import { useServices } from '@presentation/hooks/use-services';
import { strings } from '@presentation/i18n/strings';
import { createStylesHook, getSurfaceStyle } from '@presentation/theme/theme-context';
import { RADII, SPACING } from '@presentation/theme/tokens';

import { useTagNameField } from './use-tag-name-field';

function RenameTagSheet({ tag }: { readonly tag: Tag }): ReactNode {
  const { tagStore } = useServices();
  const { closeSheet } = useOverlays();
  const { fieldProps, submitName } = useTagNameField(tag.name, (name) =>
    tagStore.getState().renameTag(tag.id, name).then(closeSheet),
  );

  return (
    <Sheet
      title={strings.tags.rename}
      hasUnsavedInput={fieldProps.value !== tag.name}
      footer={<Button label={strings.common.save} onPress={submitName} />}
    >
      <TextField
        {...fieldProps}
        label={strings.tags.name}
        autoFocus
        autoCapitalize="none"
        enterKeyHint="done"
        onSubmitEditing={submitName}
      />
    </Sheet>
  );
}

interface Props {
  readonly tag: Tag;
  /** Null until it is known. */
  readonly recipeCount: number | null;
  readonly isHidden: boolean;
}

export function TagRow({ tag, recipeCount, isHidden }: Props): ReactNode {
  const styles = useStyles();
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

const useStyles = createStylesHook((colors) => ({
  row: {
    ...getSurfaceStyle(colors, RADII.control),
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: SPACING.xs,
  },
  texts: { flex: 1, paddingHorizontal: SPACING.md, paddingVertical: SPACING.sm },
}));
