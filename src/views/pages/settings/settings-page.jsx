import Pencil from 'lucide-react-native/icons/pencil'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { selectSettings } from '#core/settings/index.js'
import { DeviceNameDialog } from '#views/components/device-name-dialog.jsx'
import { Icon } from '#views/components/icon.jsx'
import { Identicon } from '#views/components/identicon.jsx'
import { Row } from '#views/components/list/row.jsx'
import { Section } from '#views/components/section.jsx'
import { Page, PageContent } from '#views/layouts/page.jsx'
import { DefaultsSection } from './defaults-section.jsx'
import { LockSection } from './lock-section.jsx'
import { PermissionsSection } from './permissions-section.jsx'

function DeviceSection () {
  const { t } = useTranslation('settings')
  const { deviceName } = useSelector(selectSettings)
  const [isDialogOpen, setIsDialogOpen] = useState(false)
  return (
    <>
      <Section title={t('deviceName.section')}>
        <Row
          leading={<Identicon name={deviceName} />}
          title={deviceName}
          subtitle={t('deviceName.subtitle')}
          trailing={<Icon icon={Pencil} size={18} />}
          onPress={() => setIsDialogOpen(true)}
        />
      </Section>
      {isDialogOpen && <DeviceNameDialog onClose={() => setIsDialogOpen(false)} />}
    </>
  )
}

export function SettingsPage () {
  const { t } = useTranslation()
  return (
    <Page title={t('tabs.settings')}>
      <PageContent>
        <DeviceSection />
        <LockSection />
        <DefaultsSection />
        <PermissionsSection />
      </PageContent>
    </Page>
  )
}
