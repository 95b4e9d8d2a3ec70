import { createInstance } from 'i18next'

import common from './en/common.js'
import library from './en/library.js'
import receive from './en/receive.js'
import send from './en/send.js'
import servers from './en/servers.js'
import settings from './en/settings.js'
import viewer from './en/viewer.js'

export const i18n = createInstance()

i18n.init({
  lng: 'en',
  resources: { en: { common, library, receive, send, servers, settings, viewer } },
  defaultNS: 'common',
  fallbackNS: 'common',
  initAsync: false,
  // Text components do not interpret markup, so HTML escaping would only garble names.
  interpolation: { escapeValue: false }
})

/** Returns the user's words for an error code, from `errors` in `namespace` or else in "common". */
export function translateErrorCode (errorCode, { namespace, ...values } = {}) {
  return i18n.t([`errors.${errorCode}`, 'errors.unknown'], { ns: namespace, ...values })
}
