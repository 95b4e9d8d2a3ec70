import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { newDirectoryRequested, selectItem } from '#core/library/index.js'
import { NameDialog } from './name-dialog.jsx'

export function NewDirectoryDialog ({ parentId, onClose }) {
  const { t } = useTranslation('library')
  const dispatch = useDispatch()
  const parent = useSelector((state) => selectItem(state, parentId))
  return (
    <NameDialog
      title={t('newDirectory')}
      message={t('newDirectoryLocation', { name: parent?.name ?? t('allFiles') })}
      label={t('directoryName')}
      confirmLabel={t('create')}
      onSubmit={(name) => dispatch(newDirectoryRequested({ parentId, name }))}
      onClose={onClose}
    />
  )
}
