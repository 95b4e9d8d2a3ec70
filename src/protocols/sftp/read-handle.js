import { noop } from 'es-toolkit'

import { AppError, ErrorCode } from '#shared/errors.js'
import { closeHandle } from './requests.js'

/** Runs `read(handleContext)` and then closes `handle`. Nothing was written, so it does not wait for the CLOSE response. */
export async function consumeHandle (context, handle, read) {
  let isClosed = false

  // §6 forbids a request with a closed handle, and pipelined reads outlive a `read` that has failed.
  function sendRequest (request) {
    if (isClosed) throw new AppError(ErrorCode.CANCELLED, `SFTP request type ${request.type} has a closed handle`)
    return context.session.sendRequest(request)
  }

  try {
    return await read({ ...context, session: { ...context.session, sendRequest } })
  } finally {
    isClosed = true
    closeHandle(context, handle).catch(noop)
  }
}
