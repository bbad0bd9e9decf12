import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../../components';
import { useAccount } from '../../../queries/accountQueries';
import { useUpdateApplication } from '../../../queries/applicationQueries';
import { PhoneSharingField } from '../../profile/components/PhoneSharingField';
import { usePhoneSharing } from '../../profile/hooks/usePhoneSharing';
import { getApplicationState, getDisplayStatus } from '../opportunityState';

const NOTICE_STYLES = {
  interested: { tone: 'info', icon: 'star' },
  applied: { tone: 'info', icon: 'paper-plane' },
  accepted: { tone: 'success', icon: 'checkmark-circle' },
  declined: { tone: 'neutral', icon: 'close-circle' },
};

/** Saves the switch at once, except when sharing first needs a number. */
function PhoneSharingSetting({ application, companyName }) {
  const { t } = useTranslation('opportunities');
  const { phone } = useAccount();
  const { fieldProps, submit, isPending } = usePhoneSharing({ sharePhone: false });
  const update = useUpdateApplication(application.id, { successMessage: t('edit.saved') });

  if (phone) {
    const { sharePhone } = update.isPending ? update.variables : application;
    return (
      <PhoneSharingField
        companyName={companyName}
        value={{ sharePhone }}
        onChange={(value) => update.mutate({ sharePhone: value.sharePhone })}
      />
    );
  }
  return (
    <>
      <PhoneSharingField companyName={companyName} {...fieldProps} />
      {fieldProps.value.sharePhone ? (
        <Button
          variant="secondary"
          isCompact
          label={t('actions.save')}
          isLoading={isPending}
          onPress={() => submit(update.mutate)}
        />
      ) : null}
    </>
  );
}

/** Where the viewer's application stands, or why the opportunity takes none. */
export function ApplicationStatus({ opportunity }) {
  const { t } = useTranslation('opportunities');
  const { application, company, urgent } = opportunity;
  const state = getApplicationState(application);
  const status = getDisplayStatus(opportunity);
  const holdsOpening = state === 'accepted' && status === 'filled';

  if (status !== 'open' && !holdsOpening) {
    return (
      <Notice tone="neutral" icon="lock-closed-outline" title={t(`detail.unavailable.${status}`)} />
    );
  }
  if (!NOTICE_STYLES[state]) return null;

  const messageKey = urgent && state === 'applied' ? 'urgentNote' : `noticeMessage.${state}`;
  return (
    <>
      <Notice
        {...NOTICE_STYLES[state]}
        title={t(`application.noticeTitle.${state}`)}
        message={t(`application.${messageKey}`, { name: company.name })}
      />
      {state === 'applied' || state === 'accepted' ? (
        <PhoneSharingSetting application={application} companyName={company.name} />
      ) : null}
    </>
  );
}
