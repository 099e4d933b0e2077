import type { AppServices } from '@application/app-services';
import { createCookingStore } from '@application/cooking/cooking-store';
import { connectStepAlerts } from '@application/timeline/step-alerts';
import { createTimelineService } from '@application/timeline/timeline-service';
import { createTimelineStore } from '@application/timeline/timeline-store';
import { findDish } from '@domain/timeline/timeline-session';
import { createCookingRepository } from '@infrastructure/sqlite/cooking-repository';
import { createTimelineRepository } from '@infrastructure/sqlite/timeline-repository';
import { formatStepAlert } from '@presentation/i18n/timeline-text';

import type { CoreServices } from './create-core-services';

type CookingServices = Pick<AppServices, 'cookingStore' | 'timelineStore' | 'timelineService'>;

export function createCookingServices(
  services: CoreServices & Pick<AppServices, 'recipeService' | 'timerStore'>,
): CookingServices {
  const dependencies = { ...services, timelineRepository: createTimelineRepository(services.database) };
  const timelineStore = createTimelineStore(dependencies);
  const cookingStore = createCookingStore({
    ...services,
    cookingRepository: createCookingRepository(services.database),
    isRecipeScheduled: (recipeId) => findDish(timelineStore.getState().timeline, recipeId) !== undefined,
  });
  connectStepAlerts({ ...services, timelineStore }, (part) => formatStepAlert(part, services.getStrings()));
  return {
    cookingStore,
    timelineStore,
    timelineService: createTimelineService({ ...dependencies, timelineStore, cookingStore }),
  };
}
