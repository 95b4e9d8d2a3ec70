export async function createSender () { throw new Error('createSender is not implemented') }
