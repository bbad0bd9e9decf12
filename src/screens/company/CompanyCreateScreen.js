import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, FormField, Screen, ScrollBody } from '../../components';
import { TABS } from '../../constants/screens';
import { useClientRequestId } from '../../hooks/useClientRequestId';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useUnsavedChangesPrompt } from '../../hooks/useUnsavedChangesPrompt';
import { getRole } from '../../navigation/screenTable';
import { useAccount } from '../../queries/accountQueries';
import { useCreateCompany } from '../../queries/companyQueries';
import { getFieldRules } from '../../utils/fieldRules';
import { CompanyFields } from './components/CompanyFields';

const EMPTY_COMPANY = {
  logoKey: null,
  name: '',
  type: 'company',
  region: null,
  description: '',
  displayName: '',
};

export function CompanyCreateScreen() {
  const { t } = useTranslation('company');
  const [initialAccount] = useState(useAccount());
  const [isUploading, setIsUploading] = useState(false);
  const clientRequestId = useClientRequestId();
  const openTab = useOpenTab();
  const form = useForm({ defaultValues: EMPTY_COMPANY });
  const closeForm = useUnsavedChangesPrompt(form.formState.isDirty || isUploading);

  const creation = useCreateCompany({
    form,
    successMessage: ({ name }) => t('create.success', { name }),
    onSuccess: () =>
      closeForm(() => {
        // During role setup the navigator opens the tabs by itself.
        if (getRole(initialAccount) !== 'roleSetup') openTab(TABS.ROSTERS);
      }),
  });
  const submit = form.handleSubmit((values) => creation.mutate({ ...values, clientRequestId }));

  return (
    <Screen
      title={t('create.title')}
      footer={
        <Button
          label={t('create.submit')}
          isLoading={creation.isPending}
          isDisabled={isUploading}
          onPress={submit}
        />
      }
    >
      <ScrollBody gap="lg">
        <CompanyFields control={form.control} onBusyChange={setIsUploading}>
          {initialAccount.displayName ? null : (
            <FormField
              control={form.control}
              name="displayName"
              rules={getFieldRules('updateAccount', 'displayName')}
              label={t('fields.ownName')}
              hint={t('fields.ownNameHint')}
              icon="person-outline"
              autoCapitalize="words"
              autoComplete="name"
              autoCorrect={false}
              enterKeyHint="done"
            />
          )}
        </CompanyFields>
      </ScrollBody>
    </Screen>
  );
}
