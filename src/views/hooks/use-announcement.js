import { useEffect } from 'react'
import { AccessibilityInfo } from 'react-native'
import { useSelector } from 'react-redux'

import { selectIsLocked } from '#core/app-lock/index.js'

/** Has the screen reader speak `text` whenever it changes. Nothing is spoken from beneath the lock. */
export function useAnnouncement (text, { isAboveLock = false } = {}) {
  const isMuted = useSelector(selectIsLocked) && !isAboveLock
  useEffect(() => {
    if (text && !isMuted) AccessibilityInfo.announceForAccessibility(text)
  }, [text, isMuted])
}
