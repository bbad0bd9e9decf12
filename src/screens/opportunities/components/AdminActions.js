import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button, Row } from '../../../components';
import { SCREENS } from '../../../constants/screens';
import { useSaveOpportunity } from '../../../queries/opportunityQueries';

/** The footer of Opportunity detail for an admin of its company. */
export function AdminActions({ opportunity }) {
  const { t } = useTranslation('opportunities');
  const navigation = useNavigation();
  const { id: opportunityId, status, urgent, pendingApplicationCount: count } = opportunity;
  const publication = useSaveOpportunity(opportunityId, { successMessage: t('detail.published') });

  if (status === 'draft') {
    return (
      <Button
        label={t('detail.publish')}
        isLoading={publication.isPending}
        onPress={() => publication.mutate({ status: 'open' })}
      />
    );
  }
  return (
    <Row align="stretch">
      <Button
        flex={1}
        variant={urgent ? 'secondary' : 'primary'}
        label={count > 0 ? t('detail.applicantsToReview', { count }) : t('detail.applicants')}
        onPress={() => navigation.navigate(SCREENS.APPLICANTS, { opportunityId })}
      />
      {urgent ? (
        <Button
          flex={1}
          icon="flash"
          label={t('detail.urgentFill')}
          onPress={() => navigation.navigate(SCREENS.URGENT_FILL, { opportunityId })}
        />
      ) : null}
    </Row>
  );
}
