export type UnreadableFileReason =
  /** The system did not hand over the file, for example because its read grant has expired. */
  | 'inaccessible'
  /** The file is not a Hobnote ZIP and holds no recipe in a known format. */
  | 'unknownFormat'
  /** A PDF, a word processor's document, an image or other binary data. */
  | 'unsupportedType'
  /** The file holds nothing but white space. */
  | 'empty'
  /** Text in another encoding. */
  | 'notUtf8'
  /** Plain text beyond the parser's limit. */
  | 'textTooLong'
  /** A CSV file has no row of known column names. */
  | 'unknownColumns'
  /** A quoted cell of a CSV file does not end, so that the rows after it cannot be told apart. */
  | 'unbalancedQuotes'
  /** The end of a ZIP file is missing, as after an interrupted download. */
  | 'incomplete'
  /** A ZIP file is protected by a password. */
  | 'encrypted'
  /** A ZIP file holds more than one manifest. */
  | 'severalBackups'
  /** The manifest is not JSON, or one of its records is invalid. */
  | 'invalidManifest'
  /** The manifest is valid, but photos are damaged or missing. */
  | 'damagedPhotos'
  /** Any other corruption. */
  | 'damaged';

/** A file is corrupt, or is in no format that the app reads. */
export class UnreadableFileError extends Error {
  override readonly name = 'UnreadableFileError';
  readonly reason: UnreadableFileReason;

  constructor(message?: string, options?: ErrorOptions & { readonly reason?: UnreadableFileReason }) {
    super(message, options);
    this.reason = options?.reason ?? 'damaged';
  }
}

/** A file's `formatVersion` is unknown to this version of the app. */
export class NewerFileVersionError extends Error {
  override readonly name = 'NewerFileVersionError';
}

/** The database's `user_version` is above the last migration. */
export class NewerDatabaseVersionError extends Error {
  override readonly name = 'NewerDatabaseVersionError';
}

/** The database file is corrupt. */
export class DamagedDatabaseError extends Error {
  override readonly name = 'DamagedDatabaseError';
}

/** The settings cannot be read or written. */
export class SettingsStorageError extends Error {
  override readonly name = 'SettingsStorageError';
}

/** A record breaks a rule other than a limit. */
export class InvalidRecordError extends Error {
  override readonly name = 'InvalidRecordError';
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
