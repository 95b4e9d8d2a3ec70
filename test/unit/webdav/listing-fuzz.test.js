import fc from 'fast-check'

import { RemoteErrorCode } from '#protocols/remote-fs.js'
import { getPropertyOptions } from '#test/support/property-options.js'
import { formatDirectory, formatFile, formatMultistatus, formatPropstat, formatResponse } from '#test/support/webdav/responses.js'
import { connectScriptedClient } from '#test/support/webdav/scripted-client.js'

const PROPERTY_OPTIONS = getPropertyOptions(300)
const TIMEOUT_MS = 600_000
const ELEMENT_NAMES = ['response', 'href', 'propstat', 'prop', 'status', 'resourcetype', 'collection', 'multistatus', '__proto__']
const TOKENS = [
  '<', '>', '/', '..', '%', '%2F', '%00', '&amp;', '&#0;', '&#xD800;', '<![CDATA[', ']]>', '<!--', '/dav/', ' 200 ', '9e99'
]
const VALID_BODY = formatMultistatus(formatDirectory('/dav/'), formatFile('/dav/a%20b.txt'), formatDirectory('/dav/May/'))

const tokenArbitrary = fc.oneof(fc.constantFrom(...TOKENS), fc.string({ unit: 'grapheme', maxLength: 2 }))
const textArbitrary = fc.string({ unit: tokenArbitrary, maxLength: 4 })

const mutationArbitrary = fc.record({ offset: fc.nat(VALID_BODY.length), removedCount: fc.nat(20), text: textArbitrary })
const mutatedBodyArbitrary = fc.array(mutationArbitrary, { maxLength: 3 })
  .map((mutations) => mutations.reduce(applyMutation, VALID_BODY))

const { elementArbitrary } = fc.letrec((getArbitrary) => ({
  elementArbitrary: fc.oneof(
    { maxDepth: 4 },
    fc.constantFrom('/dav/a', 'HTTP/1.1 200 OK', ''),
    fc.tuple(fc.constantFrom(...ELEMENT_NAMES), fc.array(getArbitrary('elementArbitrary'), { maxLength: 4 }))
      .map(([name, children]) => `<d:${name}>${children.join('')}</d:${name}>`)
  )
}))

const fieldsArbitrary = fc.tuple(textArbitrary, textArbitrary, textArbitrary, elementArbitrary)
const responseArbitrary = fieldsArbitrary.map(([name, size, date, element]) => {
  const properties = `<d:getcontentlength>${size}</d:getcontentlength><d:getlastmodified>${date}</d:getlastmodified>`
  return formatResponse(`/dav/${name}`, element, formatPropstat(properties))
})

function applyMutation (body, { offset, removedCount, text }) {
  return body.slice(0, offset) + text + body.slice(offset + removedCount)
}

function expectValidEntries (entries) {
  for (const { name, sizeBytes, modifiedAt } of entries) {
    expect(name).not.toMatch(/^\.{0,2}$|\//)
    expect(Number.isSafeInteger(sizeBytes) && sizeBytes >= 0).toBe(true)
    expect(modifiedAt && Date.parse(modifiedAt)).not.toBeNaN()
  }
}

function expectCodedError (error) {
  expect(Object.values(RemoteErrorCode)).toContain(error.code)
}

/** Resolves to a function that lists a directory whose PROPFIND response has the given body. */
async function connectListingClient () {
  let currentBody
  const { remoteFs, requests } = await connectScriptedClient(() => ({ status: 207, body: currentBody }))
  return (body) => {
    currentBody = body
    requests.length = 0
    return remoteFs.listDirectory({ remotePath: [] })
  }
}

test.each([
  ['random bytes', fc.uint8Array({ maxLength: 200 })],
  ['a mutated listing', mutatedBodyArbitrary],
  ['misplaced elements', fc.array(elementArbitrary).map((elements) => formatMultistatus(...elements))],
  ['random property values', responseArbitrary.map((response) => formatMultistatus(formatDirectory('/dav/'), response))]
])('yields valid entries or a coded error for %s', async (_description, bodyArbitrary) => {
  const listEntries = await connectListingClient()
  const checkBody = (body) => listEntries(body).then(expectValidEntries, expectCodedError)
  await fc.assert(fc.asyncProperty(bodyArbitrary, checkBody), PROPERTY_OPTIONS)
}, TIMEOUT_MS)

test('lists any percent-encoded name unchanged', async () => {
  const listEntries = await connectListingClient()
  const nameArbitrary = fc.string({ unit: 'binary' }).map((text) => `a${text.replaceAll('/', '')}`)
  await fc.assert(fc.asyncProperty(nameArbitrary, async (name) => {
    const [entry] = await listEntries(formatMultistatus(formatDirectory('/dav/'), formatFile(`/dav/${encodeURIComponent(name)}`)))
    expect(entry.name).toBe(name)
  }), PROPERTY_OPTIONS)
}, TIMEOUT_MS)
