import { useOverlays } from '@presentation/components/overlays/overlay-store';
import type { Week } from '@presentation/components/planning/use-week';
import { useExclusiveAction } from '@presentation/hooks/use-exclusive-action';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';

/** Returns the props of a control that copies the preceding week into `week`. */
export function useCopyWeek({ weekStart, weekOffset }: Week): { readonly label: string; readonly onPress: () => void } {
  const strings = useStrings();
  const { planService } = useServices();
  const { showToast } = useOverlays();

  const copyPrecedingWeek = useExclusiveAction(async () => {
    const mealIds = await planService.copyPrecedingWeek(weekStart);
    if (mealIds.length === 0) return showToast(strings.plan.nothingToCopy);
    showToast(strings.plan.formatCopied(mealIds.length), () => planService.removeMeals(mealIds));
  });

  return {
    label: weekOffset === 0 ? strings.plan.copyLastWeek : strings.plan.copyPrecedingWeek,
    onPress: copyPrecedingWeek,
  };
}
