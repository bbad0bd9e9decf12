import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getVisibleData } from '../../../components';
import { SCREENS } from '../../../constants/screens';
import { useClientRequestId } from '../../../hooks/useClientRequestId';
import { usePlatform } from '../../../hooks/usePlatform';
import { useUnsavedChangesPrompt } from '../../../hooks/useUnsavedChangesPrompt';
import { useCreateCallout, useProposal } from '../../../queries/calloutQueries';
import { countPeople } from '../../opportunities/components/PositionsField';
import { useCalloutTerms } from './useCalloutTerms';
import { useProposalSelection } from './useProposalSelection';

const EMPTY_INCIDENT = {
  incidentName: '',
  location: null,
  incidentNumber: '',
  requestNumber: '',
  description: '',
};

/** The state that both steps of a new callout share, and the request that sends it. */
export function useCalloutDraft({ companyId, defaults, initialResource, onStepBack }) {
  const { t } = useTranslation('offers');
  const navigation = useNavigation();
  const { haptics } = usePlatform();
  const clientRequestId = useClientRequestId();
  const form = useForm({ defaultValues: EMPTY_INCIDENT });
  const closeForm = useUnsavedChangesPrompt(form.formState.isDirty, { onStepBack });
  const location = useWatch({ control: form.control, name: 'location' });
  const [resource, setResource] = useState(initialResource);
  const { terms, changeTerms } = useCalloutTerms(defaults, location);

  // The proposal loads as soon as the location is set, so that the review step does not wait.
  const { reportAt, startsAt, endsAt, requiredCerts } = terms;
  const { positions, crewId } = resource;
  const proposalInput = { location, positions, crewId, reportAt, startsAt, endsAt, requiredCerts };
  const proposalQuery = useProposal(companyId, proposalInput);
  const { offers, setSelected } = useProposalSelection(
    getVisibleData(proposalQuery),
    JSON.stringify([crewId, positions]),
  );

  const sending = useCreateCallout({
    successMessage: (callout) => t('selection.sent', { count: callout.offers.length }),
    onSuccess: ({ id }) => {
      haptics.notifySuccess();
      closeForm(() => navigation.replace(SCREENS.URGENT_FILL, { opportunityId: id }));
    },
  });

  function sendCallout() {
    const incident = form.getValues();
    sending.mutate({
      ...incident,
      ...proposalInput,
      companyId,
      clientRequestId,
      title: incident.incidentName,
      positionsNeeded: countPeople(positions),
      reportLocation: terms.reportLocation,
      windowMinutes: terms.windowMinutes,
      backfill: terms.backfill,
      offers,
    });
  }

  return {
    form,
    resource,
    setResource,
    terms,
    changeTerms,
    proposalQuery,
    offers,
    setSelected,
    sendCallout,
    isSending: sending.isPending,
  };
}
