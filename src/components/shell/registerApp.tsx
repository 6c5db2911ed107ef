import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactElement } from 'react';
import { AppStoreContext } from '../../hooks/useAppStore';
import type { Services } from '../../lib/services';
import { createAppStore } from '../../store/createAppStore';

/** Starts the app on `services`. The store lives outside React, so a crash in a screen loses nothing. */
export function registerApp(services: Services): void {
  void preventAutoHideAsync();
  const store = createAppStore(services);
  void store.actions.hydrateStore().then(store.actions.checkEntitlement);
  const routes = require.context('../../../app', true, /\.tsx$/);

  function App(): ReactElement {
    return (
      <AppStoreContext.Provider value={store}>
        <ExpoRoot context={routes} />
      </AppStoreContext.Provider>
    );
  }
  registerRootComponent(App);
}
