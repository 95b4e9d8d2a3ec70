import { combineReducers } from '@reduxjs/toolkit'

import { appLockReducer } from './app-lock/index.js'
import { connectivityReducer } from './connectivity/index.js'
import { expiryReducer } from './expiry/index.js'
import { libraryReducer } from './library/index.js'
import { lifecycleReducer } from './lifecycle/index.js'
import { policyReducer } from './policy/index.js'
import { receiveSessionReducer } from './receive-session/index.js'
import { remoteBrowserReducer } from './remote-browser/index.js'
import { sendSessionReducer } from './send-session/index.js'
import { serversReducer } from './servers/index.js'
import { settingsReducer } from './settings/index.js'
import { startupReducer } from './startup/index.js'
import { toastsReducer } from './toasts/index.js'

export const rootReducer = combineReducers({
  appLock: appLockReducer,
  connectivity: connectivityReducer,
  expiry: expiryReducer,
  library: libraryReducer,
  lifecycle: lifecycleReducer,
  policy: policyReducer,
  receiveSession: receiveSessionReducer,
  remoteBrowser: remoteBrowserReducer,
  sendSession: sendSessionReducer,
  servers: serversReducer,
  settings: settingsReducer,
  startup: startupReducer,
  toasts: toastsReducer
})
