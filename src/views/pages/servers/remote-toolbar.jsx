import WifiOff from 'lucide-react-native/icons/wifi-off'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { selectIsOnline } from '#core/connectivity/index.js'
import { sanitizeName } from '#core/library/index.js'
import { remoteSortChanged, selectRemoteSort } from '#core/remote-browser/index.js'
import { Breadcrumb } from '#views/components/list/breadcrumb.jsx'
import { ListToolbar, SelectionButtons } from '#views/components/list/list-toolbar.jsx'
import { SortButton } from '#views/components/list/sort-button.jsx'
import { Notice } from '#views/components/notice.jsx'
import { getBrowserPath } from '#views/paths.js'

export function RemoteToolbar ({ server, listing: { remotePath, entries }, selection: { isSelecting, selectKeys } }) {
  const { t } = useTranslation('servers')
  const dispatch = useDispatch()
  const navigate = useNavigate()
  const sort = useSelector(selectRemoteSort)
  const isOnline = useSelector(selectIsOnline)
  const hasEntries = entries?.length > 0
  const selectAll = () => selectKeys(entries?.map(({ name }) => name))
  const sortButton = <SortButton sort={sort} onChange={(nextSort) => dispatch(remoteSortChanged(nextSort))} />

  return (
    <>
      <ListToolbar trailing={hasEntries && sortButton}>
        {isSelecting && <SelectionButtons onSelectAll={selectAll} onDeselectAll={() => selectKeys([])} />}
        {!isSelecting && (
          <Breadcrumb
            names={[server.name, ...remotePath.map(sanitizeName)]}
            itemCount={entries?.length}
            onSelect={(depth) => navigate(getBrowserPath(depth))}
          />
        )}
      </ListToolbar>
      {!isOnline && entries && <Notice icon={WifiOff} text={t('offline')} />}
    </>
  )
}
