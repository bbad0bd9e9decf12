import { nanoid } from 'nanoid/non-secure';
import { useEffect, useRef, useState } from 'react';
import { usePlatform } from '../../../hooks/usePlatform';
import { showErrorToast } from '../../../utils/showErrorToast';
import { createUploadTask } from '../createUploadTask';

/**
 * @typedef {object} Upload
 * @property {object} asset
 * @property {'waiting' | 'preparing' | 'uploading' | 'failed' | 'refused'} status Only a 'failed'
 *   upload can be retried.
 * @property {number} progress From 0 to 1.
 * @property {Error} [error]
 * @property {() => void} cancel Also dismisses a failed or refused upload.
 * @property {() => void} enqueue Starts or retries it, after the uploads that are already queued.
 */

const canRetry = (error) => error.isTransient || error.code === 'offline';

/**
 * Uploads assets one at a time, in order. A finished upload leaves `uploads`, and unmounting
 * cancels the rest.
 *
 * @param {object} options
 * @param {'document'} [options.purpose] Defaults to each asset's kind.
 * @param {(file: object) => unknown} options.onUploaded A rejection fails the upload.
 * @param {(isBusy: boolean) => void} [options.onBusyChange] Busy includes an upload that awaits a
 *   retry, so that a form is not saved without its file.
 * @returns {{ uploads: Upload[], isBusy: boolean, addAssets: (assets: object[]) => void }}
 */
export function useUploads({ purpose, onUploaded, onBusyChange }) {
  const platform = usePlatform();
  const [uploads, setUploads] = useState([]);
  const [controllers] = useState(() => new Set());
  const queueRef = useRef(Promise.resolve());
  const callbacksRef = useRef(null);
  const isBusy = uploads.some(({ status }) => status !== 'refused');

  useEffect(() => {
    callbacksRef.current = { onUploaded, onBusyChange };
  });
  useEffect(() => {
    callbacksRef.current.onBusyChange?.(isBusy);
  }, [isBusy]);
  useEffect(() => () => controllers.forEach((controller) => controller.abort()), [controllers]);

  function createUpload(asset) {
    const id = nanoid();
    const runTask = createUploadTask(platform, asset, purpose ?? asset.kind);
    const controller = new AbortController();
    const { signal } = controller;
    controllers.add(controller);

    const update = (changes) =>
      setUploads((current) =>
        current.map((upload) => (upload.id === id ? { ...upload, ...changes } : upload)),
      );
    const remove = () => setUploads((current) => current.filter((upload) => upload.id !== id));

    async function run() {
      if (signal.aborted) return;
      try {
        update({ status: 'preparing' });
        const file = await runTask({
          signal,
          onProgress: (status, progress) => update({ status, progress }),
        });
        if (signal.aborted) return;
        await callbacksRef.current.onUploaded(file);
        controllers.delete(controller);
        remove();
      } catch (error) {
        if (error.code === 'offline') showErrorToast(error);
        update({ status: canRetry(error) ? 'failed' : 'refused', error });
      }
    }

    function enqueue() {
      update({ status: 'waiting', progress: 0, error: undefined });
      queueRef.current = queueRef.current.then(run);
    }

    function cancel() {
      controller.abort();
      remove();
    }

    return { id, asset, status: 'waiting', progress: 0, cancel, enqueue };
  }

  function addAssets(assets) {
    const addedUploads = assets.map(createUpload);
    setUploads((current) => [
      ...current.filter(({ status }) => status !== 'refused'),
      ...addedUploads,
    ]);
    addedUploads.forEach((upload) => upload.enqueue());
  }

  return { uploads, isBusy, addAssets };
}
