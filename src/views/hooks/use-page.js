import { createContext, useContext } from 'react'

export const PageContext = createContext({ isFocused: true, goBack: null })

/**
 * Pages stay mounted beneath the one on top and in other tabs, so work that needs the screen follows `isFocused`.
 * @returns {{ isFocused: boolean, goBack: (() => void) | null }} `goBack` is null on a tab's first page.
 */
export function usePage () {
  return useContext(PageContext)
}
