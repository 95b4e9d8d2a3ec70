// A toast never covers the control that the user needs next. These exports report such controls to the ToastHost.
import { createContext, useContext, useLayoutEffect, useState } from 'react'
import { View } from 'react-native'

import { usePage } from '#views/hooks/use-page.js'

export const ToastPlacementContext = createContext(null)

/** A View for controls at the bottom of the window. Toasts appear above it while its page is focused. */
export function BottomControls (props) {
  const { addBottomOffset } = useContext(ToastPlacementContext)
  const { isFocused } = usePage()
  const [height, setHeight] = useState(0)
  useLayoutEffect(() => {
    if (isFocused) return addBottomOffset(height)
  }, [addBottomOffset, height, isFocused])
  return <View onLayout={(event) => setHeight(Math.round(event.nativeEvent.layout.height))} {...props} />
}

/** Moves toasts to the top of the window while the caller is mounted. */
export function useToastsAtTop () {
  const { addTopRequest } = useContext(ToastPlacementContext)
  useLayoutEffect(() => addTopRequest(), [addTopRequest])
}
