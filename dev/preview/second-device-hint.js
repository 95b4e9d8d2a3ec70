import { take } from 'redux-saga/effects'

import { discoveryRequested } from '#core/receive-session/index.js'
import { sendSessionRequested } from '#core/send-session/index.js'
import { getDeviceUrl } from './device-urls.js'
import { createElement, showBanner } from './system-ui.js'

const HINT_DURATION_MS = 8000

/** A narrow window shows one device. The first time that it needs a peer, this offers a link to a second device. */
export function * offerSecondDevice () {
  yield take([sendSessionRequested.type, discoveryRequested.type])
  const link = createElement('a', { href: getDeviceUrl(1), target: '_blank' }, 'Open a second device in a new tab')
  showBanner({ title: 'Preview', body: link, durationMs: HINT_DURATION_MS })
}
