import { useNavigation } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SCREENS } from '../../../constants/screens';
import { usePlatform } from '../../../hooks/usePlatform';
import { downloadExport, getLocalFile } from '../../../services/fileService';
import { hideToast, showToast } from '../../../store/toastStore';
import { showErrorToast } from '../../../utils/showErrorToast';

// A cached file opens sooner than this, without a toast.
const DOWNLOAD_TOAST_DELAY_MS = 400;

/** Resolves to whether another app took the file, and reports when none did. */
async function awaitExternalApp(launching) {
  try {
    await launching;
    return true;
  } catch {
    showErrorToast({ code: 'link_unsupported' });
    return false;
  }
}

/**
 * `openFile` and `shareDownload` report their own progress and failures, and never reject. An image
 * opens in the MediaViewer screen, so close any Sheet first.
 */
export function useFileActions() {
  const { t } = useTranslation('media');
  const { fileTransfer } = usePlatform();
  const navigation = useNavigation();
  const [isDownloading, setIsDownloading] = useState(false);
  const isDownloadingRef = useRef(false);

  /** Resolves to the local URI, or to null after a failure or during another download. */
  async function runDownload(download, retry) {
    if (isDownloadingRef.current) return null;
    isDownloadingRef.current = true;
    setIsDownloading(true);
    const toastTimeout = setTimeout(
      () => showToast(t('downloading'), { icon: 'cloud-download-outline' }),
      DOWNLOAD_TOAST_DELAY_MS,
    );
    try {
      const uri = await download();
      hideToast();
      return uri;
    } catch (error) {
      showErrorToast(error, retry);
      return null;
    } finally {
      clearTimeout(toastTimeout);
      isDownloadingRef.current = false;
      setIsDownloading(false);
    }
  }

  /**
   * Resolves to whether the file was shown.
   * @param {{ fileKey: string, mimeType: string, fileName: string }} file
   */
  async function openFile(file) {
    const uri = await runDownload(
      () => getLocalFile(fileTransfer, file),
      () => openFile(file),
    );
    if (!uri) return false;

    if (file.mimeType.startsWith('image/')) {
      const item = { kind: 'photo', fileKey: file.fileKey, localUri: uri };
      navigation.navigate(SCREENS.MEDIA_VIEWER, { items: [item] });
      return true;
    }
    return awaitExternalApp(fileTransfer.open(uri, file.mimeType));
  }

  /** @param {{ path: string, fileName: string, mimeType: string }} file `path` is an API path. */
  async function shareDownload(file) {
    const uri = await runDownload(
      () => downloadExport(fileTransfer, file),
      () => shareDownload(file),
    );
    if (uri) await awaitExternalApp(fileTransfer.share(uri, file.mimeType));
  }

  /** Keeps a file for offline use. Resolves to false after a failure, which it does not show. */
  const prefetchFile = useCallback(
    (file) =>
      getLocalFile(fileTransfer, file, { isPersistent: true }).then(
        () => true,
        () => false,
      ),
    [fileTransfer],
  );

  return { openFile, shareDownload, prefetchFile, isDownloading };
}
