import { call, put, select, takeEvery } from 'redux-saga/effects'

import { createMutex, getServices } from '#core/effects.js'
import { readRecord, writeRecord } from '#core/storage/index.js'
import { reportErrors } from '#core/toasts/index.js'
import { createId } from '#shared/create-id.js'
import { MAX_DEVICE_NAME_LENGTH, settingsSchema } from './schema.js'
import { selectSettings, settingsChanged, settingsChangeRequested } from './slice.js'

const SETTINGS_KEY = 'settings'
const NAME_SUFFIX_LENGTH = 3

// iOS reports only the kind of device, so a room full of them would share one name.
const GENERIC_DEVICE_NAMES = ['', 'iPhone', 'iPad']

const callExclusively = createMutex()

function * createDefaultDeviceName () {
  const { crypto, deviceInfo } = yield getServices()
  const systemName = (yield call(deviceInfo.getDeviceName)).trim()
  const suffix = GENERIC_DEVICE_NAMES.includes(systemName) ? createId(crypto).slice(0, NAME_SUFFIX_LENGTH).toUpperCase() : ''
  return [...`${systemName} ${suffix}`].slice(0, MAX_DEVICE_NAME_LENGTH).join('').trim()
}

export function * loadSettings () {
  const storedSettings = yield call(readRecord, { key: SETTINGS_KEY, schema: settingsSchema })
  yield put(settingsChanged(storedSettings ?? { deviceName: yield call(createDefaultDeviceName) }))
}

/** Without `changes` it stores the defaults, so that a generated device name stays the same. */
export function * saveSettings (changes) {
  const settings = settingsSchema.parse({ ...(yield select(selectSettings)), ...changes })
  yield call(writeRecord, { key: SETTINGS_KEY, value: settings })
  yield put(settingsChanged(settings))
}

function * changeSettings ({ payload: changes }) {
  yield callExclusively(saveSettings, changes)
}

export const settingsSagas = [takeEvery(settingsChangeRequested.type, reportErrors(changeSettings, 'settings:saveFailed'))]
