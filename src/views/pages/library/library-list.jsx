import Ellipsis from 'lucide-react-native/icons/ellipsis'
import DirectoryOpen from 'lucide-react-native/icons/folder-open'
import { memo, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import { useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { selectItem, selectPathItems, selectSort } from '#core/library/index.js'
import { IconButton } from '#views/components/button.jsx'
import { ItemList } from '#views/components/library/item-list.jsx'
import { ItemMenuSheet } from '#views/components/library/item-menu-sheet.jsx'
import { ItemRow } from '#views/components/library/item-row.jsx'
import { formatDirectoryPath } from '#views/format.js'
import { useBottomInset } from '#views/hooks/use-shell.js'
import { getDirectoryPath } from '#views/paths.js'

function selectPathText (state, directoryId) {
  return formatDirectoryPath(selectPathItems(state, directoryId).map(({ name }) => name))
}

const LibraryRow = memo(function LibraryRow ({ item, isChecked, isOpen, showsLocation, onOpen, onToggle, onOpenMenu }) {
  const { t } = useTranslation('library')
  const pathText = useSelector((state) => showsLocation && selectPathText(state, item.parentId))
  const toggleItem = onToggle && (() => onToggle(item.id))

  function openMenu () {
    Keyboard.dismiss()
    onOpenMenu(item.id)
  }

  // `onLongPress` stays set in Edit mode. Without it, lifting the finger after the long press would count as a tap.
  if (isChecked !== undefined) return <ItemRow item={item} isChecked={isChecked} onPress={toggleItem} onLongPress={toggleItem} />
  return (
    <ItemRow
      item={item}
      note={showsLocation && t('searchPage.location', { path: pathText || t('allFiles') })}
      isHighlighted={isOpen}
      accessory={<IconButton label={t('moreActions', { name: item.name })} icon={Ellipsis} onPress={openMenu} />}
      onPress={() => onOpen(item)}
      onLongPress={toggleItem}
    />
  )
})

function RowMenu ({ itemId, showsLocation, onClose }) {
  const { t } = useTranslation('library')
  const navigate = useNavigate()
  const item = useSelector((state) => selectItem(state, itemId))
  if (!item) return null

  const showInDirectoryAction = {
    label: t('showInDirectory'),
    icon: DirectoryOpen,
    onPress: () => navigate(getDirectoryPath(item.parentId))
  }
  return <ItemMenuSheet item={item} firstAction={showsLocation && showInDirectoryAction} onClose={onClose} />
}

/**
 * The rows of a directory or a search, with their menu.
 * `selection` comes from `useSelection`, and `opener` from `useItemOpener`.
 */
export function LibraryList ({ items, selection, opener: { openFileId, openItem }, showsLocation = false }) {
  const bottomInset = useBottomInset()
  const sort = useSelector(selectSort)
  const [menuItemId, setMenuItemId] = useState(null)
  const closeMenu = () => setMenuItemId(null)

  const renderRow = (item) => (
    <LibraryRow
      item={item}
      isChecked={selection?.selectedKeys?.has(item.id)}
      isOpen={item.id === openFileId}
      showsLocation={showsLocation}
      onOpen={openItem}
      onToggle={selection?.toggleKey}
      onOpenMenu={setMenuItemId}
    />
  )

  return (
    <>
      <ItemList items={items} sort={sort} renderRow={renderRow} contentContainerStyle={{ paddingBottom: bottomInset }} />
      {menuItemId && <RowMenu key={menuItemId} itemId={menuItemId} showsLocation={showsLocation} onClose={closeMenu} />}
    </>
  )
}
