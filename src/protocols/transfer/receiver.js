export function createReceiver () { throw new Error('createReceiver is not implemented') }
