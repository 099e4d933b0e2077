import type { ExternalDirectories } from '@domain/backup/automatic/backup-directory';
import type { Clock } from '@domain/device/clock';
import type { DeviceLocale } from '@domain/device/device-locale';
import type { DocumentPicker, IncomingItems, Sharing } from '@domain/device/file-exchange';
import type { FileStorage } from '@domain/device/file-storage';
import type { AppLifecycle, SystemServices } from '@domain/device/system-services';
import type { FoodTableReader } from '@domain/foods/catalogue/food-tables';
import type { ImageConverter, PhotoPicker, Sha256Hasher } from '@domain/photos/photo-ports';
import type { Alarm, TimerAlerts } from '@domain/timers/timer-ports';
import type { KeyValueStorage } from '@infrastructure/settings/settings-repository';
import type { DatabaseDirectory } from '@infrastructure/sqlite/connection/database-files';
import type { SqlConnectionOpener } from '@infrastructure/sqlite/connection/sql-connection';

/** Everything that the app needs from its platform. Each entry point passes its own implementation to `createApp`. */
export interface DeviceServices {
  readonly openSqlConnection: SqlConnectionOpener;
  readonly databaseDirectory: DatabaseDirectory;
  readonly keyValueStorage: KeyValueStorage;
  readonly fileStorage: FileStorage;
  /** Null on iOS, where access to a directory ends with the launch. */
  readonly externalDirectories: ExternalDirectories | null;
  readonly clock: Clock;
  readonly deviceLocale: DeviceLocale;
  readonly getRandomBytes: (byteCount: number) => Uint8Array;
  readonly computeSha256: Sha256Hasher;
  readonly readFoodTable: FoodTableReader;
  readonly photoPicker: PhotoPicker;
  readonly imageConverter: ImageConverter;
  readonly timerAlerts: TimerAlerts;
  readonly alarm: Alarm;
  readonly sharing: Sharing;
  readonly documentPicker: DocumentPicker;
  readonly incomingItems: IncomingItems;
  readonly appLifecycle: AppLifecycle;
  readonly system: SystemServices;
}
