import FileText from 'lucide-react-native/icons/file-text'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'

import { sizes } from '#styles/metrics.js'
import { StateView } from '#views/components/state-view.jsx'
import { createUseStyles } from '#views/hooks/use-theme.js'
import { ViewerPane } from '#views/pages/viewer/viewer-pane.jsx'
import { useIsSplitLayout, useListPaneWidth } from './split-layout.js'

/** On a tablet, puts the open file of `opener` beside `children`. A list that `isEmpty` takes the full width. */
export function SplitView ({ opener: { openFileId, closeFile }, isEmpty, children }) {
  const { t } = useTranslation('library')
  const styles = useStyles()
  const listPaneWidth = useListPaneWidth()
  const isSplitLayout = useIsSplitLayout()
  const isSplit = openFileId !== null || (isSplitLayout && !isEmpty)
  return (
    <View style={styles.panes}>
      <View style={isSplit ? [styles.listPane, { width: listPaneWidth }] : styles.fill}>{children}</View>
      {isSplit && (
        <View style={styles.fill}>
          {openFileId
            ? <ViewerPane key={openFileId} itemId={openFileId} needsFullScreen={!isSplitLayout} onClose={closeFile} />
            : <StateView icon={FileText} title={t('noOpenFile.title')} message={t('noOpenFile.message')} />}
        </View>
      )}
    </View>
  )
}

const useStyles = createUseStyles(({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  listPane: { borderRightWidth: sizes.line, borderColor: colors.border },
  fill: { flex: 1 }
}))
