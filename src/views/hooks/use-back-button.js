import { useEffect, useEffectEvent } from 'react'
import { useStore } from 'react-redux'

import { selectIsLocked } from '#core/app-lock/index.js'
import { usePage } from './use-page.js'
import { useServices } from './use-services.js'

/**
 * Handles Android's Back, and disables the page's iOS edge swipe, while `onBack` is set.
 * The latest subscription runs first. With `canHandle` false it stays subscribed, and the next handler runs.
 */
export function useBackButton (onBack, { canHandle = true } = {}) {
  const { backButton } = useServices()
  const { isFocused, setIsSwipeEnabled } = usePage()
  const store = useStore()
  const isEnabled = isFocused && Boolean(onBack)

  const handleBack = useEffectEvent(() => {
    if (!canHandle || selectIsLocked(store.getState())) return false
    onBack()
    return true
  })

  useEffect(() => {
    if (!isEnabled) return
    const unsubscribe = backButton.subscribe(() => handleBack())
    setIsSwipeEnabled?.(false)
    return () => {
      unsubscribe()
      setIsSwipeEnabled?.(true)
    }
  }, [backButton, isEnabled, setIsSwipeEnabled])
}
