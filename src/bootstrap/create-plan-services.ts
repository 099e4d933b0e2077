import type { AppServices } from '@application/app-services';
import { createPlanCalendar } from '@application/planning/plan-calendar';
import { createPlanService } from '@application/planning/plan-service';
import { suggestRecipes } from '@application/planning/suggest-recipes';
import type { ShoppingStore } from '@application/shopping/shopping-store';
import { createPlanRepository } from '@infrastructure/sqlite/plan-repository';
import { createSuggestionRepository } from '@infrastructure/sqlite/suggestion-repository';

import type { CoreServices } from './create-core-services';

type PlanServices = Pick<AppServices, 'planCalendar' | 'planService' | 'suggestRecipes'>;

export function createPlanServices(core: CoreServices, shoppingStore: ShoppingStore): PlanServices {
  const dependencies = {
    ...core,
    shoppingStore,
    planRepository: createPlanRepository(core.database),
    suggestionRepository: createSuggestionRepository(core.database),
  };
  return {
    planCalendar: createPlanCalendar(dependencies),
    planService: createPlanService(dependencies),
    suggestRecipes: (weekStart) => suggestRecipes(dependencies, weekStart),
  };
}
