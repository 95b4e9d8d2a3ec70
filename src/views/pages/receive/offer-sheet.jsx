import { FlashList } from '@shopify/flash-list'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions } from 'react-native'
import { useDispatch } from 'react-redux'

import { offerAccepted, offerDeclined, receiveSessionClosed } from '#core/receive-session/index.js'
import { sizes } from '#styles/metrics.js'
import { Button, ButtonRow } from '#views/components/button.jsx'
import { Identicon } from '#views/components/identicon.jsx'
import { Sheet, SheetSubject } from '#views/components/overlay/sheet.jsx'
import { describeContent } from '#views/components/transfer/describe-content.js'
import { useLayout } from '#views/hooks/use-layout.js'
import { OfferRow } from './offer-row.jsx'
import { ViewLimitNotice } from './view-limit-notice.jsx'

const renderEntry = ({ item }) => <OfferRow entry={item} />

/** In a short window the notice scrolls with the list, because in the footer it would push the buttons off the screen. */
export function OfferSheet ({ session: { senderName, offer } }) {
  const { t } = useTranslation('receive')
  const dispatch = useDispatch()
  const { height, fontScale } = useWindowDimensions()
  const { isShort } = useLayout()
  const subtitle = t('offer.subtitle', { count: offer.fileCount, content: describeContent(offer) })
  const notice = <ViewLimitNotice offer={offer} />
  return (
    <Sheet
      title={t('offer.title', { name: senderName })}
      header={<SheetSubject leading={<Identicon name={senderName} />} title={senderName} subtitle={subtitle} />}
      listHeight={isShort ? height : offer.entries.length * sizes.row * Math.max(fontScale, 1)}
      footer={
        <>
          {!isShort && notice}
          <ButtonRow>
            <Button label={t('offer.decline')} onPress={() => dispatch(offerDeclined())} />
            <Button variant='filled' label={t('offer.accept')} onPress={() => dispatch(offerAccepted())} />
          </ButtonRow>
        </>
      }
      onClose={() => dispatch(receiveSessionClosed())}
    >
      <FlashList data={offer.entries} renderItem={renderEntry} ListHeaderComponent={isShort ? notice : null} />
    </Sheet>
  )
}
