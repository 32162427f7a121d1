import '../../global.css';
import '@/lib/i18n';
import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Provider } from 'react-redux';
import { type AppServices, setServices } from '@/lib/services';
import { createAppStore } from '@/store';

/** Starts the app with the device services that an entry hands in. */
export function mountApp(services: AppServices): void {
  setServices(services);
  void preventAutoHideAsync();
  const store = createAppStore();
  const routes = require.context('../../app', true, /\.tsx$/);

  registerRootComponent(function App() {
    return (
      <Provider store={store}>
        <ExpoRoot context={routes} />
      </Provider>
    );
  });
}
