import { FlashList, type FlashListProps, type FlashListRef } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { StyleSheet, View } from 'react-native';

import { CONTENT_COLUMN, SPACING } from '@presentation/theme/tokens';

import { GroupedRow } from './row-group';
import { Section } from './section';
import { PressScopeContext } from '../controls/press-guard-context';

interface RowListGroup<Row> {
  /** Null for rows without a label. A group without rows is not shown. */
  readonly title: string | null;
  readonly rows: readonly Row[];
  /** Shown beside the title. The default is the number of rows. */
  readonly count?: number;
}

type Entry<Row> =
  | { readonly kind: 'label'; readonly title: string; readonly count: number }
  | { readonly kind: 'row'; readonly row: Row; readonly isFirst: boolean; readonly isLast: boolean };

export type RowListRef<Row> = FlashListRef<Entry<Row>>;

interface Props<Row> {
  readonly groups: readonly RowListGroup<Row>[];
  readonly getRowKey: (row: Row) => string;
  readonly renderRow: (row: Row) => ReactNode;
  readonly header?: ReactNode;
  /** Called once the first rows are drawn, from when the list can be scrolled. */
  readonly onLoad?: () => void;
  readonly ref?: Ref<RowListRef<Row>>;
}

function listEntries<Row>({ title, rows, count = rows.length }: RowListGroup<Row>): Entry<Row>[] {
  const rowEntries = rows.map((row, index): Entry<Row> => ({
    kind: 'row',
    row,
    isFirst: index === 0,
    isLast: index === rows.length - 1,
  }));
  return title === null || rows.length === 0 ? rowEntries : [{ kind: 'label', title, count }, ...rowEntries];
}

/** FlashList follows the first visible row by default, which would hide a row that is added above it. */
export const FIXED_SCROLL_OFFSET: FlashListProps<unknown>['maintainVisibleContentPosition'] = { disabled: true };

/** As a fraction of the list's height from its top, which is above an open keyboard. */
const SCROLLED_ROW_POSITION = 0.25;

/** Does nothing unless `list` has `row`. */
export function scrollToRow<Row>(list: RowListRef<Row> | null, row: Row | null | undefined): void {
  const index = list?.props.data?.findIndex((entry) => entry.kind === 'row' && entry.row === row) ?? -1;
  if (index >= 0) void list?.scrollToIndex({ index, viewPosition: SCROLLED_ROW_POSITION, animated: true });
}

/** A virtualised column of rows in labelled groups. */
export function RowList<Row>({ groups, getRowKey, renderRow, header, onLoad, ref }: Props<Row>): ReactNode {
  return (
    <FlashList
      ref={ref}
      onLoad={onLoad}
      data={groups.flatMap(listEntries)}
      keyExtractor={(entry) => (entry.kind === 'row' ? getRowKey(entry.row) : entry.title)}
      getItemType={(entry) => entry.kind}
      renderItem={({ item: entry }) => (
        <View style={[styles.entry, entry.kind === 'label' && styles.label]}>
          {entry.kind === 'row' ? (
            <PressScopeContext value={getRowKey(entry.row)}>
              <GroupedRow isFirst={entry.isFirst} isLast={entry.isLast}>
                {renderRow(entry.row)}
              </GroupedRow>
            </PressScopeContext>
          ) : (
            <Section title={entry.title} count={entry.count} />
          )}
        </View>
      )}
      ListHeaderComponent={header === undefined ? null : <View style={[styles.entry, styles.header]}>{header}</View>}
      maintainVisibleContentPosition={FIXED_SCROLL_OFFSET}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: 2 * SPACING.xxl },
  entry: { ...CONTENT_COLUMN, paddingHorizontal: SPACING.lg },
  header: { gap: SPACING.sm, paddingBottom: SPACING.sm },
  label: { paddingTop: SPACING.md, paddingBottom: SPACING.sm },
});
