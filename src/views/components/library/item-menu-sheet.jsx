import Timer from 'lucide-react-native/icons/timer'
import { useEffect, useMemo, useState } from 'react'
import { useTranslation } from 'react-i18next'

import { FileName } from '#views/components/list/file-name.jsx'
import { Notice } from '#views/components/notice.jsx'
import { MenuSheet } from '#views/components/overlay/menu-sheet.jsx'
import { SheetSubject } from '#views/components/overlay/sheet.jsx'
import { DeleteDialog } from './delete-dialog.jsx'
import { ItemIcon } from './item-icon.jsx'
import { RenameDialog } from './rename-dialog.jsx'
import { useItemActions } from './use-item-actions.js'
import { useItemDetails } from './use-item-details.js'

const Step = Object.freeze({ MENU: 'menu', RENAME: 'rename', DELETE: 'delete', CLOSED: 'closed' })

function ItemSubject ({ item }) {
  const { t } = useTranslation('library')
  const details = useItemDetails(item)
  return (
    <SheetSubject
      leading={<ItemIcon item={item} />}
      title={<FileName role='heading' variant='bodyBold' name={item.name} />}
      subtitle={item.senderName ? `${details}\n${t('receivedFrom', { name: item.senderName })}` : details}
    />
  )
}

/** The menu of one item, followed by the dialog of the chosen action, if it has one. `firstAction` goes above the others. */
export function ItemMenuSheet ({ item, firstAction, onClose }) {
  const { t } = useTranslation('library')
  const [step, setStep] = useState(Step.MENU)
  const itemIds = useMemo(() => [item.id], [item.id])
  const actions = useItemActions(itemIds, { onRename: () => setStep(Step.RENAME), onDelete: () => setStep(Step.DELETE) })

  // A MenuSheet closes before it runs the action, so only the next render knows whether a dialog follows.
  useEffect(() => {
    if (step === Step.CLOSED) onClose()
  }, [step, onClose])

  if (step === Step.RENAME) return <RenameDialog item={item} onClose={onClose} />
  if (step === Step.DELETE) return <DeleteDialog itemIds={itemIds} onClose={onClose} />

  const exportActions = [actions.send, actions.email, actions.openIn, actions.share]
  const deleteAction = actions.delete && { ...actions.delete, isDestructive: true }
  return (
    <MenuSheet
      title={item.name}
      header={<ItemSubject item={item} />}
      actions={[firstAction, ...exportActions, actions.rename, actions.move, deleteAction]}
      onClose={() => setStep(Step.CLOSED)}
    >
      {item.expiresAt !== null && <Notice icon={Timer} text={t('exportBanned')} />}
    </MenuSheet>
  )
}
