import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, FormField, Notice, Sheet } from '../../../components';
import { usePlatform } from '../../../hooks/usePlatform';
import { useSubmitApplication } from '../../../queries/applicationQueries';
import { getFieldRules } from '../../../utils/fieldRules';
import { PhoneSharingField } from '../../profile/components/PhoneSharingField';
import { usePhoneSharing } from '../../profile/hooks/usePhoneSharing';

function ApplyForm({ opportunity, form, onSent }) {
  const { t } = useTranslation('opportunities');
  const { haptics } = usePlatform();
  const phoneSharing = usePhoneSharing();
  const submission = useSubmitApplication(opportunity.id, {
    form,
    successMessage: t('application.sent'),
    onSuccess: () => {
      haptics.notifySuccess();
      onSent();
    },
  });

  const sendApplication = form.handleSubmit(({ note }) =>
    phoneSharing.submit(({ sharePhone }) =>
      submission.mutate({ type: 'applied', note, sharePhone }),
    ),
  );

  return (
    <>
      {opportunity.urgent ? <Notice icon="flash" message={t('application.urgentNote')} /> : null}
      <FormField
        control={form.control}
        name="note"
        rules={getFieldRules('submitApplication', 'note', { isRequired: false })}
        label={t('application.note')}
        placeholder={t('application.notePlaceholder')}
        isOptional
        multiline
      />
      <PhoneSharingField companyName={opportunity.company.name} {...phoneSharing.fieldProps} />
      <Button
        icon="paper-plane"
        label={t('application.send')}
        isLoading={submission.isPending || phoneSharing.isPending}
        onPress={sendApplication}
      />
    </>
  );
}

/** Stays mounted while closed, so that a note survives a dismissed sheet. */
export function ApplySheet({ opportunity, isOpen, onClose }) {
  const { t } = useTranslation('opportunities');
  const form = useForm({ defaultValues: { note: '' } });
  if (!isOpen) return null;

  return (
    <Sheet
      title={t('application.applyTitle', { name: opportunity.company.name })}
      onClose={onClose}
    >
      <ApplyForm opportunity={opportunity} form={form} onSent={onClose} />
    </Sheet>
  );
}
