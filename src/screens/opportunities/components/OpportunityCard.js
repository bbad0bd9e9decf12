import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, Badge, Card, Column, Divider, IconText, Row, Text } from '../../../components';
import { SCREENS } from '../../../constants/screens';
import { useFormat } from '../../../hooks/useFormat';
import { useAccount } from '../../../queries/accountQueries';
import { joinDetails } from '../../../utils/text';
import { useOpportunityText } from '../hooks/useOpportunityText';
import { getApplicationState } from '../opportunityState';
import { ApplicationBadge, OpportunityBadge, QualificationBadge } from './OpportunityBadges';

function ViewerBadge({ opportunity }) {
  const { t } = useTranslation('opportunities');
  const { isWorker } = useAccount();
  const { application, qualification, pendingApplicationCount } = opportunity;

  if (pendingApplicationCount > 0) {
    return (
      <Badge
        tone="accent"
        icon="people"
        label={t('waitingCount', { count: pendingApplicationCount })}
      />
    );
  }
  if (!['none', 'withdrawn'].includes(getApplicationState(application))) {
    return <ApplicationBadge application={application} />;
  }
  return qualification && isWorker ? <QualificationBadge opportunity={opportunity} /> : null;
}

/** An item of the board or of a company's own list. It opens Opportunity detail. */
export const OpportunityCard = memo(function OpportunityCard({ opportunity }) {
  const navigation = useNavigation();
  const { formatDistance, formatSchedule } = useFormat();
  const { describeOpenings, describePay, describeProgress } = useOpportunityText();
  const { id, company, title, location, distanceKm } = opportunity;

  const isCompanyItem = 'pendingApplicationCount' in opportunity;
  const openingsText = isCompanyItem
    ? describeProgress(opportunity)
    : describeOpenings(opportunity);
  const payText = isCompanyItem ? null : describePay(opportunity);

  return (
    <Card onPress={() => navigation.push(SCREENS.OPPORTUNITY_DETAIL, { opportunityId: id })}>
      <Column gap="sm">
        <Row>
          <Avatar company={company} size={28} />
          <Text variant="label" color="secondary" numberOfLines={1} style={styles.fill}>
            {company.name}
          </Text>
          <View>
            <OpportunityBadge opportunity={opportunity} />
          </View>
        </Row>
        <Text variant="cardTitle">{title}</Text>
        <Column gap="xs">
          <IconText icon="calendar-outline">
            {joinDetails(formatSchedule(opportunity), payText && openingsText)}
          </IconText>
          <IconText icon="location-outline">
            {joinDetails(
              location.label,
              typeof distanceKm === 'number' && formatDistance(distanceKm),
            )}
          </IconText>
        </Column>
      </Column>
      <Divider />
      <Row justify="space-between" wrap>
        <Text variant="bodyStrong">{payText ?? openingsText}</Text>
        <ViewerBadge opportunity={opportunity} />
      </Row>
    </Card>
  );
});

const styles = StyleSheet.create({ fill: { flex: 1 } });
