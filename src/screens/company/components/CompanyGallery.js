import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card, Section, Text } from '../../../components';
import { useUnsavedChangesPrompt } from '../../../hooks/useUnsavedChangesPrompt';
import { useAddCompanyMedia, useRemoveCompanyMedia } from '../../../queries/companyQueries';
import { confirmAction } from '../../../store/overlayStore';
import { AddButton } from '../../media/components/AddButton';
import { SourceSheet } from '../../media/components/SourceSheet';
import { TileGrid } from '../../media/components/TileGrid';
import { UploadList } from '../../media/components/UploadList';
import { useUploads } from '../../media/hooks/useUploads';

const COLLAPSED_TILE_COUNT = 6;
const MAX_SELECTION_COUNT = 10;

function MediaUploader({ companyId }) {
  const { t } = useTranslation('company');
  const [isChoosing, setIsChoosing] = useState(false);
  const addMedia = useAddCompanyMedia(companyId);
  const { uploads, isBusy, addAssets } = useUploads({
    onUploaded: ({ fileKey }) => addMedia(fileKey),
  });
  useUnsavedChangesPrompt(isBusy);

  return (
    <>
      <UploadList uploads={uploads} />
      <AddButton
        icon="images-outline"
        label={t('gallery.add')}
        description={t('gallery.addHint')}
        onPress={() => setIsChoosing(true)}
      />
      {isChoosing ? (
        <SourceSheet
          title={t('gallery.add')}
          allowsVideo
          maxCount={MAX_SELECTION_COUNT}
          onPick={addAssets}
          onClose={() => setIsChoosing(false)}
        />
      ) : null}
    </>
  );
}

export function CompanyGallery({ company }) {
  const { t } = useTranslation('company');
  const { id, media, role } = company;
  const [isExpanded, setIsExpanded] = useState(false);
  const removal = useRemoveCompanyMedia(id, { successMessage: t('gallery.removed') });

  async function confirmRemoval(item) {
    const isConfirmed = await confirmAction({
      title: t(`gallery.removeTitle.${item.kind}`),
      message: t('gallery.removeMessage'),
      confirmLabel: t('actions.remove'),
      isDestructive: true,
    });
    if (isConfirmed) removal.mutate(item.id);
  }

  // For an admin, the expanded gallery is also the one with remove buttons.
  const canExpand = media.length > (role ? 0 : COLLAPSED_TILE_COUNT);
  const [expandKey, collapseKey] = role
    ? ['actions.edit', 'actions.done']
    : ['gallery.showAll', 'gallery.showFewer'];
  const toggleAction = {
    label: t(isExpanded ? collapseKey : expandKey),
    onPress: () => setIsExpanded(!isExpanded),
  };

  return (
    <Section
      icon="images-outline"
      title={t('gallery.title')}
      action={canExpand ? toggleAction : undefined}
    >
      <TileGrid
        items={media}
        maxTileCount={isExpanded ? media.length : COLLAPSED_TILE_COUNT}
        onRemove={role && isExpanded ? confirmRemoval : undefined}
      />
      {role ? <MediaUploader companyId={id} /> : null}
      {!role && media.length === 0 ? (
        <Card>
          <Text color="secondary">{t('gallery.empty')}</Text>
        </Card>
      ) : null}
    </Section>
  );
}
