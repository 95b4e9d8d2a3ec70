import { useTranslation } from 'react-i18next'

import { Button } from '#views/components/button.jsx'
import { useAnnouncement } from '#views/hooks/use-announcement.js'

/** Returns the Page props of a list in Edit mode, and announces `selectedCount`. `selection` comes from `useSelection`. */
export function useSelectionHeader ({ selection: { isSelecting, endSelection }, selectedCount }) {
  const { t } = useTranslation()
  const title = t('selectedCount', { count: selectedCount })
  useAnnouncement(isSelecting && title)
  return { title, leading: null, primaryAction: <Button isCompact label={t('done')} onPress={endSelection} /> }
}
