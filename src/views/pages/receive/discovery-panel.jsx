import { useEffect, useState } from 'react'
import { Animated, Easing, StyleSheet, useWindowDimensions, View } from 'react-native'
import Svg, { Circle, Path, Rect } from 'react-native-svg'
import { useSelector } from 'react-redux'

import { selectSettings } from '#core/settings/index.js'
import { panelColumn } from '#styles/columns.js'
import { sizes, spacing } from '#styles/metrics.js'
import { statusPanelTheme } from '#styles/themes.js'
import { PanelLabel, StatusPanel } from '#views/components/status/status-panel.jsx'
import { Text } from '#views/components/text.jsx'
import { useIsMotionReduced } from '#views/hooks/use-motion.js'
import { usePage } from '#views/hooks/use-page.js'

const { accent } = statusPanelTheme.colors
const WIDTH = 344
const HEIGHT = 132
const MIN_WINDOW_HEIGHT = 500
const PULSE_DURATION_MS = 2400
const PULSE_PAUSE_MS = 300
const MARKER_SIZE = 8

const RINGS = [
  { radius: 30, opacity: 0.9 },
  { radius: 62, opacity: 0.75 },
  { radius: 96, opacity: 0.6 },
  { radius: 132, opacity: 0.4 },
  { radius: 170, opacity: 0.22 }
]

// Points on the rings, one for each nearby session. They are decoration: no transport reports a direction.
const MARKER_POSITIONS = [[92, -27], [-130, 22], [-52, -34], [126, 39], [-86, 43], [54, 31]]

function PulseRing () {
  const [progress] = useState(() => new Animated.Value(0))
  useEffect(() => {
    const options = { toValue: 1, duration: PULSE_DURATION_MS, easing: Easing.out(Easing.quad), useNativeDriver: true }
    const animation = Animated.loop(Animated.sequence([Animated.timing(progress, options), Animated.delay(PULSE_PAUSE_MS)]))
    animation.start()
    return () => animation.stop()
  }, [progress])
  const interpolateProgress = (outputRange) => progress.interpolate({ inputRange: [0, 1], outputRange })
  const scale = interpolateProgress([2 * RINGS[0].radius / WIDTH, 1])
  return <Animated.View style={[styles.pulse, { opacity: interpolateProgress([1, 0]), transform: [{ scale }] }]} />
}

function Rings ({ sessionCount }) {
  const { isFocused } = usePage()
  const isMotionReduced = useIsMotionReduced()
  return (
    <View aria-hidden style={styles.rings}>
      {isFocused && !isMotionReduced && <PulseRing />}
      <Svg width={WIDTH} height={HEIGHT} viewBox={`${-WIDTH / 2} ${-HEIGHT / 2} ${WIDTH} ${HEIGHT}`} fill='none'>
        {RINGS.map(({ radius, opacity }) => <Circle key={radius} r={radius} stroke={accent} strokeOpacity={opacity} />)}
        <Path d='M-9 -15h18v30h-18zM-3 10h6' stroke={accent} strokeWidth={1.25} />
        {MARKER_POSITIONS.slice(0, sessionCount).map(([left, top]) => (
          <Rect
            key={left}
            x={left - MARKER_SIZE / 2}
            y={top - MARKER_SIZE / 2}
            width={MARKER_SIZE}
            height={MARKER_SIZE}
            fill={accent}
          />
        ))}
      </Svg>
    </View>
  )
}

/** On a phone in landscape or with large text, the rings are omitted so that the list fits. */
export function DiscoveryPanel ({ label, sessionCount }) {
  const { deviceName } = useSelector(selectSettings)
  const { height, fontScale } = useWindowDimensions()
  const hasRings = height / fontScale >= MIN_WINDOW_HEIGHT
  return (
    <StatusPanel>
      {hasRings && <Rings sessionCount={sessionCount} />}
      <View style={styles.caption}>
        <PanelLabel text={label} isLive />
        <Text variant='secondary' numberOfLines={1}>{deviceName}</Text>
      </View>
    </StatusPanel>
  )
}

const styles = StyleSheet.create({
  rings: {
    height: HEIGHT,
    marginTop: -spacing.lg,
    marginHorizontal: -spacing.lg,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden'
  },
  pulse: {
    position: 'absolute',
    width: WIDTH,
    height: WIDTH,
    borderRadius: WIDTH / 2,
    borderWidth: 3 * sizes.line,
    borderColor: accent
  },
  caption: {
    ...panelColumn,
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.lg
  }
})
