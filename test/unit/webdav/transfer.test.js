import { writeFileSync } from 'node:fs'
import { delay } from 'es-toolkit'

import { RemoteErrorCode } from '#protocols/remote-fs.js'
import { ErrorCode } from '#shared/errors.js'
import { downloadText, uploadContent } from '#test/support/remote-files.js'
import { createMultistatusResponse, formatFile } from '#test/support/webdav/responses.js'
import { connectScriptedClient } from '#test/support/webdav/scripted-client.js'

const remotePath = ['a.txt']
const getMethods = (requests) => requests.map(({ method }) => method)

/** A server that accepts every request, except as `responsesByMethod` says. */
function connectUploadClient (responsesByMethod) {
  return connectScriptedClient(({ method }) => method in responsesByMethod ? responsesByMethod[method] : { status: 201 })
}

/** A server that sends `content`, without Content-Length, for a file of 5 bytes. */
function connectDownloadClient (content) {
  return connectScriptedClient(({ method, path }) => {
    if (method === 'PROPFIND') return createMultistatusResponse(formatFile('/dav/a.txt', 5))
    writeFileSync(path, content)
    return { status: 200 }
  })
}

afterEach(() => jest.useRealTimers())

test('rejects a truncated download that has no Content-Length', async () => {
  const { remoteFs } = await connectDownloadClient('hel')
  await expect(downloadText(remoteFs, { remotePath, sizeBytes: 5 })).rejects.toMatchObject({ code: ErrorCode.CONNECTION_LOST })
})

test('accepts a download without Content-Length whose file changed after the listing', async () => {
  const { remoteFs } = await connectDownloadClient('hello')
  expect(await downloadText(remoteFs, { remotePath, sizeBytes: 9 })).toBe('hello')
})

test('does not follow the redirect of a download', async () => {
  const redirect = { status: 302, headers: { location: 'https://other.example/' } }
  const { remoteFs, requests } = await connectScriptedClient(() => redirect)
  await expect(downloadText(remoteFs, { remotePath })).rejects.toMatchObject({ code: RemoteErrorCode.NOT_WEBDAV })
  expect(requests).toHaveLength(1)
})

test('reports a download that stalls after some bytes as a lost connection', async () => {
  const { remoteFs } = await connectScriptedClient(({ onProgress }) => onProgress(1))
  jest.useFakeTimers()
  const errorPromise = downloadText(remoteFs, { remotePath }).catch((error) => error)
  await jest.advanceTimersByTimeAsync(30_000)
  expect(await errorPromise).toMatchObject({ code: ErrorCode.CONNECTION_LOST })
})

test('completes a slow download that keeps making progress', async () => {
  const { remoteFs } = await connectScriptedClient(async ({ path, onProgress }) => {
    for (const transferredBytes of [1, 2, 3, 4, 5]) await delay(20_000).then(() => onProgress(transferredBytes))
    writeFileSync(path, 'hello')
    return { status: 200, headers: { 'content-length': '5' } }
  })
  jest.useFakeTimers()
  const textPromise = downloadText(remoteFs, { remotePath })
  await jest.advanceTimersByTimeAsync(100_000)
  expect(await textPromise).toBe('hello')
})

test.each([
  [403, RemoteErrorCode.ACCESS_DENIED],
  [405, RemoteErrorCode.ACCESS_DENIED],
  [413, RemoteErrorCode.SERVER_FULL],
  [502, RemoteErrorCode.SERVER_FAILED],
  [507, RemoteErrorCode.SERVER_FULL]
])('reports status %i of a PUT as %s', async (status, code) => {
  const { remoteFs } = await connectUploadClient({ PUT: { status } })
  await expect(uploadContent(remoteFs, { remotePath, content: 'a' })).rejects.toMatchObject({ code })
})

test('does not count a MOVE that was redirected to a login page as a success', async () => {
  const { remoteFs } = await connectUploadClient({ MOVE: { status: 200, url: 'https://files.example/login' } })
  await expect(uploadContent(remoteFs, { remotePath, content: 'a' })).rejects.toMatchObject({ code: RemoteErrorCode.NOT_WEBDAV })
})

test('deletes a large upload that the server stored as an empty file', async () => {
  const { remoteFs, requests } = await connectUploadClient({ PROPFIND: createMultistatusResponse(formatFile('/dav/a.tmp', 0)) })
  await Promise.allSettled([uploadContent(remoteFs, { remotePath, content: Buffer.alloc(1_000_000) })])
  expect(getMethods(requests)).toEqual(['PUT', 'PROPFIND', 'DELETE'])
})

test('deletes the temporary file when the connection closes during an upload', async () => {
  const { remoteFs, requests } = await connectUploadClient({ PUT: null })
  const uploadPromise = uploadContent(remoteFs, { remotePath, content: 'a' })
  remoteFs.closeConnection()
  await Promise.allSettled([uploadPromise])
  expect(requests[1]).toMatchObject({ method: 'DELETE', url: requests[0].url })
})

test('sends nothing after a PUT whose password was refused', async () => {
  const { remoteFs, requests } = await connectUploadClient({ PUT: { status: 401 } })
  await Promise.allSettled([uploadContent(remoteFs, { remotePath, content: 'a' })])
  expect(getMethods(requests)).toEqual(['PUT'])
})

test('reports a MKCOL that a read-only share does not allow as denied', async () => {
  const { remoteFs } = await connectUploadClient({ PROPFIND: { status: 404 }, MKCOL: { status: 405 } })
  await expect(remoteFs.createDirectory({ remotePath: ['May'] })).rejects.toMatchObject({ code: RemoteErrorCode.ACCESS_DENIED })
})
