import { useEffect, useEffectEvent, useReducer } from 'react'

const POLL_INTERVAL_MS = 250

/** Returns `readValue()`, which depends on the time, and renders again only when it changes. */
export function useClockValue (readValue, isRunning) {
  const [, requestRender] = useReducer((renderCount) => renderCount + 1, 0)
  const value = readValue()
  const checkValue = useEffectEvent(() => {
    if (readValue() !== value) requestRender()
  })

  useEffect(() => {
    if (!isRunning) return
    const timer = setInterval(() => checkValue(), POLL_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [isRunning])

  return value
}
