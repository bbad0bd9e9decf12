import { getReadableFile } from './access.js';
import { receiveUpload } from './receiveUpload.js';
import {
  binaryContent,
  downloadQuerySchema,
  fileParamsSchema,
  multipartContent,
  storedFileSchema,
  uploadQuerySchema,
} from './schemas.js';
import { sendFile } from './sendFile.js';
import { createFile, setVideoThumbnail } from './service.js';

export const fileRoutes = [
  {
    method: 'post',
    path: '/files',
    operationId: 'uploadFile',
    summary: 'Upload a document, photo or video, to be attached to a record within 24 hours',
    query: uploadQuerySchema,
    requestContent: multipartContent,
    status: 201,
    response: storedFileSchema,
    handle: (context, { user, query, request, response }) =>
      receiveUpload({ request, response }, query.purpose, (upload) =>
        createFile(context, { userId: user.id, ...query }, upload),
      ),
  },
  {
    method: 'put',
    path: '/files/:key/thumbnail',
    operationId: 'setVideoThumbnail',
    summary: 'Upload a frame of your video as its thumbnail',
    params: fileParamsSchema,
    requestContent: multipartContent,
    handle: (context, { user, params, request, response }) =>
      receiveUpload({ request, response }, 'photo', (upload) =>
        setVideoThumbnail(context, { userId: user.id, fileKey: params.key }, upload),
      ),
  },
  {
    method: 'get',
    path: '/files/:key',
    operationId: 'downloadFile',
    summary: 'Read a file, a byte range of it or its thumbnail',
    params: fileParamsSchema,
    query: downloadQuerySchema,
    rawResponses: {
      200: { description: 'The whole file', content: binaryContent },
      206: { description: 'The byte range in the Range header', content: binaryContent },
    },
    handle: async (context, { user, params, query, request, response }) => {
      const file = await getReadableFile(context, user.id, params.key);
      await sendFile(context, { request, response }, file, query.size);
    },
  },
];
