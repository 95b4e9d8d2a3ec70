import { ScrollView, View } from 'react-native'

import { sizes, spacing } from '#styles/metrics.js'
import { useLayout } from '#views/hooks/use-layout.js'
import { createUseStyles } from '#views/hooks/use-theme.js'
import { ButtonRow } from './button.jsx'
import { Icon } from './icon.jsx'
import { Text } from './text.jsx'

/**
 * A screen's empty, error, offline or denied state: what happened, and as `children` the buttons for the next step.
 * It shows `illustration`, or else `icon` in a dashed frame. A short window leaves them out.
 */
export function StateView ({ icon, illustration, title, message, children }) {
  const styles = useStyles()
  const { isShort } = useLayout()
  const figure = illustration ?? <View style={styles.iconFrame}><Icon icon={icon} size={40} /></View>
  return (
    <ScrollView contentContainerStyle={styles.container} keyboardShouldPersistTaps='handled'>
      <View style={styles.content}>
        {!isShort && <View aria-hidden style={styles.figure}>{figure}</View>}
        <Text role='heading' variant='title'>{title}</Text>
        <Text color='secondaryText'>{message}</Text>
        <View style={styles.actions}><ButtonRow>{children}</ButtonRow></View>
      </View>
    </ScrollView>
  )
}

const useStyles = createUseStyles(({ colors }) => ({
  container: { flexGrow: 1, justifyContent: 'center', alignItems: 'center', padding: spacing.xxl },
  content: { width: '100%', maxWidth: sizes.maxDialogWidth, gap: spacing.md },
  figure: { alignItems: 'flex-start', marginBottom: spacing.sm },
  iconFrame: {
    padding: spacing.xl,
    borderWidth: sizes.line,
    borderStyle: 'dashed',
    borderColor: colors.controlBorder,
    backgroundColor: colors.navigationBackground
  },
  actions: { marginTop: spacing.sm }
}))
