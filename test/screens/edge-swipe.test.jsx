import { act } from '@testing-library/react-native'

import { renderLibrary } from '#test/support/render-library.js'

const SWIPE_DURATION_MS = 1000

/** The responder event of one finger that has moved horizontally from `startX` to `endX`. */
function createMoveEvent ({ startX, endX, timeMs }) {
  const touch = {
    touchActive: true,
    previousPageX: startX,
    previousPageY: 0,
    currentPageX: endX,
    currentPageY: 0,
    currentTimeStamp: timeMs
  }
  return {
    touchHistory: { numberActiveTouches: 1, indexOfSingleActiveTouch: 0, mostRecentTimeStamp: timeMs, touchBank: [touch] }
  }
}

function findPanHandlers (element) {
  return element.props.onMoveShouldSetResponderCapture ? element.props : findPanHandlers(element.parent)
}

/** Opens a directory and swipes over its row, with the calls that React Native's responder system makes. */
async function swipeOverDirectory ({ startX, endX }) {
  const { app } = await renderLibrary({ Minutes: { 'May.txt': 'may' } })
  await app.press(/^Minutes/)
  const getHandlers = () => findPanHandlers(app.getByText('May.txt'))
  const grantX = startX + 10
  const firstEvent = createMoveEvent({ startX, endX: grantX, timeMs: 1 })
  const lastEvent = createMoveEvent({ startX: grantX, endX, timeMs: SWIPE_DURATION_MS })

  if (getHandlers().onMoveShouldSetResponderCapture(firstEvent)) {
    await act(async () => getHandlers().onResponderGrant(firstEvent))
    await act(async () => getHandlers().onResponderMove(lastEvent))
    await act(async () => getHandlers().onResponderRelease(lastEvent))
  }
  return app
}

test('a long swipe from the left edge closes the page', async () => {
  const app = await swipeOverDirectory({ startX: 5, endX: 380 })

  expect(app.queryByText('May.txt')).toBeNull()
})

test('a short swipe from the left edge leaves the page open', async () => {
  const app = await swipeOverDirectory({ startX: 5, endX: 60 })

  expect(app.getByText('May.txt')).toBeOnTheScreen()
})

test('a swipe that starts away from the edge leaves the page open', async () => {
  const app = await swipeOverDirectory({ startX: 60, endX: 380 })

  expect(app.getByText('May.txt')).toBeOnTheScreen()
})
