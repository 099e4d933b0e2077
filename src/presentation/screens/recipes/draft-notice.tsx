import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { Notice } from '@presentation/components/base/notice';
import { IconButton } from '@presentation/components/controls/icon-button';
import { TextButton } from '@presentation/components/controls/text-button';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { DiscardSheet, getDraftTitle } from '@presentation/components/recipes/discard-sheet';
import { useServices } from '@presentation/hooks/use-services';
import { strings } from '@presentation/i18n/strings';
import { useStackNavigation } from '@presentation/navigation/routes';
import { SPACING } from '@presentation/theme/tokens';

/** Offers to resume the most recent stored draft. */
export function DraftNotice(): ReactNode {
  const { draftStore, reportError } = useServices();
  const draft = useStore(draftStore, (state) => state.drafts[0]);
  const navigation = useStackNavigation();
  const { openSheet } = useOverlays();
  if (draft === undefined) return null;
  const { recipeId, form } = draft;

  function discardDraft(): void {
    draftStore.getState().discardDraft(recipeId).catch(reportError);
  }

  return (
    <View style={styles.container}>
      <Notice icon="create-outline" title={strings.grid.draft} message={getDraftTitle(form)}>
        <TextButton
          label={strings.grid.resumeDraft}
          color="warningText"
          onPress={() => navigation.navigate('RecipeEditor', { recipeId })}
        />
        <IconButton
          variant="plain"
          icon="trash-outline"
          color="warningText"
          label={strings.grid.discardDraft}
          onPress={() => openSheet(<DiscardSheet form={form} onDiscard={discardDraft} />)}
        />
      </Notice>
    </View>
  );
}

const styles = StyleSheet.create({ container: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm } });
