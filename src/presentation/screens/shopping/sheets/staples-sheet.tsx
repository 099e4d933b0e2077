import { type ReactNode, useState } from 'react';
import { useStore } from 'zustand';

import { isStaple, listStapleCandidates } from '@domain/shopping/shopping-profile';
import { AppText } from '@presentation/components/base/app-text';
import { CheckRow } from '@presentation/components/controls/check-row';
import { RowGroup } from '@presentation/components/layout/row-group';
import { Sheet } from '@presentation/components/overlays/sheet';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';

export function StaplesSheet(): ReactNode {
  const { language, shopping } = useStrings();
  const { shoppingStore, reportError } = useServices();
  const profile = useStore(shoppingStore, (state) => state.profile);
  // A product that is unticked stays in the open sheet, so that it can be ticked again.
  const [products] = useState(() => listStapleCandidates(profile, language));
  const { updateProductChoice } = shoppingStore.getState();

  return (
    <Sheet title={shopping.staples}>
      <AppText color="mutedText">{shopping.staplesHelp}</AppText>
      <RowGroup>
        {products.map((product) => {
          const isChecked = isStaple(profile, product.productKey);
          return (
            <CheckRow
              key={product.productKey}
              label={product.name}
              isChecked={isChecked}
              onPress={() => void updateProductChoice({ ...product, isStaple: !isChecked }).catch(reportError)}
            >
              <AppText>{product.name}</AppText>
            </CheckRow>
          );
        })}
      </RowGroup>
    </Sheet>
  );
}
