import { attempt } from 'es-toolkit'
import { useWatch } from 'react-hook-form'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { DEFAULT_PORTS, parseHostField, ServerProtocol } from '#core/servers/index.js'
import { spacing } from '#styles/metrics.js'
import { FormField } from '#views/components/form/form-field.jsx'
import { PasswordField } from '#views/components/form/password-field.jsx'
import { SegmentedControl } from '#views/components/form/segmented-control.jsx'
import { Section, SectionBody } from '#views/components/section.jsx'
import { useLayout } from '#views/hooks/use-layout.js'

/** The return key moves on to the field `nextName`. */
function ServerField ({ form, name, nextName, ...props }) {
  const { t } = useTranslation('servers')
  const returnKeyProps = nextName && {
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextName)
  }
  const label = t(`form.${name}`)
  return <FormField control={form.control} name={name} namespace='servers' label={label} {...returnKeyProps} {...props} />
}

/** Moves each part of a pasted link into its own field. Text that is no address stays, and gets its error on Save. */
function splitHostField (form) {
  const [, fields] = attempt(() => parseHostField(form.getValues('host')))
  for (const [name, value] of Object.entries(fields ?? {})) {
    form.setValue(name, value, { shouldDirty: true, shouldValidate: form.formState.isSubmitted })
  }
}

export function AddressSection ({ form }) {
  const { t } = useTranslation('servers')
  const { isNarrow } = useLayout()
  const protocol = useWatch({ control: form.control, name: 'protocol' })
  const defaultPort = String(DEFAULT_PORTS[protocol])
  return (
    <Section title={t('form.serverSection')}>
      <SectionBody>
        <SegmentedControl
          label={t('form.protocol')}
          options={Object.values(ServerProtocol).map((value) => ({ value, label: t(`protocols.${value}`) }))}
          value={protocol}
          onChange={(value) => form.setValue('protocol', value, { shouldDirty: true })}
        />
        <ServerField form={form} name='name' nextName='host' placeholder={t('form.optional')} autoCapitalize='sentences' />
        <ServerField
          form={form}
          name='host'
          nextName='basePath'
          inputMode='url'
          placeholder={t('form.hostPlaceholder')}
          hint={t('form.hostHint')}
          onBlur={() => splitHostField(form)}
        />
        <View style={isNarrow ? styles.column : styles.row}>
          <View style={!isNarrow && styles.basePath}>
            <ServerField form={form} name='basePath' nextName='username' placeholder={t('form.optional')} />
          </View>
          <View style={!isNarrow && styles.port}>
            <ServerField form={form} name='port' nextName='username' inputMode='numeric' placeholder={defaultPort} />
          </View>
        </View>
      </SectionBody>
    </Section>
  )
}

export function SignInSection ({ form, keepsPassword, onSubmit }) {
  const { t } = useTranslation('servers')
  return (
    <Section title={t('form.signInSection')}>
      <SectionBody>
        <ServerField form={form} name='username' nextName='password' />
        <ServerField
          form={form}
          name='password'
          component={PasswordField}
          placeholder={keepsPassword ? t('form.passwordUnchanged') : undefined}
          hint={t('form.passwordHint')}
          enterKeyHint='done'
          onSubmitEditing={onSubmit}
        />
      </SectionBody>
    </Section>
  )
}

const styles = StyleSheet.create({
  column: { gap: spacing.md },
  row: { flexDirection: 'row', gap: spacing.md },
  basePath: { flex: 2 },
  port: { flex: 1 }
})
