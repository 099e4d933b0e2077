/** What damage has cost the notebook. */
export type RecoveryReport =
  /** The database file was gone or empty, although there were photos. */
  | { readonly cause: 'missing' }
  /** Photo files of a recent import are damaged, and so is the copy of the imported file. */
  | { readonly cause: 'lostPhotos'; readonly incompleteRecipeTitles: readonly string[] }
  /** A new database holds the readable rows of a damaged one. */
  | {
      readonly cause: 'damaged';
      /** Includes the incomplete recipes. */
      readonly keptRecipeCount: number;
      /** Null if the damaged file does not tell how many recipes it held. */
      readonly lostRecipeCount: number | null;
      /** The kept recipes that have lost fields, ingredients, steps or photos. */
      readonly incompleteRecipeTitles: readonly string[];
      /** Whether anything was unreadable that the other fields do not cover. */
      readonly hasOtherLoss: boolean;
    };

export function isLossless(report: RecoveryReport): boolean {
  return (
    report.cause === 'damaged' &&
    report.lostRecipeCount === 0 &&
    report.incompleteRecipeTitles.length === 0 &&
    !report.hasOtherLoss
  );
}

export interface RecoveryRepository {
  /** Returns the earliest report that the user has not dismissed. */
  readonly findReport: () => Promise<RecoveryReport | null>;
  /** Stores a report that names the recipes of the photo files `fileNames`. */
  readonly reportLostPhotos: (fileNames: readonly string[]) => Promise<void>;
  /** Deletes the stored reports that equal `report`. */
  readonly deleteReport: (report: RecoveryReport) => Promise<void>;
  /** Returns the photo files that are older than the database, whose rows therefore cannot prove them unused. */
  readonly listInheritedFileNames: () => Promise<string[]>;
  /** Counts the damaged database files that recoveries have set aside. */
  readonly countDamagedDatabases: () => Promise<number>;
  readonly deleteDamagedDatabases: () => Promise<void>;
  /** Calls `listener` each time that a damaged database is replaced while the app runs. */
  readonly subscribeToRecovery: (listener: () => void) => void;
}
