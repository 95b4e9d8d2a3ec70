import { memoize } from 'es-toolkit'
import { createContext, useContext } from 'react'
import { StyleSheet } from 'react-native'

import { lightTheme } from '#styles/themes.js'

export const ThemeContext = createContext(lightTheme)

export function useTheme () {
  return useContext(ThemeContext)
}

/** Returns a hook for the style sheet that `getStyles(theme)` describes. Each theme's sheet is built once. */
export function createUseStyles (getStyles) {
  const getStyleSheet = memoize((theme) => StyleSheet.create(getStyles(theme)))
  return function useStyles () {
    return getStyleSheet(useTheme())
  }
}
