import { range } from 'es-toolkit'

import { RemoteErrorCode } from '#protocols/remote-fs.js'
import { formatDirectory, formatFile, formatMultistatus, formatPropstat, formatResponse } from '#test/support/webdav/responses.js'
import { connectScriptedClient } from '#test/support/webdav/scripted-client.js'

const FOUND_PROPSTAT = formatPropstat('<d:getcontentlength>7</d:getcontentlength>')
const MISSING_PROPSTAT = formatPropstat('<d:getcontentlength/><d:getlastmodified/>', '404 Not Found')

async function listEntries (body, connectOverrides) {
  const { remoteFs } = await connectScriptedClient(() => ({ status: 207, body }), connectOverrides)
  return remoteFs.listDirectory({ remotePath: [] })
}

const formatListing = (...responses) => formatMultistatus(formatDirectory('/dav/'), ...responses)
const listNames = async (body, connectOverrides) => (await listEntries(body, connectOverrides)).map(({ name }) => name)

test('parses properties with the lp1: prefix', async () => {
  const properties = `
    <lp1:getcontentlength xmlns:lp1="DAV:"> 12 </lp1:getcontentlength>
    <lp1:getlastmodified xmlns:lp1="DAV:">Mon, 04 Jan 2027 09:00:00 GMT</lp1:getlastmodified>`
  expect(await listEntries(formatListing(formatResponse('/dav/a.txt', formatPropstat(properties))))).toEqual([
    { name: 'a.txt', isDirectory: false, sizeBytes: 12, modifiedAt: '2027-01-04T09:00:00.000Z' }
  ])
})

test('parses a default namespace', async () => {
  const body = formatListing(formatDirectory('/dav/May')).replace('xmlns:d', 'xmlns').replaceAll('d:', '')
  expect(await listEntries(body)).toMatchObject([{ name: 'May', isDirectory: true }])
})

test.each([
  ['a byte order mark', '\uFEFF'],
  ['the blank line of a PHP script', '\n']
])('ignores %s before the XML', async (_kind, prefix) => {
  expect(await listNames(prefix + formatListing(formatFile('/dav/a.txt')))).toEqual(['a.txt'])
})

test.each([
  ['/dav/file%231234.txt', 'file#1234.txt'],
  ['/dav/file#1234.txt', 'file#1234.txt'],
  ['/dav/Job%20100%25%20CD', 'Job 100% CD'],
  ['/dav/Job 100% CD', 'Job 100% CD'],
  ['/dav/Plus+file.txt', 'Plus+file.txt'],
  ['/dav/007', '007'],
  ['/dav/%20padded%20', ' padded '],
  ["/dav/R&D's", "R&D's"]
])('reads the href %s as the name %j', async (href, expectedName) => {
  expect(await listNames(formatListing(formatFile(href)))).toEqual([expectedName])
})

test('reads an href in a CDATA section', async () => {
  expect(await listNames(formatListing(formatFile('HREF')).replace('HREF', '<![CDATA[/dav/a&b]]>'))).toEqual(['a&b'])
})

test('removes the origin and base path from an href that is a full URL', async () => {
  const url = 'https://files.example:443/remote.php/webdav/'
  const body = formatMultistatus(formatFile(`${url}a.txt`), formatDirectory(url))
  expect(await listNames(body, { basePath: '/remote.php/webdav' })).toEqual(['a.txt'])
})

test('accepts the other href prefix of a server behind a reverse proxy', async () => {
  const body = formatMultistatus(formatFile('/internal/share/a.txt'), formatDirectory('/internal/share/'))
  expect(await listNames(body)).toEqual(['a.txt'])
})

test.each([
  ['before', [FOUND_PROPSTAT, MISSING_PROPSTAT]],
  ['after', [MISSING_PROPSTAT, FOUND_PROPSTAT]]
])('uses a 200 propstat %s a 404 propstat', async (_order, propstats) => {
  expect(await listEntries(formatListing(formatResponse('/dav/a.txt', ...propstats)))).toMatchObject([{ sizeBytes: 7 }])
})

test('reports a 207 with only a 404 propstat as not found', async () => {
  await expect(listEntries(formatMultistatus(formatResponse('/dav/', MISSING_PROPSTAT))))
    .rejects.toMatchObject({ code: RemoteErrorCode.PATH_NOT_FOUND })
})

test('replaces an invalid size and date', async () => {
  const propstat = formatPropstat('<d:getcontentlength>-1</d:getcontentlength><d:getlastmodified>never</d:getlastmodified>')
  const body = formatListing(formatResponse('/dav/a.txt', propstat))
  expect(await listEntries(body)).toMatchObject([{ sizeBytes: 0, modifiedAt: null }])
})

test.each([
  '/dav/..', '/dav/%2E%2E', '/dav/..%2Fx', '/dav/../x', '/other/a.txt', '/dav/May/a.txt', '/'
])('omits the href %s', async (href) => {
  expect(await listNames(formatListing(formatFile(href)))).toEqual([])
})

test('lists a repeated href once', async () => {
  expect(await listNames(formatListing(formatFile('/dav/a.txt'), formatFile('/dav/a.txt')))).toEqual(['a.txt'])
})

test('rejects a listing that is truncated between two responses', async () => {
  const body = formatListing(formatFile('/dav/a.txt')).replace('</d:multistatus>', '')
  await expect(listEntries(body)).rejects.toMatchObject({ code: RemoteErrorCode.PROTOCOL_VIOLATION })
})

test('expands no entity that the document declares', async () => {
  const body = formatListing(formatFile('/dav/NAME'))
    .replace('?>', '?><!DOCTYPE a [<!ENTITY name "a.txt">]>')
    .replace('NAME', '&name;')
  await expect(listEntries(body)).rejects.toMatchObject({ code: RemoteErrorCode.PROTOCOL_VIOLATION })
})

describe('a listing of 5,000 entries', () => {
  const names = range(5000).map((index) => `${'議事録'.repeat(10)} ${index}`)
  const body = formatListing(...names.map((name) => formatFile(`/dav/${name}`)))

  test('keeps the multi-byte characters that span two slices', async () => {
    expect(await listNames(body)).toEqual(names)
  })

  test('lets a timer run while it is parsed', async () => {
    const { remoteFs } = await connectScriptedClient(() => ({ status: 207, body }))
    const handleTimer = jest.fn()
    setTimeout(handleTimer, 0)
    await remoteFs.listDirectory({ remotePath: [] })
    expect(handleTimer).toHaveBeenCalled()
  })
})
