import { pipeline } from 'node:stream/promises';
import { Router } from 'express';
import { createZipExport, generateJsonExport } from '../services/dataExport.js';

export function createAccountRouter({ accounts, records, tokens, photoFiles }) {
  const router = Router();

  router.post('/auth/signout', ({ token }, response) => {
    tokens.revokeToken(token);
    response.sendStatus(204);
  });

  router.get('/account', ({ table }, response) => {
    response.json(table.getRecord('profile', table.ownerId));
  });

  router.put('/account', async ({ table, body }, response) => {
    response.json(await records.putRecord(table, 'profile', { ...body, id: table.ownerId }));
  });

  router.delete('/account', async ({ table }, response) => {
    await accounts.deleteAccount(table.ownerId);
    response.sendStatus(204);
  });

  router.get('/export', async ({ table }, response) => {
    await pipeline(generateJsonExport(table), response.attachment('skinloupe.json'));
  });

  router.get('/export.zip', async ({ table }, response) => {
    await pipeline(createZipExport(table, photoFiles), response.attachment('skinloupe.zip'));
  });

  return router;
}
