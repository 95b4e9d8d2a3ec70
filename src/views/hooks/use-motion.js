import { createContext, useCallback, useContext, useEffect, useState } from 'react'
import { AccessibilityInfo, Animated, Easing } from 'react-native'

export const ReducedMotionContext = createContext(false)

export function useSystemReducedMotion () {
  const [isReduced, setIsReduced] = useState(false)
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced)
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced)
    return () => subscription.remove()
  }, [])
  return isReduced
}

export function useIsMotionReduced () {
  return useContext(ReducedMotionContext)
}

/** Returns an Animated value and `animateTo(toValue, onEnd)`, which jumps when motion is reduced. */
export function useAnimatedValue ({ initialValue = 0, durationMs }) {
  const isMotionReduced = useIsMotionReduced()
  const [value] = useState(() => new Animated.Value(initialValue))

  const animateTo = useCallback((toValue, onEnd) => {
    if (isMotionReduced) {
      value.setValue(toValue)
      onEnd?.()
      return
    }
    Animated.timing(value, { toValue, duration: durationMs, easing: Easing.out(Easing.cubic), useNativeDriver: true })
      .start(({ finished }) => finished && onEnd?.())
  }, [value, durationMs, isMotionReduced])

  return [value, animateTo]
}

/** Like `useAnimatedValue`, for a value that runs from 0 to 1 when the component mounts. */
export function useEntranceProgress (durationMs) {
  const [progress, animateTo] = useAnimatedValue({ initialValue: useIsMotionReduced() ? 1 : 0, durationMs })
  useEffect(() => animateTo(1), [animateTo])
  return [progress, animateTo]
}
