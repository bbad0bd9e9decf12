import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Screen } from '../../components';
import { MAX_IMPORT_BYTES } from '../../constants/generated/limits';
import { TABS } from '../../constants/screens';
import { useOpenTab } from '../../hooks/useOpenTab';
import { usePlatform } from '../../hooks/usePlatform';
import { useUnsavedChangesPrompt } from '../../hooks/useUnsavedChangesPrompt';
import { translateError } from '../../i18n/translateError';
import { useConfirmImport, usePreviewImport } from '../../queries/rosterQueries';
import { showErrorToast } from '../../utils/showErrorToast';
import { ImportPreview } from './components/ImportPreview';
import { ImportSources } from './components/ImportSources';

export function RosterImportScreen({ route }) {
  const { t } = useTranslation('invites');
  const { companyId } = route.params;
  const { mediaPicker, haptics } = usePlatform();
  const openTab = useOpenTab();
  const [text, setText] = useState('');
  const [errors, setErrors] = useState({});

  const preview = usePreviewImport(companyId, {
    onError: (error, source) => {
      const isInputError = error.code.startsWith('import_');
      if (isInputError) setErrors({ [source.bytes ? 'file' : 'text']: translateError(error) });
      return isInputError;
    },
  });
  const closeForm = useUnsavedChangesPrompt(text.trim() !== '', {
    onStepBack: preview.data ? preview.reset : undefined,
  });
  const confirmation = useConfirmImport(companyId, {
    successMessage: ({ invitedCount }) => t('import.sent', { count: invitedCount }),
    onSuccess: () => {
      haptics.notifySuccess();
      closeForm(() => openTab(TABS.ROSTERS));
    },
  });

  function previewSource(source) {
    const isTooLarge = source.sizeBytes > MAX_IMPORT_BYTES;
    setErrors(isTooLarge ? { file: t('import.tooLarge') } : {});
    if (!isTooLarge) preview.mutate(source);
  }

  async function chooseFile() {
    const file = await mediaPicker
      .pickSpreadsheet({ maxBytes: MAX_IMPORT_BYTES })
      .catch(() => showErrorToast({ code: 'picker_failed' }));
    if (file) previewSource(file);
  }

  if (preview.data) {
    const newCount = preview.data.counts.new;
    const footer =
      newCount > 0 ? (
        <Button
          icon="paper-plane"
          label={t('import.send', { count: newCount })}
          isLoading={confirmation.isPending}
          onPress={() => confirmation.mutate(preview.variables)}
        />
      ) : (
        <Button variant="secondary" label={t('actions.goBack')} onPress={preview.reset} />
      );
    return (
      <Screen title={t('import.previewTitle')} onBack={preview.reset} footer={footer}>
        <ImportPreview preview={preview.data} fileName={preview.variables.fileName} />
      </Screen>
    );
  }

  const isReadingFile = preview.isPending && Boolean(preview.variables.bytes);
  return (
    <Screen
      title={t('import.title')}
      footer={
        <Button
          label={t('import.check')}
          isDisabled={text.trim() === ''}
          isLoading={preview.isPending && !isReadingFile}
          onPress={() => previewSource({ text })}
        />
      }
    >
      <ImportSources
        text={text}
        errors={errors}
        isReadingFile={isReadingFile}
        onTextChange={setText}
        onChooseFile={chooseFile}
      />
    </Screen>
  );
}
