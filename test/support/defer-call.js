import { waitUntil } from './wait-until.js'

/** Delays the next call of `service[methodName]` until `releaseCall`. */
export function deferNextCall (service, methodName) {
  const method = service[methodName]
  let releaseCall
  const released = new Promise((resolve) => { releaseCall = resolve })
  service[methodName] = async (...parameters) => {
    service[methodName] = method
    await released
    return method(...parameters)
  }
  return { releaseCall, waitForCall: () => waitUntil(() => service[methodName] === method) }
}
