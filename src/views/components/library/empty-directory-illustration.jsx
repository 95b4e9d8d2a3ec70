import Svg, { Path } from 'react-native-svg'

import { useTheme } from '#views/hooks/use-theme.js'

/** An open directory with the outline of a page that drops into it. */
export function EmptyDirectoryIllustration () {
  const { colors } = useTheme()
  const directoryProps = { fill: colors.navigationBackground, stroke: colors.controlBorder }
  return (
    <Svg width={133} height={105}>
      <Path d='M.5 104.5v-73h34l8 10h70v63z' {...directoryProps} />
      <Path
        d='M46.5 70.5v-70h35l13 13v57'
        fill={colors.overlayBackground}
        stroke={colors.controlBorder}
        strokeDasharray={[4, 3]}
      />
      <Path d='M70.5 19v26m-9-9 9 9 9-9' fill='none' stroke={colors.accent} strokeWidth={1.5} />
      <Path d='M.5 104.5l18-46h113l-19 46z' {...directoryProps} />
    </Svg>
  )
}
