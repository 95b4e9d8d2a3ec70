import { BackHandler } from 'react-native'

export function createBackButton () {
  return {
    subscribe (handler) {
      const subscription = BackHandler.addEventListener('hardwareBackPress', handler)
      return () => subscription.remove()
    }
  }
}
