import { FlashList } from '@shopify/flash-list'

// By default FlashList follows the topmost row, which would scroll the list after a new sort and hide a new first row.
const KEEP_SCROLL_OFFSET = { disabled: true }

const getItemId = (item) => item.id
const getItemKind = (item) => item.kind

/**
 * A virtualized list of Items, which remounts at the top when `sort` changes.
 * `renderRow(item)` should return a memoized row. Other props go to FlashList.
 */
export function ItemList ({ items, sort, renderRow, ...props }) {
  return (
    <FlashList
      key={sort && `${sort.field} ${sort.direction}`}
      data={items}
      keyExtractor={getItemId}
      getItemType={getItemKind}
      renderItem={({ item }) => renderRow(item)}
      maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
      keyboardDismissMode='on-drag'
      keyboardShouldPersistTaps='handled'
      {...props}
    />
  )
}
