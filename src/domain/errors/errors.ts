/** A file is corrupt, or is in no format that the app reads. */
export class UnreadableFileError extends Error {
  override readonly name = 'UnreadableFileError';
}

/** A file's `formatVersion` is unknown to this version of the app. */
export class NewerFileVersionError extends Error {
  override readonly name = 'NewerFileVersionError';
}

/** The database's `user_version` is above the last migration. */
export class NewerDatabaseVersionError extends Error {
  override readonly name = 'NewerDatabaseVersionError';
}

/** An input is past one of the stated limits. */
export class LimitExceededError extends Error {
  override readonly name: string = 'LimitExceededError';
}

export class TimerLimitError extends LimitExceededError {
  override readonly name = 'TimerLimitError';
}

export class DiskFullError extends Error {
  override readonly name = 'DiskFullError';
}

/** The platform cannot decode an image. */
export class UnreadableImageError extends Error {
  override readonly name = 'UnreadableImageError';
}

export class DuplicateTagError extends Error {
  override readonly name = 'DuplicateTagError';
}

export type PhotoPermission = 'camera' | 'photoLibrary';

export class PermissionDeniedError extends Error {
  override readonly name = 'PermissionDeniedError';
  readonly permission: PhotoPermission;

  constructor(permission: PhotoPermission) {
    super(`Permission "${permission}" is denied`);
    this.permission = permission;
  }
}
