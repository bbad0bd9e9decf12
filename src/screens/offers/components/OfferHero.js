import { useTranslation } from 'react-i18next';
import { useFormat } from '../../../hooks/useFormat';
import { countMinutesUntil } from '../offerTime';
import { HeroProgress, PositionHero } from './PositionHero';

function Countdown({ offer, now }) {
  const { t } = useTranslation('offers');
  const { formatDuration } = useFormat();
  const windowMinutes = Math.max(countMinutesUntil(offer.expiresAt, offer.sentAt), 1);
  const remainingMinutes = Math.min(countMinutesUntil(offer.expiresAt, now), windowMinutes);

  return (
    <HeroProgress
      icon="timer-outline"
      label={t('offer.timeLeft', { duration: formatDuration(remainingMinutes) })}
      detail={t('offer.openings', { openCount: offer.openCount, count: offer.neededCount })}
      value={remainingMinutes}
      total={windowMinutes}
    />
  );
}

export function OfferHero({ offer, isPending, now }) {
  const { company, opportunity, positionCode, pay } = offer;
  return (
    <PositionHero company={company} title={opportunity.title} positionCode={positionCode} pay={pay}>
      {isPending ? <Countdown offer={offer} now={now} /> : null}
    </PositionHero>
  );
}
