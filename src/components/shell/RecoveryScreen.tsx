import type { ErrorBoundaryProps } from 'expo-router';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect, type ReactElement } from 'react';
import { useFormatter } from '../../hooks/useAppStore';
import { Button } from '../controls/Button';
import { EmptyState } from '../controls/EmptyState';
import { IconTile } from '../controls/IconTile';
import { ThemeProvider } from './ThemeProvider';

/** Replaces the screens after a rendering error. The store and its pending writes are unaffected. */
export function RecoveryScreen({ retry }: ErrorBoundaryProps): ReactElement {
  const { translate } = useFormatter();
  useEffect(() => hideSplashScreen(), []);
  return (
    <ThemeProvider>
      <EmptyState
        picture={<IconTile name="alert-circle-outline" size={72} />}
        title={translate('recovery.title')}
        description={translate('recovery.description')}
      >
        <Button label={translate('common.retry')} icon="refresh" onPress={retry} />
      </EmptyState>
    </ThemeProvider>
  );
}
