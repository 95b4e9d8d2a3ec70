import Ellipsis from 'lucide-react-native/icons/ellipsis'
import DirectoryOpen from 'lucide-react-native/icons/folder-open'
import Pencil from 'lucide-react-native/icons/pencil'
import Server from 'lucide-react-native/icons/server'
import Trash from 'lucide-react-native/icons/trash'
import X from 'lucide-react-native/icons/x'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActivityIndicator } from 'react-native'
import { useDispatch } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { connectRequested, disconnectRequested } from '#core/remote-browser/index.js'
import { serverRemovalRequested } from '#core/servers/index.js'
import { IconButton } from '#views/components/button.jsx'
import { Icon, Tile } from '#views/components/icon.jsx'
import { Row } from '#views/components/list/row.jsx'
import { ConfirmDialog } from '#views/components/overlay/dialog.jsx'
import { MenuSheet } from '#views/components/overlay/menu-sheet.jsx'
import { SheetSubject } from '#views/components/overlay/sheet.jsx'
import { formatRecentTime, joinDetails } from '#views/format.js'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { useTheme } from '#views/hooks/use-theme.js'
import { getEditServerPath } from '#views/paths.js'

function ServerMenu ({ server, isOnline, onRemove, onClose }) {
  const { t } = useTranslation('servers')
  const dispatch = useDispatch()
  const navigate = useNavigate()
  const { id: serverId, name, lastConnectedAt } = server
  const subtitle = lastConnectedAt ? t('lastConnected', { time: formatRecentTime(lastConnectedAt) }) : t('neverConnected')
  return (
    <MenuSheet
      title={name}
      header={<SheetSubject leading={<Tile><Icon icon={Server} /></Tile>} title={name} subtitle={subtitle} />}
      actions={[
        isOnline && { label: t('connect'), icon: DirectoryOpen, onPress: () => dispatch(connectRequested(serverId)) },
        { label: t('editServer'), icon: Pencil, onPress: () => navigate(getEditServerPath(serverId)) },
        { label: t('removal.action'), icon: Trash, isDestructive: true, onPress: onRemove }
      ]}
      onClose={onClose}
    />
  )
}

function RemovalDialog ({ server, onClose }) {
  const { t } = useTranslation('servers')
  const dispatch = useDispatch()

  function removeServer () {
    onClose()
    dispatch(serverRemovalRequested(server.id))
  }

  return (
    <ConfirmDialog
      title={t('removal.title')}
      message={t('removal.message', { name: server.name })}
      confirmLabel={t('removal.action')}
      onConfirm={removeServer}
      onClose={onClose}
    />
  )
}

export function ServerRow ({ server, isOnline, isConnecting }) {
  const { t } = useTranslation('servers')
  const { colors } = useTheme()
  const dispatch = useDispatch()
  const [isMenuOpen, setIsMenuOpen] = useState(false)
  const [isDialogOpen, setIsDialogOpen] = useState(false)
  useAnnouncement(isConnecting && t('connecting'))

  function connectToServer () {
    if (!isConnecting) dispatch(connectRequested(server.id))
  }

  const accessoryProps = isConnecting
    ? { label: t('stopConnecting'), icon: X, onPress: () => dispatch(disconnectRequested()) }
    : { label: t('moreActions', { name: server.name }), icon: Ellipsis, onPress: () => setIsMenuOpen(true) }
  return (
    <>
      <Row
        leading={<Tile>{isConnecting ? <ActivityIndicator size='small' color={colors.accent} /> : <Icon icon={Server} />}</Tile>}
        title={server.name}
        subtitle={isConnecting ? t('connecting') : joinDetails(t(`protocols.${server.protocol}`), server.host)}
        accessory={<IconButton {...accessoryProps} />}
        aria-busy={isConnecting}
        disabled={!isOnline}
        onPress={connectToServer}
      />
      {isMenuOpen && (
        <ServerMenu
          server={server}
          isOnline={isOnline}
          onRemove={() => setIsDialogOpen(true)}
          onClose={() => setIsMenuOpen(false)}
        />
      )}
      {isDialogOpen && <RemovalDialog server={server} onClose={() => setIsDialogOpen(false)} />}
    </>
  )
}
