// Services whose state the operating system owns on a phone. Each has a setter for tests and the preview's controls.
import { createNanoEvents } from 'nanoevents'

import { AppState, PermissionStatus } from '#shared/services.js'

export const WIFI_CONNECTED = Object.freeze({
  isOnline: true,
  isWifiConnected: true,
  isWifiEnabled: true,
  ipAddress: '127.0.0.1'
})
export const WIFI_DISCONNECTED = Object.freeze({ isOnline: false, isWifiConnected: false, isWifiEnabled: true, ipAddress: null })
export const WIFI_OFF = Object.freeze({ ...WIFI_DISCONNECTED, isWifiEnabled: false })

function createObservableState (initialState) {
  const emitter = createNanoEvents()
  let state = initialState
  return {
    getState: () => state,
    subscribe: (listener) => emitter.on('change', listener),
    setState (nextState) {
      state = nextState
      emitter.emit('change', state)
    }
  }
}

export function createFakeAppState () {
  return { ...createObservableState(AppState.ACTIVE), reportsDialogAsBackground: true }
}

export function createFakeNetwork () {
  const network = createObservableState(WIFI_CONNECTED)
  return {
    ...network,
    subscribe (listener) {
      listener(network.getState())
      return network.subscribe(listener)
    }
  }
}

/** Every permission starts as granted, and a request grants an undetermined one. */
export function createFakePermissions () {
  const statuses = {}
  const openedSettingsPages = []
  const getStatus = async (permission) => statuses[permission] ?? PermissionStatus.GRANTED
  return {
    openedSettingsPages,
    getStatus,
    setStatus (permission, status) {
      statuses[permission] = status
    },
    async requestPermission (permission) {
      if (statuses[permission] === PermissionStatus.UNDETERMINED) statuses[permission] = PermissionStatus.GRANTED
      return getStatus(permission)
    },
    async openSettings (page) {
      openedSettingsPages.push(page)
    }
  }
}

/** Keeps events until there is a subscriber, as the system does with the link or file that launches the app. */
export function createLaunchEventSource () {
  const pendingEvents = []
  let subscriber = null
  return {
    subscribe (listener) {
      subscriber = listener
      pendingEvents.splice(0).forEach((event) => listener(event))
      return () => { subscriber = null }
    },
    emitEvent (event) {
      if (subscriber) subscriber(event)
      else pendingEvents.push(event)
    }
  }
}

/** Follows real time. `advanceTime` moves both clocks; `shiftWallTime` simulates a change of the system date. */
export function createAdjustableClock () {
  let wallOffsetMs = 0
  let monotonicOffsetMs = 0
  return {
    getWallTimeMs: () => Date.now() + wallOffsetMs,
    getMonotonicTimeMs: () => performance.now() + monotonicOffsetMs,
    shiftWallTime (offsetMs) {
      wallOffsetMs += offsetMs
    },
    advanceTime (durationMs) {
      wallOffsetMs += durationMs
      monotonicOffsetMs += durationMs
    }
  }
}

/** `press` calls the newest handler first, as Android does, and returns whether a handler consumed the event. */
export function createFakeBackButton () {
  const handlers = new Set()
  return {
    subscribe (handler) {
      handlers.add(handler)
      return () => { handlers.delete(handler) }
    },
    press: () => [...handlers].reverse().some((handler) => handler())
  }
}
