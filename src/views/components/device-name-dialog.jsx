import { zodResolver } from '@hookform/resolvers/zod'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'
import { z } from 'zod'

import { deviceNameSchema, selectSettings, settingsChangeRequested } from '#core/settings/index.js'
import { FormField } from './form/form-field.jsx'
import { ConfirmDialog } from './overlay/dialog.jsx'

const resolver = zodResolver(z.object({ deviceName: deviceNameSchema }))

export function DeviceNameDialog ({ onClose }) {
  const { t } = useTranslation('settings')
  const dispatch = useDispatch()
  const { deviceName } = useSelector(selectSettings)
  const { control, handleSubmit } = useForm({ resolver, defaultValues: { deviceName } })

  const submitName = handleSubmit((values) => {
    dispatch(settingsChangeRequested({ ...values, isDeviceNameConfirmed: true }))
    onClose()
  })

  return (
    <ConfirmDialog
      title={t('deviceName.title')}
      message={t('deviceName.message')}
      confirmLabel={t('save')}
      onConfirm={submitName}
      onClose={onClose}
    >
      <FormField
        control={control}
        name='deviceName'
        namespace='settings'
        label={t('deviceName.label')}
        autoCapitalize='sentences'
        autoFocus
        selectTextOnFocus
        enterKeyHint='done'
        onSubmitEditing={submitName}
      />
    </ConfirmDialog>
  )
}
