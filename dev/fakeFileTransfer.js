const objectUrlByCacheKey = new Map();
const requests = [];

export async function readBlob(objectUrl) {
  return (await fetch(objectUrl)).blob();
}

export async function fetchObjectUrl({ uri, headers }) {
  const response = await fetch(uri, { headers });
  if (!response.ok) {
    throw Object.assign(new Error(`response status ${response.status}`), {
      status: response.status,
    });
  }
  return URL.createObjectURL(await response.blob());
}

async function upload(uri, { url, method, headers, onProgress, signal }) {
  const form = new FormData();
  form.append('file', await readBlob(uri), 'upload');

  // fetch reports no upload progress.
  return new Promise((resolve, reject) => {
    const request = new XMLHttpRequest();
    request.open(method, url);
    Object.entries(headers).forEach(([name, value]) => request.setRequestHeader(name, value));
    request.upload.onprogress = ({ loaded, total }) => onProgress?.(loaded / total);
    request.onload = () => resolve({ status: request.status, body: request.responseText });
    request.onerror = request.onabort = () => reject(new Error('upload got no response'));
    signal.addEventListener('abort', () => request.abort());
    request.send(form);
  });
}

async function download(source, { cacheKey, fileName }) {
  // The fragment carries the name to saveFile.
  const uri = `${await fetchObjectUrl(source)}#${encodeURIComponent(fileName)}`;
  objectUrlByCacheKey.set(cacheKey, uri);
  return uri;
}

const saveFile = (action) => async (uri, mimeType) => {
  const [href, encodedName] = uri.split('#');
  const fileName = decodeURIComponent(encodedName);
  requests.push({ action, uri, fileName, mimeType });
  Object.assign(document.createElement('a'), { href, download: fileName }).click();
};

/**
 * Keeps downloads in memory until the page reloads. `open` and `share` save the file through the
 * browser and are recorded in `requests`.
 */
export const fakeFileTransfer = {
  requests,
  upload,
  download,
  findDownload: ({ cacheKey }) => objectUrlByCacheKey.get(cacheKey) ?? null,
  open: saveFile('open'),
  share: saveFile('share'),
  clearCache: async () => objectUrlByCacheKey.clear(),
};
