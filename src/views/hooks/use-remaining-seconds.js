import { useEffect } from 'react'
import { useDispatch, useStore } from 'react-redux'

import { expiryCheckRequested, getExpiryTimeMs } from '#core/expiry/index.js'
import { useClockValue } from './use-clock-value.js'
import { useServices } from './use-services.js'

function getRemainingSeconds ({ item, store, clock }) {
  if (!item?.expiresAt) return null
  return Math.max(0, Math.ceil((Date.parse(item.expiresAt) - getExpiryTimeMs(store.getState(), clock)) / 1000))
}

/** Requests the deletion as soon as `isExpired`, ahead of the periodic expiry check. */
function useExpiryCheck (isExpired) {
  const dispatch = useDispatch()
  useEffect(() => {
    if (isExpired) dispatch(expiryCheckRequested())
  }, [dispatch, isExpired])
}

/** The viewing time that `item` has left, or null when it has no limit. Renders every second. */
export function useRemainingSeconds (item) {
  const store = useStore()
  const { clock } = useServices()
  const remainingSeconds = useClockValue(() => getRemainingSeconds({ item, store, clock }), Boolean(item?.expiresAt))
  useExpiryCheck(remainingSeconds === 0)
  return remainingSeconds
}

export function useIsExpired (item) {
  const store = useStore()
  const { clock } = useServices()
  const isExpired = useClockValue(() => getRemainingSeconds({ item, store, clock }) === 0, Boolean(item?.expiresAt))
  useExpiryCheck(isExpired)
  return isExpired
}
