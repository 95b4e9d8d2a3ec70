import { StyleSheet, View } from 'react-native'

import { spacing } from '#styles/metrics.js'
import { CountdownBadge } from '#views/components/expiry/countdown-badge.jsx'
import { FileName } from '#views/components/list/file-name.jsx'
import { Row } from '#views/components/list/row.jsx'
import { ItemIcon } from './item-icon.jsx'
import { useItemDetails } from './use-item-details.js'

/** A Row for a file or directory. `note` goes on a line below its size and date. Other props go to the Row. */
export function ItemRow ({ item, note, ...props }) {
  const details = useItemDetails(item)
  return (
    <Row
      leading={<ItemIcon item={item} />}
      title={<FileName name={item.name} />}
      subtitle={note ? `${details}\n${note}` : details}
      value={item.expiresAt && <View style={styles.badge}><CountdownBadge item={item} /></View>}
      {...props}
    />
  )
}

const styles = StyleSheet.create({
  badge: { paddingVertical: spacing.xs }
})
