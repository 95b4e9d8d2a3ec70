import { StyleSheet, View } from 'react-native'
import Svg, { Path } from 'react-native-svg'

import { sizes } from '#styles/metrics.js'
import { Text } from '#views/components/text.jsx'
import { useTheme } from '#views/hooks/use-theme.js'

const ICON_HEIGHT = 42

const EXTENSIONS_BY_COLOR = {
  error: ['pdf'],
  success: ['xls', 'xlsx', 'csv', 'ods'],
  info: ['doc', 'docx', 'odt', 'rtf'],
  warning: ['ppt', 'pptx', 'odp', 'key']
}

/** A page outline with the extension of `name`, when that fits. */
export function FileIcon ({ name }) {
  const { colors } = useTheme()
  const extension = name.match(/.\.([a-z0-9]{1,4})$/i)?.[1].toLowerCase()
  const color = Object.keys(EXTENSIONS_BY_COLOR).find((token) => EXTENSIONS_BY_COLOR[token].includes(extension))
  return (
    <View aria-hidden>
      <Svg width={sizes.tile} height={ICON_HEIGHT}>
        <Path d='M3.5 .5h23l10 10v31h-33z' fill={colors.overlayBackground} stroke={colors.controlBorder} />
        <Path d='M26.5 .5v10h10' fill='none' stroke={colors.controlBorder} />
      </Svg>
      <Text variant='extension' color={color ?? 'secondaryText'} style={styles.extension}>{extension}</Text>
    </View>
  )
}

export function DirectoryIcon () {
  const { colors } = useTheme()
  return (
    <View aria-hidden>
      <Svg width={sizes.tile} height={ICON_HEIGHT}>
        <Path d='M.5 6.5h14l4 5h21v26H.5z' fill={colors.navigationBackground} stroke={colors.controlBorder} />
        <Path d='M.5 16.5h39' stroke={colors.controlBorder} />
      </Svg>
    </View>
  )
}

const styles = StyleSheet.create({
  extension: { position: 'absolute', left: 0, right: 0, bottom: 6, textAlign: 'center' }
})
