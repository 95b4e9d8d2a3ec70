import { FlashList } from '@shopify/flash-list'
import DirectoryPlus from 'lucide-react-native/icons/folder-plus'
import { useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectDirectoryOutline } from '#core/library/index.js'
import { sizes, spacing } from '#styles/metrics.js'
import { Button, IconButton } from '#views/components/button.jsx'
import { DirectoryIcon } from '#views/components/list/file-icons.jsx'
import { FileName } from '#views/components/list/file-name.jsx'
import { Row } from '#views/components/list/row.jsx'
import { Sheet } from '#views/components/overlay/sheet.jsx'
import { NewDirectoryDialog } from './new-directory-dialog.jsx'

// Deeper levels would leave no room for a name on a small phone.
const MAX_INDENTED_DEPTH = 5

/**
 * The Library's directory tree. `onPick` gets a directory's id, or null for the top level, and must unmount the sheet.
 * @param {object} props
 * @param {string | null} [props.currentId] Where the items are now. A new directory is created there.
 * @param {Set<string>} [props.movedIds] Directories that cannot be picked, because they are being moved.
 */
export function DirectoryPickerSheet ({ title, currentId, movedIds, onPick, onClose }) {
  const { t } = useTranslation('library')
  const [isDialogOpen, setIsDialogOpen] = useState(false)
  const outline = useSelector(selectDirectoryOutline)
  const rows = useMemo(() => [{ directory: { id: null, name: t('allFiles') }, depth: 0 }, ...outline], [outline, t])

  function renderRow ({ item: { directory: { id, name }, depth } }) {
    const isMoved = movedIds?.has(id)
    return (
      <Row
        leading={<DirectoryIcon />}
        title={<FileName name={name} />}
        subtitle={isMoved ? t('directoryPicker.moved') : id === currentId && t('directoryPicker.current')}
        disabled={isMoved}
        style={{ paddingLeft: spacing.lg + spacing.xl * Math.min(depth, MAX_INDENTED_DEPTH) }}
        onPress={() => onPick(id)}
      />
    )
  }

  return (
    <>
      <Sheet
        title={title}
        headerAction={<IconButton label={t('newDirectory')} icon={DirectoryPlus} onPress={() => setIsDialogOpen(true)} />}
        footer={<Button label={t('cancel')} onPress={onClose} />}
        listHeight={rows.length * sizes.row}
        onClose={onClose}
      >
        <FlashList data={rows} keyExtractor={({ directory }) => String(directory.id)} renderItem={renderRow} />
      </Sheet>
      {isDialogOpen && <NewDirectoryDialog parentId={currentId ?? null} onClose={() => setIsDialogOpen(false)} />}
    </>
  )
}
