import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Field, IconButton, IconTile, ListRow } from '../../../components';
import { MAX_UPLOAD_MEGABYTES } from '../../../constants/generated/limits';
import { useFormat } from '../../../hooks/useFormat';
import { joinDetails } from '../../../utils/text';
import { useFileActions } from '../hooks/useFileActions';
import { useUploads } from '../hooks/useUploads';
import { AddButton } from './AddButton';
import { SourceSheet } from './SourceSheet';
import { UploadList } from './UploadList';

function AttachedDocument({ file, onRemove }) {
  const { t } = useTranslation('media');
  const { formatFileSize } = useFormat();
  const { openFile } = useFileActions();

  return (
    <Card isPadded={false}>
      <ListRow
        leading={<IconTile icon="document-attach-outline" tone="success" />}
        title={file.fileName}
        subtitle={joinDetails(
          t('document.attached'),
          file.sizeBytes && formatFileSize(file.sizeBytes),
        )}
        onPress={() => openFile(file)}
        action={
          <IconButton
            icon="trash-outline"
            color="secondary"
            label={t('document.remove')}
            onPress={onRemove}
          />
        }
      />
    </Card>
  );
}

/**
 * A form input that uploads one PDF or image. `value` is `{ fileKey, fileName, mimeType,
 * sizeBytes? }` or null. Disable the form's submit button while `onBusyChange` reports true.
 */
export function DocumentField({ value, onChange, onBusyChange, ref, ...fieldProps }) {
  const { t } = useTranslation('media');
  const [isChoosing, setIsChoosing] = useState(false);
  const { uploads, isBusy, addAssets } = useUploads({
    purpose: 'document',
    onUploaded: onChange,
    onBusyChange,
  });

  return (
    <Field {...fieldProps}>
      <UploadList uploads={uploads} />
      {value ? <AttachedDocument file={value} onRemove={() => onChange(null)} /> : null}
      {value || isBusy ? null : (
        <AddButton
          ref={ref}
          icon="cloud-upload-outline"
          label={t('document.add')}
          description={t('document.limits', { maxMegabytes: MAX_UPLOAD_MEGABYTES.document })}
          hasError={Boolean(fieldProps.error)}
          onPress={() => setIsChoosing(true)}
        />
      )}
      {isChoosing ? (
        <SourceSheet
          title={t('document.add')}
          allowsFiles
          onPick={addAssets}
          onClose={() => setIsChoosing(false)}
        />
      ) : null}
    </Field>
  );
}
