import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useActions, useAppState, useFormatter } from '../../hooks/useAppStore';
import { selectSettings } from '../../store/selectors';
import { ChartEmblem } from '../chart/ChartEmblem';
import { Button } from '../controls/Button';
import { EmptyState } from '../controls/EmptyState';
import { Text, textStyles } from '../controls/Text';

/** Shows `children` if the app store's last answer was "unlocked", and the purchase screen otherwise. */
export function PurchaseGate({ children }: { children: ReactNode }): ReactNode {
  const isUnlocked = useAppState((state) => selectSettings(state).wasUnlocked);
  const status = useAppState((state) => state.appStoreStatus);
  const refusalReason = useAppState((state) => state.purchaseRefusalReason);
  const { translate } = useFormatter();
  const { purchaseApp, checkEntitlement } = useActions();
  if (isUnlocked) return children;

  const refusal =
    refusalReason === null ? null : translate('purchase.refused', { reason: refusalReason });
  const problem = status === 'unreachable' ? translate('purchase.unreachable') : refusal;
  return (
    <SafeAreaView style={styles.screen}>
      {status === 'pending' ? (
        <EmptyState picture={<ChartEmblem />} title={translate('purchase.checking')}>
          <ActivityIndicator />
        </EmptyState>
      ) : (
        <EmptyState
          picture={<ChartEmblem />}
          title={translate('purchase.title')}
          description={translate('purchase.description')}
        >
          {problem !== null && (
            <Text color="increase" role="alert" style={textStyles.centered}>
              {problem}
            </Text>
          )}
          {status === 'answered' && (
            <Button
              label={translate('purchase.buy')}
              icon="lock-open-outline"
              onPress={purchaseApp}
            />
          )}
          <Button
            label={translate(status === 'unreachable' ? 'common.retry' : 'purchase.restore')}
            variant={status === 'unreachable' ? 'primary' : 'plain'}
            onPress={checkEntitlement}
          />
        </EmptyState>
      )}
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1 } });
