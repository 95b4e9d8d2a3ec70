import { randomBytes } from 'node:crypto'
import { readFileSync } from 'node:fs'

import { LOOPBACK_ADDRESS } from '#dev/node/loopback.js'
import { generateCertificate } from '#dev/servers/webdav-server.js'
import { AppError, ErrorCode } from '#shared/errors.js'
import { getTestCertificate, startHttpsServer } from '#test/support/https-server.js'
import { createLocalFile, createLocalPath } from '#test/support/remote-files.js'
import { findFreePort } from '#test/support/server-process.js'

const CONTENT = randomBytes(300_000)

function sendEmptyResponse (_request, response) {
  response.end()
}

function sendChallenge (_request, response) {
  response.writeHead(401, { 'WWW-Authenticate': 'Basic' }).end()
}

/** @param {(options: { trustedCertificate: string }) => import('#shared/services.js').Http} createHttp Runs in each test. */
export function describeHttpContract (implementationName, createHttp) {
  async function callHttp (functionName, options) {
    const http = createHttp({ trustedCertificate: (await getTestCertificate()).certificate })
    const defaultOptions = { method: 'GET', headers: {}, path: createLocalFile('local'), onProgress: () => {} }
    return http[functionName]({ ...defaultOptions, signal: new AbortController().signal, ...options })
  }

  describe(`Http contract on ${implementationName}`, () => {
    describe.each(['sendRequest', 'downloadFile', 'uploadFile'])('%s', (functionName) => {
      defineCommonTests((options) => callHttp(functionName, options))
    })
    defineBodyTests(callHttp)
  })
}

function defineCommonTests (sendRequest) {
  test('sends the given headers', async () => {
    const { url, requests } = await startHttpsServer(sendEmptyResponse)
    await sendRequest({ url, headers: { Authorization: 'Basic YTpi' } })
    expect(requests[0].headers.authorization).toBe('Basic YTpi')
  })

  test('resolves for an error status', async () => {
    const { url } = await startHttpsServer(sendChallenge)
    expect(await sendRequest({ url })).toMatchObject({ status: 401 })
  })

  test('reports header names in lowercase', async () => {
    const { url } = await startHttpsServer(sendChallenge)
    expect(await sendRequest({ url })).toMatchObject({ headers: { 'www-authenticate': 'Basic' } })
  })

  test('rejects a closed port as unreachable', async () => {
    const url = `https://${LOOPBACK_ADDRESS}:${await findFreePort()}/`
    await expect(sendRequest({ url })).rejects.toMatchObject({ code: ErrorCode.UNREACHABLE })
  })

  test('rejects an untrusted certificate before it sends the request', async () => {
    const { url, requests } = await startHttpsServer(sendEmptyResponse, { getCertificate: generateCertificate })
    await expect(sendRequest({ url })).rejects.toMatchObject({ code: ErrorCode.UNTRUSTED_CERTIFICATE })
    expect(requests).toEqual([])
  })

  test('rejects when the connection closes before the response', async () => {
    const { url } = await startHttpsServer((_request, response) => response.destroy())
    await expect(sendRequest({ url })).rejects.toMatchObject({ code: ErrorCode.CONNECTION_LOST })
  })

  test('rejects with the reason of an abort', async () => {
    const controller = new AbortController()
    const reason = new AppError(ErrorCode.CANCELLED, 'cancelled')
    const { url } = await startHttpsServer(() => controller.abort(reason))
    await expect(sendRequest({ url, signal: controller.signal })).rejects.toBe(reason)
  })
}

function defineBodyTests (callHttp) {
  test('sendRequest sends a WebDAV method with its body', async () => {
    const { url, requests } = await startHttpsServer(sendEmptyResponse)
    await callHttp('sendRequest', { url, method: 'PROPFIND', headers: { 'Content-Type': 'application/xml' }, body: '<é/>' })
    expect(requests[0]).toMatchObject({ method: 'PROPFIND', body: Buffer.from('<é/>') })
  })

  test('sendRequest reports the URL that answered', async () => {
    const { url } = await startHttpsServer(sendEmptyResponse)
    expect(await callHttp('sendRequest', { url: `${url}a%20%23.txt` })).toMatchObject({ url: `${url}a%20%23.txt` })
  })

  test.each([0, CONTENT.length])('sendRequest returns a binary body of %i bytes', async (sizeBytes) => {
    const { url } = await startHttpsServer((_request, response) => response.end(CONTENT.subarray(0, sizeBytes)))
    const { body } = await callHttp('sendRequest', { url })
    expect(CONTENT.subarray(0, sizeBytes).equals(body)).toBe(true)
  })

  test('downloadFile stores the body', async () => {
    const { url } = await startHttpsServer((_request, response) => response.end(CONTENT))
    const path = createLocalPath()
    await callHttp('downloadFile', { url, path })
    expect(CONTENT.equals(readFileSync(path))).toBe(true)
  })

  test('uploadFile sends the file as the body', async () => {
    const { url, requests } = await startHttpsServer(sendEmptyResponse)
    await callHttp('uploadFile', { url, path: createLocalFile(CONTENT) })
    expect(CONTENT.equals(requests[0].body)).toBe(true)
  })

  test('uploadFile sends the file size as Content-Length', async () => {
    const { url, requests } = await startHttpsServer(sendEmptyResponse)
    await callHttp('uploadFile', { url, path: createLocalFile(CONTENT) })
    expect(requests[0].headers['content-length']).toBe(String(CONTENT.length))
  })

  test('uploadFile rejects a missing file', async () => {
    const { url } = await startHttpsServer(sendEmptyResponse)
    const pendingUpload = callHttp('uploadFile', { url, path: createLocalPath() })
    await expect(pendingUpload).rejects.toMatchObject({ code: ErrorCode.FILE_NOT_FOUND })
  })

  test.each(['sendRequest', 'downloadFile'])('%s rejects a truncated body', async (functionName) => {
    const { url } = await startHttpsServer((_request, response) => {
      response.writeHead(200, { 'Content-Length': 100 }).write('partial', () => response.destroy())
    })
    await expect(callHttp(functionName, { url })).rejects.toMatchObject({ code: ErrorCode.CONNECTION_LOST })
  })

  test.each(['downloadFile', 'uploadFile'])('%s reports progress up to the file size', async (functionName) => {
    const { url } = await startHttpsServer((_request, response) => response.end(CONTENT))
    const onProgress = jest.fn()
    await callHttp(functionName, { url, path: createLocalFile(CONTENT), onProgress })
    expect(onProgress).toHaveBeenLastCalledWith(CONTENT.length)
  })

  test.each(['downloadFile', 'uploadFile'])('%s follows no redirect', async (functionName) => {
    const target = await startHttpsServer(sendEmptyResponse)
    const { url } = await startHttpsServer((_request, response) => response.writeHead(307, { Location: target.url }).end())
    expect(await callHttp(functionName, { url })).toMatchObject({ status: 307 })
  })
}
