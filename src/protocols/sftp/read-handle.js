import { noop } from 'es-toolkit'

import { closeHandle } from './requests.js'

/** Runs `read` and then closes `handle`. Nothing was written, so the outcome of closing is not worth a round trip. */
export async function readAndClose (context, handle, read) {
  try {
    return await read()
  } finally {
    closeHandle(context, handle).catch(noop)
  }
}
