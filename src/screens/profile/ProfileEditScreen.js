import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, FormField, Screen, ScrollBody, Text } from '../../components';
import { useUnsavedChangesPrompt } from '../../hooks/useUnsavedChangesPrompt';
import { getRole } from '../../navigation/screenTable';
import { useAccount, useUpdateAccount } from '../../queries/accountQueries';
import { setPreferences } from '../../store/preferenceStore';
import { getFieldRules, parseNumber } from '../../utils/fieldRules';
import { pickChangedFields } from '../../utils/pickChangedFields';
import { LocationField } from '../location/components/LocationField';
import { PhotoField } from '../media/components/PhotoField';
import { LanguagesField } from './components/LanguagesField';
import { SwitchField } from './components/SwitchField';
import { getPhoneRules, PHONE_INPUT_PROPS } from './phoneInput';

function buildFormValues(account) {
  const { photoKey, displayName, homeBase, phone, phoneVisible, languages, bio } = account;
  const yearsExperience = String(account.yearsExperience);
  return {
    photoKey,
    displayName,
    homeBase,
    phone: phone ?? '',
    phoneVisible,
    yearsExperience,
    languages,
    bio,
  };
}

function buildInput(values) {
  return {
    ...values,
    phone: values.phone.trim() || null,
    yearsExperience: parseNumber(values.yearsExperience),
  };
}

function ProfileFields({ control, onUploadingChange }) {
  const { t } = useTranslation('profile');
  const displayName = useWatch({ control, name: 'displayName' });
  return (
    <>
      <FormField
        control={control}
        name="photoKey"
        input={PhotoField}
        displayName={displayName}
        onBusyChange={onUploadingChange}
      />
      <FormField
        control={control}
        name="displayName"
        rules={getFieldRules('updateAccount', 'displayName')}
        label={t('edit.name')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        enterKeyHint="done"
      />
      <FormField
        control={control}
        name="homeBase"
        input={LocationField}
        label={t('edit.homeBase')}
        hint={t('edit.homeBaseHint')}
        isOptional
      />
      <FormField
        {...PHONE_INPUT_PROPS}
        control={control}
        name="phone"
        rules={getPhoneRules({ isRequired: false })}
        label={t('phone.label')}
        isOptional
      />
      <FormField
        control={control}
        name="phoneVisible"
        input={SwitchField}
        title={t('edit.phoneVisible')}
        subtitle={t('edit.phoneVisibleDescription')}
      />
      <FormField
        control={control}
        name="yearsExperience"
        rules={getFieldRules('updateAccount', 'yearsExperience')}
        label={t('edit.experience')}
        inputMode="numeric"
        selectTextOnFocus
      />
      <FormField
        control={control}
        name="languages"
        input={LanguagesField}
        label={t('edit.languages')}
      />
      <FormField
        control={control}
        name="bio"
        rules={getFieldRules('updateAccount', 'bio', { isRequired: false })}
        label={t('edit.bio')}
        placeholder={t('edit.bioPlaceholder')}
        isOptional
        multiline
      />
    </>
  );
}

/** With the `addsWorkerRole` param, saving also makes the account a worker. */
export function ProfileEditScreen({ route }) {
  const { t } = useTranslation('profile');
  const { addsWorkerRole } = route.params;
  const account = useAccount();
  const form = useForm({ defaultValues: buildFormValues(account) });
  const [isUploading, setIsUploading] = useState(false);
  const closeForm = useUnsavedChangesPrompt(form.formState.isDirty || isUploading);
  // The navigator replaces the setup screens with the tabs once the account has its first role.
  const [isFirstRole] = useState(getRole(account) === 'roleSetup');

  const update = useUpdateAccount({
    form,
    successMessage: t('edit.saved'),
    onSuccess: () => {
      if (addsWorkerRole) setPreferences({ activeCompanyId: null });
      if (!isFirstRole) closeForm();
    },
  });
  const submit = form.handleSubmit((values) => {
    const changes = pickChangedFields(buildInput(values), buildInput(form.formState.defaultValues));
    update.mutate({ ...changes, ...(addsWorkerRole && { isWorker: true }) });
  });

  return (
    <Screen
      title={t(addsWorkerRole ? 'edit.setupTitle' : 'edit.title')}
      footer={
        <Button
          label={t(addsWorkerRole ? 'edit.continue' : 'actions.save')}
          isLoading={update.isPending}
          isDisabled={isUploading}
          onPress={submit}
        />
      }
    >
      <ScrollBody gap="lg">
        {addsWorkerRole ? (
          <Text color="secondary" align="center">
            {t('edit.setupMessage')}
          </Text>
        ) : null}
        <ProfileFields control={form.control} onUploadingChange={setIsUploading} />
      </ScrollBody>
    </Screen>
  );
}
