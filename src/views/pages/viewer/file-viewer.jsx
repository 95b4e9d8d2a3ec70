import Info from 'lucide-react-native/icons/info'
import Pencil from 'lucide-react-native/icons/pencil'
import Share from 'lucide-react-native/icons/share'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'

import { getPreviewErrorCode } from '#core/viewer/index.js'
import { IconButton } from '#views/components/button.jsx'
import { ExpiryPanel } from '#views/components/expiry/expiry-panel.jsx'
import { RenameDialog } from '#views/components/library/rename-dialog.jsx'
import { useItemActions } from '#views/components/library/use-item-actions.js'
import { FileName } from '#views/components/list/file-name.jsx'
import { MenuSheet } from '#views/components/overlay/menu-sheet.jsx'
import { useBottomInset } from '#views/hooks/use-shell.js'
import { ActionBar } from '#views/layouts/bottom-bar.jsx'
import { Page } from '#views/layouts/page.jsx'
import { FileDetailsSheet } from './file-details-sheet.jsx'
import { FilePreview } from './file-preview.jsx'
import { PreviewFailure } from './preview-failure.jsx'
import { useOpenFile } from './use-open-file.js'

const OverlayName = Object.freeze({ RENAME: 'rename', DETAILS: 'details', EXPORT_MENU: 'exportMenu' })

// In a shorter window, such as a phone in landscape, the actions move into a menu and the document gets their height.
const MIN_HEIGHT_FOR_ACTION_BAR = 480

function useExportActions (itemId) {
  const { t } = useTranslation('viewer')
  const itemIds = useMemo(() => [itemId], [itemId])
  const { send, email, openIn, share } = useItemActions(itemIds, {})
  return [send, email, openIn && { ...openIn, label: t('openIn') }, share].filter(Boolean)
}

/** The viewer of ViewerPage and ViewerPane. `previewProps` go to FilePreview. */
export function FileViewer ({ itemId, leading, extraAction, onClose, ...previewProps }) {
  const { t } = useTranslation('viewer')
  const bottomInset = useBottomInset()
  const { height } = useWindowDimensions()
  const item = useOpenFile({ itemId, onClose })
  const exportActions = useExportActions(itemId)
  const [overlayName, setOverlayName] = useState(null)
  if (!item) return null

  const closeOverlay = () => setOverlayName(null)
  const errorCode = getPreviewErrorCode(item)
  const hasActionBar = exportActions.length > 0 && height >= MIN_HEIGHT_FOR_ACTION_BAR
  const hasExportMenu = exportActions.length > 0 && !hasActionBar
  const previewInset = hasActionBar ? 0 : bottomInset
  const title = <FileName role='heading' variant='bodyBold' name={item.name} isSingleLine />
  const headerActions = (
    <>
      {hasExportMenu && (
        <IconButton label={t('exportMenu')} icon={Share} onPress={() => setOverlayName(OverlayName.EXPORT_MENU)} />
      )}
      <IconButton label={t('rename')} icon={Pencil} onPress={() => setOverlayName(OverlayName.RENAME)} />
      <IconButton label={t('details.title')} icon={Info} onPress={() => setOverlayName(OverlayName.DETAILS)} />
      {extraAction}
    </>
  )

  return (
    <Page hidesTabBar title={title} leading={leading} actions={headerActions}>
      <ExpiryPanel item={item} />
      {errorCode
        ? <PreviewFailure item={item} errorCode={errorCode} onClose={onClose} />
        : <FilePreview key={item.mimeType} item={item} bottomInset={previewInset} onClose={onClose} {...previewProps} />}
      {hasActionBar && <ActionBar actions={exportActions} />}
      {overlayName === OverlayName.RENAME && <RenameDialog item={item} onClose={closeOverlay} />}
      {overlayName === OverlayName.DETAILS && <FileDetailsSheet item={item} onClose={closeOverlay} />}
      {overlayName === OverlayName.EXPORT_MENU && (
        <MenuSheet title={t('exportMenu')} actions={exportActions} onClose={closeOverlay} />
      )}
    </Page>
  )
}
