import ChevronRight from 'lucide-react-native/icons/chevron-right'
import Plus from 'lucide-react-native/icons/plus'
import { memo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet } from 'react-native'
import { useSelector } from 'react-redux'

import { isDirectory, selectChildItems, selectExportPlan, selectImportProgress, selectPathItems } from '#core/library/index.js'
import { sizes } from '#styles/metrics.js'
import { Button, IconButton, TextButton } from '#views/components/button.jsx'
import { ListToolbar } from '#views/components/list/list-toolbar.jsx'
import { Sheet } from '#views/components/overlay/sheet.jsx'
import { Divider } from '#views/components/section.jsx'
import { StateView } from '#views/components/state-view.jsx'
import { Text } from '#views/components/text.jsx'
import { formatBytes, joinDetails } from '#views/format.js'
import { DirectoryBreadcrumb } from './directory-breadcrumb.jsx'
import { EmptyDirectoryIllustration } from './empty-directory-illustration.jsx'
import { ItemList } from './item-list.jsx'
import { ItemRow } from './item-row.jsx'
import { usePickedIds } from './use-picked-ids.js'

// The height is the same in every directory, and half a row shows that the list scrolls.
const LIST_HEIGHT = sizes.touchTarget + 6.5 * sizes.row

const PickerRow = memo(function PickerRow ({ item, isPicked, isAncestorPicked, onToggle, onOpen }) {
  const { t } = useTranslation('library')
  const isExpiring = item.expiresAt !== null
  const openButton = (
    <IconButton label={t('openDirectory', { name: item.name })} icon={ChevronRight} onPress={() => onOpen(item.id)} />
  )
  return (
    <ItemRow
      item={item}
      note={isExpiring && t('itemPicker.expiring')}
      isChecked={!isExpiring && (isPicked || isAncestorPicked)}
      disabled={isExpiring || isAncestorPicked}
      accessory={isDirectory(item) && openButton}
      onPress={() => onToggle(item.id)}
    />
  )
})

function PickerFooter ({ itemIds, confirmLabel, onConfirm }) {
  const { t } = useTranslation('library')
  const isImporting = useSelector((state) => selectImportProgress(state) !== null)
  const { files, totalBytes, excludedCount } = useSelector((state) => selectExportPlan(state, itemIds))
  const isEmpty = itemIds.length === 0
  const hasOnlyExpiringFiles = excludedCount > 0 && files.length === 0
  const summary = joinDetails(
    t('fileCount', { count: files.length }),
    formatBytes(totalBytes),
    excludedCount > 0 && t('itemPicker.excluded', { count: excludedCount })
  )
  return (
    <>
      <Text variant='secondary' color='secondaryText' style={styles.summary}>{isEmpty ? t('itemPicker.hint') : summary}</Text>
      <Button
        variant='filled'
        label={confirmLabel}
        isBusy={isImporting}
        disabled={isEmpty || hasOnlyExpiringFiles}
        onPress={() => onConfirm(itemIds)}
      />
    </>
  )
}

/** Browses the Library for files and directories that may leave the app. `onConfirm(itemIds)` must unmount the sheet. */
export function ItemPickerSheet ({ title, confirmLabel, onConfirm, onClose }) {
  const { t } = useTranslation('library')
  const [directoryId, setDirectoryId] = useState(null)
  const items = useSelector((state) => selectChildItems(state, directoryId))
  const { pickedIds, toggleId, importFiles } = usePickedIds(directoryId)
  const isAncestorPicked = useSelector((state) => selectPathItems(state, directoryId).some(({ id }) => pickedIds.includes(id)))
  const isEmpty = items.length === 0
  const hasFooter = !isEmpty || pickedIds.length > 0

  const renderRow = (item) => (
    <PickerRow
      item={item}
      isPicked={pickedIds.includes(item.id)}
      isAncestorPicked={isAncestorPicked}
      onToggle={toggleId}
      onOpen={setDirectoryId}
    />
  )

  return (
    <Sheet
      title={title}
      listHeight={LIST_HEIGHT}
      footer={hasFooter && <PickerFooter itemIds={pickedIds} confirmLabel={confirmLabel} onConfirm={onConfirm} />}
      onClose={onClose}
    >
      <ListToolbar trailing={!isEmpty && <TextButton label={t('import')} icon={Plus} onPress={importFiles} />}>
        <DirectoryBreadcrumb directoryId={directoryId} onSelect={setDirectoryId} />
      </ListToolbar>
      {!isEmpty && <ItemList key={directoryId} items={items} renderRow={renderRow} />}
      {isEmpty && (
        <StateView illustration={<EmptyDirectoryIllustration />} title={t('empty.title')} message={t('empty.importOnlyMessage')}>
          <Button variant={hasFooter ? 'outlined' : 'filled'} label={t('import')} onPress={importFiles} />
        </StateView>
      )}
      {hasFooter && <Divider />}
    </Sheet>
  )
}

const styles = StyleSheet.create({
  summary: { textAlign: 'center' }
})
