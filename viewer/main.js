// Each page load shows one file. The page has no file system access: the app sends the byte ranges that it requests.
import './main.css'

import { AppError } from '#shared/errors.js'
import { AppMessage, PageMessage, PreviewKind, ViewerErrorCode } from '#shared/viewer-messages.js'
import { sendMessage, subscribeToMessage, waitForMessage } from './bridge.js'
import { openImage } from './image-view.js'
import { openPdf } from './pdf-view.js'
import { openText } from './text-view.js'
import { content, showView } from './viewport.js'

const VIEW_OPENERS = { [PreviewKind.PDF]: openPdf, [PreviewKind.IMAGE]: openImage, [PreviewKind.TEXT]: openText }

function applyAppearance ({ colors, colorScheme, fontScale, bottomPadding }) {
  const { style } = document.documentElement
  style.colorScheme = colorScheme
  style.setProperty('--font-scale', fontScale)
  style.setProperty('--bottom-padding', `${bottomPadding}px`)
  for (const [token, color] of Object.entries(colors)) style.setProperty(`--${token}`, color)
}

function disableSelection () {
  document.body.classList.add('unselectable')
  for (const eventName of ['selectstart', 'contextmenu', 'copy', 'dragstart']) {
    window.addEventListener(eventName, (event) => {
      event.preventDefault()
      // pdf.js has copy listeners that write to the clipboard themselves.
      event.stopPropagation()
    }, { capture: true })
  }
}

async function openFile ({ previewKind, isTextSelectable, position: initialPosition, ...file }) {
  if (!isTextSelectable) disableSelection()
  try {
    const view = await VIEW_OPENERS[previewKind]({ content, ...file })
    showView({ view, initialPosition, onPositionChange: (position) => sendMessage(PageMessage.POSITION_CHANGED, { position }) })
    await view.firstRender
    sendMessage(PageMessage.RENDERED)
  } catch (error) {
    sendMessage(PageMessage.FAILED, { errorCode: error instanceof AppError ? error.code : ViewerErrorCode.DAMAGED_FILE })
  }
}

subscribeToMessage(AppMessage.APPEARANCE, applyAppearance)
waitForMessage(AppMessage.OPEN).then(openFile)
sendMessage(PageMessage.READY)
