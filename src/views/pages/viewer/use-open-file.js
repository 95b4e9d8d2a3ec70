import { useEffect, useEffectEvent, useState } from 'react'
import { useDispatch, useSelector } from 'react-redux'

import { expiryCheckRequested } from '#core/expiry/index.js'
import { isDirectory, selectItem } from '#core/library/index.js'
import { toastShown, ToastTone } from '#core/toasts/index.js'
import { usePage } from '#views/hooks/use-page.js'
import { useIsExpired } from '#views/hooks/use-remaining-seconds.js'

/** Returns the file while it may be shown. Once it has expired or is gone, returns null and calls `onClose`. */
export function useOpenFile ({ itemId, onClose }) {
  const dispatch = useDispatch()
  const { isFocused } = usePage()
  const item = useSelector((state) => selectItem(state, itemId))

  // After the row has been removed, this still tells an expired file from one that the user deleted.
  const [lastItem, setLastItem] = useState(item)
  if (item && item !== lastItem) setLastItem(item)
  const isExpired = useIsExpired(lastItem)
  const isOpen = Boolean(item) && !isDirectory(item) && !isExpired
  const hasViewLimit = Boolean(item?.expiresAt)

  useEffect(() => {
    if (hasViewLimit) dispatch(expiryCheckRequested())
  }, [dispatch, hasViewLimit])

  const closeViewer = useEffectEvent(() => {
    if (isExpired) dispatch(toastShown({ textKey: 'viewer:expired', values: { name: lastItem.name }, tone: ToastTone.INFO }))
    onClose()
  })

  // Closing navigates, so it waits while the user is in another tab.
  useEffect(() => {
    if (!isOpen && isFocused) closeViewer()
  }, [isOpen, isFocused])

  return isOpen ? item : null
}
