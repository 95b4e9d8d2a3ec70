import { useMemo } from 'react'
import { PanResponder, Platform, useWindowDimensions } from 'react-native'

import { durations } from '#styles/metrics.js'
import { useAnimatedValue } from '#views/hooks/use-motion.js'

const EDGE_WIDTH = 28
const MIN_SWIPE_DISTANCE = 8
const MIN_COMMIT_FRACTION = 1 / 3
const MIN_COMMIT_VELOCITY = 0.5

function isEdgeSwipe ({ moveX, dx, dy }) {
  const startX = moveX - dx
  return startX < EDGE_WIDTH && dx > Math.max(MIN_SWIPE_DISTANCE, Math.abs(dy))
}

/** The iOS gesture that drags a page away from the left edge. Android's own gesture arrives as Back. */
export function useEdgeSwipe ({ onBack, onSwipingChange }) {
  const { width } = useWindowDimensions()
  const [swipeOffset, animateTo] = useAnimatedValue({ durationMs: durations.opacityMs })

  const { panHandlers } = useMemo(() => {
    const cancelSwipe = () => animateTo(0, () => onSwipingChange(false))
    const commitSwipe = () => animateTo(width, () => {
      onSwipingChange(false)
      onBack()
    })
    return PanResponder.create({
      onMoveShouldSetPanResponderCapture: (event, gesture) => Platform.OS === 'ios' && Boolean(onBack) && isEdgeSwipe(gesture),
      onPanResponderGrant: () => onSwipingChange(true),
      onPanResponderMove: (event, { dx }) => swipeOffset.setValue(Math.max(0, dx)),
      onPanResponderRelease (event, { dx, vx }) {
        if (dx > width * MIN_COMMIT_FRACTION || vx > MIN_COMMIT_VELOCITY) commitSwipe()
        else cancelSwipe()
      },
      onPanResponderTerminate: cancelSwipe
    })
  }, [animateTo, onBack, onSwipingChange, swipeOffset, width])

  return { panHandlers, swipeOffset }
}
