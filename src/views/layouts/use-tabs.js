import ArrowDownToLine from 'lucide-react-native/icons/arrow-down-to-line'
import ArrowUpFromLine from 'lucide-react-native/icons/arrow-up-from-line'
import Directory from 'lucide-react-native/icons/folder'
import Server from 'lucide-react-native/icons/server'
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal'
import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { shallowEqual, useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { Operation, selectIsOperationAllowed } from '#core/authorization/index.js'
import { Path } from '#views/paths.js'

const TABS = [
  { path: Path.LIBRARY, labelKey: 'tabs.library', icon: Directory },
  { path: Path.SEND, labelKey: 'tabs.send', icon: ArrowUpFromLine, operation: Operation.SEND },
  { path: Path.RECEIVE, labelKey: 'tabs.receive', icon: ArrowDownToLine, operation: Operation.RECEIVE },
  { path: Path.SERVERS, labelKey: 'tabs.servers', icon: Server },
  { path: Path.SETTINGS, labelKey: 'tabs.settings', icon: SlidersHorizontal }
]

const selectAllowedTabs = (state) => TABS.filter(({ operation }) => !operation || selectIsOperationAllowed(state, operation))

/** The tabs that the policy allows. A tab opens where it was left, and the open tab returns to its first page. */
export function useTabs ({ activeTabPath, stacksByTabPath, closeGuardRef }) {
  const { t } = useTranslation()
  const navigate = useNavigate()
  const tabs = useSelector(selectAllowedTabs, shallowEqual)

  const isActiveTabAllowed = tabs.some(({ path }) => path === activeTabPath)
  useEffect(() => {
    if (!isActiveTabAllowed) navigate(Path.LIBRARY)
  }, [isActiveTabAllowed, navigate])

  function openTab (path) {
    if (path !== activeTabPath) navigate(stacksByTabPath[path]?.at(-1).pathname ?? path)
    else if (closeGuardRef.current) closeGuardRef.current()
    else navigate(path)
  }

  return tabs.map(({ path, labelKey, icon }) => ({
    label: t(labelKey),
    icon,
    isSelected: path === activeTabPath,
    onPress: () => openTab(path)
  }))
}
