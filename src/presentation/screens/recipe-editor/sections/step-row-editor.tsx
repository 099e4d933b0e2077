import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { StepRow } from '@domain/drafts/recipe-draft';
import { Badge } from '@presentation/components/base/badge';
import { Chip } from '@presentation/components/controls/chip';
import { FieldError } from '@presentation/components/fields/field-error';
import { WrappingRow } from '@presentation/components/layout/rows';
import { PhotoThumbnails } from '@presentation/components/photos/photo-thumbnails';
import { strings } from '@presentation/i18n/strings';
import { SPACING } from '@presentation/theme/tokens';

import { STEP_LIST } from './list-kinds';
import { RowLayout } from './row-layout';
import { TimerFields } from './timer-fields';
import { type RowEditorProps, useRowActions } from './use-row-actions';
import { useEditor } from '../form/editor-context';
import { FormField } from '../form/form-field';
import { usePhotoMenus } from '../photos/use-photo-menus';

export const StepRowEditor = memo(function StepRowEditor({
  row,
  rowNumber,
  errors,
}: RowEditorProps<StepRow>): ReactNode {
  const { focusField } = useEditor();
  const { changeRow, focusNextRow, openMenu } = useRowActions(STEP_LIST, row.id);
  const rowName = STEP_LIST.labels.formatRow(rowNumber);
  const { openSourceMenu, openPhotoMenu } = usePhotoMenus({ stepId: row.id }, rowName);

  function addTimer(): void {
    changeRow({ timer: { minutes: '', seconds: '' } });
    focusField({ ownerId: row.id, name: 'timer' });
  }

  return (
    <RowLayout
      rowName={rowName}
      onMenuPress={() => openMenu(rowName)}
      marker={
        <View style={styles.number}>
          <Badge size="number" text={String(rowNumber)} />
        </View>
      }
    >
      <FormField
        ownerId={row.id}
        name="text"
        label={rowName}
        placeholder={strings.editor.stepPlaceholder}
        value={row.text}
        error={errors?.text}
        multiline
        onChangeText={(text) => changeRow({ text })}
        onSubmitEditing={focusNextRow}
      />
      <PhotoThumbnails photos={row.photos} ownerName={rowName} onPress={openPhotoMenu} />
      {row.timer !== null && (
        <TimerFields
          rowId={row.id}
          rowName={rowName}
          timer={row.timer}
          isInvalid={errors?.timer !== undefined}
          onChange={(timer) => changeRow({ timer })}
          onSubmit={focusNextRow}
        />
      )}
      <FieldError message={errors?.timer} />
      <WrappingRow>
        {row.timer === null && (
          <Chip
            icon="timer-outline"
            color="primary"
            label={strings.editor.timer}
            aria-label={strings.editor.formatAddTimer(rowName)}
            onPress={addTimer}
          />
        )}
        <Chip
          icon="camera-outline"
          color="primary"
          label={strings.editor.photo}
          aria-label={strings.editor.formatAddPhoto(rowName)}
          onPress={openSourceMenu}
        />
      </WrappingRow>
    </RowLayout>
  );
});

const styles = StyleSheet.create({ number: { paddingTop: SPACING.sm, paddingRight: SPACING.sm } });
