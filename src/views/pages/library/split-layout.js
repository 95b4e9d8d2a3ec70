import { useWindowDimensions } from 'react-native'

import { useLayout } from '#views/hooks/use-layout.js'

const MAX_LIST_PANE_WIDTH = 384
const MAX_LIST_PANE_FRACTION = 0.42

// A phone in landscape is as wide as a small tablet, but a page beside its list would be too small to read.
const MIN_SPLIT_HEIGHT = 500

/** Whether the viewer goes beside the list. */
export function useIsSplitLayout () {
  const { height } = useWindowDimensions()
  return useLayout().isTablet && height >= MIN_SPLIT_HEIGHT
}

/** The list is narrower on a tablet in portrait, so that the viewer is always the wider pane. */
export function useListPaneWidth () {
  return Math.min(MAX_LIST_PANE_WIDTH, Math.round(useWindowDimensions().width * MAX_LIST_PANE_FRACTION))
}
