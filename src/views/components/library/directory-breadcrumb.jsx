import { useTranslation } from 'react-i18next'
import { shallowEqual, useSelector } from 'react-redux'

import { selectChildCount, selectPathItems } from '#core/library/index.js'
import { Breadcrumb } from '#views/components/list/breadcrumb.jsx'

/** `onSelect` gets the id of an ancestor, which is null for the top level. */
export function DirectoryBreadcrumb ({ directoryId, onSelect }) {
  const { t } = useTranslation('library')
  const pathItems = useSelector((state) => selectPathItems(state, directoryId), shallowEqual)
  const childCount = useSelector((state) => selectChildCount(state, directoryId))
  const directories = [{ id: null, name: t('allFiles') }, ...pathItems]
  return (
    <Breadcrumb
      names={directories.map(({ name }) => name)}
      itemCount={childCount}
      onSelect={(index) => onSelect(directories[index].id)}
    />
  )
}
