import { clamp } from 'es-toolkit'
import { useState } from 'react'
import { View } from 'react-native'
import Svg, { Line } from 'react-native-svg'

import { useTheme } from '#views/hooks/use-theme.js'

const HEIGHT = 10
const SEGMENT_GAP = 2
const TARGET_SEGMENT_PITCH = 7.5

/** A segmented bar for `fraction`, from 0 to 1. Two dashed lines draw it, so an update changes one native view. */
export function ProgressBar ({ fraction, label }) {
  const { colors } = useTheme()
  const [width, setWidth] = useState(0)
  const progress = clamp(fraction, 0, 1)
  const segmentCount = Math.max(1, Math.round(width / TARGET_SEGMENT_PITCH))
  const pitch = (width + SEGMENT_GAP) / segmentCount
  const lineProps = {
    x1: 0,
    y1: HEIGHT / 2,
    y2: HEIGHT / 2,
    strokeWidth: HEIGHT,
    strokeDasharray: [pitch - SEGMENT_GAP, SEGMENT_GAP]
  }
  return (
    <View
      accessible
      role='progressbar'
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(progress * 100)}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      <Svg width='100%' height={HEIGHT}>
        <Line {...lineProps} x2={width} stroke={colors.divider} />
        <Line {...lineProps} x2={Math.floor(progress * segmentCount) * pitch} stroke={colors.accent} />
      </Svg>
    </View>
  )
}
