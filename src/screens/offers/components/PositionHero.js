import { StyleSheet } from 'react-native';
import { Avatar, Column, Hero, IconText, ProgressBar, Row, Text } from '../../../components';
import { SPACING } from '../../../constants/tokens';
import { useFormat } from '../../../hooks/useFormat';
import { joinDetails } from '../../../utils/text';

/** A bar of `value` out of `total` under `label` and `detail`, as the child of a PositionHero. */
export function HeroProgress({ icon, label, detail, value, total }) {
  return (
    <Column gap="sm" style={styles.progress}>
      <Row justify="space-between" wrap>
        <IconText icon={icon} color="onHeaderAccent" variant="label">
          {label}
        </IconText>
        <Text variant="secondary" color="onHeaderSecondary">
          {detail}
        </Text>
      </Row>
      <ProgressBar
        label={joinDetails(label, detail)}
        segments={[{ value, color: 'brand' }]}
        total={total}
        trackColor="headerTrack"
      />
    </Column>
  );
}

/** The hero of Offer detail and Assignment: the company, the incident, the position and its pay. */
export function PositionHero({ company, title, positionCode, pay, children }) {
  const { formatCertification, formatPay } = useFormat();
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
          {title}
        </Text>
        {terms ? <Text color="onHeaderSecondary">{terms}</Text> : null}
      </Column>
      {children}
    </Hero>
  );
}

const styles = StyleSheet.create({
  companyName: { flex: 1 },
  progress: { marginTop: SPACING.sm },
});
