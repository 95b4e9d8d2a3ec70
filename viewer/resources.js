// A file: origin can load classic scripts and style sheets, but cannot fetch, import a module or start a worker by URL.
// So build.js wraps every other resource in a classic script that hands its content to its own element.
import { fromBase64 } from '@exodus/bytes/base64.js'

import { AppError } from '#shared/errors.js'
import { ViewerErrorCode } from '#shared/viewer-messages.js'

function loadElement (tagName, properties) {
  return new Promise((resolve, reject) => {
    const element = Object.assign(document.createElement(tagName), properties)
    element.onload = () => resolve(element)
    element.onerror = () => reject(new AppError(ViewerErrorCode.RENDERER_TERMINATED, `cannot load ${JSON.stringify(properties)}`))
    document.head.append(element)
  })
}

export function loadScript (src) {
  return loadElement('script', { src })
}

export function loadStyleSheet (href) {
  return loadElement('link', { rel: 'stylesheet', href })
}

export async function loadTextResource (path) {
  const script = await loadScript(`resources/${path}.js`)
  script.remove()
  return script.resourceContent
}

export async function loadBinaryResource (path) {
  return fromBase64(await loadTextResource(path))
}
