import { getPhotoFileStem } from '@skinloupe/domain/photos.js';
import { sanitizeFileName } from '@skinloupe/domain/text.js';
import { makeZip } from 'client-zip';

const EXPORTED_KINDS = ['clients', 'sessions', 'plans', 'products', 'photos', 'reportSends'];

// Pages keep memory bounded and hold no database cursor open between chunks.
function* iteratePages(table, kind) {
  let afterId = '';
  while (afterId !== null) {
    const { items, next } = table.listRecords(kind, afterId);
    if (items.length > 0) yield items;
    afterId = next;
  }
}

/** Yields the account's records as chunks of one JSON document. */
export async function* generateJsonExport(table) {
  yield `{"user":${JSON.stringify(table.getRecord('profile', table.ownerId))}`;
  for (const kind of EXPORTED_KINDS) {
    yield `,\n"${kind}":[`;
    let separator = '\n';
    for (const records of iteratePages(table, kind)) {
      yield separator + records.map((record) => JSON.stringify(record)).join(',\n');
      separator = ',\n';
    }
    yield ']';
  }
  yield '}\n';
}

// The id prefixes keep clients with one name, and photos in one slot, apart.
function getArchivePath(table, photo) {
  const client = table.getRecord('clients', photo.clientId);
  const { sessionDate } = table.getRecord('sessions', photo.sessionId);
  const directoryName = `${sanitizeFileName(client.name)} (${client.id.slice(0, 8)})`;
  return `photos/${directoryName}/${getPhotoFileStem(photo, sessionDate)} (${photo.id.slice(0, 8)}).jpg`;
}

async function* generateArchiveEntries(table, photoFiles) {
  yield { name: 'skinloupe.json', input: generateJsonExport(table) };
  for (const photos of iteratePages(table, 'photos')) {
    for (const { id } of photos) {
      // Read again: the photo may have been deleted since its page was listed.
      const photo = table.getRecord('photos', id);
      if (photo?.uploadState !== 'uploaded') continue;
      const name = getArchivePath(table, photo);
      yield { name, input: await photoFiles.readPhotoFile(table, id, 'full') };
    }
  }
}

/** Returns a stream of a ZIP archive that holds the JSON export and every uploaded photo. */
export const createZipExport = (table, photoFiles) =>
  makeZip(generateArchiveEntries(table, photoFiles));
