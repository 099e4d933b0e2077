import xor from 'lodash/xor';
import { type ReactNode, useState } from 'react';
import { createRoot } from 'react-dom/client';
import { useStore } from 'zustand';

import type { IncomingItem } from '@domain/device/file-exchange';

import { BackupFiles } from './backup-files';
import { DamageControls } from './damage-controls';
import { NotificationList } from './notification-list';
import { SharePageButton } from './share-page-button';
import { buildSampleBackup } from '../samples/build-sample-backup';
import type { BrowserDevice } from '../stand-ins/browser-device';
import { devMenuStore, type Permission, PERMISSION_LABELS, permissionStore } from '../stand-ins/simulated-settings';
import './dev-menu.css';

function PermissionCheckbox({ permission }: { readonly permission: Permission }): ReactNode {
  const { deniedPermissions } = useStore(permissionStore);
  return (
    <label>
      <input
        type="checkbox"
        checked={deniedPermissions.includes(permission)}
        onChange={() => permissionStore.setState({ deniedPermissions: xor(deniedPermissions, [permission]) })}
      />
      Deny {PERMISSION_LABELS[permission]}
    </label>
  );
}

/** Plays the part of the system. It reaches the app only through the device's ports. */
function DevMenu({ device }: { readonly device: BrowserDevice }): ReactNode {
  const { isOpen } = useStore(devMenuStore);
  const [sharedText, setSharedText] = useState('');

  function deliverItem(item: IncomingItem): void {
    devMenuStore.setState({ isOpen: false });
    device.incomingItems.deliverItem(item);
  }

  async function deliverSamples(): Promise<void> {
    deliverItem({ kind: 'file', uri: URL.createObjectURL(await buildSampleBackup()) });
  }

  async function deliverPickedFile(): Promise<void> {
    const file = await device.documentPicker.pickFile();
    if (file !== null) deliverItem({ kind: 'file', uri: file.uri });
  }

  return (
    <>
      <button
        className="dev-menu-toggle"
        aria-label="Dev menu"
        aria-expanded={isOpen}
        onClick={() => devMenuStore.setState({ isOpen: !isOpen })}
      >
        DEV
      </button>
      {isOpen && (
        <div className="dev-menu">
          <NotificationList />
          <button onClick={() => void deliverSamples()}>Load sample recipes</button>
          <button onClick={() => void deliverPickedFile()}>Open a file with Hobnote</button>
          <SharePageButton documentPicker={device.documentPicker} onShare={deliverItem} />
          <textarea
            aria-label="Text to share"
            placeholder="Text to share"
            value={sharedText}
            onChange={(event) => setSharedText(event.target.value)}
            style={{ maxHeight: 80 }}
          />
          <button onClick={() => deliverItem({ kind: 'text', text: sharedText })}>Share text to Hobnote</button>
          <BackupFiles onOpen={(uri) => deliverItem({ kind: 'file', uri })} />
          {(Object.keys(PERMISSION_LABELS) as Permission[]).map((permission) => (
            <PermissionCheckbox key={permission} permission={permission} />
          ))}
          <DamageControls />
          <button onClick={() => devMenuStore.setState({ isOpen: false })}>Close dev menu</button>
        </div>
      )}
    </>
  );
}

export function mountDevMenu(device: BrowserDevice): void {
  createRoot(document.body.appendChild(document.createElement('aside'))).render(<DevMenu device={device} />);
}
