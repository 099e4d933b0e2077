import type { YieldControl } from '@domain/backup/transfer-task';
import type { FileReader } from '@domain/device/file-storage';
import { createDataView, END_RECORD, LOCAL_HEADER } from '@infrastructure/zip/zip-format';
import { openZipArchive, type ZipArchive } from '@infrastructure/zip/zip-reader';

export const ZIP_SIGNATURE_LENGTH = 4;

/** A ZIP file starts with its first entry or, if it has none, with its end record. */
export function isZip(bytes: Uint8Array): boolean {
  if (bytes.length < ZIP_SIGNATURE_LENGTH) return false;
  const signature = createDataView(bytes).getUint32(0, true);
  return signature === LOCAL_HEADER.signature || signature === END_RECORD.signature;
}

/** Opens a ZIP that was inside another container. Its entries may expand to `expansionLimit` bytes in total. */
export function openZipBytes(
  bytes: Uint8Array,
  expansionLimit: number,
  yieldControl: YieldControl,
): Promise<ZipArchive> {
  const reader: FileReader = {
    byteCount: bytes.length,
    readBytes: (offset, length) => Promise.resolve(bytes.slice(offset, offset + length)),
    close: () => Promise.resolve(),
  };
  return openZipArchive(reader, yieldControl, expansionLimit);
}
