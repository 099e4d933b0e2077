import { createStore } from 'zustand';
import { persist } from 'zustand/middleware';

export const PERMISSION_LABELS = {
  notifications: 'notifications',
  exactAlarms: 'exact alarms',
  camera: 'camera',
  photoLibrary: 'photo library',
  backupDirectory: 'backup directory',
} as const;

export type Permission = keyof typeof PERMISSION_LABELS;

export const permissionStore = createStore(
  persist(() => ({ deniedPermissions: [] as Permission[] }), { name: 'hobnote-preview-permissions' }),
);

export function isPermissionDenied(permission: Permission): boolean {
  return permissionStore.getState().deniedPermissions.includes(permission);
}

export const devMenuStore = createStore(() => ({ isOpen: false }));

/** The dev menu stands in for the system settings. */
export async function openDevMenu(): Promise<void> {
  devMenuStore.setState({ isOpen: true });
}
