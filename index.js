import { once } from 'es-toolkit'
import { AppRegistry } from 'react-native'

import { createNativeServices } from '#platform/index.js'
import { name } from './app.json'
import { createApp } from './src/app.jsx'

// Android calls the provider again for each new Activity, and two stores must never share one storage.
AppRegistry.registerComponent(name, once(() => createApp(createNativeServices())))
