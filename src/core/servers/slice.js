import { createAction, createSlice } from '@reduxjs/toolkit'

import { formatAddress } from '#shared/address.js'

/** The payload is the argument of `saveServer`, and a `formId` for `selectIsFormSaved`. */
export const serverSaveRequested = createAction('servers/serverSaveRequested')
/** The payload is a serverId. */
export const serverRemovalRequested = createAction('servers/serverRemovalRequested')
/** The payload is a serverId. */
export const hostKeyRemovalRequested = createAction('servers/hostKeyRemovalRequested')

const slice = createSlice({
  name: 'servers',
  initialState: { servers: [], savedFormId: null },
  reducers: {
    serversChanged (state, { payload: servers }) {
      state.servers = servers
    },
    serverSaved (state, { payload: { formId } }) {
      state.savedFormId = formId
    }
  },
  selectors: {
    selectServers: (state) => state.servers,
    selectServer: (state, serverId) => state.servers.find(({ id }) => id === serverId),
    selectIsAddressSaved: (state, address) => state.servers.some((server) => formatAddress(server) === address),
    selectIsFormSaved: (state, formId) => state.savedFormId === formId
  }
})

export const serversReducer = slice.reducer
export const { serversChanged, serverSaved } = slice.actions
export const { selectServers, selectServer, selectIsAddressSaved, selectIsFormSaved } = slice.selectors
