import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, FormField, FormSheet } from '../../../components';
import { useClientRequestId } from '../../../hooks/useClientRequestId';
import { usePlatform } from '../../../hooks/usePlatform';
import { useSendCrewMessage } from '../../../queries/incidentQueries';
import { getFieldRules } from '../../../utils/fieldRules';

export function MessageSheet({ incident, onClose }) {
  const { t } = useTranslation('assignments');
  const { haptics } = usePlatform();
  const form = useForm({ defaultValues: { text: '' } });
  const clientRequestId = useClientRequestId();
  const sending = useSendCrewMessage(incident.id, {
    form,
    successMessage: t('messages.sent'),
    onSuccess: () => {
      haptics.notifySuccess();
      onClose();
    },
  });
  const sendMessage = form.handleSubmit(({ text }) => sending.mutate({ text, clientRequestId }));

  return (
    <FormSheet
      title={t('messages.sheetTitle')}
      form={form}
      onClose={onClose}
      footer={
        <Button
          icon="send"
          label={t('messages.send')}
          isLoading={sending.isPending}
          onPress={sendMessage}
        />
      }
    >
      <FormField
        control={form.control}
        name="text"
        label={t('messages.label')}
        hint={t('messages.hint', { count: incident.assignedCount })}
        rules={getFieldRules('sendCrewMessage', 'text')}
        multiline
      />
    </FormSheet>
  );
}
