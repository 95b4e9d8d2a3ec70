import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { selectSettings, settingsChangeRequested } from '#core/settings/index.js'
import { Button, ButtonRow } from './button.jsx'
import { DeviceNameDialog } from './device-name-dialog.jsx'
import { Notice } from './notice.jsx'

/** Offers to replace the system's device name, until the user has renamed the device or kept the name. */
export function DeviceNameNotice () {
  const { t } = useTranslation('settings')
  const dispatch = useDispatch()
  const { deviceName, isDeviceNameConfirmed } = useSelector(selectSettings)
  const [isDialogOpen, setIsDialogOpen] = useState(false)
  const confirmName = () => dispatch(settingsChangeRequested({ isDeviceNameConfirmed: true }))
  if (isDeviceNameConfirmed) return null
  return (
    <Notice tone='info' text={t('deviceName.notice', { deviceName })}>
      <ButtonRow>
        <Button isCompact label={t('deviceName.keep')} onPress={confirmName} />
        <Button isCompact label={t('deviceName.change')} onPress={() => setIsDialogOpen(true)} />
      </ButtonRow>
      {isDialogOpen && <DeviceNameDialog onClose={() => setIsDialogOpen(false)} />}
    </Notice>
  )
}
