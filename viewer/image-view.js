import { readBytes } from './bridge.js'

const SVG_TYPE = 'image/svg+xml'

/**
 * An SVG in an `img` element runs no script and loads nothing.
 * @returns {Promise<import('./viewport.js').View>}
 */
export async function openImage ({ content, name, mimeType, sizeBytes }) {
  const blob = new Blob([await readBytes(0, sizeBytes)], { type: mimeType })
  const image = Object.assign(new Image(), { alt: name, src: URL.createObjectURL(blob) })
  await new Promise((resolve, reject) => {
    image.onload = resolve
    image.onerror = () => reject(new Error(`cannot decode ${sizeBytes} bytes as ${mimeType}`))
  })
  content.classList.add('image')
  content.append(image)

  // Unlike naturalWidth, this is also set for an SVG without a size of its own.
  const { width: imageWidth, height: imageHeight } = image
  const maxFitScale = mimeType === SVG_TYPE ? Infinity : 1
  return {
    minZoom: 1,
    maxZoom: 10,
    doubleTapZoom: 3,
    applyLayout ({ zoom, width, height }) {
      const scale = zoom * Math.min(width / imageWidth, height / imageHeight, maxFitScale)
      Object.assign(image.style, { width: `${imageWidth * scale}px`, height: `${imageHeight * scale}px` })
    }
  }
}
