import { getBOMEncoding, legacyHookDecode } from '@exodus/bytes/encoding-browser.js'

import { AppMessage, PageMessage } from '#shared/viewer-messages.js'
import { readBytes, sendMessage, subscribeToMessage } from './bridge.js'
import { loadBinaryResource } from './resources.js'

const REPLACEMENT_CHARACTER = '\uFFFD'

// Only blocks near the screen are laid out. A block ends with a line, unless the line is longer than a block.
const BLOCK_PATTERN = /.{1,8000}(?:\n|$)|.{1,8000}/gsu

async function loadFont () {
  const fontBytes = await loadBinaryResource('fonts/CommitMono-400Regular.otf')
  document.fonts.add(await new FontFace('Commit Mono', fontBytes).load())
}

function createBlock (textContent) {
  return Object.assign(document.createElement('div'), { textContent, dir: 'auto' })
}

/**
 * The file only ever becomes `textContent`, so its markup is shown and never parsed.
 * @returns {Promise<import('./viewport.js').View>}
 */
export async function openText ({ content, sizeBytes, encoding: initialEncoding }) {
  const [bytes] = await Promise.all([readBytes(0, sizeBytes), loadFont()])

  function renderText (encoding) {
    const text = legacyHookDecode(bytes, encoding)
    const blockTexts = text.match(BLOCK_PATTERN) ?? ['\n']
    const hasInvalidBytes = text.includes(REPLACEMENT_CHARACTER)
    content.replaceChildren(...blockTexts.map(createBlock))
    sendMessage(PageMessage.TEXT_DECODED, { bomEncoding: getBOMEncoding(bytes), hasInvalidBytes })
  }

  content.classList.add('text')
  renderText(initialEncoding)
  subscribeToMessage(AppMessage.ENCODING, ({ encoding }) => renderText(encoding))
  return { minZoom: 0.6, maxZoom: 3, doubleTapZoom: 1.5, applyLayout: ({ zoom }) => content.style.setProperty('--zoom', zoom) }
}
