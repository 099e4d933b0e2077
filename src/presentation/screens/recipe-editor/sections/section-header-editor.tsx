import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { type Identified, insertItem, moveItem } from '@domain/drafts/form-sections';
import { IconButton } from '@presentation/components/controls/icon-button';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { strings } from '@presentation/i18n/strings';
import { SPACING } from '@presentation/theme/tokens';
import { FONT_FAMILIES } from '@presentation/theme/typography';

import type { ListKind } from './list-kinds';
import { useSections } from './use-sections';
import { useEditor } from '../form/editor-context';
import { FormField } from '../form/form-field';

interface Props<Row> {
  readonly kind: ListKind<Row>;
  readonly sectionId: string;
  readonly title: string;
  readonly error: string | undefined;
  readonly index: number;
  readonly sectionCount: number;
}

export function SectionHeaderEditor<Row extends Identified>(props: Props<Row>): ReactNode {
  const { kind, sectionId, title, error, index, sectionCount } = props;
  const { clearErrors } = useEditor();
  const { getSections, updateSections } = useSections(kind);
  const { showUndoToast } = useOverlays();
  const sectionName = kind.labels.formatSection(index + 1);

  function renameSection(newTitle: string): void {
    updateSections((sections) =>
      sections.map((section) => (section.id === sectionId ? { ...section, title: newTitle } : section)),
    );
    clearErrors(sectionId, ['title']);
  }

  function moveSection(offset: number): void {
    updateSections((sections) => moveItem(sections, sectionId, offset));
  }

  function deleteSection(): void {
    const section = getSections().find(({ id }) => id === sectionId);
    if (section === undefined) return;
    updateSections((sections) => sections.filter(({ id }) => id !== sectionId));
    showUndoToast(strings.common.formatRemoved(title.trim() || sectionName.toLowerCase()), () =>
      updateSections((sections) => insertItem(sections, index, section)),
    );
  }

  return (
    <View style={styles.header}>
      <FormField
        ownerId={sectionId}
        name="title"
        label={strings.editor.formatNameLabel(sectionName)}
        placeholder={strings.editor.sectionPlaceholder}
        value={title}
        error={error}
        isBorderless
        multiline
        onChangeText={renameSection}
        containerStyle={styles.titleContainer}
        style={styles.title}
      />
      <IconButton
        variant="plain"
        icon="chevron-up"
        label={strings.editor.formatMoveUp(sectionName)}
        disabled={index === 0}
        onPress={() => moveSection(-1)}
      />
      <IconButton
        variant="plain"
        icon="chevron-down"
        label={strings.editor.formatMoveDown(sectionName)}
        disabled={index === sectionCount - 1}
        onPress={() => moveSection(1)}
      />
      <IconButton
        variant="plain"
        icon="trash-outline"
        label={strings.editor.formatDelete(sectionName)}
        onPress={deleteSection}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'flex-start', marginRight: -SPACING.md, marginBottom: -SPACING.xs },
  titleContainer: { flex: 1 },
  title: { fontFamily: FONT_FAMILIES.bold },
});
