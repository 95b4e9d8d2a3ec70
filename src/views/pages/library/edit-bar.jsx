import Timer from 'lucide-react-native/icons/timer'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectExportPlan, selectItem } from '#core/library/index.js'
import { DeleteDialog } from '#views/components/library/delete-dialog.jsx'
import { RenameDialog } from '#views/components/library/rename-dialog.jsx'
import { useItemActions } from '#views/components/library/use-item-actions.js'
import { Notice } from '#views/components/notice.jsx'
import { ActionBar } from '#views/layouts/bottom-bar.jsx'

/** What Edit mode can do with the selected `itemIds`. */
export function EditBar ({ itemIds, onSend }) {
  const { t } = useTranslation('library')
  const [isRenameDialogOpen, setIsRenameDialogOpen] = useState(false)
  const [isDeleteDialogOpen, setIsDeleteDialogOpen] = useState(false)
  const firstItem = useSelector((state) => selectItem(state, itemIds[0]))
  const excludedCount = useSelector((state) => selectExportPlan(state, itemIds).excludedCount)
  const actions = useItemActions(itemIds, {
    onRename: () => setIsRenameDialogOpen(true),
    onDelete: () => setIsDeleteDialogOpen(true),
    onSend
  })
  const barActions = [actions.send, actions.move, actions.rename, actions.share, actions.delete].filter(Boolean)

  return (
    <>
      {excludedCount > 0 && <Notice icon={Timer} text={t('excluded', { count: excludedCount })} />}
      <ActionBar actions={barActions.map((action) => ({ ...action, disabled: itemIds.length === 0 }))} />
      {isRenameDialogOpen && firstItem && <RenameDialog item={firstItem} onClose={() => setIsRenameDialogOpen(false)} />}
      {isDeleteDialogOpen && <DeleteDialog itemIds={itemIds} onClose={() => setIsDeleteDialogOpen(false)} />}
    </>
  )
}
