import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, ChipRow, Column, EmptyState, QueryList, Screen } from '../../../components';
import { SCREENS } from '../../../constants/screens';
import { SPACING } from '../../../constants/tokens';
import { useCompanyOpportunities } from '../../../queries/opportunityQueries';
import { PendingOfferBanner } from '../../offers/components/PendingOfferBanner';
import { OpportunityCard } from './OpportunityCard';

const STATUSES = ['open', 'draft', 'filled', 'closed'];

/** The Opportunities tab with one company's own postings, by status. */
export function CompanyPostings({ companyId, eyebrow, scopeControl }) {
  const { t } = useTranslation('opportunities');
  const navigation = useNavigation();
  const [status, setStatus] = useState('open');
  const query = useCompanyOpportunities(companyId, status);
  const createAction = {
    icon: 'add',
    label: t('company.create'),
    onPress: () => navigation.navigate(SCREENS.OPPORTUNITY_EDIT, { companyId }),
  };

  return (
    <Screen
      isTab
      title={t('tabs.Opportunities')}
      eyebrow={eyebrow}
      actions={[createAction]}
      query={query}
    >
      <Column style={styles.controls}>
        {scopeControl}
        <ChipRow>
          {STATUSES.map((option) => (
            <Chip
              key={option}
              role="radio"
              label={t(`company.statuses.${option}`)}
              isSelected={option === status}
              onPress={() => setStatus(option)}
            />
          ))}
        </ChipRow>
      </Column>
      <QueryList
        key={status}
        query={query}
        layout="cards"
        header={<PendingOfferBanner />}
        renderItem={(item) => <OpportunityCard opportunity={item} />}
        empty={
          <EmptyState
            icon="megaphone"
            title={t(`company.emptyTitle.${status}`)}
            message={t(`company.emptyMessage.${status}`)}
            actions={[{ ...createAction, label: t('company.createFirst') }]}
          />
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.xs },
});
