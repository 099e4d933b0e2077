import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { RecipeForm } from '@domain/drafts/recipe-draft';
import type { TextFields } from '@domain/drafts/recipe-to-form';
import type { TextFieldProps } from '@presentation/components/fields/text-field';
import { Section } from '@presentation/components/layout/section';
import { strings } from '@presentation/i18n/strings';
import { SPACING } from '@presentation/theme/tokens';
import { TEXT_STYLES } from '@presentation/theme/typography';

import { useEditor } from './form/editor-context';
import { FormField } from './form/form-field';
import { type FieldErrors, RECIPE_OWNER_ID } from './form/recipe-form-schema';
import { PasteRecipeButton } from './paste/paste-recipe-button';
import { CoverPhotosEditor } from './photos/cover-photos-editor';
import { TagsEditor } from './tags-editor';

interface Props {
  readonly form: RecipeForm;
  readonly errors: FieldErrors | undefined;
}

interface FieldState {
  readonly name: keyof TextFields;
  readonly value: string;
  readonly error: string | undefined;
}

function selectField({ form, errors }: Props, name: keyof TextFields): FieldState {
  return { name, value: form[name], error: errors?.[name] };
}

const RecipeField = memo(function RecipeField({ name, ...fieldProps }: FieldState & TextFieldProps): ReactNode {
  const { session, clearErrors } = useEditor();

  function changeText(text: string): void {
    session.updateForm((currentForm) => ({ ...currentForm, [name]: text }));
    clearErrors(RECIPE_OWNER_ID, [name]);
  }

  return (
    <FormField
      ownerId={RECIPE_OWNER_ID}
      name={name}
      isLabelVisible={fieldProps.isBorderless !== true}
      onChangeText={changeText}
      {...fieldProps}
    />
  );
});

/** Everything above the ingredients. */
export function MainFields({ sharedText, ...props }: Props & { readonly sharedText: string | undefined }): ReactNode {
  const { session } = useEditor();
  const { fontScale } = useWindowDimensions();
  const numberProps = {
    inputMode: 'numeric',
    selectTextOnFocus: true,
    containerStyle: { flex: 1, minWidth: 80 * fontScale },
  } as const;

  return (
    <View style={styles.mainFields}>
      {session.isNewRecipe && <PasteRecipeButton sharedText={sharedText} />}
      <CoverPhotosEditor photos={props.form.coverPhotos} />
      <View>
        <RecipeField
          {...selectField(props, 'title')}
          label={strings.editor.title}
          placeholder={strings.editor.titlePlaceholder}
          isBorderless
          multiline
          autoCapitalize="words"
          style={styles.title}
        />
        <RecipeField
          {...selectField(props, 'description')}
          label={strings.editor.description}
          placeholder={strings.editor.descriptionPlaceholder}
          isBorderless
          multiline
        />
      </View>
      <View style={styles.numbers}>
        <RecipeField {...selectField(props, 'prepMinutes')} {...numberProps} label={strings.editor.prepMinutes} />
        <RecipeField {...selectField(props, 'cookMinutes')} {...numberProps} label={strings.editor.cookMinutes} />
        <RecipeField {...selectField(props, 'servings')} {...numberProps} label={strings.detail.servings} />
      </View>
      <TagsEditor tagIds={props.form.tagIds} />
    </View>
  );
}

export function MoreFields(props: Props): ReactNode {
  return (
    <Section title={strings.editor.more}>
      <RecipeField
        {...selectField(props, 'yieldText')}
        label={strings.detail.yield}
        placeholder={strings.editor.yieldPlaceholder}
      />
      <RecipeField
        {...selectField(props, 'source')}
        label={strings.detail.source}
        placeholder={strings.editor.sourcePlaceholder}
        multiline
      />
      <RecipeField
        {...selectField(props, 'notes')}
        label={strings.detail.notes}
        placeholder={strings.editor.notesPlaceholder}
        multiline
        enterKeyHint="enter"
        submitBehavior="newline"
        style={styles.notes}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  mainFields: { gap: SPACING.sm },
  title: {
    paddingVertical: SPACING.xs,
    fontFamily: TEXT_STYLES.title.fontFamily,
    fontSize: TEXT_STYLES.title.fontSize,
  },
  numbers: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginBottom: SPACING.xs },
  notes: { minHeight: 96, textAlignVertical: 'top' },
});
