import { addAbortListener } from '#shared/abort.js'
import { BluetoothErrorCode } from '#shared/bluetooth-services.js'
import { AppError, ErrorCode } from '#shared/errors.js'
import { BluetoothState } from '#shared/services.js'

function createStateError (state) {
  const code = state === BluetoothState.UNAUTHORIZED ? ErrorCode.PERMISSION_DENIED : BluetoothErrorCode.UNAVAILABLE
  return new AppError(code, `Bluetooth state is ${state}`)
}

/**
 * Calls `startRole(roleSignal)` each time the radio turns on, and aborts `roleSignal` when it turns off or `signal` aborts.
 * Settles with the first start, or rejects if the first known state is not ON. A failed restart goes to `onError`.
 */
export function runWhileRadioIsOn ({ bluetoothCentral, startRole, onError, signal }) {
  return new Promise((resolve, reject) => {
    let roleController = null
    let hasStarted = false

    async function runRole (roleSignal) {
      try {
        await startRole(roleSignal)
        hasStarted = true
        resolve()
      } catch (error) {
        if (roleSignal.aborted) return
        if (hasStarted) onError(error)
        else reject(error)
      }
    }

    function handleState (state) {
      if (state !== BluetoothState.ON) {
        roleController?.abort(createStateError(state))
        roleController = null
        if (!hasStarted && state !== BluetoothState.UNKNOWN) reject(createStateError(state))
      } else if (!roleController) {
        roleController = new AbortController()
        runRole(roleController.signal)
      }
    }

    const unsubscribe = bluetoothCentral.subscribeToState(handleState)
    addAbortListener(signal, (reason) => {
      unsubscribe()
      roleController?.abort(reason)
      reject(reason)
    })
  })
}
