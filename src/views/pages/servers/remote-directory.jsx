import ListChecks from 'lucide-react-native/icons/list-checks'
import RefreshCw from 'lucide-react-native/icons/refresh-cw'
import { useCallback } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { listingRequested } from '#core/remote-browser/index.js'
import { Button, IconButton } from '#views/components/button.jsx'
import { SkeletonRows } from '#views/components/list/skeleton-rows.jsx'
import { useSelectionHeader } from '#views/components/list/use-selection-header.jsx'
import { useLayout } from '#views/hooks/use-layout.js'
import { useSelection } from '#views/hooks/use-selection.js'
import { Page } from '#views/layouts/page.jsx'
import { getBrowserPath } from '#views/paths.js'
import { EmptyListing, FailedListing } from './listing-states.jsx'
import { RemoteList } from './remote-list.jsx'
import { RemoteToolbar } from './remote-toolbar.jsx'
import { useDownloadAction, useUploadAction } from './use-transfer-actions.jsx'

function UploadButton ({ uploadAction: { isVisible, isEnabled, openPicker }, isCompact }) {
  const { t } = useTranslation('servers')
  if (!isVisible) return null
  return <Button isCompact={isCompact} variant='filled' label={t('upload.action')} disabled={!isEnabled} onPress={openPicker} />
}

/** The header and footer of the Page, while browsing and while selecting. */
function usePageProps ({ entries, selection, downloadAction, uploadAction, onRefresh }) {
  const { t } = useTranslation('servers')
  const { isNarrow } = useLayout()
  const { isSelecting, selectedKeys, selectKeys } = selection
  const hasEntries = entries?.length > 0
  const selectedEntries = isSelecting && entries ? entries.filter(({ name }) => selectedKeys.has(name)) : []
  const selectionHeader = useSelectionHeader({ selection, selectedCount: selectedEntries.length })

  if (isSelecting) {
    const downloadSelection = () => downloadAction.openPicker(selectedEntries)
    const isDisabled = !downloadAction.isEnabled || selectedEntries.length === 0
    return {
      ...selectionHeader,
      hidesTabBar: true,
      footer: <Button variant='filled' label={t('download.action')} disabled={isDisabled} onPress={downloadSelection} />
    }
  }
  const canSelect = hasEntries && downloadAction.isVisible
  const hasWidthForRefresh = !isNarrow || !hasEntries
  return {
    title: t('tabs.servers'),
    primaryAction: hasEntries && <UploadButton isCompact uploadAction={uploadAction} />,
    actions: (
      <>
        {entries && hasWidthForRefresh && <IconButton label={t('browser.refresh')} icon={RefreshCw} onPress={onRefresh} />}
        {canSelect && <IconButton label={t('browser.select')} icon={ListChecks} onPress={() => selectKeys([])} />}
      </>
    )
  }
}

export function RemoteDirectory ({ server, listing }) {
  const dispatch = useDispatch()
  const navigate = useNavigate()
  const { remotePath, entries, failure } = listing
  const selection = useSelection()
  const { selectedKeys, toggleKey, endSelection } = selection
  const downloadAction = useDownloadAction({ remotePath, onStart: endSelection })
  const uploadAction = useUploadAction({ remotePath })
  const { openPicker: openDownloadPicker } = downloadAction

  const refreshListing = useCallback(() => dispatch(listingRequested({ remotePath, isRefreshing: true })), [dispatch, remotePath])
  const openDirectory = useCallback((name) => {
    dispatch(listingRequested({ remotePath: [...remotePath, name] }))
    navigate(getBrowserPath(remotePath.length + 1))
  }, [dispatch, navigate, remotePath])

  const pageProps = usePageProps({ entries, selection, downloadAction, uploadAction, onRefresh: refreshListing })
  return (
    <Page {...pageProps}>
      <RemoteToolbar server={server} listing={listing} selection={selection} />
      {failure && <FailedListing server={server} listing={listing} onRetry={refreshListing} />}
      {!failure && !entries && <SkeletonRows />}
      {entries?.length === 0 && <EmptyListing><UploadButton uploadAction={uploadAction} /></EmptyListing>}
      {entries?.length > 0 && (
        <RemoteList
          listing={listing}
          selectedNames={selectedKeys}
          showsDownload={downloadAction.isVisible}
          canDownload={downloadAction.isEnabled}
          onRefresh={refreshListing}
          onOpen={openDirectory}
          onToggle={toggleKey}
          onDownload={openDownloadPicker}
        />
      )}
      {downloadAction.picker}
      {uploadAction.picker}
    </Page>
  )
}
