import { View } from 'react-native'

import { statusPanelTheme } from '#styles/themes.js'
import { LibraryActivity } from '#views/pages/library/library-activity.jsx'
import { ReceiveActivity } from '#views/pages/receive/receive-activity.jsx'
import { SendActivity } from '#views/pages/send/send-activity.jsx'
import { ServerActivity } from '#views/pages/servers/server-activity.jsx'

/** The panels of running work. Their background extends `bottomInset` below them. */
export function ActivityPanels ({ bottomInset, onVisibilityChange }) {
  return (
    <View style={{ paddingBottom: bottomInset, backgroundColor: statusPanelTheme.colors.background }}>
      <View onLayout={(event) => onVisibilityChange(event.nativeEvent.layout.height > 0)}>
        <LibraryActivity />
        <SendActivity />
        <ReceiveActivity />
        <ServerActivity />
      </View>
    </View>
  )
}
