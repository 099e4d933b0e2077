import { strToU8 } from 'fflate/browser';

/** SQLite's default `page_size`, which the app never changes. */
const PAGE_BYTE_COUNT = 4096;

/**
 * Returns page 1 of a database without tables: the file header and an empty `sqlite_schema`. Its page count is zero, so
 * SQLite derives the count from the file size. See https://www.sqlite.org/fileformat2.html, sections 1.3 and 1.6.
 */
export function buildEmptyFirstPage(): Uint8Array {
  const page = new Uint8Array(PAGE_BYTE_COUNT);
  const view = new DataView(page.buffer);
  page.set(strToU8('SQLite format 3'));
  view.setUint16(16, PAGE_BYTE_COUNT);
  page.set([1, 1], 18); // Write and read versions: rollback journal
  page.set([64, 32, 32], 21); // Payload fractions, which are constants
  view.setUint32(44, 4); // Schema format
  view.setUint32(56, 1); // Text encoding: UTF-8
  view.setUint8(100, 0x0d); // Page type: table leaf
  view.setUint16(105, PAGE_BYTE_COUNT); // Start of the cell content area
  return page;
}
