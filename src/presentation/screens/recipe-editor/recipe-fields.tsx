import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { TextFields } from '@application/editor/form/recipe-to-form';
import type { RecipeForm } from '@domain/drafts/recipe-draft';
import type { TextFieldProps } from '@presentation/components/fields/text-field';
import { Section } from '@presentation/components/layout/section';
import { useStrings } from '@presentation/i18n/use-strings';
import { SPACING } from '@presentation/theme/tokens';
import { TEXT_STYLES } from '@presentation/theme/typography';

import { useEditor } from './form/editor-context';
import { RECIPE_OWNER_ID } from './form/field-order';
import { FormField, PARAGRAPH_FIELD_PROPS } from './form/form-field';
import type { FieldErrors } from './form/recipe-form-schema';
import { CoverPhotosEditor } from './photos/cover-photos-editor';
import { TagsEditor } from './tags-editor';

const NUMBER_FIELD_NAMES = ['prepMinutes', 'cookMinutes', 'waitingMinutes', 'servings'] as const;

/** An upper estimate at the default text size. Where the four labels do not fit side by side, the second pair wraps. */
const LABEL_CHARACTER_WIDTH = 8;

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

const RecipeField = memo(function RecipeField({
  name,
  ...fieldProps
}: FieldState & Omit<TextFieldProps, 'label'>): ReactNode {
  const strings = useStrings();
  const { updateForm } = useEditor();
  return (
    <FormField
      ownerId={RECIPE_OWNER_ID}
      name={name}
      label={strings.editor.fields[name]}
      isLabelVisible={fieldProps.variant !== 'cell'}
      onChangeText={(text) => updateForm((form) => ({ ...form, [name]: text }))}
      {...fieldProps}
    />
  );
});

/** The fields above the ingredients, after `children`. */
export function MainFields({ children, ...props }: Props & { readonly children: ReactNode }): ReactNode {
  const strings = useStrings();
  const { fontScale } = useWindowDimensions();
  const labelLength = Math.max(...NUMBER_FIELD_NAMES.map((name) => strings.editor.fields[name].length));
  const labelWidth = labelLength * LABEL_CHARACTER_WIDTH * fontScale;
  const pairStyle = [styles.numberPair, { flexBasis: 2 * labelWidth + SPACING.sm }];
  const numberProps = { inputMode: 'numeric', selectTextOnFocus: true, containerStyle: styles.number } as const;

  return (
    <View style={styles.mainFields}>
      {children}
      <CoverPhotosEditor photos={props.form.coverPhotos} />
      <View style={styles.heading}>
        <RecipeField
          {...selectField(props, 'title')}
          variant="cell"
          placeholder={strings.editor.titlePlaceholder}
          multiline
          autoCapitalize={strings.language === 'en' ? 'words' : 'sentences'}
          style={styles.title}
        />
        <RecipeField
          {...selectField(props, 'description')}
          {...PARAGRAPH_FIELD_PROPS}
          variant="cell"
          placeholder={strings.editor.descriptionPlaceholder}
        />
      </View>
      <View style={styles.numbers}>
        <View style={pairStyle}>
          <RecipeField {...selectField(props, 'prepMinutes')} {...numberProps} />
          <RecipeField {...selectField(props, 'cookMinutes')} {...numberProps} />
        </View>
        <View style={pairStyle}>
          <RecipeField {...selectField(props, 'waitingMinutes')} {...numberProps} />
          <RecipeField {...selectField(props, 'servings')} {...numberProps} />
        </View>
      </View>
      <TagsEditor tagIds={props.form.tagIds} newTags={props.form.newTags} />
    </View>
  );
}

export function MoreFields(props: Props): ReactNode {
  const strings = useStrings();
  return (
    <Section title={strings.editor.more}>
      <RecipeField {...selectField(props, 'yieldText')} placeholder={strings.editor.yieldPlaceholder} />
      <RecipeField {...selectField(props, 'source')} placeholder={strings.editor.sourcePlaceholder} multiline />
      <RecipeField
        {...selectField(props, 'notes')}
        {...PARAGRAPH_FIELD_PROPS}
        placeholder={strings.editor.notesPlaceholder}
        style={styles.notes}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  mainFields: { gap: SPACING.sm },
  heading: { marginHorizontal: -SPACING.sm },
  title: {
    paddingVertical: SPACING.xs,
    fontFamily: TEXT_STYLES.title.fontFamily,
    fontSize: TEXT_STYLES.title.fontSize,
  },
  numbers: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm, marginBottom: SPACING.xs },
  numberPair: { flexGrow: 1, flexShrink: 1, flexDirection: 'row', gap: SPACING.sm },
  number: { flex: 1 },
  notes: { minHeight: 96, textAlignVertical: 'top' },
});
