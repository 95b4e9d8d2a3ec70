import { I18nextProvider } from 'react-i18next'
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context'
import { Provider } from 'react-redux'
import { NativeRouter } from 'react-router-native'

import { createAppStore } from '#core/store.js'
import { i18n } from '#locales/index.js'
import { ServicesContext } from '#views/hooks/use-services.js'
import { AppearanceProvider } from '#views/layouts/appearance-provider.jsx'
import { RootLayout } from '#views/layouts/root-layout.jsx'
import { Path } from '#views/paths.js'

// The router warns about each of these flags until it is set either way.
const ROUTER_FLAGS = { v7_relativeSplatPath: true, v7_startTransition: false }

/**
 * Returns the root component of one app instance.
 * @param {import('#shared/services.js').Services} services
 */
export function createApp (services, store = createAppStore({ services })) {
  return function App () {
    return (
      <ServicesContext value={services}>
        <Provider store={store}>
          <I18nextProvider i18n={i18n}>
            <SafeAreaProvider initialMetrics={initialWindowMetrics}>
              <AppearanceProvider>
                <NativeRouter initialEntries={[Path.LIBRARY]} future={ROUTER_FLAGS}>
                  <RootLayout />
                </NativeRouter>
              </AppearanceProvider>
            </SafeAreaProvider>
          </I18nextProvider>
        </Provider>
      </ServicesContext>
    )
  }
}
