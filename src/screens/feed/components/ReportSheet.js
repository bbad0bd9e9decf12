import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, RowGroup, SelectableRow, Sheet, Text } from '../../../components';
import { useReportPost } from '../../../queries/postQueries';

const REASONS = ['spam', 'harassment', 'inappropriate', 'misinformation', 'privacy', 'other'];

export function ReportSheet({ postId, onClose }) {
  const { t } = useTranslation('feed');
  const [selectedReason, setSelectedReason] = useState(null);
  const reportPost = useReportPost(postId, {
    successMessage: t('report.done'),
    onSuccess: onClose,
  });

  const submitButton = (
    <Button
      label={t('report.submit')}
      isDisabled={!selectedReason}
      isLoading={reportPost.isPending}
      onPress={() => reportPost.mutate(selectedReason)}
    />
  );

  return (
    <Sheet title={t('report.action')} onClose={onClose} footer={submitButton}>
      <Text variant="secondary">{t('report.question')}</Text>
      <RowGroup>
        {REASONS.map((reason) => (
          <SelectableRow
            key={reason}
            role="radio"
            title={t(`report.reasons.${reason}`)}
            isSelected={reason === selectedReason}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
