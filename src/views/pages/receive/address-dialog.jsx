import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { TransportKind } from '#core/connectivity/index.js'
import { addressPromptClosed, joinRequested, parseAddress } from '#core/receive-session/index.js'
import { TextField } from '#views/components/form/text-field.jsx'
import { ConfirmDialog } from '#views/components/overlay/dialog.jsx'
import { TransportNotice } from '#views/components/transfer/transport-notice.jsx'
import { useTransportProblem } from '#views/components/transfer/use-transport-problem.js'

export function AddressDialog ({ initialText }) {
  const { t } = useTranslation('receive')
  const dispatch = useDispatch()
  const problem = useTransportProblem(TransportKind.WIFI)
  const [text, setText] = useState(initialText)
  const [isSubmitted, setIsSubmitted] = useState(false)
  const address = parseAddress(text)

  function submitAddress () {
    setIsSubmitted(true)
    if (!address) return
    const endpoint = { addresses: [address.host], port: address.port }
    dispatch(joinRequested({ transport: TransportKind.WIFI, endpoint, summary: null }))
  }

  return (
    <ConfirmDialog
      title={t('address.title')}
      message={t(initialText ? 'address.linkMessage' : 'address.message')}
      confirmLabel={t('join')}
      onConfirm={submitAddress}
      onClose={() => dispatch(addressPromptClosed())}
    >
      <TextField
        label={t('address.label')}
        placeholder={t('address.example')}
        value={text}
        onChangeText={setText}
        error={isSubmitted && !address && t('address.invalid')}
        autoFocus={!initialText}
        keyboardType='numbers-and-punctuation'
        enterKeyHint='go'
        submitBehavior='submit'
        onSubmitEditing={submitAddress}
      />
      <TransportNotice problem={problem} />
    </ConfirmDialog>
  )
}
