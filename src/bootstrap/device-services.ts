import type { Clock } from '@domain/device/clock';
import type { DocumentPicker, IncomingItems, Sharing } from '@domain/device/file-exchange';
import type { FileStorage } from '@domain/device/file-storage';
import type { AppLifecycle, SystemServices } from '@domain/device/system-services';
import type { ImageConverter, PhotoPicker } from '@domain/photos/photo-ports';
import type { Alarm, TimerAlerts } from '@domain/timers/timer-ports';
import type { KeyValueStorage } from '@infrastructure/settings/settings-repository';
import type { SqlConnection } from '@infrastructure/sqlite/sql-connection';

/** Everything that the app needs from its platform. Each entry point passes its own implementation to `createApp`. */
export interface DeviceServices {
  readonly openSqlConnection: () => Promise<SqlConnection>;
  readonly keyValueStorage: KeyValueStorage;
  readonly fileStorage: FileStorage;
  readonly clock: Clock;
  readonly getRandomBytes: (byteCount: number) => Uint8Array;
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
