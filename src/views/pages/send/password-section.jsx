import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'

import { NewPasswordFields } from '#views/components/form/new-password-fields.jsx'
import { SwitchRow } from '#views/components/form/switch-row.jsx'
import { Section, SectionBody } from '#views/components/section.jsx'
import { Text } from '#views/components/text.jsx'

/** `form` is a react-hook-form of `newPasswordSchema`. */
export function PasswordSection ({ form, isOn, onToggle }) {
  const { t } = useTranslation('send')
  const labels = { passwordLabel: t('password.title'), confirmationLabel: t('password.confirmation') }
  return (
    <Section title={t('password.title')}>
      <View>
        <SwitchRow label={t('password.toggle')} isOn={isOn} onChange={onToggle} />
        {isOn && (
          <SectionBody style={styles.fields}>
            <NewPasswordFields form={form} {...labels} isLabelHidden autoFocus />
            <Text variant='caption' color='captionText'>{t('password.hint')}</Text>
          </SectionBody>
        )}
      </View>
    </Section>
  )
}

const styles = StyleSheet.create({
  fields: { paddingTop: 0 }
})
