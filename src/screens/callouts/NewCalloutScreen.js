import { useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getVisibleData, QueryPlaceholder, Screen, ScrollBody } from '../../components';
import { OrderStep } from './components/OrderStep';
import { ReviewStep } from './components/ReviewStep';
import { useCalloutDraft } from './hooks/useCalloutDraft';
import { useCalloutSetup } from './hooks/useCalloutSetup';
import { buildCrewResource, listTemplateResources } from './resources';

function CalloutSteps({ companyId, crewId, defaults, crews }) {
  const { i18n } = useTranslation();
  const [isReviewing, setIsReviewing] = useState(false);
  const closeReview = useCallback(() => setIsReviewing(false), []);
  const resources = [...crews.map(buildCrewResource), ...listTemplateResources(i18n.language)];
  const initialResource = resources.find(({ id }) => id === crewId) ?? resources[0];
  const draft = useCalloutDraft({
    companyId,
    defaults,
    initialResource,
    onStepBack: isReviewing ? closeReview : undefined,
  });

  return isReviewing ? (
    <ReviewStep draft={draft} onBack={closeReview} />
  ) : (
    <OrderStep draft={draft} resources={resources} onReview={() => setIsReviewing(true)} />
  );
}

export function NewCalloutScreen({ route }) {
  const { companyId, crewId } = route.params;
  const { t } = useTranslation('callouts');
  const { defaultsQuery, crewsQuery } = useCalloutSetup(companyId);
  const pendingQuery = [defaultsQuery, crewsQuery].find((query) => !getVisibleData(query));

  if (pendingQuery) {
    return (
      <Screen title={t('title')}>
        <ScrollBody>
          <QueryPlaceholder query={pendingQuery} skeleton="detail" />
        </ScrollBody>
      </Screen>
    );
  }
  return (
    <CalloutSteps
      companyId={companyId}
      crewId={crewId}
      defaults={defaultsQuery.data}
      crews={crewsQuery.data.items}
    />
  );
}
