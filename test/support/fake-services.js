// In-memory services. Each exposes what it holds or was asked to do, for assertions.

/** Answers each `pickFiles` with the next queued selection, and as cancelled when there is none. */
export function createFakePicker () {
  const selections = []
  return {
    queueSelection: (externalFiles) => { selections.push(externalFiles) },
    pickFiles: async () => selections.shift() ?? []
  }
}

export function createFakeShare () {
  const requests = []
  const createRecorder = (method) => async (options) => { requests.push({ method, ...options }) }
  return {
    requests,
    shareFiles: createRecorder('shareFiles'),
    openFile: createRecorder('openFile'),
    emailFile: createRecorder('emailFile')
  }
}

export function createFakeNotifications () {
  const shownNotifications = []
  return { shownNotifications, showNotification: async (content) => { shownNotifications.push(content) } }
}

export function createFakeKeepAwake () {
  const keepAwake = { isEnabled: false, setEnabled: (isEnabled) => { keepAwake.isEnabled = isEnabled } }
  return keepAwake
}
