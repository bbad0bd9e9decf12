import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Badge, IconButton, ListRow, Text } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useLinks } from '../../../hooks/useLinks';
import { useNow } from '../../../hooks/useNow';
import { capitalizeText, joinDetails } from '../../../utils/text';
import { getMemberStatus, isUnseen } from '../memberOffers';

const STATUS_BADGES = {
  unseen: { tone: 'warning', icon: 'eye-off-outline' },
  sent: { tone: 'warning', icon: 'time-outline' },
  accepted: { tone: 'success', icon: 'checkmark' },
  released: { icon: 'exit-outline' },
  declined: { icon: 'close' },
  expired: { icon: 'hourglass-outline' },
  cancelled: { icon: 'ban-outline' },
};

/** Returns when the event that the row's badge names happened, in few enough words for one line. */
function useEventAge(offer) {
  const { t } = useTranslation('offers');
  const { formatAge } = useFormat();
  const now = useNow();
  const { status, releasedAt, answeredAt, seenAt, sentAt, phone } = offer;

  if (status === 'cancelled' || status === 'expired') return null;
  if (answeredAt) return formatAge(releasedAt ?? answeredAt, now);
  if (seenAt) return t('member.seen', { age: formatAge(seenAt, now) });
  // A call button replaces the badge of an unseen offer when there is a phone number.
  return phone ? t('member.unseen', { age: formatAge(sentAt, now) }) : formatAge(sentAt, now);
}

/** Returns why the offer ended, how far the member has come, or who recorded the answer. */
function useOfferNote(offer, timeZone) {
  const { t } = useTranslation('offers');
  const { formatTime } = useFormat();
  const { status, recorder, arrivedAt, expectedArrivalAt } = offer;

  if (status === 'cancelled') {
    return joinDetails(t(`member.cancelReasons.${offer.cancelReason}`), offer.withdrawalNote);
  }
  if (status === 'expired') return t(offer.seenAt ? 'member.noAnswer' : 'member.neverSeen');
  if (offer.releasedAt) return null;
  if (offer.checkedInAt) return t('member.checkedIn');
  if (arrivedAt) return t('member.arrived', { time: formatTime(arrivedAt, timeZone) });
  if (expectedArrivalAt) {
    return t('member.arriving', { time: formatTime(expectedArrivalAt, timeZone) });
  }
  return recorder ? t('member.recorded', { name: recorder.displayName }) : null;
}

export const MemberOfferRow = memo(function MemberOfferRow({ offer, timeZone, onPress }) {
  const { t } = useTranslation('offers');
  const { callPhone } = useLinks();
  const eventAge = useEventAge(offer);
  const note = useOfferNote(offer, timeZone);
  const { user, phone } = offer;
  const status = isUnseen(offer) ? 'unseen' : getMemberStatus(offer);
  const needsCall = status === 'unseen' && Boolean(phone);

  return (
    <ListRow
      leading={<Avatar user={user} />}
      title={user.displayName}
      subtitle={capitalizeText(joinDetails(offer.positionCode, eventAge))}
      subtitleColor={needsCall ? 'warning' : 'secondary'}
      badge={
        needsCall ? null : (
          <Badge {...STATUS_BADGES[status]} label={t(`member.statuses.${status}`)} />
        )
      }
      action={
        needsCall ? (
          <IconButton
            isOutlined
            icon="call-outline"
            color="accent"
            label={t('member.call', { name: user.displayName })}
            onPress={() => callPhone(phone)}
          />
        ) : null
      }
      onPress={() => onPress(offer.id)}
    >
      {note ? <Text variant="secondary">{note}</Text> : null}
    </ListRow>
  );
});
