import { createNanoEvents } from 'nanoevents'

/**
 * Carries the messages of simulated mDNS and Bluetooth. Every subscriber of a topic, the publisher included, gets every
 * message on it, asynchronously and in order. Messages must support structured cloning.
 * @typedef {object} MessageBus
 * @property {(topic: string, message: object) => void} publish
 * @property {(topic: string, listener: Function) => () => void} subscribe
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
