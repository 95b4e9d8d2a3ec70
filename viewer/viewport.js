// Scrolling and zoom for every kind of file. A gesture only transforms the content; when it ends, the view is laid
// out again at the new zoom, which keeps it sharp. An anchor names a point by its block (a child of #content) and by
// fractions of that block's size, so it survives a zoom, a rotation and a reload.
import { clamp, throttle } from 'es-toolkit'

import { addDoubleTapListener, addPinchListener } from './gestures.js'

/**
 * @typedef {object} View Zoom 1 fits the screen.
 * @property {number} minZoom
 * @property {number} maxZoom
 * @property {number} doubleTapZoom
 * @property {Promise<unknown>} [firstRender] For a view that draws only after its first layout.
 * @property {(layout: { zoom: number, width: number, height: number }) => void} applyLayout The size excludes the margins.
 */

const TOP_LEFT = { x: 0, y: 0 }
const ZOOM_DURATION_MS = 200
const POSITION_INTERVAL_MS = 200

const container = document.getElementById('container')
export const content = document.getElementById('content')

function getAnchor (point) {
  const blocks = [...content.children]
  const block = blocks.find((candidate) => candidate.getBoundingClientRect().bottom > point.y) ?? content.lastElementChild
  const { left, top, width, height } = block.getBoundingClientRect()
  return { blockIndex: blocks.indexOf(block), xFraction: (point.x - left) / width, yFraction: (point.y - top) / height }
}

function scrollToAnchor ({ blockIndex, xFraction, yFraction }, point) {
  const block = content.children[blockIndex]
  // A block of text that is off screen has only an estimated height.
  block.style.contentVisibility = 'visible'
  const { left, top, width, height } = block.getBoundingClientRect()
  container.scrollBy(left + xFraction * width - point.x, top + yFraction * height - point.y)
}

function setTransformOrigin (point) {
  const { left, top } = content.getBoundingClientRect()
  content.style.transformOrigin = `${point.x - left}px ${point.y - top}px`
}

function startPinch ({ view, startZoom, startCenter, applyZoom }) {
  const anchor = getAnchor(startCenter)
  // Zooming out stops at the fitted size first.
  const minZoom = startZoom > 1 ? 1 : view.minZoom
  let zoom = startZoom
  let endCenter = startCenter
  setTransformOrigin(startCenter)
  return {
    update ({ scale, center }) {
      zoom = clamp(startZoom * scale, minZoom, view.maxZoom)
      endCenter = center
      const translation = `translate(${center.x - startCenter.x}px, ${center.y - startCenter.y}px)`
      content.style.transform = `${translation} scale(${zoom / startZoom})`
    },
    end () {
      content.style.transform = ''
      applyZoom({ zoom, anchor, point: endCenter })
    }
  }
}

async function toggleZoom ({ view, startZoom, point, applyZoom }) {
  const anchor = getAnchor(point)
  const zoom = startZoom === 1 ? view.doubleTapZoom : 1
  if (!matchMedia('(prefers-reduced-motion: reduce)').matches) {
    setTransformOrigin(point)
    const finalKeyframe = { transform: `scale(${zoom / startZoom})` }
    await content.animate(finalKeyframe, { duration: ZOOM_DURATION_MS, easing: 'ease-out' }).finished
  }
  applyZoom({ zoom, anchor, point })
}

/** Lays `view` out at `initialPosition`, or fitted and at its start, and follows gestures and size changes from then on. */
export function showView ({ view, initialPosition, onPositionChange }) {
  let position = initialPosition ?? { zoom: 1, anchor: null }

  const reportPosition = throttle(() => {
    position = { ...position, anchor: getAnchor(TOP_LEFT) }
    onPositionChange(position)
  }, POSITION_INTERVAL_MS)

  function applyZoom ({ zoom, anchor, point }) {
    position = { ...position, zoom }
    const margins = 2 * parseFloat(getComputedStyle(content).paddingLeft)
    view.applyLayout({ zoom, width: container.clientWidth - margins, height: container.clientHeight - margins })
    if (anchor) scrollToAnchor(anchor, point)
    else container.scrollTo(0, 0)
    reportPosition()
  }

  function restorePosition () {
    if (container.clientWidth > 0) applyZoom({ ...position, point: TOP_LEFT })
  }

  restorePosition()
  window.addEventListener('resize', restorePosition)
  container.addEventListener('scroll', reportPosition)
  addPinchListener(container, (startCenter) => startPinch({ view, startZoom: position.zoom, startCenter, applyZoom }))
  addDoubleTapListener(container, (point) => toggleZoom({ view, startZoom: position.zoom, point, applyZoom }))
}
