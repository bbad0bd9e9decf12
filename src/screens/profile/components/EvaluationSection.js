import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { IconButton, IconText, IconTile, ListRow, RowGroup, Section } from '../../../components';
import { SCREENS } from '../../../constants/screens';
import { useFormat } from '../../../hooks/useFormat';
import { useDeleteEvaluation } from '../../../queries/profileQueries';
import { confirmAction } from '../../../store/overlayStore';
import { joinDetails } from '../../../utils/text';
import { useFileActions } from '../../media/hooks/useFileActions';
import { EmptyRow } from './EmptyRow';

function DeleteEvaluationButton({ evaluation: { id, title } }) {
  const { t } = useTranslation('profile');
  const deletion = useDeleteEvaluation({ successMessage: t('evaluation.deleted') });

  async function confirmDeletion() {
    const isConfirmed = await confirmAction({
      title: t('evaluation.deleteTitle'),
      message: t('evaluation.deleteMessage', { title }),
      confirmLabel: t('actions.delete'),
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate(id);
  }

  return (
    <IconButton
      icon="trash-outline"
      color="muted"
      label={t('evaluation.delete', { title })}
      isDisabled={deletion.isPending}
      onPress={confirmDeletion}
    />
  );
}

function EvaluationRow({ evaluation, isOwn }) {
  const { t } = useTranslation('profile');
  const { formatDate, formatFileSize } = useFormat();
  const { openFile } = useFileActions();
  const { title, evaluatedOn, fileKey, mimeType, sizeBytes } = evaluation;
  const isPdf = mimeType === 'application/pdf';
  const fileType = t(isPdf ? 'evaluation.pdf' : 'evaluation.image');

  return (
    <ListRow
      leading={<IconTile icon={isPdf ? 'document-outline' : 'image-outline'} tone="neutral" />}
      title={title}
      subtitle={joinDetails(formatDate(evaluatedOn), `${fileType}, ${formatFileSize(sizeBytes)}`)}
      action={isOwn ? <DeleteEvaluationButton evaluation={evaluation} /> : undefined}
      onPress={() => openFile({ fileKey, mimeType, fileName: title })}
    />
  );
}

export function EvaluationSection({ evaluations, isOwn }) {
  const { t } = useTranslation('profile');
  const navigation = useNavigation();
  const uploadAction = {
    label: t('view.upload'),
    'aria-label': t('evaluation.uploadTitle'),
    onPress: () => navigation.navigate(SCREENS.EVALUATION_UPLOAD),
  };
  const emptyRowProps = isOwn
    ? {
        title: t('view.noOwnEvaluations'),
        subtitle: t('view.noOwnEvaluationsMessage'),
        onPress: uploadAction.onPress,
      }
    : { title: t('view.noEvaluations') };

  return (
    <Section
      icon="document-text-outline"
      title={t('view.evaluations')}
      action={isOwn ? uploadAction : undefined}
    >
      <RowGroup>
        {evaluations.map((evaluation) => (
          <EvaluationRow key={evaluation.id} evaluation={evaluation} isOwn={isOwn} />
        ))}
        {evaluations.length === 0 ? <EmptyRow icon="document-outline" {...emptyRowProps} /> : null}
      </RowGroup>
      <IconText icon="lock-closed-outline">
        {t(isOwn ? 'view.ownPrivacy' : 'view.adminPrivacy')}
      </IconText>
    </Section>
  );
}
