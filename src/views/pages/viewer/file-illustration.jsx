import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { splitName } from '#core/library/index.js'
import { spacing } from '#styles/metrics.js'
import { Text } from '#views/components/text.jsx'
import { createUseStyles, useTheme } from '#views/hooks/use-theme.js'

/** A page with the extension of `name`. */
export function FileIllustration ({ name }) {
  const styles = useStyles()
  const { colors } = useTheme()
  const { extension } = splitName(name)
  return (
    <View style={styles.illustration}>
      <Svg width={84} height={104}>
        <Path d='M.5 .5h59l24 24v79H.5z' fill={colors.overlayBackground} stroke={colors.controlBorder} />
        <Path d='M59.5 .5v24h24z' fill={colors.navigationBackground} stroke={colors.controlBorder} strokeLinejoin='round' />
        <Path d='M14 26h30M14 40h56M14 52h56M14 64h40' stroke={colors.border} strokeWidth={4} />
      </Svg>
      {extension !== '' && <Text variant='button' color='background' style={styles.extension}>{extension.slice(1)}</Text>}
    </View>
  )
}

const useStyles = createUseStyles(({ colors }) => ({
  illustration: { flexDirection: 'row', alignItems: 'flex-end' },
  extension: {
    marginLeft: -spacing.xxl,
    marginBottom: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingVertical: 3,
    backgroundColor: colors.selection
  }
}))
