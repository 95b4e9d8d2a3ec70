import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line'
import ExternalLink from 'lucide-react-native/icons/external-link'
import DirectoryInput from 'lucide-react-native/icons/folder-input'
import Mail from 'lucide-react-native/icons/mail'
import Pencil from 'lucide-react-native/icons/pencil'
import Share from 'lucide-react-native/icons/share'
import Trash from 'lucide-react-native/icons/trash'
import { useTranslation } from 'react-i18next'
import { shallowEqual, useDispatch, useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { Operation, selectIsOperationAllowed } from '#core/authorization/index.js'
import { emailRequested, openInRequested, shareRequested } from '#core/exchange/index.js'
import { ItemKind, selectExportPlan, selectItem } from '#core/library/index.js'
import { sendItemsChosen } from '#core/send-session/index.js'
import { Path } from '#views/paths.js'
import { useMovePicker } from './use-move-picker.js'

function selectAvailability (state, itemIds) {
  const isAllowed = (operation) => selectIsOperationAllowed(state, operation, itemIds)
  const isSingleFile = itemIds.length === 1 && selectItem(state, itemIds[0])?.kind === ItemKind.FILE
  return {
    canSend: isAllowed(Operation.SEND),
    canEmail: isSingleFile && isAllowed(Operation.EMAIL),
    canOpenIn: isSingleFile && isAllowed(Operation.OPEN_IN),
    canShare: isAllowed(Operation.SHARE) && (itemIds.length === 0 || selectExportPlan(state, itemIds).files.length > 0),
    canDelete: isAllowed(Operation.DELETE)
  }
}

/**
 * What the row menu and Edit mode can do with `itemIds`, a memoized array.
 * Each action is `{ label, icon, onPress }`, or false when it is forbidden or does not apply.
 */
export function useItemActions (itemIds, { onRename, onDelete, onSend }) {
  const { t } = useTranslation('library')
  const dispatch = useDispatch()
  const navigate = useNavigate()
  const { openMovePicker } = useMovePicker()
  const availability = useSelector((state) => selectAvailability(state, itemIds), shallowEqual)
  const { canSend, canEmail, canOpenIn, canShare, canDelete } = availability
  const [itemId] = itemIds

  function sendItems () {
    dispatch(sendItemsChosen(itemIds))
    navigate(Path.SEND)
    onSend?.()
  }

  return {
    send: canSend && { label: t('send'), icon: ArrowUpFromLine, onPress: sendItems },
    email: canEmail && { label: t('email'), icon: Mail, onPress: () => dispatch(emailRequested({ itemId })) },
    openIn: canOpenIn && { label: t('openIn'), icon: ExternalLink, onPress: () => dispatch(openInRequested({ itemId })) },
    share: canShare && { label: t('share'), icon: Share, onPress: () => dispatch(shareRequested({ itemIds })) },
    rename: itemIds.length === 1 && { label: t('rename'), icon: Pencil, onPress: onRename },
    move: { label: t('move'), icon: DirectoryInput, onPress: () => openMovePicker(itemIds) },
    delete: canDelete && { label: t('delete'), icon: Trash, onPress: onDelete }
  }
}
