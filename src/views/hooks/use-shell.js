// What a page reads from the AppShell around it, and requests of it.
import { createContext, useContext, useLayoutEffect } from 'react'

import { useBackButton } from './use-back-button.js'
import { usePage } from './use-page.js'

export const ShellContext = createContext(null)

/** The bottom safe-area inset, or 0 while the tab bar, an activity panel or the keyboard covers it. */
export function useBottomInset () {
  return useContext(ShellContext).bottomInset
}

/** Hides a phone's tab bar while `isHidden` and the page is focused. */
export function useHiddenTabBar (isHidden) {
  const { hideTabBar } = useContext(ShellContext)
  const { isFocused } = usePage()
  useLayoutEffect(() => {
    if (isHidden && isFocused) return hideTabBar()
  }, [hideTabBar, isHidden, isFocused])
}

/** While `onCloseAttempt` is set, Back and a press on the open tab call it instead of closing the page. */
export function useCloseGuard (onCloseAttempt) {
  const { closeGuardRef } = useContext(ShellContext)
  const { isFocused } = usePage()
  useBackButton(onCloseAttempt)
  useLayoutEffect(() => {
    if (!isFocused) return
    closeGuardRef.current = onCloseAttempt
    return () => { closeGuardRef.current = null }
  }, [closeGuardRef, isFocused, onCloseAttempt])
}
