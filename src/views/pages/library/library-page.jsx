import DirectoryX from 'lucide-react-native/icons/folder-x'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'
import { useNavigate, useParams } from 'react-router-native'

import { importRequested, selectChildItems, selectHasDirectory } from '#core/library/index.js'
import { Button } from '#views/components/button.jsx'
import { DirectoryBreadcrumb } from '#views/components/library/directory-breadcrumb.jsx'
import { ListToolbar, SelectionButtons } from '#views/components/list/list-toolbar.jsx'
import { useSelectionHeader } from '#views/components/list/use-selection-header.jsx'
import { StateView } from '#views/components/state-view.jsx'
import { Page } from '#views/layouts/page.jsx'
import { getDirectoryPath, Path } from '#views/paths.js'
import { EditBar } from './edit-bar.jsx'
import { EmptyDirectory } from './empty-directory.jsx'
import { HeaderActions } from './header-actions.jsx'
import { LibraryList } from './library-list.jsx'
import { SortToolbar } from './sort-toolbar.jsx'
import { SplitView } from './split-view.jsx'
import { useItemOpener } from './use-item-opener.js'
import { useItemSelection } from './use-item-selection.js'

function DirectoryToolbar ({ directoryId, items, selection: { isSelecting, selectKeys } }) {
  const navigate = useNavigate()
  if (directoryId === null && items.length === 0) return null
  const Toolbar = items.length > 0 ? SortToolbar : ListToolbar
  return (
    <Toolbar>
      {isSelecting
        ? <SelectionButtons onSelectAll={() => selectKeys(items.map(({ id }) => id))} onDeselectAll={() => selectKeys([])} />
        : <DirectoryBreadcrumb directoryId={directoryId} onSelect={(ancestorId) => navigate(getDirectoryPath(ancestorId))} />}
    </Toolbar>
  )
}

function DirectoryPage ({ directoryId }) {
  const { t } = useTranslation('library')
  const dispatch = useDispatch()
  const items = useSelector((state) => selectChildItems(state, directoryId))
  const opener = useItemOpener()
  const selection = useItemSelection(items)
  const { isSelecting, selectedIds, selectKeys, endSelection } = selection
  const isEmpty = items.length === 0
  const importFiles = () => dispatch(importRequested({ parentId: directoryId }))

  const selectionHeader = useSelectionHeader({ selection, selectedCount: selectedIds.length })
  const browseHeader = {
    title: t('tabs.library'),
    actions: <HeaderActions directoryId={directoryId} isEmpty={isEmpty} onEdit={() => selectKeys([])} />,
    primaryAction: !isEmpty && <Button isCompact variant='filled' label={t('import')} onPress={importFiles} />
  }

  return (
    <SplitView opener={opener} isEmpty={isEmpty}>
      <Page {...(isSelecting ? selectionHeader : browseHeader)}>
        <DirectoryToolbar directoryId={directoryId} items={items} selection={selection} />
        {isEmpty && <EmptyDirectory onImport={importFiles} />}
        {!isEmpty && <LibraryList items={items} selection={selection} opener={opener} />}
        {isSelecting && <EditBar itemIds={selectedIds} onSend={endSelection} />}
      </Page>
    </SplitView>
  )
}

function MissingDirectoryPage () {
  const { t } = useTranslation('library')
  const navigate = useNavigate()
  return (
    <Page title={t('tabs.library')}>
      <StateView icon={DirectoryX} title={t('missingDirectory.title')} message={t('missingDirectory.message')}>
        <Button variant='filled' label={t('missingDirectory.action')} onPress={() => navigate(Path.LIBRARY)} />
      </StateView>
    </Page>
  )
}

export function LibraryPage () {
  const { directoryId = null } = useParams()
  const hasDirectory = useSelector((state) => selectHasDirectory(state, directoryId))
  return hasDirectory ? <DirectoryPage directoryId={directoryId} /> : <MissingDirectoryPage />
}
