const TOPIC = 'mdns'
const LOOPBACK_ADDRESS = '127.0.0.1'

/** The terms of RFC 6762. A goodbye withdraws a service. */
const MessageKind = Object.freeze({ QUERY: 'query', ANNOUNCEMENT: 'announcement', GOODBYE: 'goodbye' })

/** The Mdns service over a MessageBus. Every service resolves to the loopback address. */
export function createSimulatedMdns ({ bus }) {
  async function publishService ({ type, name, port, txt }) {
    const service = { name, addresses: [LOOPBACK_ADDRESS], port, txt }
    const announceService = () => bus.publish(TOPIC, { kind: MessageKind.ANNOUNCEMENT, type, service })
    const unsubscribe = bus.subscribe(TOPIC, (message) => {
      if (message.kind === MessageKind.QUERY && message.type === type) announceService()
    })
    announceService()
    return () => {
      unsubscribe()
      bus.publish(TOPIC, { kind: MessageKind.GOODBYE, type, name })
    }
  }

  function browseServices ({ type, onResolved, onRemoved }) {
    const unsubscribe = bus.subscribe(TOPIC, (message) => {
      if (message.type !== type) return
      if (message.kind === MessageKind.ANNOUNCEMENT) onResolved(message.service)
      if (message.kind === MessageKind.GOODBYE) onRemoved(message.name)
    })
    bus.publish(TOPIC, { kind: MessageKind.QUERY, type })
    return unsubscribe
  }

  return { publishService, browseServices }
}
