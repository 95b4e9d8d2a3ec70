import { call } from 'redux-saga/effects'

import { waitForState } from '#core/effects.js'
import { createDirectories, ItemSource, storeFiles, createTemporaryPath } from '#core/library/index.js'
import { saveServer } from '#core/servers/index.js'
import { saveSettings } from '#core/settings/index.js'
import { selectStartupStatus, StartupStatus } from '#core/startup/index.js'

function * storeSampleFiles ({ services, sampleFiles }) {
  const getDirectoryPath = ({ relativePath }) => relativePath.split('/').slice(0, -1)
  const fields = { source: ItemSource.IMPORT }
  const directoryPaths = sampleFiles.map(getDirectoryPath)
  const getDirectoryId = yield call(createDirectories, { parentId: null, directoryPaths, fields })

  const files = yield Promise.all(sampleFiles.map(async (sampleFile) => {
    const temporaryPath = createTemporaryPath(services)
    await services.fileSystem.writeFile(temporaryPath, sampleFile.bytes)
    return {
      ...fields,
      temporaryPath,
      parentId: getDirectoryId(getDirectoryPath(sampleFile)),
      name: sampleFile.relativePath.split('/').at(-1),
      sizeBytes: sampleFile.bytes.length,
      modifiedAt: sampleFile.modifiedAt
    }
  }))
  yield call(storeFiles, files)
}

/** Gives a fresh device the sample documents and servers, through the app's own sagas. */
export function * seedSamples ({ services, samples }) {
  yield waitForState((state) => selectStartupStatus(state) === StartupStatus.READY)
  yield call(storeSampleFiles, { services, sampleFiles: samples.files })
  for (const server of samples.servers) yield call(saveServer, server)
  yield call(saveSettings, { isDeviceNameConfirmed: true })
}
