import { useTranslation } from 'react-i18next';
import { getVisibleData, QueryView, Screen } from '../../components';
import { useAccount } from '../../queries/accountQueries';
import { useOpportunity } from '../../queries/opportunityQueries';
import { OpportunityForm } from './components/OpportunityForm';
import { buildDuplicateValues, buildEditValues, buildEmptyValues } from './opportunityForm';

export function OpportunityEditScreen({ route }) {
  const { companyId, opportunityId, duplicateOfId } = route.params;
  const { t } = useTranslation('opportunities');
  const company = useAccount().companies.find(({ id }) => id === companyId);
  const sourceId = opportunityId ?? duplicateOfId;
  const query = useOpportunity(sourceId, {
    enabled: Boolean(sourceId),
    placeholderData: undefined,
  });
  const source = getVisibleData(query);
  const formProps = { companyId, title: t(opportunityId ? 'edit.editTitle' : 'edit.newTitle') };

  if (!sourceId)
    return <OpportunityForm {...formProps} defaultValues={buildEmptyValues(company?.region)} />;
  if (!source) {
    return (
      <Screen title={formProps.title} query={query}>
        <QueryView query={query} />
      </Screen>
    );
  }
  if (duplicateOfId)
    return <OpportunityForm {...formProps} defaultValues={buildDuplicateValues(source)} />;
  return <OpportunityForm {...formProps} saved={source} defaultValues={buildEditValues(source)} />;
}
