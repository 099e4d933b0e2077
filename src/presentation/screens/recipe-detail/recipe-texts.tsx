import type { ReactNode } from 'react';

import type { Recipe } from '@domain/recipes/recipe';
import { findWebAddress } from '@domain/recipes/recipe-source';
import { AppText } from '@presentation/components/base/app-text';
import { ListRow } from '@presentation/components/controls/list-row';
import { RowGroup } from '@presentation/components/layout/row-group';
import { Section } from '@presentation/components/layout/section';
import { useExclusiveAction } from '@presentation/hooks/use-exclusive-action';
import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';

function TextSection({ title, text }: { readonly title: string; readonly text: string | null }): ReactNode {
  if (text === null) return null;
  return (
    <Section title={title}>
      <AppText selectable>{text}</AppText>
    </Section>
  );
}

function SourceSection({ source }: { readonly source: string }): ReactNode {
  const strings = useStrings();
  const openBrowser = useExclusiveAction(useServices().system.openBrowser);
  const address = findWebAddress(source);
  if (address === null) return <TextSection title={strings.detail.source} text={source} />;

  return (
    <Section title={strings.detail.source}>
      <RowGroup>
        <ListRow role="link" icon="open-outline" label={source} onPress={() => openBrowser(address)} />
      </RowGroup>
    </Section>
  );
}

/** The description, notes and source. They follow the steps, so that the first screen shows the ingredients. */
export function RecipeTexts({ recipe }: { readonly recipe: Recipe }): ReactNode {
  const strings = useStrings();
  return (
    <>
      <TextSection title={strings.detail.description} text={recipe.description} />
      <TextSection title={strings.detail.notes} text={recipe.notes} />
      {recipe.source !== null && <SourceSection source={recipe.source} />}
    </>
  );
}
