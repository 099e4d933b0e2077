import { CommonActions, useNavigation, useRoute } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';

import { useServices } from '@presentation/hooks/use-services';
import { useStrings } from '@presentation/i18n/use-strings';
import { createStylesHook } from '@presentation/theme/theme-context';
import { RADII, SPACING } from '@presentation/theme/tokens';

import { BrowserStepsSheet } from './browser-steps-sheet';
import { AppText } from '../base/app-text';
import { Icon, type IconName } from '../base/icon';
import { ButtonRow } from '../controls/button-row';
import { Touchable } from '../controls/touchable';
import { useOverlays } from '../overlays/overlay-store';

interface TileProps {
  readonly icon: IconName;
  readonly label: string;
  readonly onPress: () => void;
}

function OptionTile({ icon, label, onPress }: TileProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.tile}>
      <Icon name={icon} color="primary" />
      <AppText variant="captionBold" color="primary">
        {label}
      </AppText>
    </Touchable>
  );
}

interface Props {
  readonly isFormEmpty: boolean;
  readonly onPasteRecipe: () => void;
}

/** Offers the alternatives to typing a new recipe. An import then closes the editor if it is empty. */
export function ImportOptions({ isFormEmpty, onPasteRecipe }: Props): ReactNode {
  const strings = useStrings();
  const { importStore } = useServices();
  const { openSheet } = useOverlays();
  const navigation = useNavigation();
  const { key: editorKey } = useRoute();

  useEffect(() => {
    if (!isFormEmpty) return undefined;
    return importStore.subscribe(({ phase }) => {
      if (phase.status !== 'done') return;
      navigation.dispatch((state) => {
        const routes = state.routes.filter(({ key }) => key !== editorKey);
        return CommonActions.reset({ ...state, routes, index: routes.length - 1 });
      });
    });
  }, [isFormEmpty, importStore, navigation, editorKey]);

  return (
    <ButtonRow>
      <OptionTile icon="clipboard-outline" label={strings.editor.pasteRecipe} onPress={onPasteRecipe} />
      <OptionTile
        icon="globe-outline"
        label={strings.importOptions.fromBrowser}
        onPress={() => openSheet(<BrowserStepsSheet />)}
      />
      <OptionTile
        icon="download-outline"
        label={strings.importOptions.fromFile}
        onPress={() => void importStore.getState().pickFile()}
      />
    </ButtonRow>
  );
}

const useStyles = createStylesHook((colors) => ({
  tile: {
    alignItems: 'center',
    gap: SPACING.xs,
    padding: SPACING.sm,
    borderRadius: RADII.control,
    backgroundColor: colors.primaryTint,
  },
}));
