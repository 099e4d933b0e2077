import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { EMPTY_TIMER, hasTimerText } from '@application/editor/form/form-rows';
import type { StepRow } from '@domain/drafts/recipe-draft';
import { Badge } from '@presentation/components/base/badge';
import { Chip } from '@presentation/components/controls/chip';
import { WrappingRow } from '@presentation/components/layout/rows';
import { MenuItem } from '@presentation/components/overlays/menu-sheet';
import { PhotoThumbnails } from '@presentation/components/photos/photo-thumbnails';
import { useStrings } from '@presentation/i18n/use-strings';
import { SPACING } from '@presentation/theme/tokens';

import { RowDetail, RowError, RowLayout } from './row-layout';
import { TimerFields } from './timer-fields';
import { type RowEditorProps, useRowActions } from './use-row-actions';
import { useActiveFieldName, useEditor } from '../form/editor-context';
import { FormField, PARAGRAPH_FIELD_PROPS, useIsFieldInUse } from '../form/form-field';
import { STEP_LIST } from '../form/list-kinds';
import { usePhotoMenus } from '../photos/use-photo-menus';

export const StepRowEditor = memo(function StepRowEditor({
  row,
  rowNumber,
  errors,
}: RowEditorProps<StepRow>): ReactNode {
  const strings = useStrings();
  const { viewStore, focusField } = useEditor();
  const { changeRow, openMenu } = useRowActions(STEP_LIST, row.id);
  const rowName = strings.editor.lists.step.formatRow(rowNumber);
  const { openSourceMenu, openPhotoMenu } = usePhotoMenus({ stepId: row.id }, rowName);
  const isActive = useActiveFieldName(row.id) !== null;
  const isTimerShown = useIsFieldInUse(row.id, 'timer', 'timerSeconds') || hasTimerText(row);

  function addTimer(): void {
    focusField({ ownerId: row.id, name: 'timer' });
  }

  function removeTimer(): void {
    changeRow({ timer: EMPTY_TIMER });
    if (isActive) viewStore.setState({ activeField: { ownerId: row.id, name: 'text' } });
  }

  const menuItems = [
    !isTimerShown && <MenuItem key="timer" icon="timer-outline" label={strings.editor.addTimer} onPress={addTimer} />,
    <MenuItem key="photos" icon="camera-outline" label={strings.editor.addPhotos} onPress={openSourceMenu} />,
  ];

  return (
    <RowLayout rowName={rowName} onMenuPress={() => openMenu(rowName, menuItems)}>
      <View style={styles.number}>
        <Badge size="number" text={String(rowNumber)} />
      </View>
      <View style={styles.content}>
        <FormField
          {...PARAGRAPH_FIELD_PROPS}
          ownerId={row.id}
          name="text"
          variant="cell"
          label={rowName}
          placeholder={strings.editor.stepPlaceholder}
          value={row.text}
          isInvalid={errors?.text !== undefined}
          onChangeText={(text) => changeRow({ text })}
        />
        <RowError message={errors?.text} />
        {row.photos.length > 0 && (
          <RowDetail>
            <PhotoThumbnails photos={row.photos} ownerName={rowName} onPress={openPhotoMenu} />
          </RowDetail>
        )}
        {isTimerShown && (
          <TimerFields
            rowId={row.id}
            rowName={rowName}
            timer={row.timer}
            isInvalid={errors?.timer !== undefined}
            onChange={(timer) => changeRow({ timer })}
            onRemove={removeTimer}
          />
        )}
        <RowError message={errors?.timer} />
        {isActive && (
          <RowDetail>
            <WrappingRow>
              {!isTimerShown && (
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
          </RowDetail>
        )}
      </View>
    </RowLayout>
  );
});

const styles = StyleSheet.create({
  number: { padding: SPACING.sm, paddingRight: SPACING.xs },
  content: { flex: 1 },
});
