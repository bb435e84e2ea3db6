import { idSchema } from '@skinloupe/domain/fieldSchemas.js';
import { z } from 'zod';

const paramsSchema = z.object({ id: idSchema });

export const parseId = (params) => paramsSchema.parse(params).id;
