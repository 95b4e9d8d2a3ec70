const MAX_TAP_INTERVAL_MS = 300
const MAX_TAP_DISTANCE = 32

function getPoint ({ clientX, clientY }) {
  return { x: clientX, y: clientY }
}

function getDistance (first, second) {
  return Math.hypot(first.clientX - second.clientX, first.clientY - second.clientY)
}

function getCenter (first, second) {
  return { x: (first.clientX + second.clientX) / 2, y: (first.clientY + second.clientY) / 2 }
}

/** `startPinch(center)` returns the `{ update({ scale, center }), end() }` of one gesture. */
export function addPinchListener (element, startPinch) {
  let pinch = null
  let startDistance = 0

  element.addEventListener('touchstart', (event) => {
    if (event.touches.length !== 2) return
    if (event.cancelable) event.preventDefault()
    startDistance = getDistance(...event.touches)
    pinch = startPinch(getCenter(...event.touches))
  }, { passive: false })

  element.addEventListener('touchmove', (event) => {
    if (!pinch) return
    if (event.cancelable) event.preventDefault()
    pinch.update({ scale: getDistance(...event.touches) / startDistance, center: getCenter(...event.touches) })
  }, { passive: false })

  for (const eventName of ['touchend', 'touchcancel']) {
    element.addEventListener(eventName, () => {
      pinch?.end()
      pinch = null
    })
  }
}

function isWithinTapLimits (earlierEvent, event) {
  return earlierEvent !== null &&
    event.timeStamp - earlierEvent.timeStamp < MAX_TAP_INTERVAL_MS &&
    getDistance(earlierEvent, event) < MAX_TAP_DISTANCE
}

export function addDoubleTapListener (element, listener) {
  let downEvent = null
  let firstTapEvent = null

  element.addEventListener('pointerdown', (event) => { downEvent = event.isPrimary ? event : null })

  element.addEventListener('pointerup', (event) => {
    const isTap = isWithinTapLimits(downEvent, event)
    const isSecondTap = isTap && isWithinTapLimits(firstTapEvent, downEvent)
    firstTapEvent = isTap && !isSecondTap ? event : null
    if (isSecondTap) listener(getPoint(event))
  })

  // The second tap would also select a word.
  element.addEventListener('mousedown', (event) => {
    if (event.detail === 2) event.preventDefault()
  })
}
