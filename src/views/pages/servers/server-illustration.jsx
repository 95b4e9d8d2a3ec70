import Svg, { Path } from 'react-native-svg'

import { useTheme } from '#views/hooks/use-theme.js'

/** A rack of two servers, and the outline of a third that is to be added. */
export function ServerIllustration () {
  const { colors } = useTheme()
  return (
    <Svg width={121} height={109}>
      <Path d='M.5 .5h120v32H.5z' fill={colors.overlayBackground} stroke={colors.controlBorder} strokeDasharray={[4, 3]} />
      <Path d='M60.5 8v17M52 16.5h17' stroke={colors.accent} strokeWidth={1.5} />
      <Path d='M.5 38.5h120v32H.5zM.5 76.5h120v32H.5z' fill={colors.navigationBackground} stroke={colors.controlBorder} />
      <Path d='M13 52h5v5h-5zM13 90h5v5h-5z' fill={colors.controlBorder} />
      <Path d='M72 50.5h36M72 58.5h36M72 88.5h36M72 96.5h36' stroke={colors.controlBorder} />
    </Svg>
  )
}
