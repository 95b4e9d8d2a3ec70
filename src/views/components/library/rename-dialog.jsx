import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { isDirectory, renameRequested, splitName } from '#core/library/index.js'
import { NameDialog } from './name-dialog.jsx'

/** Typing replaces the name and keeps the extension. */
export function RenameDialog ({ item, onClose }) {
  const { t } = useTranslation('library')
  const dispatch = useDispatch()
  return (
    <NameDialog
      title={t('rename')}
      label={t('name')}
      confirmLabel={t('save')}
      initialName={item.name}
      selectedLength={splitName(item.name, { isDirectory: isDirectory(item) }).stem.length}
      onSubmit={(name) => dispatch(renameRequested({ itemId: item.id, name }))}
      onClose={onClose}
    />
  )
}
