import { useTranslation } from 'react-i18next'
import { useSelector } from 'react-redux'

import { getRestrictedKeys, selectEffectivePolicy, selectPolicySources } from '#core/policy/index.js'
import { Row } from '#views/components/list/row.jsx'
import { Section } from '#views/components/section.jsx'
import { formatDuration } from '#views/format.js'
import { PolicySource } from './policy-source.jsx'

/** What is restricted, by which server and when that was checked, so that a hidden action doesn't look like a defect. */
export function OfficeRulesSection () {
  const { t } = useTranslation('servers')
  const policy = useSelector(selectEffectivePolicy)
  const sources = useSelector(selectPolicySources)
  const restrictedKeys = getRestrictedKeys(policy)

  function renderRule (key) {
    const serverNames = sources.filter(({ rules }) => rules[key] === policy[key]).map(({ serverName }) => serverName)
    return (
      <Row
        key={key}
        title={t(`rules.names.${key}`)}
        subtitle={serverNames.length < sources.length && serverNames.join(', ')}
        value={policy[key] === false ? t('rules.notAllowed') : t('rules.atMost', { duration: formatDuration(policy[key]) })}
      />
    )
  }

  return (
    <Section title={t('rules.title')}>
      {restrictedKeys.length === 0 && <Row title={t('rules.none')} subtitle={t('rules.noneDetail')} />}
      {restrictedKeys.map(renderRule)}
      {sources.map((source) => <PolicySource key={source.address} source={source} />)}
    </Section>
  )
}
