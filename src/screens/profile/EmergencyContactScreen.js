import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, FormField, Screen, ScrollBody } from '../../components';
import { useUnsavedChangesPrompt } from '../../hooks/useUnsavedChangesPrompt';
import { useAccount, useUpdateAccount } from '../../queries/accountQueries';
import { confirmAction } from '../../store/overlayStore';
import { getFieldRules } from '../../utils/fieldRules';
import { FormIntro } from '../auth/components/FormIntro';
import { getPhoneRules, PHONE_INPUT_PROPS } from './phoneInput';

const EMPTY_CONTACT = { name: '', phone: '', relationship: '' };

function RemoveContactButton({ onRemoved }) {
  const { t } = useTranslation('profile');
  const removal = useUpdateAccount({
    successMessage: t('emergencyContact.removed'),
    onSuccess: onRemoved,
  });

  async function confirmRemoval() {
    const isConfirmed = await confirmAction({
      title: t('emergencyContact.removeTitle'),
      message: t('emergencyContact.removeMessage'),
      confirmLabel: t('actions.remove'),
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate({ emergencyContact: null });
  }

  return (
    <Button
      variant="destructiveLink"
      icon="trash-outline"
      label={t('emergencyContact.remove')}
      isLoading={removal.isPending}
      onPress={confirmRemoval}
    />
  );
}

export function EmergencyContactScreen() {
  const { t } = useTranslation('profile');
  const { emergencyContact } = useAccount();
  const form = useForm({ defaultValues: emergencyContact ?? EMPTY_CONTACT });
  const closeForm = useUnsavedChangesPrompt(form.formState.isDirty);
  const update = useUpdateAccount({
    successMessage: t('emergencyContact.saved'),
    onSuccess: () => closeForm(),
  });
  const submit = form.handleSubmit((contact) => update.mutate({ emergencyContact: contact }));

  return (
    <Screen
      title={t('emergencyContact.title')}
      footer={<Button label={t('actions.save')} isLoading={update.isPending} onPress={submit} />}
    >
      <ScrollBody gap="lg">
        <FormIntro
          icon="medkit-outline"
          heading={t('emergencyContact.heading')}
          message={t('emergencyContact.message')}
        />
        <FormField
          control={form.control}
          name="name"
          rules={getFieldRules('updateAccount', 'emergencyContact.name')}
          label={t('emergencyContact.name')}
          icon="person-outline"
          autoCapitalize="words"
          autoCorrect={false}
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => form.setFocus('phone')}
        />
        <FormField
          {...PHONE_INPUT_PROPS}
          control={form.control}
          name="phone"
          rules={getPhoneRules()}
          label={t('phone.label')}
          autoComplete="off"
        />
        <FormField
          control={form.control}
          name="relationship"
          rules={getFieldRules('updateAccount', 'emergencyContact.relationship', {
            isRequired: false,
          })}
          label={t('emergencyContact.relationship')}
          placeholder={t('emergencyContact.relationshipPlaceholder')}
          enterKeyHint="done"
          isOptional
        />
        {emergencyContact ? <RemoveContactButton onRemoved={() => closeForm()} /> : null}
      </ScrollBody>
    </Screen>
  );
}
