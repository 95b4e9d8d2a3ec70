const TOPIC = 'mdns'

/** The Mdns service over a MessageBus. Every service resolves to `addresses`. */
export function createSimulatedMdns ({ bus, addresses = ['127.0.0.1'] }) {
  async function publishService ({ type, name, port, txt }) {
    const announceService = () => bus.publish(TOPIC, { kind: 'announcement', type, service: { name, addresses, port, txt } })
    const unsubscribe = bus.subscribe(TOPIC, (message) => {
      if (message.kind === 'query' && message.type === type) announceService()
    })
    announceService()
    return () => {
      unsubscribe()
      bus.publish(TOPIC, { kind: 'goodbye', type, name })
    }
  }

  function browseServices ({ type, onResolved, onRemoved }) {
    const unsubscribe = bus.subscribe(TOPIC, (message) => {
      if (message.type !== type) return
      if (message.kind === 'announcement') onResolved(message.service)
      if (message.kind === 'goodbye') onRemoved(message.name)
    })
    bus.publish(TOPIC, { kind: 'query', type })
    return unsubscribe
  }

  return { publishService, browseServices }
}
