import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, getVisibleData, QueryView, Screen, ScrollBody } from '../../components';
import { useUnsavedChangesPrompt } from '../../hooks/useUnsavedChangesPrompt';
import { useCompany, useUpdateCompany } from '../../queries/companyQueries';
import { pickChangedFields } from '../../utils/pickChangedFields';
import { CompanyFields } from './components/CompanyFields';

function CompanyEditForm({ company, query }) {
  const { t } = useTranslation('company');
  const { logoKey, name, type, region, description } = company;
  const [isUploading, setIsUploading] = useState(false);
  const form = useForm({ defaultValues: { logoKey, name, type, region, description } });
  const { isDirty, defaultValues } = form.formState;
  const closeForm = useUnsavedChangesPrompt(isDirty || isUploading);
  const update = useUpdateCompany(company.id, {
    form,
    successMessage: t('edit.success'),
    onSuccess: () => closeForm(),
  });

  const submit = form.handleSubmit((values) =>
    update.mutate(pickChangedFields(values, defaultValues)),
  );

  return (
    <Screen
      title={t('edit.title')}
      query={query}
      footer={
        <Button
          label={t('actions.save')}
          isLoading={update.isPending}
          isDisabled={isUploading}
          onPress={submit}
        />
      }
    >
      <ScrollBody gap="lg">
        <CompanyFields control={form.control} onBusyChange={setIsUploading} />
      </ScrollBody>
    </Screen>
  );
}

export function CompanyEditScreen({ route }) {
  const { t } = useTranslation('company');
  const query = useCompany(route.params.companyId);
  const company = getVisibleData(query);

  if (company) return <CompanyEditForm company={company} query={query} />;
  return (
    <Screen title={t('edit.title')} query={query}>
      <QueryView query={query} />
    </Screen>
  );
}
