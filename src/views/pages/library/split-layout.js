import { useWindowDimensions } from 'react-native'

import { useLayout } from '#views/hooks/use-layout.js'

export const LIST_PANE_WIDTH = 384

// A phone in landscape is as wide as a small tablet, but a page beside its list would be too small to read.
const MIN_SPLIT_HEIGHT = 500

/** Whether the viewer goes beside the list. */
export function useIsSplitLayout () {
  const { height } = useWindowDimensions()
  return useLayout().isTablet && height >= MIN_SPLIT_HEIGHT
}
