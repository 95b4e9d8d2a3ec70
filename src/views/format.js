import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants'
import { format } from 'date-fns/format'
import { isSameYear } from 'date-fns/isSameYear'
import { isToday } from 'date-fns/isToday'
import prettyBytes from 'pretty-bytes'

import { i18n } from '#locales/index.js'

// Whole kilobytes and tenths of a megabyte. The digit options of pretty-bytes would format through Intl.
const ROUNDING_STEPS = [{ minBytes: 1e6, stepBytes: 1e5 }, { minBytes: 1e3, stepBytes: 1e3 }, { minBytes: 0, stepBytes: 1 }]

/** "412 KB" or "1.5 MB". */
export function formatBytes (sizeBytes) {
  const { stepBytes } = ROUNDING_STEPS.find(({ minBytes }) => sizeBytes >= minBytes)
  return prettyBytes(Math.round(sizeBytes / stepBytes) * stepBytes, { nonBreakingSpace: true }).toUpperCase()
}

/** "Jan 8" in the current year, and "Dec 18, 2026" in any other. */
export function formatDate (date) {
  return format(date, isSameYear(date, Date.now()) ? 'MMM\u00a0d' : 'MMM\u00a0d, yyyy')
}

/** "Jan 8, 2027, 9:12 AM". */
export function formatDateTime (date) {
  return format(date, 'PPp')
}

/** "today 9:12 AM", or the date on any other day. */
export function formatRecentTime (date) {
  return isToday(date) ? i18n.t('servers:today', { time: format(date, 'p') }) : formatDate(date)
}

/** The two largest units, such as "30 min", "24 h", "1 h 30 min" or "2 d 4 h". */
export function formatDuration (durationSeconds) {
  const totalSeconds = Math.max(1, Math.round(durationSeconds))
  const days = totalSeconds > secondsInDay ? Math.floor(totalSeconds / secondsInDay) : 0
  const countByUnit = {
    days,
    hours: Math.floor((totalSeconds - days * secondsInDay) / secondsInHour),
    minutes: Math.floor(totalSeconds % secondsInHour / secondsInMinute),
    seconds: totalSeconds % secondsInMinute
  }
  const units = Object.entries(countByUnit)
  const firstIndex = units.findIndex(([, count]) => count > 0)
  return units
    .slice(firstIndex, firstIndex + 2)
    .filter(([, count]) => count > 0)
    .map(([unit, count]) => i18n.t(`duration.${unit}`, { count }))
    .join(' ')
}

/** "09:41" in the last hour, and a duration before that. */
export function formatCountdown (remainingSeconds) {
  if (remainingSeconds >= secondsInHour) return formatDuration(remainingSeconds)
  return [Math.floor(remainingSeconds / secondsInMinute), remainingSeconds % secondsInMinute]
    .map((count) => String(count).padStart(2, '0'))
    .join(':')
}

/** "Minutes / 2026". */
export function formatDirectoryPath (directoryNames) {
  return directoryNames.join(' / ')
}

/** Joins the details that are present, as in "412 KB · Jan 8". */
export function joinDetails (...details) {
  return details.filter(Boolean).join(' · ')
}

/** Joins the sentences that are present. */
export function joinSentences (...sentences) {
  return sentences.filter(Boolean).join(' ')
}

/** Rounds down, so that "100%" means complete. */
export function formatPercent (fraction) {
  return i18n.t('percent', { percent: Math.floor(fraction * 100) })
}
