import { Linking } from 'react-native'

/**
 * Reports `parseUrl(url)` for the URL that launched the app and for each later one, unless it is null.
 * Values wait until there is a subscriber, because the app subscribes only after start-up.
 */
export function createIncomingUrlSource (parseUrl) {
  const pendingValues = []
  let subscriber = null
  let latestUrl = null

  function handleUrl (url) {
    latestUrl = url
    const value = parseUrl(url)
    if (value === null) return
    if (subscriber) subscriber(value)
    else pendingValues.push(value)
  }

  Linking.addEventListener('url', ({ url }) => handleUrl(url))
  // On Android, an intent that arrives during launch can be both an event and the initial URL.
  Linking.getInitialURL().then((url) => { if (url && url !== latestUrl) handleUrl(url) })

  return {
    subscribe (listener) {
      subscriber = listener
      pendingValues.splice(0).forEach((value) => listener(value))
      return () => { subscriber = null }
    }
  }
}
