import { createContext, useContext } from 'react'

export const UnderLockContext = createContext(false)

/** True for a component that the lock screen currently covers. */
export function useIsUnderLock () {
  return useContext(UnderLockContext)
}
