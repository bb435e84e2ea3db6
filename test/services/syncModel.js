import { randomUUID } from 'node:crypto';
import { recordHealthCheck } from '../../domain/health.js';
import { listMissingSteps } from '../../domain/session.js';
import { UserError } from '../../services/errors.js';
import { SMALL_JPEG } from '../support/images.js';
import { ASSESSMENT, CLIENT_FIELDS } from '../support/records.js';
import { FRONT_SLOT } from '../support/testPhone.js';

const pickItem = (items, choice) => items[choice % items.length];

/**
 * The acknowledged writes. An id enters `saved`, `deleted` or `completed` once its
 * save resolves, and `removable` as soon as a deletion or a retake of it is attempted.
 */
export function createModel() {
  return {
    /** Maps an id to `{pathIds, bytes}`, where `pathIds` is the id and those of its parents. */
    saved: new Map(),
    deleted: new Set(),
    removable: new Set(),
    completed: new Set(),
    /** Texts that a user saw and then replaced, which must never come back. */
    overwrittenTexts: new Set(),
    textCount: 0,
  };
}

const createText = (model) => `text-${(model.textCount += 1)}.`;

async function replaceText(model, previousText, saveText) {
  await saveText(createText(model));
  if (previousText) model.overwrittenTexts.add(previousText);
}

async function deleteById(model, id, deleteRecord) {
  model.removable.add(id);
  await deleteRecord(id);
  model.deleted.add(id);
}

const withClient = (edit) => async (context) => {
  const client = pickItem(context.phone.store.listClients(), context.choice);
  if (client) await edit({ ...context, client });
};

const withVisit = (edit) => async (context) => {
  const { store } = context.phone;
  const summary = pickItem(store.listSessions(), context.choice);
  if (!store.getClient(summary?.clientId)) return;
  await store.runWithVisits([summary.id], () =>
    edit({ ...context, ...store.getVisit(summary.id) }),
  );
};

/** Each edit takes `{phone, model, choice}`, where `choice` selects the record to act on. */
const EDITS = {
  async addClient({ phone, model }) {
    const id = await phone.addClient({
      ...CLIENT_FIELDS,
      name: createText(model),
      notes: createText(model),
    });
    model.saved.set(id, { pathIds: [id] });
  },
  editNotes: withClient(({ phone, model, client }) =>
    replaceText(model, client.notes, (notes) => phone.records.saveClient(client.id, { notes })),
  ),
  // The newer record wins as a whole, so this replaces the notes too instead of reviving old ones.
  editHealth: withClient(async ({ phone, model, client }) => {
    const answers = recordHealthCheck(client, {
      healthFlags: ['asthma'],
      allergies: createText(model),
    });
    await replaceText(model, client.notes, (notes) =>
      phone.records.saveClient(client.id, { ...answers, notes }),
    );
    if (client.allergies) model.overwrittenTexts.add(client.allergies);
  }),
  editProfile: ({ phone, model }) =>
    replaceText(model, phone.store.getProfile().businessName, (businessName) =>
      phone.records.saveProfile({ businessName }),
    ),
  addSession: withClient(async ({ phone, model, client }) => {
    const id = await phone.addSession(client.id);
    model.saved.set(id, { pathIds: [id, client.id] });
  }),
  editSession: withVisit(({ phone, model, session }) =>
    phone.records.updateSession(session.id, { teachingNotes: { 2: createText(model) } }),
  ),
  changeStep: withVisit(({ phone, session, choice }) =>
    phone.records.goToStep(session.id, 1 + (choice % 8)),
  ),
  editPlan: withVisit(({ phone, model, session }) =>
    phone.records.savePlan(session.id, { treatment: createText(model) }),
  ),
  completeSession: withVisit(async ({ phone, model, session, photos }) => {
    if (listMissingSteps({ session: ASSESSMENT, photos }).length > 0) return;
    await phone.records.updateSession(session.id, ASSESSMENT);
    await phone.records.completeSession(session.id);
    model.completed.add(session.id);
  }),
  takePhoto: withVisit(async ({ phone, model, session, photos, choice }) => {
    const phase = pickItem(['before', 'before', 'after'], choice);
    model.removable.add(photos.findLast((photo) => photo.phase === phase)?.id);
    const bytes = Buffer.concat([SMALL_JPEG, Buffer.from(randomUUID())]);
    const id = await phone.addPhoto(session.id, { ...FRONT_SLOT, phase }, bytes);
    model.saved.set(id, { pathIds: [id, session.id, session.clientId], bytes });
  }),
  deletePhoto: withVisit(async ({ phone, model, photos, choice }) => {
    const photo = pickItem(photos, choice);
    if (photo) {
      await deleteById(model, photo.id, () => phone.workspace.photoEditor.deletePhoto(photo));
    }
  }),
  deleteSession: withVisit(({ phone, model, session }) =>
    deleteById(model, session.id, phone.records.deleteSession),
  ),
  deleteClient: withClient(({ phone, model, client }) =>
    deleteById(model, client.id, phone.records.deleteClient),
  ),
};

export const EDIT_NAMES = Object.keys(EDITS);

/** Applies an edit. A refusal shown to the user, or a crash, acknowledges nothing. */
export async function applyEdit(phone, model, { name, choice }) {
  try {
    await EDITS[name]({ phone, model, choice });
  } catch (error) {
    if (!(error instanceof UserError) && !phone.hasCrashed) throw error;
  }
}
