import { noop, once } from 'es-toolkit'
import { Platform } from 'react-native'
import Zeroconf from 'react-native-zeroconf'

import { AppError, ErrorCode } from '#shared/errors.js'
import { translateErrors } from './translate-errors.js'

const IOS_POLICY_DENIED = -65570
const ANDROID_PERMISSION_DENIED = 7

function getErrorCode ({ code }) {
  return [IOS_POLICY_DENIED, ANDROID_PERMISSION_DENIED].includes(code) ? ErrorCode.PERMISSION_DENIED : ErrorCode.UNREACHABLE
}

/** An instance runs one scan, so each caller gets its own. */
function browseServices ({ type, onResolved, onRemoved, onError }) {
  const browser = new Zeroconf()
  browser.on('resolved', ({ name, addresses, port, txt }) => onResolved({ name, addresses, port, txt: txt ?? {} }))
  browser.on('remove', onRemoved)
  browser.on('error', (error) => {
    // An error that names a service concerns only that one, and the scan continues.
    if (error.serviceName) return
    onError(new AppError(getErrorCode(error), `cannot browse for type "${type}": ${error.message}`, { cause: error }))
  })
  browser.scan({ type, protocol: 'tcp' })
  return once(() => {
    browser.stop()
    browser.removeDeviceListeners()
  })
}

/**
 * Up to Android 13, a phone may drop the receivers' queries unless an app holds a MulticastLock.
 * The library holds one only during a scan. Returns the function that releases the lock.
 */
function acquireMulticastLock (type) {
  return Platform.OS === 'android' ? browseServices({ type, onResolved: noop, onRemoved: noop, onError: noop }) : noop
}

export function createMdns () {
  const publisher = new Zeroconf()

  async function publishService ({ type, name, port, txt }) {
    // The system renames a service whose name is taken.
    const { name: publishedName } = await publisher.publishService({ type, protocol: 'tcp', name, port, txt })
    const releaseMulticastLock = acquireMulticastLock(type)
    return once(() => {
      publisher.unpublishService(publishedName)
      releaseMulticastLock()
    })
  }

  return { browseServices, ...translateErrors({ publishService }, getErrorCode) }
}
