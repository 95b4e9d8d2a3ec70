import { useEffect, useState } from 'react'
import { Keyboard, Platform } from 'react-native'

/** Follows the same events as KeyboardAvoidingView, so that the tab bar is gone before the keyboard lifts it. */
export function useIsKeyboardVisible () {
  const [isVisible, setIsVisible] = useState(() => Keyboard.isVisible())
  useEffect(() => {
    const isIos = Platform.OS === 'ios'
    const subscriptions = [
      Keyboard.addListener(isIos ? 'keyboardWillShow' : 'keyboardDidShow', () => setIsVisible(true)),
      Keyboard.addListener(isIos ? 'keyboardWillHide' : 'keyboardDidHide', () => setIsVisible(false))
    ]
    return () => subscriptions.forEach((subscription) => subscription.remove())
  }, [])
  return isVisible
}
