// A secret is stored as JSON, because Android refuses an empty password.
import { ACCESSIBLE, getGenericPassword, resetGenericPassword, setGenericPassword } from 'react-native-keychain'

import { ErrorCode } from '#shared/errors.js'
import { translateErrors } from './translate-errors.js'

async function getSecret (credentialRef) {
  const credentials = await getGenericPassword({ service: credentialRef })
  return credentials ? JSON.parse(credentials.password) : null
}

async function setSecret (credentialRef, secret) {
  const options = { service: credentialRef, accessible: ACCESSIBLE.WHEN_UNLOCKED_THIS_DEVICE_ONLY }
  await setGenericPassword(credentialRef, JSON.stringify(secret), options)
}

async function removeSecret (credentialRef) {
  await resetGenericPassword({ service: credentialRef })
}

export function createKeychain () {
  return translateErrors({ getSecret, setSecret, removeSecret }, () => ErrorCode.STORAGE_FAILED)
}
