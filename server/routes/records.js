import { randomUUID } from 'node:crypto';
import { idSchema } from '@skinloupe/domain/fieldSchemas.js';
import compression from 'compression';
import { Router } from 'express';
import { z } from 'zod';
import { parseId } from '../http/params.js';
import { requireRecord } from '../services/records.js';

const KINDS = ['clients', 'sessions', 'plans', 'products', 'photos'];

const bodySchema = z.looseObject({});
const listQuerySchema = z.object({ after: idSchema.optional() });
const changesQuerySchema = z.object({ since: z.coerce.number().int().min(0).default(0) });

/** Adds the record id to a request body. The id of a plan is the id of its session. */
function assignId(kind, body, pathId) {
  const fields = bodySchema.parse(body);
  if (kind !== 'plans') return { ...fields, id: pathId ?? fields.id ?? randomUUID() };
  const id = pathId ?? fields.sessionId ?? fields.id;
  return { sessionId: id, ...fields, id };
}

export function createRecordRouter({ records, epoch }) {
  const router = Router();

  router.get('/changes', compression(), ({ table, query }, response) => {
    response.json({ epoch, ...table.listChanges(changesQuerySchema.parse(query).since) });
  });

  for (const kind of KINDS) {
    router.get(`/${kind}`, ({ table, query }, response) => {
      response.json(table.listRecords(kind, listQuerySchema.parse(query).after));
    });

    router.post(`/${kind}`, async ({ table, body }, response) => {
      response.status(201).json(await records.putRecord(table, kind, assignId(kind, body)));
    });

    router.get(`/${kind}/:id`, ({ table, params }, response) => {
      response.json(requireRecord(table, kind, parseId(params)));
    });

    router.put(`/${kind}/:id`, async ({ table, params, body }, response) => {
      response.json(await records.putRecord(table, kind, assignId(kind, body, parseId(params))));
    });

    router.delete(`/${kind}/:id`, async ({ table, params }, response) => {
      await records.deleteRecord(table, kind, parseId(params));
      response.sendStatus(204);
    });
  }

  return router;
}
