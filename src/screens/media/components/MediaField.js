import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, Field } from '../../../components';
import { MAX_POST_PHOTO_COUNT } from '../../../constants/generated/limits';
import { showToast } from '../../../store/toastStore';
import { useUploads } from '../hooks/useUploads';
import { AddButton } from './AddButton';
import { SourceSheet } from './SourceSheet';
import { TileGrid } from './TileGrid';
import { UploadList } from './UploadList';

const isVideo = ({ kind }) => kind === 'video';

/**
 * A form input that uploads up to `maxPhotoCount` photos, or one video. `value` is an array of
 * `{ fileKey, kind }`. Disable the form's submit button while `onBusyChange` reports true.
 */
export function MediaField({
  value,
  onChange,
  onBusyChange,
  maxPhotoCount = MAX_POST_PHOTO_COUNT,
  ref,
  ...fieldProps
}) {
  const { t } = useTranslation('media');
  const [isChoosing, setIsChoosing] = useState(false);
  // Two uploads can finish between renders.
  const latestValueRef = useRef(value);
  const { uploads, addAssets } = useUploads({
    onUploaded: appendFile,
    onBusyChange,
  });

  const pendingAssets = uploads
    .filter(({ status }) => status !== 'refused')
    .map(({ asset }) => asset);
  const chosenItems = [...value, ...pendingAssets];
  const isEmpty = chosenItems.length === 0;
  const remainingCount = chosenItems.some(isVideo) ? 0 : maxPhotoCount - chosenItems.length;
  const label = t(isEmpty ? 'attachments.add' : 'attachments.addMore');
  const limitsText = t('attachments.limits', { maxPhotoCount });

  useEffect(() => {
    latestValueRef.current = value;
  }, [value]);

  function appendFile(file) {
    latestValueRef.current = [...latestValueRef.current, file];
    onChange(latestValueRef.current);
  }

  function addSelection(assets) {
    const [firstAsset] = assets;
    const acceptedAssets = isVideo(firstAsset)
      ? [firstAsset]
      : assets.filter((asset) => !isVideo(asset));
    if (acceptedAssets.length < assets.length) {
      showToast(t('attachments.someLeftOut', { maxPhotoCount }), { icon: 'information-circle' });
    }
    addAssets(acceptedAssets);
  }

  return (
    <Field {...fieldProps}>
      <Column gap="sm">
        <TileGrid
          items={value}
          onRemove={(item) => onChange(value.filter((other) => other !== item))}
        />
        <UploadList uploads={uploads} />
        {remainingCount > 0 ? (
          <AddButton
            ref={ref}
            icon="images-outline"
            label={label}
            description={limitsText}
            onPress={() => setIsChoosing(true)}
          />
        ) : null}
      </Column>
      {isChoosing ? (
        <SourceSheet
          title={label}
          allowsVideo={isEmpty}
          maxCount={remainingCount}
          onPick={addSelection}
          onClose={() => setIsChoosing(false)}
        />
      ) : null}
    </Field>
  );
}
