import { MAX_POLICY_BYTES, PolicyLocation, RemoteErrorCode } from '#protocols/remote-fs.js'
import { connectScriptedClient } from '#test/support/webdav/scripted-client.js'

const ROOT_URL = 'https://files.example/handout-policy.json'
const START_DIRECTORY_URL = 'https://files.example/dav/handout-policy.json'

async function fetchPolicyWithRoot (rootResponse) {
  const responses = { [ROOT_URL]: rootResponse, [START_DIRECTORY_URL]: { status: 200, body: '{}' } }
  const { remoteFs } = await connectScriptedClient(({ url }) => responses[url])
  return remoteFs.fetchPolicy()
}

test("prefers the policy at the origin's root", async () => {
  const body = '{"allowSend":false}'
  expect(await fetchPolicyWithRoot({ status: 200, body })).toEqual({ bytes: Buffer.from(body), location: PolicyLocation.ROOT })
})

test('returns invalid JSON at the root, so that it can be reported', async () => {
  expect(await fetchPolicyWithRoot({ status: 200, body: 'allowSend: no' })).toMatchObject({ location: PolicyLocation.ROOT })
})

test.each([
  ['a 401', { status: 401 }],
  ['a 403', { status: 403 }],
  ['a 404', { status: 404 }],
  ['a redirect', { status: 302 }],
  ['the content of another URL', { status: 200, url: 'https://login.example/', body: '{}' }],
  ['a login page', { status: 200, body: `\uFEFF\n<!DOCTYPE html>${' '.repeat(MAX_POLICY_BYTES)}` }]
])('reads the start directory when the root answers with %s', async (_description, rootResponse) => {
  expect(await fetchPolicyWithRoot(rootResponse)).toMatchObject({ location: PolicyLocation.START_DIRECTORY })
})

test('rejects when the root fails, because it may still have a policy', async () => {
  await expect(fetchPolicyWithRoot({ status: 503 })).rejects.toMatchObject({ code: RemoteErrorCode.SERVER_FAILED })
})

test('sends one request when the start directory is the root', async () => {
  const { remoteFs, requests } = await connectScriptedClient(() => ({ status: 404 }), { basePath: '/' })
  await remoteFs.fetchPolicy()
  expect(requests.map(({ url }) => url)).toEqual([ROOT_URL])
})
