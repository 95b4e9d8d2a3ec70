import { createNanoEvents } from 'nanoevents'

/**
 * The medium that simulated mDNS and Bluetooth travel on. Every subscriber of a topic gets every
 * message on it, its own too, asynchronously and in order. Messages must survive structured cloning.
 * @typedef {{ publish: (topic: string, message: object) => void, subscribe: (topic: string, listener: Function) => () => void }} MessageBus
 */

/** @returns {MessageBus} A bus for devices in one process. */
export function createMessageBus () {
  const emitter = createNanoEvents()
  return {
    publish (topic, message) {
      Promise.resolve().then(() => emitter.emit(topic, message))
    },
    subscribe: (topic, listener) => emitter.on(topic, listener)
  }
}
