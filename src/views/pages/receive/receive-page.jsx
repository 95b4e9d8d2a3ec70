import { useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'

import { TransportKind } from '#core/connectivity/index.js'
import { discoveryRequested, ReceiverState, selectAddressPrompt, selectReceiveSession } from '#core/receive-session/index.js'
import { useSettingOverride } from '#views/components/transfer/use-setting-override.js'
import { usePage } from '#views/hooks/use-page.js'
import { Page } from '#views/layouts/page.jsx'
import { AddressDialog } from './address-dialog.jsx'
import { DiscoveryView } from './discovery-view.jsx'
import { FailureView } from './failure-view.jsx'
import { OfferSheet } from './offer-sheet.jsx'
import { PasswordDialog } from './password-dialog.jsx'
import { TransferFooter } from './transfer-footer.jsx'
import { TransferView } from './transfer-view.jsx'

/** The transport that the page shows, on which it discovers sessions while it is focused. */
function useDiscoveryTransport ({ needsWifi }) {
  const dispatch = useDispatch()
  const { isFocused } = usePage()
  const [transport, setTransport] = useSettingOverride('defaultTransport')
  if (needsWifi && transport !== TransportKind.WIFI) setTransport(TransportKind.WIFI)
  useEffect(() => { dispatch(discoveryRequested(isFocused ? transport : null)) }, [dispatch, isFocused, transport])
  return [transport, setTransport]
}

export function ReceivePage () {
  const { t } = useTranslation('receive')
  const session = useSelector(selectReceiveSession)
  const addressPrompt = useSelector(selectAddressPrompt)
  const [transport, setTransport] = useDiscoveryTransport({ needsWifi: addressPrompt !== null })
  const hasFailed = [ReceiverState.REFUSED, ReceiverState.FAILED].includes(session?.state)
  const isTransferShown = !hasFailed && session?.hasAccepted

  return (
    <Page title={t('title')} footer={isTransferShown && <TransferFooter session={session} />}>
      {hasFailed && <FailureView session={session} />}
      {isTransferShown && <TransferView session={session} />}
      {!hasFailed && !isTransferShown && (
        <>
          <DiscoveryView session={session} transport={transport} onTransportChange={setTransport} />
          {session?.passwordRequest && <PasswordDialog session={session} />}
          {session?.offer && <OfferSheet session={session} />}
        </>
      )}
      {addressPrompt && <AddressDialog key={addressPrompt.address} initialText={addressPrompt.address} />}
    </Page>
  )
}
