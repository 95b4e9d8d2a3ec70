import { useDispatch, useSelector } from 'react-redux'

import { selectSort, sortChanged } from '#core/library/index.js'
import { ListToolbar } from '#views/components/list/list-toolbar.jsx'
import { SortButton } from '#views/components/list/sort-button.jsx'

/** A ListToolbar that ends in the Library's sort order. */
export function SortToolbar ({ children }) {
  const dispatch = useDispatch()
  const sort = useSelector(selectSort)
  const sortButton = <SortButton sort={sort} onChange={(nextSort) => dispatch(sortChanged(nextSort))} />
  return <ListToolbar trailing={sortButton}>{children}</ListToolbar>
}
