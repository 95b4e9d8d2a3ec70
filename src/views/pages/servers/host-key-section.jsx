import ShieldAlert from 'lucide-react-native/icons/shield-alert'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useDispatch } from 'react-redux'

import { hostKeyRemovalRequested } from '#core/servers/index.js'
import { Button } from '#views/components/button.jsx'
import { ConfirmDialog } from '#views/components/overlay/dialog.jsx'
import { Section, SectionBody } from '#views/components/section.jsx'
import { Fingerprint } from './fingerprint.jsx'

export function HostKeySection ({ server }) {
  const { t } = useTranslation('servers')
  const dispatch = useDispatch()
  const [isDialogOpen, setIsDialogOpen] = useState(false)

  function removeHostKey () {
    setIsDialogOpen(false)
    dispatch(hostKeyRemovalRequested(server.id))
  }

  return (
    <Section title={t('hostKey.fingerprint')}>
      <SectionBody>
        <Fingerprint label={server.hostKeyAlgorithm} fingerprint={server.hostKeyFingerprint} />
        <Button label={t('hostKey.forget')} onPress={() => setIsDialogOpen(true)} />
        {isDialogOpen && (
          <ConfirmDialog
            icon={ShieldAlert}
            iconColor='error'
            title={t('hostKey.forgetTitle')}
            message={t('hostKey.forgetMessage', { name: server.name })}
            confirmLabel={t('hostKey.forgetConfirm')}
            onConfirm={removeHostKey}
            onClose={() => setIsDialogOpen(false)}
          />
        )}
      </SectionBody>
    </Section>
  )
}
