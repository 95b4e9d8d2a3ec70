import Download from 'lucide-react-native/icons/download'
import { memo, useMemo } from 'react'
import { useTranslation } from 'react-i18next'
import { RefreshControl } from 'react-native'
import { useSelector } from 'react-redux'

import { sanitizeName, sortEntries } from '#core/library/index.js'
import { selectRemoteSort } from '#core/remote-browser/index.js'
import { IconButton } from '#views/components/button.jsx'
import { ItemList } from '#views/components/library/item-list.jsx'
import { DirectoryIcon, FileIcon } from '#views/components/list/file-icons.jsx'
import { FileName } from '#views/components/list/file-name.jsx'
import { Row } from '#views/components/list/row.jsx'
import { formatBytes, formatDate, joinDetails } from '#views/format.js'
import { useBottomInset } from '#views/hooks/use-shell.js'
import { useTheme } from '#views/hooks/use-theme.js'

const getEntryName = (entry) => entry.name

const RemoteRow = memo(function RemoteRow ({ entry, isChecked, showsDownload, canDownload, onOpen, onToggle, onDownload }) {
  const { t } = useTranslation('servers')
  const name = sanitizeName(entry.name)
  const sizeText = entry.isDirectory ? t('browser.directory') : formatBytes(entry.sizeBytes)
  const toggleEntry = () => onToggle(entry.name)
  const downloadEntry = () => onDownload([entry])
  const rowProps = {
    leading: entry.isDirectory ? <DirectoryIcon /> : <FileIcon name={name} />,
    title: <FileName name={name} />,
    subtitle: joinDetails(sizeText, entry.modifiedAt && formatDate(entry.modifiedAt))
  }

  if (isChecked !== undefined) return <Row {...rowProps} isChecked={isChecked} onPress={toggleEntry} onLongPress={toggleEntry} />

  const handleFilePress = canDownload ? downloadEntry : undefined
  return (
    <Row
      {...rowProps}
      onPress={entry.isDirectory ? () => onOpen(entry.name) : handleFilePress}
      onLongPress={canDownload ? toggleEntry : undefined}
      accessory={showsDownload && (
        <IconButton label={t('download.actionFor', { name })} icon={Download} disabled={!canDownload} onPress={downloadEntry} />
      )}
    />
  )
})

/** The rows of a Listing. `selectedNames` is null outside selection mode. Other props go to each row and must be stable. */
export function RemoteList ({ listing: { entries, isRefreshing }, selectedNames, onRefresh, ...rowProps }) {
  const { colors } = useTheme()
  const bottomInset = useBottomInset()
  const sort = useSelector(selectRemoteSort)
  const sortedEntries = useMemo(() => sortEntries(entries, sort), [entries, sort])
  return (
    <ItemList
      items={sortedEntries}
      sort={sort}
      keyExtractor={getEntryName}
      renderRow={(entry) => <RemoteRow entry={entry} isChecked={selectedNames?.has(entry.name)} {...rowProps} />}
      contentContainerStyle={{ paddingBottom: bottomInset }}
      refreshControl={
        <RefreshControl
          refreshing={isRefreshing}
          onRefresh={onRefresh}
          tintColor={colors.accent}
          colors={[colors.accent]}
          progressBackgroundColor={colors.overlayBackground}
        />
      }
    />
  )
}
