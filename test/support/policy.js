import { refreshPolicy, selectEffectivePolicy } from '#core/policy/index.js'
import { createMemoryServer } from '#dev/stand-ins/memory-remote-fs.js'
import { SERVER_FIELDS } from './servers.js'

export const NO_EMAIL_POLICY = '{ "allowEmail": false }'

/** Has a started device fetch and cache a policy file with `rules`, such as `{ allowEmail: false }`, as it does on connecting. */
export function applyPolicy (device, rules, server = SERVER_FIELDS) {
  const remoteFs = createMemoryServer({ rootPolicy: JSON.stringify(rules) }).createRemoteFs(device.services)
  return device.store.runSaga(refreshPolicy, { server, remoteFs })
}

export function isEmailAllowed (device) {
  return device.select(selectEffectivePolicy).allowEmail
}
