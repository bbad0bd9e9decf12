import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, Badge, IconButton, ListRow } from '../../../components';
import { useFormat } from '../../../hooks/useFormat';
import { useLinks } from '../../../hooks/useLinks';
import { useNow } from '../../../hooks/useNow';
import { joinDetails } from '../../../utils/text';
import { isUnseen } from '../memberOffers';

const STATUS_BADGES = {
  sent: { tone: 'warning', icon: 'time-outline' },
  accepted: { tone: 'success', icon: 'checkmark' },
  declined: { icon: 'close' },
  expired: { icon: 'hourglass-outline' },
  cancelled: { icon: 'ban-outline' },
};

/** Returns the latest event of `offer`, with its time. */
function useOfferActivity(offer, timeZone) {
  const { t } = useTranslation('offers');
  const { formatAge, formatTime } = useFormat();
  const now = useNow();
  const describeAge = (key, timestamp) =>
    t(`member.${key}`, { age: formatAge(timestamp, now), name: offer.recorder?.displayName });
  const describeTime = (key, timestamp) =>
    t(`member.${key}`, { time: formatTime(timestamp, timeZone) });

  if (offer.status === 'cancelled') {
    return joinDetails(t(`member.cancelReasons.${offer.cancelReason}`), offer.withdrawalNote);
  }
  if (offer.status === 'expired') return t(offer.seenAt ? 'member.noAnswer' : 'member.neverSeen');
  if (offer.releasedAt) return t('member.released');
  if (offer.checkedInAt) return t('member.checkedIn');
  if (offer.arrivedAt) return describeTime('arrived', offer.arrivedAt);
  if (offer.expectedArrivalAt) return describeTime('arriving', offer.expectedArrivalAt);
  if (offer.answeredAt)
    return describeAge(offer.recorder ? 'recorded' : 'answered', offer.answeredAt);
  return offer.seenAt ? describeAge('seen', offer.seenAt) : describeAge('unseen', offer.sentAt);
}

export const MemberOfferRow = memo(function MemberOfferRow({ offer, timeZone, onPress }) {
  const { t } = useTranslation('offers');
  const { callPhone } = useLinks();
  const activity = useOfferActivity(offer, timeZone);
  const { user, status, phone } = offer;
  const needsCall = isUnseen(offer) && phone;

  return (
    <ListRow
      leading={<Avatar user={user} />}
      title={user.displayName}
      subtitle={joinDetails(offer.positionCode, activity)}
      subtitleColor={isUnseen(offer) ? 'warning' : 'secondary'}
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
    />
  );
});
