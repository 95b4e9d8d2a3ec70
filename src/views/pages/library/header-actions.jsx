import Ellipsis from 'lucide-react-native/icons/ellipsis-vertical'
import DirectoryPlus from 'lucide-react-native/icons/folder-plus'
import ListChecks from 'lucide-react-native/icons/list-checks'
import Search from 'lucide-react-native/icons/search'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'
import { useNavigate } from 'react-router-native'

import { sizes, spacing } from '#styles/metrics.js'
import { IconButton } from '#views/components/button.jsx'
import { NewDirectoryDialog } from '#views/components/library/new-directory-dialog.jsx'
import { MenuSheet } from '#views/components/overlay/menu-sheet.jsx'
import { usePage } from '#views/hooks/use-page.js'
import { Path } from '#views/paths.js'
import { useIsSplitLayout, useListPaneWidth } from './split-layout.js'

// The header's three icons and its padding.
const FIXED_WIDTH = 180
// The text of the title and the Import button at fontScale 1.
const TEXT_WIDTH = 150

function useHasWidthForIcons () {
  const { width, fontScale } = useWindowDimensions()
  const listPaneWidth = useListPaneWidth()
  const headerWidth = useIsSplitLayout() ? listPaneWidth : width
  const leadingWidth = usePage().goBack ? sizes.touchTarget : spacing.md
  return headerWidth >= leadingWidth + FIXED_WIDTH + TEXT_WIDTH * fontScale
}

/** Search, New folder and Edit: as icons, or in a menu where the icons would cut the title off. */
export function HeaderActions ({ directoryId, isEmpty, onEdit }) {
  const { t } = useTranslation('library')
  const navigate = useNavigate()
  // An empty directory has neither Edit nor Import in its header.
  const showsIcons = useHasWidthForIcons() || isEmpty
  const [isMenuOpen, setIsMenuOpen] = useState(false)
  const [isDialogOpen, setIsDialogOpen] = useState(false)

  const actions = [
    { label: t('search'), icon: Search, onPress: () => navigate(Path.SEARCH) },
    { label: t('newDirectory'), icon: DirectoryPlus, onPress: () => setIsDialogOpen(true) },
    !isEmpty && { label: t('edit'), icon: ListChecks, onPress: onEdit }
  ].filter(Boolean)

  return (
    <>
      {showsIcons
        ? actions.map((action) => <IconButton key={action.label} {...action} />)
        : <IconButton label={t('more')} icon={Ellipsis} onPress={() => setIsMenuOpen(true)} />}
      {isMenuOpen && <MenuSheet title={t('tabs.library')} actions={actions} onClose={() => setIsMenuOpen(false)} />}
      {isDialogOpen && <NewDirectoryDialog parentId={directoryId} onClose={() => setIsDialogOpen(false)} />}
    </>
  )
}
