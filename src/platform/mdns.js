import { once } from 'es-toolkit'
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

export function createMdns () {
  const publisher = new Zeroconf()

  async function publishService ({ type, name, port, txt }) {
    // The system renames a service whose name is taken.
    const { name: publishedName } = await publisher.publishService({ type, protocol: 'tcp', name, port, txt })
    return once(() => { publisher.unpublishService(publishedName) })
  }

  return { browseServices, ...translateErrors({ publishService }, getErrorCode) }
}
