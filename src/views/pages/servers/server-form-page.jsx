import { zodResolver } from '@hookform/resolvers/zod'
import ChevronLeft from 'lucide-react-native/icons/chevron-left'
import { useId, useState } from 'react'
import { useForm } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { useDispatch, useSelector } from 'react-redux'
import { Navigate, useParams } from 'react-router-native'

import {
  createServerFormSchema,
  DEFAULT_PORTS,
  selectIsFormSaved,
  selectServer,
  ServerProtocol,
  serverSaveRequested
} from '#core/servers/index.js'
import { Button, IconButton } from '#views/components/button.jsx'
import { ConfirmDialog } from '#views/components/overlay/dialog.jsx'
import { usePage } from '#views/hooks/use-page.js'
import { useCloseGuard } from '#views/hooks/use-shell.js'
import { Page, PageContent } from '#views/layouts/page.jsx'
import { Path } from '#views/paths.js'
import { HostKeySection } from './host-key-section.jsx'
import { AddressSection, SignInSection } from './server-fields.jsx'

/** The default port is left empty, so that it follows the protocol. */
function getInitialValues ({ name = '', protocol = ServerProtocol.SSH, host = '', port, basePath = '', username = '' } = {}) {
  return {
    name,
    protocol,
    host,
    port: port && port !== DEFAULT_PORTS[protocol] ? String(port) : '',
    basePath,
    username,
    password: ''
  }
}

/** Asks before it discards typed text. */
function GuardedBackButton ({ isDirty }) {
  const { t } = useTranslation('servers')
  const { goBack } = usePage()
  const [isDialogOpen, setIsDialogOpen] = useState(false)
  const openDialog = () => setIsDialogOpen(true)
  useCloseGuard(isDirty && openDialog)
  return (
    <>
      <IconButton label={t('back')} icon={ChevronLeft} onPress={isDirty ? openDialog : goBack} />
      {isDialogOpen && (
        <ConfirmDialog
          title={t('form.discardTitle')}
          message={t('form.discardMessage')}
          confirmLabel={t('form.discard')}
          cancelLabel={t('form.keepEditing')}
          onConfirm={goBack}
          onClose={() => setIsDialogOpen(false)}
        />
      )}
    </>
  )
}

export function ServerFormPage () {
  const { t } = useTranslation('servers')
  const dispatch = useDispatch()
  const formId = useId()
  const { serverId } = useParams()
  const { isFocused } = usePage()
  const server = useSelector((state) => selectServer(state, serverId))
  const isSaved = useSelector((state) => selectIsFormSaved(state, formId))

  const form = useForm({ resolver: zodResolver(createServerFormSchema(server)), defaultValues: getInitialValues(server) })
  const { isDirty, dirtyFields } = form.formState
  const keepsPassword = Boolean(server) && !dirtyFields.protocol && !dirtyFields.host && !dirtyFields.port
  const submitForm = form.handleSubmit((fields) => dispatch(serverSaveRequested({ ...fields, serverId, formId })))

  return (
    <Page
      title={t(server ? 'editServer' : 'addServer')}
      leading={<GuardedBackButton isDirty={isDirty} />}
      footer={<Button variant='filled' label={t('save')} onPress={submitForm} />}
      hidesTabBar
    >
      <PageContent>
        <AddressSection form={form} />
        <SignInSection form={form} keepsPassword={keepsPassword} onSubmit={submitForm} />
        {Boolean(server?.hostKeyFingerprint) && <HostKeySection server={server} />}
      </PageContent>
      {isSaved && isFocused && <Navigate to={Path.SERVERS} />}
    </Page>
  )
}
