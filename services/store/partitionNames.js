// A partition is one stored value.
//   records.<n>    entries of the profile, clients and products
//   summaries.<n>  one summary for each visit
//   visit.<id>     the entries of one visit, read on demand
//   journal        ids of the visits whose stored summary may be stale
//   metadata       the sync cursor and epoch, notices, and an unfinished photo pick
// Sharding gives a launch a fixed number of reads, however many clients there are.
// SHARD_COUNT is part of the stored format.

const SHARD_COUNT = 16;
const VISIT_PREFIX = 'visit.';

export const JOURNAL = 'journal';
export const METADATA = 'metadata';

const listShardNames = (prefix) =>
  Array.from({ length: SHARD_COUNT }, (_value, index) => `${prefix}.${index}`);

export const RECORD_SHARDS = listShardNames('records');
export const SUMMARY_SHARDS = listShardNames('summaries');

// The last byte is random in time-ordered UUIDs too.
const getShardIndex = (id) => parseInt(id.slice(-2), 16) % SHARD_COUNT;

export const getRecordShard = (id) => RECORD_SHARDS[getShardIndex(id)];
export const getSummaryShard = (sessionId) => SUMMARY_SHARDS[getShardIndex(sessionId)];

export const getVisitName = (sessionId) => VISIT_PREFIX + sessionId;
export const isVisitName = (name) => name.startsWith(VISIT_PREFIX);
export const parseVisitName = (name) => name.slice(VISIT_PREFIX.length);
