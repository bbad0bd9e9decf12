import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button, DateField, FormField, Notice, Screen, ScrollBody } from '../../components';
import { useUnsavedChangesPrompt } from '../../hooks/useUnsavedChangesPrompt';
import { useCreateEvaluation } from '../../queries/profileQueries';
import { getToday } from '../../utils/dates';
import { getFieldRules } from '../../utils/fieldRules';
import { DocumentField } from '../media/components/DocumentField';

export function EvaluationUploadScreen() {
  const { t } = useTranslation('profile');
  const form = useForm({ defaultValues: { file: null, title: '', evaluatedOn: getToday() } });
  const [isUploading, setIsUploading] = useState(false);
  const closeForm = useUnsavedChangesPrompt(form.formState.isDirty || isUploading);
  const creation = useCreateEvaluation({
    form,
    successMessage: t('evaluation.saved'),
    onSuccess: () => closeForm(),
  });
  const submit = form.handleSubmit(({ file, title, evaluatedOn }) =>
    creation.mutate({ fileKey: file.fileKey, title, evaluatedOn }),
  );

  return (
    <Screen
      title={t('evaluation.uploadTitle')}
      footer={
        <Button
          label={t('actions.save')}
          isLoading={creation.isPending}
          isDisabled={isUploading}
          onPress={submit}
        />
      }
    >
      <ScrollBody gap="lg">
        <FormField
          control={form.control}
          name="file"
          rules={{ required: t('evaluation.fileRequired') }}
          input={DocumentField}
          label={t('evaluation.file')}
          onBusyChange={setIsUploading}
        />
        <FormField
          control={form.control}
          name="title"
          rules={getFieldRules('createEvaluation', 'title')}
          label={t('evaluation.title')}
          placeholder={t('evaluation.titlePlaceholder')}
          enterKeyHint="done"
        />
        <FormField
          control={form.control}
          name="evaluatedOn"
          input={DateField}
          label={t('evaluation.date')}
          maximumDate={getToday()}
        />
        <Notice tone="neutral" icon="lock-closed-outline" message={t('view.ownPrivacy')} />
      </ScrollBody>
    </Screen>
  );
}
