import { useEffect, useEffectEvent } from 'react'
import { useStore } from 'react-redux'

import { selectIsLocked } from '#core/app-lock/index.js'
import { usePage } from './use-page.js'
import { useServices } from './use-services.js'

/**
 * Takes over Android's Back, and turns the page's iOS edge swipe off, while `onBack` is set.
 * The handler that was set last goes first. With `canHandle` false it keeps that rank but passes Back on.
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
