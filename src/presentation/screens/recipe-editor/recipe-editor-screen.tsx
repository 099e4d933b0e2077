import { type ReactNode, useCallback, useState } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import type { EditorSession } from '@application/drafts/editor-session';
import { hasFormChanged } from '@domain/drafts/form-to-recipe';
import { Notice } from '@presentation/components/base/notice';
import { Chip } from '@presentation/components/controls/chip';
import { LoadingView, RetryView } from '@presentation/components/layout/message-view';
import { Screen } from '@presentation/components/layout/screen';
import { StackHeader } from '@presentation/components/layout/screen-header';
import { BODY_CONTENT_STYLE } from '@presentation/components/layout/scroll-body';
import { FinishedTimerBanner } from '@presentation/components/timers/timer-banner';
import { useAsyncValue } from '@presentation/hooks/use-async-value';
import { useServices } from '@presentation/hooks/use-services';
import { strings } from '@presentation/i18n/strings';
import type { StackScreenProps } from '@presentation/navigation/routes';

import { EditorContext } from './form/editor-context';
import { RECIPE_OWNER_ID } from './form/recipe-form-schema';
import { useRecipeForm } from './form/use-recipe-form';
import { MainFields, MoreFields } from './recipe-fields';
import { IngredientRowEditor } from './sections/ingredient-row-editor';
import { INGREDIENT_LIST, STEP_LIST } from './sections/list-kinds';
import { SectionListEditor } from './sections/section-list-editor';
import { StepRowEditor } from './sections/step-row-editor';
import { useEditorExit } from './use-editor-exit';

/** The space kept between the caret and the keyboard, for a row's error and unit suggestions. */
const KEYBOARD_CLEARANCE = 96;

interface Props {
  readonly session: EditorSession;
  readonly sharedText: string | undefined;
}

function RecipeEditor({ session, sharedText }: Props): ReactNode {
  const [isSaved, setIsSaved] = useState(false);
  const { editor, form, errors, isAddingPhotos, isSaving, submitForm } = useRecipeForm(session, () => setIsSaved(true));
  const hasChanges = hasFormChanged(form, session.storedForm);
  const [isDraftResumed] = useState(hasChanges);
  const title = session.isNewRecipe ? strings.editor.newRecipe : strings.editor.editRecipe;

  useEditorExit(session, { hasChanges: hasChanges || isAddingPhotos, isSaved });

  return (
    <EditorContext value={editor}>
      <StackHeader title={isAddingPhotos ? strings.editor.addingPhotos : title} closeLabel={strings.common.cancel}>
        <Chip isPrimary label={strings.common.save} disabled={isSaving || isAddingPhotos} onPress={submitForm} />
      </StackHeader>
      <KeyboardAwareScrollView
        bottomOffset={KEYBOARD_CLEARANCE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={BODY_CONTENT_STYLE}
      >
        {isDraftResumed && <Notice icon="create-outline" message={strings.editor.draftResumed} />}
        <MainFields form={form} errors={errors[RECIPE_OWNER_ID]} sharedText={sharedText} />
        <SectionListEditor
          kind={INGREDIENT_LIST}
          sections={form.ingredientSections}
          errors={errors}
          RowEditor={IngredientRowEditor}
        />
        <SectionListEditor kind={STEP_LIST} sections={form.stepSections} errors={errors} RowEditor={StepRowEditor} />
        <MoreFields form={form} errors={errors[RECIPE_OWNER_ID]} />
      </KeyboardAwareScrollView>
    </EditorContext>
  );
}

export function RecipeEditorScreen({ route }: StackScreenProps<'RecipeEditor'>): ReactNode {
  const { openEditorSession, generateId } = useServices();
  const { recipeId, sharedText } = route.params;
  const openSession = useCallback(
    () => openEditorSession(recipeId ?? generateId()),
    [openEditorSession, generateId, recipeId],
  );
  const [session, retryOpen] = useAsyncValue(openSession);

  return (
    <Screen footer={<FinishedTimerBanner />}>
      {session.status === 'ready' ? (
        <RecipeEditor session={session.value} sharedText={sharedText} />
      ) : (
        <StackHeader title="" closeLabel={strings.common.cancel} />
      )}
      {session.status === 'loading' && <LoadingView />}
      {session.status === 'failed' && <RetryView title={strings.detail.loadFailed} onRetry={retryOpen} />}
    </Screen>
  );
}
