import Svg, { Path } from 'react-native-svg'

import { useTheme } from '#views/hooks/use-theme.js'

export function Logo () {
  const { colors } = useTheme()
  return (
    <Svg aria-hidden width={56} height={64} viewBox='0 0 56 64' fill='none'>
      <Path d='M1 13h38v50H1z' stroke={colors.text} strokeWidth={2} />
      <Path d='M14 0h28l14 14v39H14z' fill={colors.accent} />
      <Path d='M25 30h19M36 22l8 8-8 8' stroke={colors.onAccent} strokeWidth={3} />
    </Svg>
  )
}
