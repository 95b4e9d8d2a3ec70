import { zodResolver } from '@hookform/resolvers/zod'
import { useEffect, useEffectEvent, useMemo, useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { Keyboard } from 'react-native'
import { useDispatch, useSelector } from 'react-redux'
import { useNavigate } from 'react-router-native'

import { Operation, selectIsOperationAllowed } from '#core/authorization/index.js'
import { selectTransportStatus, TransportStatus } from '#core/connectivity/index.js'
import { selectExportPlan } from '#core/library/index.js'
import {
  findExceededPlanLimit, isPlanEmpty, selectSendDraft, selectSendSession, sendSessionEnded, sendSessionRequested
} from '#core/send-session/index.js'
import { newPasswordSchema } from '#shared/password.js'
import { Button } from '#views/components/button.jsx'
import { DeviceNameNotice } from '#views/components/device-name-notice.jsx'
import { ConfirmDialog } from '#views/components/overlay/dialog.jsx'
import { useSettingOverride } from '#views/components/transfer/use-setting-override.js'
import { Page, PageContent } from '#views/layouts/page.jsx'
import { Path } from '#views/paths.js'
import { FilesSection } from './files-section.jsx'
import { PasswordSection } from './password-section.jsx'
import { TransportSection } from './transport-section.jsx'
import { ViewLimitSection } from './view-limit-section.jsx'

function SendSetupForm ({ itemIds, onSubmit }) {
  const { t } = useTranslation('send')
  const [transport, setTransport] = useSettingOverride('defaultTransport')
  const [viewLimitSeconds, setViewLimitSeconds] = useSettingOverride('defaultViewLimitSeconds')
  const [hasPassword, setHasPassword] = useState(false)
  const passwordForm = useForm({ resolver: zodResolver(newPasswordSchema), defaultValues: { password: '', confirmation: '' } })

  const plan = useSelector((state) => selectExportPlan(state, itemIds))
  const exceededLimit = useMemo(() => findExceededPlanLimit(plan), [plan])
  const isAllowed = useSelector((state) => selectIsOperationAllowed(state, Operation.SEND, itemIds))
  const isTransportReady = useSelector((state) => selectTransportStatus(state, transport) === TransportStatus.READY)
  const canContinue = isAllowed && isTransportReady && !exceededLimit && !isPlanEmpty(plan)

  const submitOptions = ({ password }) => onSubmit({ transport, password, viewLimitSeconds })
  const handleContinue = hasPassword ? passwordForm.handleSubmit(submitOptions) : () => submitOptions({ password: null })

  return (
    <Page
      title={t('title')}
      footer={<Button variant='filled' label={t('continue')} disabled={!canContinue} onPress={handleContinue} />}
    >
      <PageContent>
        <DeviceNameNotice />
        <FilesSection itemIds={itemIds} plan={plan} exceededLimit={exceededLimit} />
        <TransportSection transport={transport} totalBytes={plan.totalBytes} onChange={setTransport} />
        <PasswordSection form={passwordForm} isOn={hasPassword} onToggle={setHasPassword} />
        <ViewLimitSection files={plan.files} viewLimitSeconds={viewLimitSeconds} onChange={setViewLimitSeconds} />
      </PageContent>
    </Page>
  )
}

export function SendSetupPage () {
  const { t } = useTranslation('send')
  const dispatch = useDispatch()
  const navigate = useNavigate()
  const draft = useSelector(selectSendDraft)
  const sessionId = useSelector((state) => selectSendSession(state)?.id)
  const [pendingOptions, setPendingOptions] = useState(null)

  const showSession = useEffectEvent(() => navigate(Path.SEND_SESSION))
  useEffect(() => {
    if (sessionId) showSession()
  }, [sessionId])

  function openSession (options) {
    Keyboard.dismiss()
    setPendingOptions(null)
    if (sessionId) dispatch(sendSessionEnded({ keepsDraft: true }))
    dispatch(sendSessionRequested(options))
  }

  return (
    <>
      <SendSetupForm key={draft.revision} itemIds={draft.itemIds} onSubmit={sessionId ? setPendingOptions : openSession} />
      {pendingOptions && (
        <ConfirmDialog
          title={t('replace.title')}
          message={t('replace.message')}
          confirmLabel={t('replace.confirm')}
          onConfirm={() => openSession(pendingOptions)}
          onClose={() => setPendingOptions(null)}
        />
      )}
    </>
  )
}
