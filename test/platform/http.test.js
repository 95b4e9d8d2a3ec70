import { truncateSync, writeFileSync } from 'node:fs'
import { DeviceEventEmitter, NativeModules, Platform } from 'react-native'

import { createNodeFileSystem } from '#dev/node/node-file-system.js'
import { createNodeHttp } from '#dev/node/node-http.js'
import { ErrorCode } from '#shared/errors.js'
import { describeHttpContract } from '#test/contracts/http-contract.js'
import { createTemporaryDirectory } from '#test/support/cleanup.js'
import { getTestCertificate, startHttpsServer } from '#test/support/https-server.js'
import { createFakeBlobUtilModule } from '#test/support/native-modules/blob-util.js'
import { createFakeNetworkingModules, installReactNativeFetch } from '#test/support/native-modules/networking.js'
import { createFakeQuickBase64 } from '#test/support/native-modules/quick-base64.js'
import { createLocalFile } from '#test/support/remote-files.js'
import { DISK_FULL_ERROR } from '#test/support/service-errors.js'

const device = { http: null, isDiskFull: false }

Object.assign(NativeModules, createFakeNetworkingModules(device), {
  ReactNativeBlobUtil: createFakeBlobUtilModule(device),
  QuickBase64: createFakeQuickBase64()
})
installReactNativeFetch()
const { createHttp } = jest.requireActual('#platform/http.js')

function createPlatformHttp ({ platformName, trustedCertificate, isDiskFull = false }) {
  jest.replaceProperty(Platform, 'OS', platformName)
  Object.assign(device, { http: createNodeHttp({ trustedCertificate }), isDiskFull })
  const fileSystem = createNodeFileSystem(createTemporaryDirectory())
  if (isDiskFull) fileSystem.appendFile = () => Promise.reject(DISK_FULL_ERROR)
  return createHttp({ fileSystem })
}

async function prepareRequest ({ handleRequest = (_request, response) => response.end('remote'), ...options }) {
  const { url, requests } = await startHttpsServer(handleRequest)
  const http = createPlatformHttp({ trustedCertificate: (await getTestCertificate()).certificate, ...options })
  const { signal } = new AbortController()
  const request = { url, method: 'GET', headers: {}, path: createLocalFile('local'), signal, onProgress: () => {} }
  return { http, requests, request }
}

describe.each(['ios', 'android'])('on %s', (platformName) => {
  describeHttpContract('fetch and blob-util', (options) => createPlatformHttp({ platformName, ...options }))

  test('reports a download onto a full disk as DISK_FULL', async () => {
    const { http, request } = await prepareRequest({ platformName, isDiskFull: true })
    await expect(http.downloadFile(request)).rejects.toMatchObject({ code: ErrorCode.DISK_FULL })
  })

  test('uploads from a path with a space', async () => {
    const { http, request, requests } = await prepareRequest({ platformName })
    const path = `${createTemporaryDirectory()}/Application Support`
    writeFileSync(path, 'local')
    await http.uploadFile({ ...request, path })
    expect(requests[0].body.toString()).toBe('local')
  })
})

test.each([
  ['ios', 'chunked'],
  ['android', undefined]
])('on %s a large upload has Transfer-Encoding %s', async (platformName, encoding) => {
  const { http, request } = await prepareRequest({ platformName })
  const uploadFile = jest.spyOn(device.http, 'uploadFile').mockResolvedValue({ status: 201, headers: {} })
  truncateSync(request.path, 32_000_001)
  await http.uploadFile(request)
  expect(uploadFile.mock.lastCall[0].headers['Transfer-Encoding']).toBe(encoding)
})

test('does not repeat the credentials when it diagnoses a failed fetch', async () => {
  const handleRequest = (_request, response) => response.destroy()
  const { http, request, requests } = await prepareRequest({ platformName: 'ios', handleRequest })
  await Promise.allSettled([http.sendRequest({ ...request, headers: { Authorization: 'Basic YTpi' } })])
  expect(requests.map(({ headers }) => headers.authorization)).toEqual(['Basic YTpi', undefined])
})

test('releases the native copy of a response body', async () => {
  const { http, request } = await prepareRequest({ platformName: 'ios' })
  NativeModules.BlobModule.blobs.clear()
  await http.sendRequest(request)
  expect(NativeModules.BlobModule.blobs.size).toBe(0)
})

test('leaves no progress listener after a download', async () => {
  const { http, request } = await prepareRequest({ platformName: 'android' })
  await http.downloadFile(request)
  expect(DeviceEventEmitter.listenerCount('ReactNativeBlobUtilProgress')).toBe(0)
})
