import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACING } from '../../constants/theme';
import { useAppStore, useFormatter } from '../../hooks/useAppStore';
import { useOverlay } from '../../hooks/useOverlay';
import { selectCalculatorAir, selectValidInputs } from '../../store/selectors';
import { Button, ButtonRow } from '../controls/Button';
import { LinkButton } from '../controls/LinkButton';
import { SaveStateSheet } from '../saved/SaveStateSheet';
import { MorePropertiesSheet } from './MorePropertiesSheet';

// Both components read the state when they are pressed, so that typing does not render them.

export const CalculatorFooter = memo(function CalculatorFooter({
  isValid,
}: {
  isValid: boolean;
}): ReactElement {
  const { translate } = useFormatter();
  const { getState } = useAppStore();
  const overlay = useOverlay();
  const openSaveSheet = (): void =>
    overlay.open(
      <SaveStateSheet
        input={selectValidInputs(getState(), 'calculator').air}
        onSaved={() => router.navigate('/saved?section=states')}
      />,
    );
  return (
    <ButtonRow>
      <Button
        label={translate('calculator.showOnChart')}
        icon="chart-bell-curve-cumulative"
        variant="tonal"
        isDisabled={!isValid}
        onPress={() => router.navigate('/chart')}
      />
      <Button
        label={translate('calculator.saveState')}
        icon="bookmark-plus-outline"
        isDisabled={!isValid}
        onPress={openSaveSheet}
      />
    </ButtonRow>
  );
});

export const DetailLinks = memo(function DetailLinks(): ReactElement {
  const { translate } = useFormatter();
  const { getState } = useAppStore();
  const overlay = useOverlay();
  return (
    <View style={styles.links}>
      <LinkButton
        label={translate('calculator.moreProperties')}
        icon="format-list-bulleted"
        onPress={() => overlay.open(<MorePropertiesSheet air={selectCalculatorAir(getState())} />)}
      />
      <LinkButton
        label={translate('workedSteps.title')}
        icon="function-variant"
        onPress={() => router.push('/steps')}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    marginVertical: -10,
    paddingHorizontal: SPACING.xs,
  },
});
