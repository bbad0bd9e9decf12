import { useTranslation } from 'react-i18next';
import { ActionSheet } from '../../../components';
import { MAX_VIDEO_MINUTES } from '../../../constants/generated/limits';
import { useLinks } from '../../../hooks/useLinks';
import { usePlatform } from '../../../hooks/usePlatform';
import { confirmAction } from '../../../store/overlayStore';
import { showErrorToast } from '../../../utils/showErrorToast';

/** Offers the camera, the library and, with `allowsFiles`, the file picker; calls `onPick(assets)`. */
export function SourceSheet({
  title,
  allowsVideo = false,
  allowsFiles = false,
  maxCount = 1,
  extraAction,
  onPick,
  onClose,
}) {
  const { t } = useTranslation('media');
  const { mediaPicker } = usePlatform();
  const { openSettings } = useLinks();

  async function explainDenial(source) {
    const shouldOpenSettings = await confirmAction({
      title: t(`denied.${source}.title`),
      message: t(`denied.${source}.message`),
      confirmLabel: t('denied.openSettings'),
      cancelLabel: t('denied.notNow'),
    });
    if (shouldOpenSettings) openSettings();
  }

  function pickFrom(source, picking) {
    picking.then(
      ({ assets, isDenied }) => {
        if (isDenied) explainDenial(source);
        // Android's older pickers ignore the selection limit.
        else if (assets.length > 0) onPick(assets.slice(0, maxCount));
      },
      () => showErrorToast({ code: 'picker_failed' }),
    );
  }

  const actions = [
    {
      icon: 'camera-outline',
      label: t('source.camera'),
      onPress: () => pickFrom('camera', mediaPicker.takePhoto()),
    },
    {
      icon: 'images-outline',
      label: t('source.library'),
      description: allowsVideo
        ? t('source.libraryWithVideo', { maxMinutes: MAX_VIDEO_MINUTES })
        : undefined,
      onPress: () => pickFrom('library', mediaPicker.pickFromLibrary({ allowsVideo, maxCount })),
    },
    allowsFiles && {
      icon: 'document-outline',
      label: t('source.files'),
      onPress: () => pickFrom('files', mediaPicker.pickDocument()),
    },
    extraAction,
  ];
  return <ActionSheet title={title} actions={actions} onClose={onClose} />;
}
