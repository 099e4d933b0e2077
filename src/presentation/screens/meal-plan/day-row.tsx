import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { PlainDate } from '@domain/planning/plain-date';
import { isRecipeMeal, type ResolvedMeal } from '@domain/planning/planned-meal';
import { AppText } from '@presentation/components/base/app-text';
import { Icon } from '@presentation/components/base/icon';
import { IconButton } from '@presentation/components/controls/icon-button';
import { Touchable } from '@presentation/components/controls/touchable';
import { useOverlays } from '@presentation/components/overlays/overlay-store';
import { DateBadge } from '@presentation/components/planning/date-badge';
import type { PlannedDay } from '@presentation/components/planning/use-week';
import { CaptionedRecipeRow } from '@presentation/components/recipes/captioned-recipe-row';
import { formatMealCaption } from '@presentation/i18n/meal-text';
import { useStrings } from '@presentation/i18n/use-strings';
import { ROW_LAYOUT, SIZES, SPACING } from '@presentation/theme/tokens';

import { AddMealSheet } from './add-meal-sheet';
import { MealSheet } from './meal-sheet';
import { type DayCooking, useCookDay } from './use-cook-day';
import { useOpenMeal } from './use-open-meal';

interface MealRowProps {
  readonly meal: ResolvedMeal;
  readonly isListed: boolean;
  readonly dayCooking: DayCooking;
  readonly onAddMeal: () => void;
}

function MealRow(props: MealRowProps): ReactNode {
  const { meal, isListed } = props;
  const strings = useStrings();
  const { openSheet } = useOverlays();
  const openMeal = useOpenMeal();
  const openMealSheet = (): void =>
    openSheet(<MealSheet {...props} onCook={(recipeMeal) => openMeal(recipeMeal, 'CookMode')} />);

  return (
    <View style={styles.meal}>
      {isRecipeMeal(meal) ? (
        <CaptionedRecipeRow
          summary={meal.recipe}
          caption={formatMealCaption(meal, isListed, strings)}
          onPress={() => openMeal(meal, 'RecipeDetail')}
          style={styles.recipe}
        />
      ) : (
        <Touchable aria-label={meal.title} onPress={openMealSheet} style={styles.text}>
          <AppText variant="bodyBold">{meal.title}</AppText>
        </Touchable>
      )}
      <IconButton
        variant="plain"
        icon="ellipsis-horizontal"
        label={strings.plan.formatMealMenuLabel(meal.title)}
        onPress={openMealSheet}
      />
    </View>
  );
}

interface Props {
  readonly day: PlannedDay;
  readonly weekStart: PlainDate;
  readonly listedMealIds: ReadonlySet<string>;
}

/** A date beside its meals. Pressing the date, or anywhere in a row without meals, adds one. */
export function DayRow({ day, weekStart, listedMealIds }: Props): ReactNode {
  const { date, isToday, meals } = day;
  const strings = useStrings();
  const { openSheet } = useOverlays();
  const dayCooking = useCookDay(day);
  const addLabel = strings.plan.formatAddMealLabel(strings.plan.formatDayLabel(date, isToday));
  const openPicker = (): void => openSheet(<AddMealSheet date={date} weekStart={weekStart} />);

  return (
    <View style={styles.day}>
      <Touchable
        aria-label={addLabel}
        onPress={openPicker}
        style={[styles.addButton, meals.length === 0 && styles.fill]}
      >
        <DateBadge date={date} isToday={isToday} />
        {meals.length === 0 && (
          <>
            <AppText color="mutedText" style={styles.fill}>
              {strings.plan.addMeal}
            </AppText>
            <Icon name="add" color="primary" />
          </>
        )}
      </Touchable>
      {meals.length > 0 && (
        <View style={styles.fill}>
          {meals.map((meal) => (
            <MealRow
              key={meal.id}
              meal={meal}
              isListed={listedMealIds.has(meal.id)}
              dayCooking={dayCooking}
              onAddMeal={openPicker}
            />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  day: { flexDirection: 'row', alignItems: 'flex-start' },
  addButton: ROW_LAYOUT,
  fill: { flex: 1 },
  meal: { flexDirection: 'row', alignItems: 'center', minHeight: SIZES.touchTarget + 2 * SPACING.sm },
  recipe: { flex: 1, paddingHorizontal: 0 },
  text: { flex: 1, justifyContent: 'center', paddingVertical: SPACING.sm },
});
