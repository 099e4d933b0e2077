import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { SegmentedControl } from '@presentation/components/controls/segmented-control';
import { useWeek } from '@presentation/components/planning/use-week';
import { Screen } from '@presentation/components/screen/screen';
import { TabHeader } from '@presentation/components/screen/screen-header';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';
import { CONTENT_COLUMN, SPACING } from '@presentation/theme/tokens';

import { ListHeaderActions } from './list-header-actions';
import { ShoppingListView } from './shopping-list-view';
import { MealPlanView } from '../meal-plan/meal-plan-view';
import { PlanActionBar } from '../meal-plan/plan-action-bar';
import { PlanHeaderActions } from '../meal-plan/plan-header-actions';

type ViewName = 'list' | 'plan';

interface ViewSwitchProps {
  readonly viewName: ViewName;
  readonly onSelect: (viewName: ViewName) => void;
}

function ViewSwitch({ viewName, onSelect }: ViewSwitchProps): ReactNode {
  const strings = useStrings();
  const { shoppingStore } = useServices();
  const uncheckedCount = useStore(shoppingStore, ({ items }) => items.filter((item) => !item.checked).length);
  const segments = [
    { value: 'list', label: strings.plan.formatListSegment(uncheckedCount) },
    { value: 'plan', label: strings.plan.title },
  ] as const;

  return (
    <View style={styles.viewSwitch}>
      <SegmentedControl segments={segments} selectedValue={viewName} onSelect={onSelect} />
    </View>
  );
}

export function ShoppingScreen(): ReactNode {
  const strings = useStrings();
  const [viewName, setViewName] = useState<ViewName>('list');
  const week = useWeek();
  const isPlanShown = viewName === 'plan';

  return (
    <Screen unpaddedEdges={['bottom']} footer={isPlanShown && <PlanActionBar week={week} />}>
      <View style={CONTENT_COLUMN}>
        <TabHeader title={strings.common.tabs.Shopping}>
          {isPlanShown ? <PlanHeaderActions week={week} /> : <ListHeaderActions />}
        </TabHeader>
        <ViewSwitch viewName={viewName} onSelect={setViewName} />
      </View>
      {isPlanShown ? <MealPlanView week={week} /> : <ShoppingListView />}
    </Screen>
  );
}

const styles = StyleSheet.create({ viewSwitch: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xs } });
