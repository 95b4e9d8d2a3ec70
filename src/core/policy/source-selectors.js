import { createSelector } from '@reduxjs/toolkit'

import { isDirectory, selectItemsById } from '#core/library/index.js'
import { selectServers } from '#core/servers/index.js'
import { formatAddress } from '#shared/address.js'
import { getRestrictedKeys } from './policy-file.js'
import { selectPolicyEntries } from './selectors.js'

function isReportable ({ isSaved, restrictedKeys, problem, unknownKeys }) {
  return restrictedKeys.length > 0 || (isSaved && (problem !== null || unknownKeys.length > 0))
}

/** Each PolicyEntry that restricts something or has a problem, with its `address`, `isSaved` and `restrictedKeys`. */
export const selectPolicySources = createSelector([selectPolicyEntries, selectServers], (entriesByAddress, servers) => (
  Object.entries(entriesByAddress).map(([address, entry]) => {
    const server = servers.find((candidate) => formatAddress(candidate) === address)
    const serverName = server?.name ?? entry.serverName
    return { ...entry, address, serverName, isSaved: Boolean(server), restrictedKeys: getRestrictedKeys(entry.rules) }
  }).filter(isReportable)
))

/** `(state, address)` */
export const selectDownloadedItems = createSelector(
  [selectItemsById, (state, address) => address],
  (itemsById, address) => Object.values(itemsById).filter(({ serverAddress }) => serverAddress === address)
)

/** `(state, address)` */
export const selectDownloadedFileCount = createSelector(
  [selectDownloadedItems],
  (items) => items.filter((item) => !isDirectory(item)).length
)
