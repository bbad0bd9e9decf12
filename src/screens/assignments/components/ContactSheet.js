import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, FormField, FormSheet } from '../../../components';
import { useSetIncidentContact } from '../../../queries/incidentQueries';
import { getFieldRules } from '../../../utils/fieldRules';
import { getPhoneRules, PHONE_INPUT_PROPS } from '../../profile/phoneInput';

export function ContactSheet({ incident: { id, contact }, onClose }) {
  const { t } = useTranslation('assignments');
  const form = useForm({ defaultValues: { name: contact.name, phone: contact.phone ?? '' } });
  const saving = useSetIncidentContact(id, {
    form,
    successMessage: t('contact.saved'),
    onSuccess: onClose,
  });

  return (
    <FormSheet
      title={t('contact.title')}
      form={form}
      onClose={onClose}
      footer={
        <Button
          label={t('actions.save')}
          isLoading={saving.isPending}
          onPress={form.handleSubmit(saving.mutate)}
        />
      }
    >
      <FormField
        control={form.control}
        name="name"
        label={t('contact.name')}
        icon="person-outline"
        rules={getFieldRules('setIncidentContact', 'name')}
        autoCapitalize="words"
        enterKeyHint="next"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <FormField
        control={form.control}
        name="phone"
        label={t('contact.phone')}
        hint={t('contact.hint')}
        rules={getPhoneRules()}
        {...PHONE_INPUT_PROPS}
      />
    </FormSheet>
  );
}
