import type { ReactNode } from 'react';

import type { DocumentPicker, IncomingItem } from '@domain/device/file-exchange';

import { capturePage } from '../../plugins/capture-page';

const PAGE_URL = 'https://example.com/recipe';

interface Props {
  readonly documentPicker: DocumentPicker;
  readonly onShare: (item: IncomingItem) => void;
}

/** Simulates the iOS share extension: it runs the extension's script on an HTML file that the developer picks. */
export function SharePageButton({ documentPicker, onShare }: Props): ReactNode {
  async function sharePage(): Promise<void> {
    const file = await documentPicker.pickFile();
    if (file === null) return;
    const page = new DOMParser().parseFromString(await (await fetch(file.uri)).text(), 'text/html');
    onShare({ kind: 'file', uri: URL.createObjectURL(new Blob([capturePage(page, PAGE_URL)])) });
  }

  return <button onClick={() => void sharePage()}>Share a page from Safari</button>;
}
