import { isBefore } from 'date-fns';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen, ScrollBody } from '../../../components';
import { useNow } from '../../../hooks/useNow';
import { IncidentFields, OrderFields } from './IncidentFields';
import { ResourceSection } from './ResourceSection';
import { TermsSection } from './TermsSection';

/** The first step of a callout: what dispatch ordered. */
export function OrderStep({ draft, resources, onReview }) {
  const { t } = useTranslation('callouts');
  const { form, resource, terms } = draft;
  const now = useNow();
  const [hasOrderFields, setHasOrderFields] = useState(() =>
    form.getValues(['incidentNumber', 'requestNumber', 'description']).some(Boolean),
  );
  const isReportInPast = isBefore(terms.reportAt, now);

  return (
    <Screen
      title={t('title')}
      footer={
        <Button
          label={t('review.open')}
          isDisabled={resource.positions.length === 0 || isReportInPast}
          onPress={form.handleSubmit(onReview)}
        />
      }
    >
      <ScrollBody>
        <IncidentFields control={form.control} />
        <ResourceSection resources={resources} resource={resource} onChange={draft.setResource} />
        <TermsSection
          terms={terms}
          reportError={isReportInPast ? t('terms.reportInPast') : undefined}
          onChange={draft.changeTerms}
        />
        {hasOrderFields ? (
          <OrderFields control={form.control} />
        ) : (
          <Button
            variant="link"
            icon="add"
            label={t('incident.addDetails')}
            onPress={() => setHasOrderFields(true)}
          />
        )}
      </ScrollBody>
    </Screen>
  );
}
