export const MANIFEST_NAME = 'manifest.json';
export const PHOTO_DIRECTORY = 'photos/';
