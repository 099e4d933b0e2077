import { memo, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { type Identified, insertItem, moveItem } from '@application/editor/form/form-sections';
import { ConfirmSheet } from '@presentation/components/overlays/confirm-sheet';
import { MenuItem, MenuSheet } from '@presentation/components/overlays/menu-sheet';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { useStrings } from '@presentation/i18n/use-strings';
import { FONT_FAMILIES } from '@presentation/theme/typography';

import { RowError, RowLayout } from './row-layout';
import { useSections } from './use-sections';
import { useEditor } from '../form/editor-context';
import { FormField } from '../form/form-field';
import type { ListKind } from '../form/list-kinds';

interface Props<Row> {
  readonly kind: ListKind<Row>;
  readonly sectionId: string;
  readonly sectionName: string;
  readonly title: string;
  readonly error: string | undefined;
}

function SectionHeader<Row extends Identified>({ kind, sectionId, sectionName, title, error }: Props<Row>): ReactNode {
  const strings = useStrings();
  const { splitLines } = useEditor();
  const { getSections, updateSections, updateSection } = useSections(kind);
  const { openSheet, showRemovalToast } = useOverlays();
  const getIndex = (): number => getSections().findIndex(({ id }) => id === sectionId);

  function moveSection(offset: number): void {
    updateSections((sections) => moveItem(sections, sectionId, offset));
  }

  function deleteSection(): void {
    const index = getIndex();
    const section = getSections()[index];
    if (section === undefined) return;
    updateSections((sections) => sections.filter(({ id }) => id !== sectionId));
    const message =
      title.trim() === '' ? strings.editor.formatRemovedRow(sectionName) : strings.common.formatRemoved(title.trim());
    showRemovalToast(message, () => updateSections((sections) => insertItem(sections, index, section)));
  }

  function requestDeletion(): void {
    const rows = getSections()[getIndex()]?.rows ?? [];
    const filledRowCount = rows.filter((row) => !kind.isRowEmpty(row)).length;
    if (filledRowCount === 0) return deleteSection();
    openSheet(
      <ConfirmSheet
        title={strings.common.formatDeleteTitle(title.trim() || sectionName)}
        message={strings.editor.lists[kind.name].formatDeleteSectionHelp(filledRowCount)}
        confirmLabel={strings.editor.deleteSection}
        onConfirm={deleteSection}
      />,
    );
  }

  function openMenu(): void {
    splitLines();
    const index = getIndex();
    openSheet(
      <MenuSheet title={title.trim() || sectionName}>
        {index > 0 && <MenuItem icon="arrow-up" label={strings.editor.moveUp} onPress={() => moveSection(-1)} />}
        {index < getSections().length - 1 && (
          <MenuItem icon="arrow-down" label={strings.editor.moveDown} onPress={() => moveSection(1)} />
        )}
        <MenuItem icon="trash-outline" label={strings.common.delete} isDestructive onPress={requestDeletion} />
      </MenuSheet>,
    );
  }

  return (
    <RowLayout rowName={sectionName} menuIcon="ellipsis-horizontal" onMenuPress={openMenu}>
      <FormField
        ownerId={sectionId}
        name="title"
        variant="cell"
        label={strings.editor.formatNameLabel(sectionName)}
        placeholder={strings.editor.sectionPlaceholder}
        value={title}
        isInvalid={error !== undefined}
        multiline
        onChangeText={(text) => updateSection(sectionId, (section) => ({ ...section, title: text }))}
        containerStyle={styles.titleContainer}
        style={title !== '' && styles.title}
      />
      <RowError message={error} />
    </RowLayout>
  );
}

// memo() drops the type parameter.
export const SectionHeaderEditor = memo(SectionHeader) as typeof SectionHeader;

const styles = StyleSheet.create({ titleContainer: { flex: 1 }, title: { fontFamily: FONT_FAMILIES.bold } });
