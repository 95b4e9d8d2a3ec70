/** The MessageBus topics of the simulated radio. A radio's id is fixed; only the `deviceId` that it advertises rotates. */
export const Topic = Object.freeze({
  SCAN_REQUEST: 'bluetooth/scan-request',
  ADVERTISEMENT: 'bluetooth/advertisement',
  LINK_LOSS: 'bluetooth/link-loss'
})

export function getWriteTopic (radioId) {
  return `bluetooth/write/${radioId}`
}

export function getNotificationTopic (radioId) {
  return `bluetooth/notification/${radioId}`
}
