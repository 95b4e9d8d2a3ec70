import fc from 'fast-check'

import { parseHostField } from '#core/servers/address.js'
import { formatAddress } from '#shared/address.js'
import { AppError } from '#shared/errors.js'
import { getPropertyOptions } from '#test/support/property-options.js'

test.each([
  ['files.example.com', { host: 'files.example.com' }],
  ['  Files.Example.COM \n', { host: 'files.example.com' }],
  ['nas : 2222', { host: 'nas', port: '2222' }],
  ['nas:443', { host: 'nas', port: '443' }],
  ['192.168.1.20', { host: '192.168.1.20' }],
  ['FD00::1', { host: 'fd00::1' }],
  ['[fd00::1]:8443', { host: 'fd00::1', port: '8443' }],
  ['büro.example', { host: 'xn--bro-hoa.example' }],
  ['alice@nas:/srv/files', { host: 'nas', username: 'alice', basePath: '/srv/files' }],
  ['sftp://alice:secret@nas:2222/~/docs', { protocol: 'ssh', host: 'nas', port: '2222', username: 'alice', basePath: '/~/docs' }],
  ['HTTPS://nas/', { protocol: 'webdav', host: 'nas', port: '' }],
  ['https://nas/dav/me@corp.example/', { protocol: 'webdav', host: 'nas', port: '', basePath: '/dav/me@corp.example/' }],
  ['https://nas:5006/Team%20files?view=list', { protocol: 'webdav', host: 'nas', port: '5006', basePath: '/Team files' }],
  ['nas/Job 100% CD', { host: 'nas', basePath: '/Job 100% CD' }]
])('parses the host field %j', (text, expectedFields) => {
  expect(parseHostField(text)).toEqual(expectedFields)
})

test.each([
  ['http://nas', 'address-insecure-scheme'],
  ['ftp://nas', 'address-unsupported-scheme'],
  ['', 'address-invalid'],
  ['nas:port', 'address-invalid'],
  ['\\\\nas\\share', 'address-invalid']
])('rejects the host field %j with %s', (text, code) => {
  expect(() => parseHostField(text)).toThrow(expect.objectContaining({ code }))
})

test('returns a bare host or throws an AppError for any text', () => {
  const unit = fc.constantFrom('https://', 'sftp://', 'nas', '::1', ...'[]:@/\\%?#. 2é')
  fc.assert(fc.property(fc.string({ unit }), (text) => {
    try {
      return /^[^/\\?#@[\]\s]+$/.test(parseHostField(text).host)
    } catch (error) {
      return error instanceof AppError
    }
  }), getPropertyOptions(500))
})

test('brackets an IPv6 host in a server address', () => {
  expect(formatAddress({ host: 'fd00::1', port: 22 })).toBe('[fd00::1]:22')
})
