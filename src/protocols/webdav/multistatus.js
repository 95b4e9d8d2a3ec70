// Parses the body of a PROPFIND response (RFC 4918 section 14.16).
// It yields to the event loop after each slice, because Hermes would block the screen on a large listing.
import { TextDecoder } from '@exodus/bytes/encoding-lite.js'
import { delay } from 'es-toolkit'
import { SaxesParser } from 'saxes'

import { RemoteErrorCode } from '#protocols/remote-fs.js'
import { AppError } from '#shared/errors.js'
import { HttpStatus } from './http-status.js'
import { parseHref } from './urls.js'

const SLICE_BYTES = 16 * 1024
const STATUS_LINE_PATTERN = /\s(\d{3})\b/

/**
 * @typedef {object} Resource
 * @property {string[]} path The untrusted names in its href.
 * @property {number} status 200 if the server returned any of its properties.
 * @property {boolean} isDirectory
 * @property {number | null} sizeBytes
 * @property {string | null} modifiedAt
 */

const findChild = (element, name) => element?.children.find((child) => child.name === name)
const getChildText = (element, name) => findChild(element, name)?.text ?? ''

function parseStatus (element) {
  return Number(STATUS_LINE_PATTERN.exec(getChildText(element, 'status'))?.[1] ?? HttpStatus.NOT_FOUND)
}

function parseSize (text) {
  const sizeBytes = Number.parseInt(text, 10)
  return Number.isSafeInteger(sizeBytes) && sizeBytes >= 0 ? sizeBytes : null
}

/** @returns {Resource} */
function parseResponse (response) {
  const propstats = response.children.filter(({ name }) => name === 'propstat')
  const successfulPropstats = propstats.filter((propstat) => parseStatus(propstat) === HttpStatus.OK)
  const properties = { children: successfulPropstats.flatMap((propstat) => findChild(propstat, 'prop')?.children ?? []) }
  return {
    path: parseHref(getChildText(response, 'href')),
    status: parseStatus(successfulPropstats[0] ?? propstats[0] ?? response),
    isDirectory: findChild(findChild(properties, 'resourcetype'), 'collection') !== undefined,
    sizeBytes: parseSize(getChildText(properties, 'getcontentlength')),
    modifiedAt: new Date(getChildText(properties, 'getlastmodified').trim()).toJSON()
  }
}

/** Holds the elements of one `response` at a time. Elements match by local name, whatever their prefix. */
function createParser (onResource) {
  const parser = new SaxesParser({ position: false })
  const openElements = []
  let errorCode = RemoteErrorCode.NOT_WEBDAV

  function appendText (text) {
    if (openElements.length > 0) openElements.at(-1).text += text
  }

  parser.on('opentag', (tag) => {
    const name = tag.name.slice(tag.name.indexOf(':') + 1)
    if (openElements.length === 0 && name !== 'multistatus') parser.fail(`the root element is ${name}`)
    errorCode = RemoteErrorCode.PROTOCOL_VIOLATION
    openElements.push({ name, text: '', children: [] })
  })
  parser.on('closetag', () => {
    const element = openElements.pop()
    if (openElements.length > 1) openElements.at(-1).children.push(element)
    else if (element.name === 'response' && findChild(element, 'href')) onResource(parseResponse(element))
  })
  parser.on('text', appendText)
  parser.on('cdata', appendText)
  parser.on('error', (error) => {
    throw new AppError(errorCode, `invalid multistatus body: ${error.message}`, { cause: error })
  })
  return parser
}

/**
 * Rejects with NOT_WEBDAV for another kind of document, and with PROTOCOL_VIOLATION for a malformed or truncated one.
 * @returns {Promise<Resource[]>}
 */
export async function parseMultistatus (bytes, { signal } = {}) {
  const resources = []
  const parser = createParser((resource) => resources.push(resource))
  const decoder = new TextDecoder()
  for (let offset = 0; offset < bytes.length; offset += SLICE_BYTES) {
    if (offset > 0) await delay(0)
    signal?.throwIfAborted()
    const text = decoder.decode(bytes.subarray(offset, offset + SLICE_BYTES), { stream: true })
    // A PHP server can emit a blank line before the XML declaration.
    parser.write(offset === 0 ? text.trimStart() : text)
  }
  parser.close()
  return resources
}
