import { secondsInDay, secondsInHour, secondsInMinute } from 'date-fns/constants'

import { selectEffectivePolicy } from '#core/policy/selectors.js'
import { MAX_VIEW_LIMIT_SECONDS } from '#shared/limits.js'

export const VIEW_LIMIT_PRESETS_SECONDS = [10 * secondsInMinute, 30 * secondsInMinute, secondsInHour, secondsInDay]

export function selectMaxViewLimitSeconds (state) {
  return Math.min(selectEffectivePolicy(state).maxViewLimitSeconds ?? Infinity, MAX_VIEW_LIMIT_SECONDS)
}

/** The policy caps a limit that is set. It does not add one where there is none. */
export function selectCappedViewLimit (state, viewLimitSeconds) {
  return viewLimitSeconds === null ? null : Math.min(viewLimitSeconds, selectMaxViewLimitSeconds(state))
}
