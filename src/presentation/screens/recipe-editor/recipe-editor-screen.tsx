import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import type { EditorSession } from '@application/editor/editor-session';
import { hasFormChanged } from '@application/editor/form/form-to-recipe';
import { Notice } from '@presentation/components/base/notice';
import { Chip } from '@presentation/components/controls/chip';
import { LoadingView, RetryView } from '@presentation/components/layout/message-view';
import { DiscardSheet } from '@presentation/components/overlays/discard-sheet';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { Screen } from '@presentation/components/screen/screen';
import { StackHeader } from '@presentation/components/screen/screen-header';
import { BODY_CONTENT_STYLE } from '@presentation/components/screen/scroll-body';
import { useScreenExit } from '@presentation/components/screen/use-screen-exit';
import { FinishedTimerBanner } from '@presentation/components/timers/timer-banner';
import { useAsyncValue } from '@presentation/hooks/use-async-value';
import { useExclusiveAction } from '@presentation/hooks/use-exclusive-action';
import { useServices } from '@presentation/hooks/use-services';
import { getDraftTitle } from '@presentation/i18n/draft-text';
import { useStrings } from '@presentation/i18n/use-strings';
import {
  isShowingRecipe,
  type StackRoutes,
  type StackScreenProps,
  useStackNavigation,
} from '@presentation/navigation/routes';

import { EditorContext } from './form/editor-context';
import { RECIPE_OWNER_ID } from './form/field-order';
import { STEP_LIST } from './form/list-kinds';
import { useRecipeForm } from './form/use-recipe-form';
import { PasteOptions } from './paste/paste-options';
import { PinnedPhoto } from './photos/pinned-photo';
import { MainFields, MoreFields } from './recipe-fields';
import { IngredientListEditor } from './sections/ingredient-list-editor';
import { AddStepButton } from './sections/section-footers';
import { SectionListEditor } from './sections/section-list-editor';
import { StepRowEditor } from './sections/step-row-editor';

/** The space kept between the caret and the keyboard, for a row's error and unit suggestions. */
const KEYBOARD_CLEARANCE = 96;

interface Props {
  readonly session: EditorSession;
  readonly routeParams: StackRoutes['RecipeEditor'];
}

function RecipeEditor({ session, routeParams }: Props): ReactNode {
  const strings = useStrings();
  const navigation = useStackNavigation();
  const { openSheet, hideUndoToasts } = useOverlays();
  const { editor, form, errors, isSaving, submitForm } = useRecipeForm(session);
  const isAddingPhotos = useStore(editor.viewStore, (state) => state.isPickerOpen || state.pendingPickCount > 0);
  const hasChanges = hasFormChanged(form, session.storedForm);
  const [isDraftResumed] = useState(hasChanges);
  const title = session.isNewRecipe ? strings.editor.newRecipe : strings.editor.editRecipe;

  const discardChanges = useExclusiveAction((onDiscarded: () => void) => session.discardChanges().then(onDiscarded));
  const exitScreen = useScreenExit({
    hasChanges: hasChanges || isAddingPhotos,
    confirmDiscard(resumeExit) {
      const message = strings.editor.formatDiscardHelp(getDraftTitle(editor.getForm(), strings));
      openSheet(<DiscardSheet message={message} onConfirm={() => discardChanges(resumeExit)} />);
    },
  });

  function showSavedRecipe(): void {
    const { recipeId } = session;
    if (isShowingRecipe(navigation.getState().routes.at(-2), recipeId)) navigation.goBack();
    else navigation.replace('RecipeDetail', { recipeId });
  }

  // An Undo for this form must not outlive it.
  useEffect(() => hideUndoToasts, [hideUndoToasts]);

  return (
    <EditorContext value={editor}>
      <StackHeader title={isAddingPhotos ? strings.editor.addingPhotos : title} closeLabel={strings.common.cancel}>
        <Chip
          isPrimary
          label={strings.common.save}
          disabled={isSaving || isAddingPhotos}
          onPress={() => submitForm(() => exitScreen(showSavedRecipe))}
        />
      </StackHeader>
      <PinnedPhoto form={form} />
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={BODY_CONTENT_STYLE}
      >
        {isDraftResumed && <Notice icon="create-outline" message={strings.editor.draftResumed} />}
        <MainFields form={form} errors={errors[RECIPE_OWNER_ID]}>
          {session.isNewRecipe && <PasteOptions form={form} isFormEmpty={!hasChanges} routeParams={routeParams} />}
        </MainFields>
        <IngredientListEditor sections={form.ingredientSections} errors={errors} />
        <SectionListEditor
          kind={STEP_LIST}
          sections={form.stepSections}
          errors={errors}
          RowEditor={StepRowEditor}
          SectionFooter={AddStepButton}
        />
        <MoreFields form={form} errors={errors[RECIPE_OWNER_ID]} />
      </KeyboardAwareScrollView>
    </EditorContext>
  );
}

export function RecipeEditorScreen({ route }: StackScreenProps<'RecipeEditor'>): ReactNode {
  const strings = useStrings();
  const { openEditorSession, generateId } = useServices();
  const { recipeId } = route.params;
  const openSession = useCallback(
    () => openEditorSession(recipeId ?? generateId()),
    [openEditorSession, generateId, recipeId],
  );
  const [session, retryOpen] = useAsyncValue(openSession);

  return (
    <Screen footer={<FinishedTimerBanner />}>
      {session.status === 'ready' ? (
        <RecipeEditor session={session.value} routeParams={route.params} />
      ) : (
        <StackHeader title="" closeLabel={strings.common.cancel} />
      )}
      {session.status === 'loading' && <LoadingView />}
      {session.status === 'failed' && <RetryView title={strings.detail.loadFailed} onRetry={retryOpen} />}
    </Screen>
  );
}
