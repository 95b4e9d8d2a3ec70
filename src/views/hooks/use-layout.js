import { useWindowDimensions } from 'react-native'

import { sizes } from '#styles/metrics.js'

const NARROW_WIDTH = 360

/** `isNarrow` is true on a small phone, and on any phone with large text. */
export function useLayout () {
  const { width, fontScale } = useWindowDimensions()
  return { isTablet: width >= sizes.tabletBreakpoint, isNarrow: width / fontScale < NARROW_WIDTH }
}
