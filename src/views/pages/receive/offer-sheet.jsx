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
import { OfferRow } from './offer-row.jsx'
import { ViewLimitNotice } from './view-limit-notice.jsx'

// In a lower window, measured in unscaled text, a notice in the footer would push the buttons off the screen.
const MIN_HEIGHT_FOR_FOOTER_NOTICE = 380

const renderEntry = ({ item }) => <OfferRow entry={item} />

export function OfferSheet ({ session: { senderName, offer } }) {
  const { t } = useTranslation('receive')
  const dispatch = useDispatch()
  const { height, fontScale } = useWindowDimensions()
  const subtitle = t('offer.subtitle', { count: offer.fileCount, content: describeContent(offer) })
  const notice = <ViewLimitNotice offer={offer} />
  const isNoticeInFooter = height / fontScale >= MIN_HEIGHT_FOR_FOOTER_NOTICE
  return (
    <Sheet
      title={t('offer.title', { name: senderName })}
      header={<SheetSubject leading={<Identicon name={senderName} />} title={senderName} subtitle={subtitle} />}
      listHeight={isNoticeInFooter ? offer.entries.length * sizes.row * Math.max(fontScale, 1) : height}
      footer={
        <>
          {isNoticeInFooter && notice}
          <ButtonRow>
            <Button label={t('offer.decline')} onPress={() => dispatch(offerDeclined())} />
            <Button variant='filled' label={t('offer.accept')} onPress={() => dispatch(offerAccepted())} />
          </ButtonRow>
        </>
      }
      onClose={() => dispatch(receiveSessionClosed())}
    >
      <FlashList data={offer.entries} renderItem={renderEntry} ListHeaderComponent={isNoticeInFooter ? null : notice} />
    </Sheet>
  )
}
