import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import type { RecipeDraft } from '@domain/drafts/recipe-draft';
import { Notice } from '@presentation/components/base/notice';
import { IconButton } from '@presentation/components/controls/icon-button';
import { TextButton } from '@presentation/components/controls/text-button';
import { DiscardSheet } from '@presentation/components/overlays/discard-sheet';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { useServices } from '@presentation/hooks/use-services';
import { getDraftTitle } from '@presentation/i18n/draft-text';
import { useStrings } from '@presentation/i18n/use-strings';
import { useStackNavigation } from '@presentation/navigation/routes';
import { SPACING } from '@presentation/theme/tokens';

function DraftNotice({ draft: { recipeId, form } }: { readonly draft: RecipeDraft }): ReactNode {
  const strings = useStrings();
  const { draftStore, reportError } = useServices();
  const navigation = useStackNavigation();
  const { openSheet } = useOverlays();
  const title = getDraftTitle(form, strings);
  const openDraft = (): void => navigation.navigate('RecipeEditor', { recipeId });

  function confirmDiscard(): void {
    openSheet(
      <DiscardSheet
        message={strings.editor.formatDiscardHelp(title)}
        onConfirm={() => void draftStore.getState().discardDraft(recipeId).catch(reportError)}
        onDecline={openDraft}
      />,
    );
  }

  return (
    <Notice icon="create-outline" title={strings.grid.draft} message={title} style={styles.notice}>
      <TextButton label={strings.grid.resumeDraft} color="warningText" accessibilityHint={title} onPress={openDraft} />
      <IconButton
        variant="plain"
        icon="trash-outline"
        color="warningText"
        label={strings.grid.discardDraft}
        accessibilityHint={title}
        onPress={confirmDiscard}
      />
    </Notice>
  );
}

/** Offers to resume each stored draft, the most recent first. */
export function DraftNotices(): ReactNode {
  const drafts = useStore(useServices().draftStore, (state) => state.drafts);
  return drafts.map((draft) => <DraftNotice key={draft.recipeId} draft={draft} />);
}

const styles = StyleSheet.create({ notice: { marginBottom: SPACING.sm } });
