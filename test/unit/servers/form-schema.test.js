import { createServerFormSchema } from '#core/servers/schema.js'

const CREDENTIALS = { username: 'alice', password: 'secret' }
const FORM_VALUES = { name: 'Office', protocol: 'ssh', host: 'nas', port: '', basePath: '', ...CREDENTIALS }
const SAVED_SERVER = { protocol: 'ssh', host: 'nas', port: 22 }

function parseForm (changes, savedServer) {
  return createServerFormSchema(savedServer).safeParse({ ...FORM_VALUES, ...changes })
}

test.each([['ssh', 22], ['webdav', 443]])('gives %s the default port %d', (protocol, expectedPort) => {
  expect(parseForm({ protocol }).data.port).toBe(expectedPort)
})

test('names an unnamed server after its host', () => {
  expect(parseForm({ name: ' ', host: 'https://nas/dav' }).data.name).toBe('nas')
})

test('prefers a pasted URL to the other fields', () => {
  const { data } = parseForm({ host: 'https://nas/dav', port: '2222' })

  expect(data).toMatchObject({ protocol: 'webdav', port: 443, basePath: '/dav' })
})

test('keeps the spaces around a password', () => {
  expect(parseForm({ password: ' secret ' }).data.password).toBe(' secret ')
})

test.each(['0', '65536', '2.5', 'ssh'])('rejects the port %j', (port) => {
  expect(parseForm({ port }).error.issues).toMatchObject([{ path: ['port'], message: 'port-invalid' }])
})

test('accepts an empty password for an unchanged endpoint', () => {
  expect(parseForm({ host: 'NAS:22', password: '' }, SAVED_SERVER).success).toBe(true)
})

test.each([
  { host: 'other' },
  { port: '2222' },
  { protocol: 'webdav', port: '22' }
])('requires a password after the change %j', (changes) => {
  const { error } = parseForm({ ...changes, password: '' }, SAVED_SERVER)

  expect(error.issues).toMatchObject([{ path: ['password'], message: 'server-password-not-transferable' }])
})
