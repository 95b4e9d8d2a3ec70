import { useMemo } from 'react'
import { View } from 'react-native'
import Svg, { Path, Rect } from 'react-native-svg'
import { encode } from 'uqr'

import { lightTheme } from '#styles/themes.js'

const CODE_SIZE = 120
const QUIET_ZONE_MODULES = 2

/** Dark on light in every theme, because not every camera reads an inverted code. */
export function QrCode ({ text, label }) {
  const { size, path } = useMemo(() => {
    const code = encode(text, { border: QUIET_ZONE_MODULES })
    const squares = code.data.flatMap((modules, row) => (
      modules.map((isDark, column) => isDark ? `M${column} ${row}h1v1h-1z` : '')
    ))
    return { size: code.size, path: squares.join('') }
  }, [text])
  return (
    <View accessible role='img' aria-label={label}>
      <Svg width={CODE_SIZE} height={CODE_SIZE} viewBox={`0 0 ${size} ${size}`}>
        <Rect width={size} height={size} fill={lightTheme.colors.background} />
        <Path d={path} fill={lightTheme.colors.text} />
      </Svg>
    </View>
  )
}
