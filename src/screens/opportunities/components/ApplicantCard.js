import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Avatar, Badge, Card, Column, IconButton, ListRow, Row, Text } from '../../../components';
import { SCREENS } from '../../../constants/screens';
import { SPACING } from '../../../constants/tokens';
import { useFormat } from '../../../hooks/useFormat';
import { useLinks } from '../../../hooks/useLinks';
import { joinDetails } from '../../../utils/text';
import { useOpportunityText } from '../hooks/useOpportunityText';
import { ApplicantActions } from './ApplicantActions';

const SHOWN_MEMBERSHIP_STATUSES = ['active', 'invited', 'requested'];

export const ApplicantCard = memo(function ApplicantCard({ applicant, opportunity }) {
  const { t } = useTranslation('opportunities');
  const navigation = useNavigation();
  const { callPhone } = useLinks();
  const { formatAge } = useFormat();
  const { listMissingNames } = useOpportunityText();
  const { user, phone, note, qualification, membershipStatus } = applicant;
  const missingNames = listMissingNames(qualification, opportunity.positions).join(', ');

  return (
    <Card isPadded={false}>
      <ListRow
        leading={<Avatar user={user} />}
        title={user.displayName}
        subtitle={joinDetails(
          t('applicants.experience', { count: applicant.yearsExperience }),
          applicant.homeBaseLabel,
        )}
        onPress={() => navigation.navigate(SCREENS.PROFILE, { userId: user.id })}
        action={
          phone ? (
            <IconButton
              icon="call-outline"
              color="accent"
              isOutlined
              label={t('applicants.call', { name: user.displayName })}
              onPress={() => callPhone(phone)}
            />
          ) : null
        }
      >
        <Text variant="secondary" color="muted">
          {t(`applicants.${applicant.type}Age`, { age: formatAge(applicant.createdAt) })}
        </Text>
      </ListRow>
      <Column style={styles.body}>
        <Row wrap>
          {qualification.qualifies ? (
            <Badge tone="success" icon="checkmark" label={t('qualification.applicantQualifies')} />
          ) : (
            <Badge tone="warning" label={t('qualification.needs', { names: missingNames })} />
          )}
          {SHOWN_MEMBERSHIP_STATUSES.includes(membershipStatus) ? (
            <Badge
              tone="info"
              icon="people"
              label={t(`applicants.membership.${membershipStatus}`)}
            />
          ) : null}
        </Row>
        {note ? <Text>{note}</Text> : null}
        {/* The list recycles this card, and a pending write must not move to another applicant. */}
        <ApplicantActions key={applicant.id} applicant={applicant} opportunity={opportunity} />
      </Column>
    </Card>
  );
});

const styles = StyleSheet.create({
  body: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
});
