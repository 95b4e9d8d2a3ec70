import { refreshPolicy } from '#core/policy/index.js'
import { createMemoryServer } from '#dev/stand-ins/memory-remote-fs.js'

const OFFICE_SERVER = Object.freeze({ name: 'Head office', host: 'files.example.com', port: 22 })

/** Has a started device fetch and cache a policy file with `rules`, such as `{ allowEmail: false }`, as it does on connecting. */
export function applyPolicy (device, rules, server = OFFICE_SERVER) {
  const remoteFs = createMemoryServer({ rootPolicy: JSON.stringify(rules) }).createRemoteFs(device.services)
  return device.store.runSaga(refreshPolicy, { server, remoteFs })
}
