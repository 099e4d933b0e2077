import type { Sharing } from '@domain/device/file-exchange';
import type { FileStorage, StoredFile } from '@domain/device/file-storage';

function openInNewTab(text: string, mimeType: string): void {
  window.open(URL.createObjectURL(new Blob([text], { type: `${mimeType};charset=utf-8` })));
}

/** A shared or saved ZIP becomes a download. Shared text and a page to print open in a new tab. */
export function createBrowserSharing(fileStorage: FileStorage): Sharing {
  async function downloadFile(file: StoredFile): Promise<void> {
    const link = document.createElement('a');
    link.href = fileStorage.getFileUri(file);
    link.download = file.fileName;
    link.click();
  }

  return {
    shareZipFile: downloadFile,
    saveZipFile: (file) => downloadFile(file).then(() => true),
    shareText: async (text) => openInNewTab(text, 'text/plain'),
    printHtml: async (html) => openInNewTab(html, 'text/html'),
  };
}
