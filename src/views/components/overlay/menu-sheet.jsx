import { StyleSheet } from 'react-native'

import { sizes } from '#styles/metrics.js'
import { Icon } from '#views/components/icon.jsx'
import { Row } from '#views/components/list/row.jsx'
import { Text } from '#views/components/text.jsx'
import { Sheet } from './sheet.jsx'

/**
 * A Sheet of `actions`, each `{ label, icon, onPress, isDestructive? }`, that closes when one is chosen.
 * Falsy entries are left out. `children` go above the actions.
 */
export function MenuSheet ({ actions, onClose, children, ...props }) {
  return (
    <Sheet onClose={onClose} {...props}>
      {children}
      {actions.filter(Boolean).map(({ label, icon, onPress, isDestructive }) => (
        <Row
          key={label}
          leading={<Icon icon={icon} color={isDestructive ? 'error' : 'secondaryText'} />}
          title={<Text color={isDestructive ? 'error' : 'text'}>{label}</Text>}
          style={styles.action}
          onPress={() => {
            onClose()
            onPress()
          }}
        />
      ))}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  action: { minHeight: sizes.header }
})
