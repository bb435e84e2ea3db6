import { createKeySchema } from '@skinloupe/domain/fieldSchemas.js';
import { MAX_JPEG_BYTES, MAX_PDF_BYTES } from '@skinloupe/domain/limits.js';
import { PHOTO_SIZES } from '@skinloupe/domain/photos.js';
import { sendRequestSchema } from '@skinloupe/domain/reportSends.js';
import { Router } from 'express';
import { z } from 'zod';
import { parseId } from '../http/params.js';
import { createUploadParser } from '../http/upload.js';

const sizeQuerySchema = z.object({ size: createKeySchema(PHOTO_SIZES).default('full') });

export function createFileRouter({ photoFiles, reports }) {
  const router = Router();
  const parseJpegUpload = createUploadParser(MAX_JPEG_BYTES);
  const parsePdfUpload = createUploadParser(MAX_PDF_BYTES);

  router.post('/photos/:id/file', parseJpegUpload, async ({ table, params, file }, response) => {
    response.json(await photoFiles.storePhotoFile(table, parseId(params), file.buffer));
  });

  router.get('/photos/:id/file', async ({ table, params, query }, response) => {
    const { size } = sizeQuerySchema.parse(query);
    const jpeg = await photoFiles.readPhotoFile(table, parseId(params), size);
    response.type('jpeg').send(jpeg);
  });

  router.post('/sessions/:id/send-report', parsePdfUpload, async (request, response) => {
    const { table, params, body, file } = request;
    const send = { ...sendRequestSchema.parse(body), sessionId: parseId(params) };
    response.json(await reports.sendReport(table, send, file.buffer));
  });

  return router;
}
