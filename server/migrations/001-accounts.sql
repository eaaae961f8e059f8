-- `pk` joins tables inside the database; `id` is the uuid that the API exposes.

-- A restore replaces `epoch`, which invalidates the change cursors that phones hold.
CREATE TABLE database_identity (
    epoch TEXT NOT NULL
) STRICT;
INSERT INTO database_identity (epoch) VALUES (hex(randomblob(8)));

CREATE TABLE organisations (
    pk INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    name TEXT NOT NULL,
    created_at TEXT NOT NULL,
    -- The last revision allocated to a user or territory row of this organisation.
    revision INTEGER NOT NULL DEFAULT 0
) STRICT;

CREATE TABLE users (
    pk INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    org_pk INTEGER NOT NULL REFERENCES organisations,
    email TEXT NOT NULL,
    name TEXT NOT NULL,
    search_text TEXT NOT NULL,
    role TEXT NOT NULL CHECK (role IN ('rep', 'supervisor')),
    active INTEGER NOT NULL DEFAULT 1,
    -- NULL until the invitation is accepted.
    password_hash TEXT,
    created_at TEXT NOT NULL,
    last_contact_at TEXT,
    revision INTEGER NOT NULL,
    -- When the role last changed from supervisor to rep.
    demoted_at TEXT,
    UNIQUE (email, org_pk)
) STRICT;
-- Partial, so that a pending invitation does not reserve its address.
CREATE UNIQUE INDEX users_by_account_email ON users (email) WHERE password_hash IS NOT NULL;
CREATE INDEX users_by_name ON users (org_pk, search_text);
CREATE INDEX users_by_revision ON users (org_pk, revision);

CREATE TABLE sessions (
    pk INTEGER PRIMARY KEY,
    user_pk INTEGER NOT NULL REFERENCES users,
    refresh_token_hash TEXT NOT NULL UNIQUE,
    expires_at_ms INTEGER NOT NULL
) STRICT;
CREATE INDEX sessions_by_user ON sessions (user_pk);

CREATE TABLE access_tokens (
    pk INTEGER PRIMARY KEY,
    session_pk INTEGER NOT NULL REFERENCES sessions ON DELETE CASCADE,
    token_hash TEXT NOT NULL UNIQUE,
    expires_at_ms INTEGER NOT NULL
) STRICT;
CREATE INDEX access_tokens_by_session ON access_tokens (session_pk);

-- An invitation code while its user has no password; a reset code afterwards.
CREATE TABLE account_codes (
    code_hash TEXT PRIMARY KEY,
    user_pk INTEGER NOT NULL REFERENCES users,
    expires_at_ms INTEGER NOT NULL
) STRICT, WITHOUT ROWID;
CREATE INDEX account_codes_by_user ON account_codes (user_pk);
