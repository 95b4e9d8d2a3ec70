import { useEffect } from 'react'
import { Animated, View } from 'react-native'

import { durations, sizes } from '#styles/metrics.js'
import { Row } from '#views/components/list/row.jsx'
import { useAnimatedValue } from '#views/hooks/use-motion.js'
import { createUseStyles } from '#views/hooks/use-theme.js'

const MAX_THUMB_OFFSET = 20

export function SwitchRow ({ label, isOn, onChange }) {
  const styles = useStyles()
  const thumbOffset = isOn ? MAX_THUMB_OFFSET : 0
  const [translateX, animateTo] = useAnimatedValue({ initialValue: thumbOffset, durationMs: durations.opacityMs })
  useEffect(() => animateTo(thumbOffset), [animateTo, thumbOffset])

  return (
    <Row
      role='switch'
      aria-checked={isOn}
      title={label}
      onPress={() => onChange(!isOn)}
      trailing={
        <View style={[styles.track, isOn && styles.onTrack]}>
          <Animated.View style={[styles.thumb, isOn && styles.onThumb, { transform: [{ translateX }] }]} />
        </View>
      }
    />
  )
}

const useStyles = createUseStyles(({ colors }) => ({
  track: { width: 46, padding: 3, borderWidth: sizes.line, borderColor: colors.controlBorder },
  onTrack: { backgroundColor: colors.selection, borderColor: colors.selection },
  thumb: { width: 18, height: 18, backgroundColor: colors.controlBorder },
  onThumb: { backgroundColor: colors.background }
}))
