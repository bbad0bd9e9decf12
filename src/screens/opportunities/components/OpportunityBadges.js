import { useTranslation } from 'react-i18next';
import { Badge } from '../../../components';
import { useOpportunityText } from '../hooks/useOpportunityText';
import { getApplicationState, getDisplayStatus } from '../opportunityState';

const KIND_TONES = { job: 'neutral', training: 'info', event: 'accent' };
const APPLICATION_BADGES = {
  interested: { tone: 'info', icon: 'star' },
  applied: { tone: 'info', icon: 'paper-plane' },
  accepted: { tone: 'success', icon: 'checkmark' },
  declined: { tone: 'neutral', icon: 'close' },
  withdrawn: { tone: 'neutral', icon: 'arrow-undo' },
};

/** The status when it is not open, else "Urgent", else the kind. */
export function OpportunityBadge({ opportunity }) {
  const { t } = useTranslation('opportunities');
  const status = getDisplayStatus(opportunity);
  if (status !== 'open')
    return (
      <Badge tone={status === 'filled' ? 'success' : 'neutral'} label={t(`status.${status}`)} />
    );
  if (opportunity.urgent) return <Badge tone="danger" icon="flash" label={t('urgent')} />;
  return <Badge tone={KIND_TONES[opportunity.kind]} label={t(`kind.${opportunity.kind}`)} />;
}

export function ApplicationBadge({ application }) {
  const { t } = useTranslation('opportunities');
  const state = getApplicationState(application);
  return <Badge {...APPLICATION_BADGES[state]} label={t(`applicationState.${state}`)} />;
}

/** Whether the viewer qualifies, or the first thing that is missing. */
export function QualificationBadge({ opportunity: { qualification, positions, requiredCerts } }) {
  const { t } = useTranslation('opportunities');
  const { listMissingNames } = useOpportunityText();
  if (positions.length + requiredCerts.length === 0) {
    return <Badge label={t('qualification.noRequirements')} />;
  }
  if (qualification.qualifies)
    return <Badge tone="success" icon="checkmark" label={t('qualification.qualifies')} />;

  const [name, ...otherNames] = listMissingNames(qualification, positions);
  const label =
    otherNames.length > 0
      ? t('qualification.needsMore', { name, count: otherNames.length })
      : t('qualification.needs', { names: name });
  return <Badge tone="warning" label={label} />;
}
