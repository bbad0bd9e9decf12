import { stat } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { attachMedia } from '../../src/modules/files/mediaItems.js';
import { processUpload } from '../../src/modules/files/processUpload.js';
import { storeFile } from '../../src/modules/files/storeFile.js';
import { drawLogo } from './media/drawLogo.js';
import { drawScene } from './media/drawScene.js';
import { renderPhoto, storeSeedImage, storeSeedPhoto } from './seedFiles.js';

const VIDEO_PATH = fileURLToPath(new URL('media/seasonHighlights.mp4', import.meta.url));
const VIDEO_FIRST_SCENE = 'helicopter';

/** A gallery entry is a scene name or 'video'. */
const COMPANY_MEDIA = {
  juniperRidge: {
    emblem: 'flame',
    gallery: ['crew', 'video', 'engine', 'nightFire', 'camp', 'dawn', 'smoke'],
  },
  cascade: { emblem: 'pines', gallery: ['engine', 'forest', 'smoke', 'sunset'] },
  highDesert: { emblem: 'mesa', gallery: ['training', 'sunset', 'camp'] },
  agency: { emblem: 'shield', gallery: ['forest', 'helicopter', 'dawn'] },
};

async function storeSeedVideo(context, userId) {
  const { size } = await stat(VIDEO_PATH);
  const content = await processUpload({ path: VIDEO_PATH, sizeBytes: size }, 'video');
  const { thumbnail } = await renderPhoto(drawScene(VIDEO_FIRST_SCENE));
  const upload = { userId, purpose: 'video', originalName: 'Season highlights' };
  const file = await storeFile(context, upload, { ...content, thumbnail });
  return file.key;
}

async function seedCompany(context, company, { emblem, gallery }) {
  const userId = company.owner.id;
  const logoKey = await storeSeedImage(context, { userId, name: 'logo', svg: drawLogo(emblem) });
  await context.database('companies').where({ id: company.id }).update({ logoKey });

  const fileKeys = [];
  for (const entry of gallery) {
    fileKeys.push(
      entry === 'video'
        ? await storeSeedVideo(context, userId)
        : await storeSeedPhoto(context, { userId, variant: entry }),
    );
  }
  await attachMedia(context, { companyId: company.id, fileKeys, userId });
}

export async function seedCompanyMedia(context, { companies }) {
  for (const [name, media] of Object.entries(COMPANY_MEDIA)) {
    await seedCompany(context, companies[name], media);
  }
}
