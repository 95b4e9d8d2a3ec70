import Search from 'lucide-react-native/icons/search'
import SearchX from 'lucide-react-native/icons/search-x'
import X from 'lucide-react-native/icons/x'
import { useDeferredValue, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { StyleSheet, View } from 'react-native'
import { useSelector } from 'react-redux'

import { selectSearchResults } from '#core/library/index.js'
import { spacing } from '#styles/metrics.js'
import { IconButton } from '#views/components/button.jsx'
import { TextField } from '#views/components/form/text-field.jsx'
import { StateView } from '#views/components/state-view.jsx'
import { Text } from '#views/components/text.jsx'
import { useAnnouncement } from '#views/hooks/use-announcement.js'
import { usePage } from '#views/hooks/use-page.js'
import { Page } from '#views/layouts/page.jsx'
import { LibraryList } from './library-list.jsx'
import { SortToolbar } from './sort-toolbar.jsx'
import { SplitView } from './split-view.jsx'
import { useItemOpener } from './use-item-opener.js'

function SearchField ({ text, onChangeText }) {
  const { t } = useTranslation('library')
  const inputRef = useRef(null)

  function clearText () {
    onChangeText('')
    inputRef.current?.focus()
  }

  return (
    <View style={styles.field}>
      <TextField
        ref={inputRef}
        label={t('searchPage.field')}
        isLabelHidden
        autoFocus
        enterKeyHint='search'
        value={text}
        trailing={text !== '' && <IconButton label={t('searchPage.clear')} icon={X} onPress={clearText} />}
        onChangeText={onChangeText}
      />
    </View>
  )
}

function SearchResults ({ query, opener }) {
  const { t } = useTranslation('library')
  const items = useSelector((state) => selectSearchResults(state, query))
  const countText = t('searchPage.resultCount', { count: items.length })
  useAnnouncement(usePage().isFocused && countText)

  if (items.length === 0) {
    return <StateView icon={SearchX} title={t('searchPage.emptyTitle')} message={t('searchPage.emptyMessage', { query })} />
  }
  return (
    <>
      <SortToolbar><Text variant='secondaryBold' style={styles.count}>{countText}</Text></SortToolbar>
      <LibraryList items={items} opener={opener} showsLocation />
    </>
  )
}

export function SearchPage () {
  const { t } = useTranslation('library')
  const opener = useItemOpener()
  const [text, setText] = useState('')
  const query = useDeferredValue(text.trim())
  return (
    <SplitView opener={opener}>
      <Page title={<SearchField text={text} onChangeText={setText} />}>
        {query === ''
          ? <StateView icon={Search} title={t('searchPage.promptTitle')} message={t('searchPage.promptMessage')} />
          : <SearchResults query={query} opener={opener} />}
      </Page>
    </SplitView>
  )
}

const styles = StyleSheet.create({
  field: { paddingVertical: spacing.sm, paddingRight: spacing.md },
  count: { padding: spacing.md }
})
