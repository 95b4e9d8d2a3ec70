import { useWindowDimensions } from 'react-native'

import { sizes } from '#styles/metrics.js'

const NARROW_WIDTH = 360
const SHORT_HEIGHT = 380

/**
 * `isNarrow` is true on a small phone, and on any phone with large text.
 * `isShort` is true when few lines of text fit, as on a small phone with large text.
 */
export function useLayout () {
  const { width, height, fontScale } = useWindowDimensions()
  return {
    isTablet: width >= sizes.tabletBreakpoint,
    isNarrow: width / fontScale < NARROW_WIDTH,
    isShort: height / fontScale < SHORT_HEIGHT
  }
}
