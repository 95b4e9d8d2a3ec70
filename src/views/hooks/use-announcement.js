import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'

import { useIsUnderLock } from './use-is-under-lock.js'

/** Has the screen reader speak `text` whenever it changes. Nothing is spoken from under the lock. */
export function useAnnouncement (text) {
  const isUnderLock = useIsUnderLock()
  useEffect(() => {
    if (text && !isUnderLock) AccessibilityInfo.announceForAccessibility(text)
  }, [text, isUnderLock])
}
