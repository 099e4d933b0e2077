import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTENT_COLUMN, SPACING } from '@presentation/theme/tokens';

import { Section } from './section';

interface RowListGroup<Row> {
  /** Null for rows without a label. A group without rows is not shown. */
  readonly title: string | null;
  readonly rows: readonly Row[];
}

type Entry<Row> =
  | { readonly kind: 'label'; readonly title: string; readonly count: number }
  | { readonly kind: 'row'; readonly row: Row };

export type RowListRef<Row> = FlashListRef<Entry<Row>>;

interface Props<Row> {
  readonly groups: readonly RowListGroup<Row>[];
  readonly getRowKey: (row: Row) => string;
  readonly renderRow: (row: Row) => ReactNode;
  readonly header?: ReactNode;
  readonly ref?: Ref<RowListRef<Row>>;
}

function listEntries<Row>({ title, rows }: RowListGroup<Row>): Entry<Row>[] {
  const rowEntries = rows.map((row): Entry<Row> => ({ kind: 'row', row }));
  return title === null || rows.length === 0
    ? rowEntries
    : [{ kind: 'label', title, count: rows.length }, ...rowEntries];
}

/** FlashList follows the first visible row by default, which would hide a row that is added above it. */
export const FIXED_SCROLL_OFFSET: FlashListProps<unknown>['maintainVisibleContentPosition'] = { disabled: true };

/** A virtualised column of rows in labelled groups. */
export function RowList<Row>({ groups, getRowKey, renderRow, header, ref }: Props<Row>): ReactNode {
  return (
    <FlashList
      ref={ref}
      data={groups.flatMap(listEntries)}
      keyExtractor={(entry) => (entry.kind === 'row' ? getRowKey(entry.row) : entry.title)}
      getItemType={(entry) => entry.kind}
      renderItem={({ item: entry }) => (
        <View style={[styles.entry, entry.kind === 'label' && styles.label]}>
          {entry.kind === 'row' ? renderRow(entry.row) : <Section title={entry.title} count={entry.count} />}
        </View>
      )}
      ListHeaderComponent={header === undefined ? null : <View style={styles.entry}>{header}</View>}
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 2 * SPACING.xxl },
  entry: { ...CONTENT_COLUMN, gap: SPACING.sm, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  label: { paddingTop: SPACING.sm },
});
