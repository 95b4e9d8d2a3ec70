import { secondsInMinute, secondsInWeek } from 'date-fns/constants'

/** Progress reaches the store at most once in this interval. */
export const PROGRESS_INTERVAL_MS = 100

export const MIN_VIEW_LIMIT_SECONDS = secondsInMinute
export const MAX_VIEW_LIMIT_SECONDS = secondsInWeek
