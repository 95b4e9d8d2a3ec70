import { useCallback, useState } from 'react'

/** A sum that effects contribute to. `addAmount` returns the cleanup that subtracts `amount` again. */
export function useTotal () {
  const [total, setTotal] = useState(0)
  const addAmount = useCallback((amount = 1) => {
    setTotal((currentTotal) => currentTotal + amount)
    return () => setTotal((currentTotal) => currentTotal - amount)
  }, [])
  return [total, addAmount]
}
