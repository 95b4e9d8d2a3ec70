import { useCallback, useState } from 'react'

/** Returns `[total, addAmount]`. An effect calls `addAmount(amount)` and returns its result, which subtracts `amount`. */
export function useAccumulator () {
  const [total, setTotal] = useState(0)
  const addAmount = useCallback((amount = 1) => {
    setTotal((currentTotal) => currentTotal + amount)
    return () => setTotal((currentTotal) => currentTotal - amount)
  }, [])
  return [total, addAmount]
}
