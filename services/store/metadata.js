import { dequal } from 'dequal';
import { METADATA } from './partitionNames.js';

const INITIAL_METADATA = {
  epoch: null,
  cursor: 0,
  hasPulledAll: false,
  notices: [],
  pendingPick: null,
};

export const NOTICES = {
  unreadableData:
    'Some data on this phone was damaged and has been set aside. Everything that had reached the server downloads again, but unsent changes in it may be missing.',
  droppedWork:
    'Something you changed here had been deleted on another phone, so your unsent changes to it were dropped.',
};

/** Accessors for the store's small settings. Changes are in memory until the next `persist`. */
export function createMetadata(partitions) {
  const getMetadata = () => partitions.getPartition(METADATA) ?? INITIAL_METADATA;

  function updateMetadata(changes) {
    const metadata = { ...getMetadata(), ...changes };
    if (!dequal(metadata, getMetadata())) partitions.setPartition(METADATA, metadata);
  }

  const listOtherNotices = (notice) => getMetadata().notices.filter((other) => other !== notice);

  return {
    getMetadata,
    updateMetadata,
    addNotice: (notice) => updateMetadata({ notices: [...listOtherNotices(notice), notice] }),
    removeNotice: (notice) => updateMetadata({ notices: listOtherNotices(notice) }),
  };
}
