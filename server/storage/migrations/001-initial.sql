CREATE TABLE metadata (
  name TEXT PRIMARY KEY,
  value ANY NOT NULL
) STRICT;

-- The address itself is encrypted in the user's profile record.
CREATE TABLE users (
  id TEXT PRIMARY KEY,
  email_hash BLOB NOT NULL UNIQUE,
  password_hash TEXT NOT NULL
) STRICT;

-- A token outlives its owner, so that other phones learn that the account was deleted.
CREATE TABLE tokens (
  token_hash BLOB PRIMARY KEY,
  owner_id TEXT REFERENCES users (id) ON DELETE SET NULL,
  expires_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

CREATE INDEX tokens_by_owner ON tokens (owner_id);

CREATE TABLE reset_codes (
  owner_id TEXT PRIMARY KEY REFERENCES users (id) ON DELETE CASCADE,
  code_hash BLOB NOT NULL,
  expires_at INTEGER NOT NULL,
  attempt_count INTEGER NOT NULL DEFAULT 0
) STRICT;

-- content is the encrypted record, or NULL for a tombstone. sequence orders the owner's changes.
CREATE TABLE records (
  owner_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  kind TEXT NOT NULL,
  id TEXT NOT NULL,
  client_id TEXT,
  session_id TEXT,
  sequence INTEGER NOT NULL,
  has_file INTEGER NOT NULL DEFAULT 0,
  content BLOB,
  PRIMARY KEY (owner_id, kind, id)
) STRICT;

CREATE UNIQUE INDEX records_by_sequence ON records (owner_id, sequence);
CREATE INDEX records_by_client ON records (owner_id, client_id) WHERE client_id IS NOT NULL;
CREATE INDEX records_by_session ON records (owner_id, session_id) WHERE session_id IS NOT NULL;

-- Paths to remove, listed in the transaction that deleted their records.
CREATE TABLE file_deletions (path TEXT PRIMARY KEY) STRICT;

CREATE TABLE mail_attempts (
  id INTEGER PRIMARY KEY AUTOINCREMENT,
  owner_id TEXT NOT NULL REFERENCES users (id) ON DELETE CASCADE,
  send_id TEXT NOT NULL,
  started_at INTEGER NOT NULL,
  is_finished INTEGER NOT NULL DEFAULT 0
) STRICT;

CREATE INDEX mail_attempts_by_owner ON mail_attempts (owner_id, started_at);
