import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { countGraphemes } from 'unicode-segmenter/grapheme';
import { Button, FormField, Screen, ScrollBody } from '../../components';
import { MAX_POST_CHARACTER_COUNT } from '../../constants/generated/limits';
import { TABS } from '../../constants/screens';
import { useClientRequestId } from '../../hooks/useClientRequestId';
import { useOpenTab } from '../../hooks/useOpenTab';
import { useUnsavedChangesPrompt } from '../../hooks/useUnsavedChangesPrompt';
import { useActiveCompany } from '../../queries/accountQueries';
import { useCreatePost } from '../../queries/postQueries';
import { MediaField } from '../media/components/MediaField';
import { PostAuthorField } from './components/PostAuthorField';

export function PostCreateScreen() {
  const { t } = useTranslation('feed');
  const openTab = useOpenTab();
  const clientRequestId = useClientRequestId();
  const activeCompanyId = useActiveCompany()?.id ?? null;
  const form = useForm({ defaultValues: { companyId: activeCompanyId, text: '', media: [] } });
  const { control } = form;
  const [isUploading, setIsUploading] = useState(false);
  const [text, media] = useWatch({ control, name: ['text', 'media'] });
  const characterCount = countGraphemes(text.trim());

  const closeForm = useUnsavedChangesPrompt(characterCount > 0 || media.length > 0 || isUploading);
  const createPost = useCreatePost({
    form,
    successMessage: t('create.done'),
    onSuccess: () => closeForm(() => openTab(TABS.FEED)),
  });

  function validateText(value) {
    const count = countGraphemes(value.trim());
    if (count === 0) return t('create.textRequired');
    return (
      count <= MAX_POST_CHARACTER_COUNT ||
      t('create.textTooLong', { count: count - MAX_POST_CHARACTER_COUNT })
    );
  }

  const submitPost = form.handleSubmit((values) =>
    createPost.mutate({
      text: values.text,
      companyId: values.companyId,
      fileKeys: values.media.map(({ fileKey }) => fileKey),
      clientRequestId,
    }),
  );

  const submitButton = (
    <Button
      label={t('create.submit')}
      isDisabled={isUploading}
      isLoading={createPost.isPending}
      onPress={submitPost}
    />
  );

  return (
    <Screen title={t('newPost')} footer={submitButton}>
      <ScrollBody gap="lg">
        <FormField control={control} name="companyId" input={PostAuthorField} />
        <FormField
          control={control}
          name="text"
          rules={{ validate: validateText }}
          label={t('create.text')}
          placeholder={t('create.placeholder')}
          hint={`${characterCount} / ${MAX_POST_CHARACTER_COUNT}`}
          multiline
        />
        <FormField
          control={control}
          name="media"
          input={MediaField}
          label={t('create.media')}
          isOptional
          onBusyChange={setIsUploading}
        />
      </ScrollBody>
    </Screen>
  );
}
