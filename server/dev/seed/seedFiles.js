import { buffer as readToBuffer } from 'node:stream/consumers';
import { memoize } from 'lodash-es';
import PDFDocument from 'pdfkit';
import sharp from 'sharp';
import { createThumbnail } from '../../src/modules/files/processImage.js';
import { storeFile } from '../../src/modules/files/storeFile.js';
import { drawScene, SCENE_NAMES } from './media/drawScene.js';

/** Returns the FileContent of a photo that shows `svg`. */
export const renderPhoto = memoize(async (svg) => {
  const { data, info } = await sharp(Buffer.from(svg))
    .jpeg({ quality: 88 })
    .toBuffer({ resolveWithObject: true });
  return {
    buffer: data,
    mimeType: 'image/jpeg',
    sizeBytes: data.length,
    width: info.width,
    height: info.height,
    thumbnail: await createThumbnail(data),
  };
});

/** Renders every scene in parallel, so that storeSeedPhoto finds each one memoized. */
export function renderScenes() {
  return Promise.all(SCENE_NAMES.map((name) => renderPhoto(drawScene(name))));
}

export async function storeSeedImage(context, { userId, name, svg }) {
  const upload = { userId, purpose: 'photo', originalName: name };
  const file = await storeFile(context, upload, await renderPhoto(svg));
  return file.key;
}

/** Returns the fileKey of a drawn photo. `variant` is one of SCENE_NAMES, or any index. */
export function storeSeedPhoto(context, { userId, variant }) {
  const name = Number.isInteger(variant) ? SCENE_NAMES[variant % SCENE_NAMES.length] : variant;
  return storeSeedImage(context, { userId, name, svg: drawScene(name) });
}

const renderDocument = memoize((title) => {
  const document = new PDFDocument({ size: 'LETTER', margin: 72, info: { Title: title } });
  document.rect(0, 0, document.page.width, 18).fill('#c2410c');
  document.font('Helvetica-Bold').fontSize(24).fillColor('#1a1a1a').text(title).moveDown(0.5);
  document
    .font('Helvetica')
    .fontSize(12)
    .fillColor('#495565')
    .text('A sample document for the Handline demo. It certifies nothing.');
  document.end();
  return readToBuffer(document);
});

/** Returns the fileKey of a one-page PDF. */
export async function storeSeedDocument(context, { userId, title }) {
  const buffer = await renderDocument(title);
  const file = await storeFile(
    context,
    { userId, purpose: 'document', originalName: title },
    { buffer, mimeType: 'application/pdf', sizeBytes: buffer.length },
  );
  return file.key;
}
