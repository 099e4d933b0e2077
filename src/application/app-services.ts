import type { IncomingItemsStarter } from '@application/incoming/incoming-items';
import type { Sharing } from '@domain/device/file-exchange';
import type { SystemServices } from '@domain/device/system-services';
import type { IdGenerator } from '@domain/ids/id-generator';
import type { PlainDate } from '@domain/planning/plain-date';
import type { TimerAlerts } from '@domain/timers/timer-ports';

import type { AutomaticBackupStore } from './backup/automatic-backup-store';
import type { BackupReminderStore } from './backup/backup-reminder-store';
import type { ExportStore } from './backup/export-store';
import type { CookingStore } from './cooking/cooking-store';
import type { DraftStore } from './editor/draft-store';
import type { EditorSession } from './editor/editor-session';
import type { ErrorReporter, ErrorStore } from './errors/error-store';
import type { ImportStore } from './import/import-store';
import type { EarlierRecipeUpdater } from './import/update-earlier-recipe';
import type { NotebookEvents } from './notebook/notebook-events';
import type { PhotoStorage } from './photos/photo-storage';
import type { PlanCalendar } from './planning/plan-calendar';
import type { PlanService } from './planning/plan-service';
import type { RecipeSuggestion } from './planning/suggest-recipes';
import type { RecipeListStore } from './recipes/recipe-list-store';
import type { RecipeSelectionStore } from './recipes/recipe-selection-store';
import type { RecipeService } from './recipes/recipe-service';
import type { LeftoverFiles } from './recovery/leftover-files';
import type { MaintenanceStore } from './recovery/maintenance-store';
import type { RecoveryStore } from './recovery/recovery-store';
import type { SettingsStore } from './settings/settings-store';
import type { ShoppingStore } from './shopping/shopping-store';
import type { TagStore } from './tags/tag-store';
import type { TimelineService } from './timeline/timeline-service';
import type { TimelineStore } from './timeline/timeline-store';
import type { TickStore } from './timers/tick-store';
import type { TimerStore } from './timers/timer-store';

/** Everything that the screens can use. */
export interface AppServices {
  readonly errorStore: ErrorStore;
  readonly reportError: ErrorReporter;
  readonly generateId: IdGenerator;
  readonly notebookEvents: NotebookEvents;
  readonly maintenanceStore: MaintenanceStore;
  readonly recoveryStore: RecoveryStore;
  readonly leftoverFiles: LeftoverFiles;
  readonly settingsStore: SettingsStore;
  readonly tagStore: TagStore;
  readonly photoStorage: PhotoStorage;
  readonly recipeService: RecipeService;
  readonly recipeListStore: RecipeListStore;
  readonly favouriteListStore: RecipeListStore;
  readonly pickerListStore: RecipeListStore;
  readonly selectionStore: RecipeSelectionStore;
  readonly draftStore: DraftStore;
  readonly openEditorSession: (recipeId: string) => Promise<EditorSession>;
  readonly shoppingStore: ShoppingStore;
  readonly planCalendar: PlanCalendar;
  readonly planService: PlanService;
  readonly suggestRecipes: (weekStart: PlainDate) => Promise<RecipeSuggestion[]>;
  readonly cookingStore: CookingStore;
  readonly timelineStore: TimelineStore;
  readonly timelineService: TimelineService;
  readonly timerStore: TimerStore;
  readonly tickStore: TickStore;
  readonly timerAlerts: TimerAlerts;
  readonly exportStore: ExportStore;
  /** Null on a platform that cannot keep access to a directory. */
  readonly automaticBackupStore: AutomaticBackupStore | null;
  readonly backupReminderStore: BackupReminderStore;
  readonly importStore: ImportStore;
  readonly updateEarlierRecipe: EarlierRecipeUpdater;
  readonly startIncomingItems: IncomingItemsStarter;
  /** Completes earlier imports, then deletes orphaned photos and stale temporary files. It is safe beside an import. */
  readonly reconcileFiles: () => Promise<void>;
  readonly sharing: Sharing;
  readonly system: SystemServices;
}
