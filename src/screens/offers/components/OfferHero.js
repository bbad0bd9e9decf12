import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar, Column, Hero, IconText, ProgressBar, Row, Text } from '../../../components';
import { SPACING } from '../../../constants/tokens';
import { useFormat } from '../../../hooks/useFormat';
import { joinDetails } from '../../../utils/text';
import { countMinutesUntil } from '../offerTime';

function Countdown({ offer, now }) {
  const { t } = useTranslation('offers');
  const { formatDuration } = useFormat();
  const windowMinutes = Math.max(countMinutesUntil(offer.expiresAt, offer.sentAt), 1);
  const remainingMinutes = Math.min(countMinutesUntil(offer.expiresAt, now), windowMinutes);
  const label = t('offer.timeLeft', { duration: formatDuration(remainingMinutes) });

  return (
    <Column gap="sm" style={styles.countdown}>
      <Row justify="space-between" wrap>
        <IconText icon="timer-outline" color="onHeaderAccent" variant="label">
          {label}
        </IconText>
        <Text variant="secondary" color="onHeaderSecondary">
          {t('offer.openings', { openCount: offer.openCount, count: offer.neededCount })}
        </Text>
      </Row>
      <ProgressBar
        label={label}
        segments={[{ value: remainingMinutes, color: 'brand' }]}
        total={windowMinutes}
        trackColor="headerTrack"
      />
    </Column>
  );
}

export function OfferHero({ offer, isPending, now }) {
  const { formatCertification, formatPay } = useFormat();
  const { company, opportunity, positionCode, pay } = offer;
  const terms = joinDetails(
    positionCode && formatCertification(positionCode),
    pay && formatPay(pay),
  );

  return (
    <Hero>
      <Row>
        <Avatar company={company} size={24} />
        <Text variant="label" color="onHeaderSecondary" style={styles.companyName}>
          {company.name}
        </Text>
      </Row>
      <Column gap="none">
        <Text role="heading" variant="screenTitle" color="onHeader">
          {opportunity.title}
        </Text>
        {terms ? <Text color="onHeaderSecondary">{terms}</Text> : null}
      </Column>
      {isPending ? <Countdown offer={offer} now={now} /> : null}
    </Hero>
  );
}

const styles = StyleSheet.create({
  companyName: { flex: 1 },
  countdown: { marginTop: SPACING.sm },
});
