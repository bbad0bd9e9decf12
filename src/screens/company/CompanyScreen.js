import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  Column,
  EmptyState,
  getVisibleData,
  QueryList,
  QueryView,
  Screen,
  SectionHeader,
  Text,
} from '../../components';
import { SCREENS } from '../../constants/screens';
import { SPACING } from '../../constants/tokens';
import { useCompany } from '../../queries/companyQueries';
import { useOpportunityBoard } from '../../queries/opportunityQueries';
import { OpportunityCard } from '../opportunities/components/OpportunityCard';
import { CompanyGallery } from './components/CompanyGallery';
import { CompanyHero } from './components/CompanyHero';

const renderOpportunity = (opportunity) => <OpportunityCard opportunity={opportunity} />;

function CompanyOverview({ company }) {
  const { t } = useTranslation('company');
  return (
    <Column gap="sm" style={styles.overview}>
      <View style={styles.hero}>
        <CompanyHero company={company} />
      </View>
      {company.description ? <Text color="secondary">{company.description}</Text> : null}
      <CompanyGallery company={company} />
      <SectionHeader icon="compass-outline" title={t('opportunities.title')} />
    </Column>
  );
}

export function CompanyScreen({ navigation, route }) {
  const { companyId } = route.params;
  const { t } = useTranslation('company');
  const companyQuery = useCompany(companyId);
  const boardQuery = useOpportunityBoard({ companyId });
  const visibleCompany = getVisibleData(companyQuery);
  const isAdmin = Boolean(visibleCompany?.role);

  const openScreen = (name) => () => navigation.navigate(name, { companyId });
  const refetchPage = () => Promise.all([companyQuery.refetch(), boardQuery.refetch()]);
  const actions = [
    isAdmin && {
      icon: 'people-outline',
      label: t('admins.title'),
      onPress: openScreen(SCREENS.COMPANY_ADMINS),
    },
    isAdmin && {
      icon: 'create-outline',
      label: t('edit.title'),
      onPress: openScreen(SCREENS.COMPANY_EDIT),
    },
  ];
  const emptyState = (
    <EmptyState
      isCompact
      icon="compass"
      title={t('opportunities.emptyTitle')}
      message={t(isAdmin ? 'opportunities.emptyAdminMessage' : 'opportunities.emptyMessage')}
      actions={
        isAdmin
          ? [{ label: t('opportunities.post'), onPress: openScreen(SCREENS.OPPORTUNITY_EDIT) }]
          : []
      }
    />
  );

  return (
    <Screen
      title={t(`type.${visibleCompany?.type ?? 'company'}`)}
      hasHero
      actions={actions}
      query={companyQuery}
    >
      <QueryView query={companyQuery}>
        {(company) => (
          <QueryList
            query={{ ...boardQuery, refetch: refetchPage }}
            layout="cards"
            header={<CompanyOverview company={company} />}
            renderItem={renderOpportunity}
            empty={emptyState}
          />
        )}
      </QueryView>
    </Screen>
  );
}

// The negative margins cancel QueryList's padding around its header.
const styles = StyleSheet.create({
  overview: { marginTop: -SPACING.sm, marginBottom: -SPACING.md },
  hero: { marginHorizontal: -SPACING.lg, marginBottom: SPACING.sm },
});
