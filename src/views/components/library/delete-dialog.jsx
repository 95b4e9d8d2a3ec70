import Hourglass from 'lucide-react-native/icons/hourglass'
import Trash from 'lucide-react-native/icons/trash'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { deleteRequested, LibraryErrorCode, selectHasItemsInUse, selectSubtreeItems } from '#core/library/index.js'
import { translateErrorCode } from '#locales/index.js'
import { Button } from '#views/components/button.jsx'
import { ConfirmDialog, Dialog } from '#views/components/overlay/dialog.jsx'

/** Confirms the deletion of `itemIds` with the count of everything in them. While one is in use, it says so instead. */
export function DeleteDialog ({ itemIds, onClose }) {
  const { t } = useTranslation('library')
  const dispatch = useDispatch()
  const items = useSelector((state) => selectSubtreeItems(state, itemIds))
  const hasItemsInUse = useSelector((state) => selectHasItemsInUse(state, itemIds))

  function confirmDeletion () {
    dispatch(deleteRequested({ itemIds }))
    onClose()
  }

  if (items.length === 0) return null
  if (hasItemsInUse) {
    const message = translateErrorCode(LibraryErrorCode.ITEM_IN_USE, { namespace: 'library' })
    return (
      <Dialog icon={Hourglass} iconColor='warning' title={t('deleteDialog.inUseTitle')} message={message} onClose={onClose}>
        <Button label={t('close')} onPress={onClose} />
      </Dialog>
    )
  }

  const subject = t('deleteDialog.subject', { count: itemIds.length, name: items[0].name })
  return (
    <ConfirmDialog
      icon={Trash}
      iconColor='error'
      title={t('deleteDialog.title', { count: items.length })}
      message={t('deleteDialog.message', { subject, count: items.length - itemIds.length })}
      confirmLabel={t('delete')}
      onConfirm={confirmDeletion}
      onClose={onClose}
    />
  )
}
