import type { ReactNode } from 'react';

import { useAsyncValue } from '@presentation/hooks/use-async-value';

import { createBackupFileUrl, listBackupFileNames } from '../stand-ins/browser-directories';

/** Lists the automatic backups, as a file manager would. */
export function BackupFiles({ onOpen }: { readonly onOpen: (uri: string) => void }): ReactNode {
  const [fileNames] = useAsyncValue(listBackupFileNames);
  if (fileNames.status !== 'ready') return null;

  return fileNames.value.map((fileName) => (
    <button key={fileName} onClick={() => void createBackupFileUrl(fileName).then(onOpen)}>
      Open {fileName}
    </button>
  ));
}
