import { format } from 'date-fns/format'
import { isToday } from 'date-fns/isToday'

import { i18n } from '#locales/index.js'
import { formatDate } from '#views/format.js'

/** "today 9:12 AM", or the date on any other day. */
export function formatRecentTime (date) {
  return isToday(date) ? i18n.t('servers:today', { time: format(date, 'p') }) : formatDate(date)
}
