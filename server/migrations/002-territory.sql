-- Territory rows are marked `deleted`, never removed, so past audits keep their names.
-- `search_text` is the folded name, then the folded code; it is also the sort key.
-- `unique_key` is the code or SKU in lower case, unique among rows that are not deleted.

CREATE TABLE distributors (
    pk INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    org_pk INTEGER NOT NULL REFERENCES organisations,
    code TEXT NOT NULL,
    unique_key TEXT NOT NULL,
    name TEXT NOT NULL,
    contact_name TEXT NOT NULL,
    phone TEXT NOT NULL,
    address TEXT NOT NULL,
    search_text TEXT NOT NULL,
    revision INTEGER NOT NULL,
    deleted INTEGER NOT NULL DEFAULT 0
) STRICT;
CREATE UNIQUE INDEX distributors_by_code ON distributors (org_pk, unique_key) WHERE deleted = 0;
CREATE INDEX distributors_by_name ON distributors (org_pk, search_text) WHERE deleted = 0;
CREATE INDEX distributors_by_revision ON distributors (org_pk, revision);

CREATE TABLE srs (
    pk INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    org_pk INTEGER NOT NULL REFERENCES organisations,
    distributor_pk INTEGER NOT NULL REFERENCES distributors,
    name TEXT NOT NULL,
    phone TEXT NOT NULL,
    search_text TEXT NOT NULL,
    revision INTEGER NOT NULL,
    deleted INTEGER NOT NULL DEFAULT 0
) STRICT;
CREATE INDEX srs_by_name ON srs (org_pk, search_text) WHERE deleted = 0;
CREATE INDEX srs_by_revision ON srs (org_pk, revision);

CREATE TABLE outlets (
    pk INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    org_pk INTEGER NOT NULL REFERENCES organisations,
    code TEXT,
    unique_key TEXT,
    name TEXT NOT NULL,
    owner_name TEXT NOT NULL,
    owner_phone TEXT NOT NULL,
    address TEXT NOT NULL,
    lat REAL,
    lng REAL,
    distributor_pk INTEGER REFERENCES distributors,
    assigned_user_pk INTEGER REFERENCES users,
    -- Bit 0 is Monday and bit 6 is Sunday.
    weekday_mask INTEGER NOT NULL,
    last_audit_date TEXT,
    search_text TEXT NOT NULL,
    revision INTEGER NOT NULL,
    deleted INTEGER NOT NULL DEFAULT 0,
    CHECK ((lat IS NULL) = (lng IS NULL))
) STRICT;
CREATE UNIQUE INDEX outlets_by_code ON outlets (org_pk, unique_key) WHERE deleted = 0;
CREATE INDEX outlets_by_name ON outlets (org_pk, search_text) WHERE deleted = 0;
CREATE INDEX outlets_by_user ON outlets (assigned_user_pk, org_pk, search_text) WHERE deleted = 0;
CREATE INDEX outlets_by_distributor ON outlets (distributor_pk, org_pk, search_text)
    WHERE deleted = 0;
CREATE INDEX outlets_by_revision ON outlets (org_pk, revision, assigned_user_pk);

-- An outlet's state on date D is its row with from_date <= D AND D < to_date. The current row
-- has to_date '9999-12-31' and no end_revision; a deleted outlet has no current row.
CREATE TABLE outlet_history (
    pk INTEGER PRIMARY KEY,
    org_pk INTEGER NOT NULL REFERENCES organisations,
    outlet_pk INTEGER NOT NULL REFERENCES outlets,
    user_pk INTEGER REFERENCES users,
    distributor_pk INTEGER REFERENCES distributors,
    weekday_mask INTEGER NOT NULL,
    from_date TEXT NOT NULL,
    to_date TEXT NOT NULL DEFAULT '9999-12-31',
    -- The revision of the change that ended this state.
    end_revision INTEGER
) STRICT;
CREATE INDEX outlet_history_by_date ON outlet_history (org_pk, to_date);
CREATE INDEX outlet_history_by_outlet ON outlet_history (outlet_pk);
CREATE INDEX outlet_history_by_user ON outlet_history (
    user_pk, end_revision, weekday_mask, from_date, to_date, outlet_pk
);

CREATE TABLE products (
    pk INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    org_pk INTEGER NOT NULL REFERENCES organisations,
    sku TEXT NOT NULL,
    unique_key TEXT NOT NULL,
    name TEXT NOT NULL,
    ours INTEGER NOT NULL,
    search_text TEXT NOT NULL,
    revision INTEGER NOT NULL,
    deleted INTEGER NOT NULL DEFAULT 0
) STRICT;
CREATE UNIQUE INDEX products_by_sku ON products (org_pk, unique_key) WHERE deleted = 0;
CREATE INDEX products_by_name ON products (org_pk, search_text) WHERE deleted = 0;
CREATE INDEX products_by_revision ON products (org_pk, revision);

CREATE TABLE campaigns (
    pk INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    org_pk INTEGER NOT NULL REFERENCES organisations,
    name TEXT NOT NULL,
    start_date TEXT NOT NULL,
    end_date TEXT NOT NULL,
    search_text TEXT NOT NULL,
    revision INTEGER NOT NULL,
    deleted INTEGER NOT NULL DEFAULT 0
) STRICT;
CREATE INDEX campaigns_by_name ON campaigns (org_pk, search_text) WHERE deleted = 0;
CREATE INDEX campaigns_by_revision ON campaigns (org_pk, revision);

CREATE TABLE competitors (
    pk INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    org_pk INTEGER NOT NULL REFERENCES organisations,
    name TEXT NOT NULL,
    search_text TEXT NOT NULL,
    revision INTEGER NOT NULL,
    deleted INTEGER NOT NULL DEFAULT 0
) STRICT;
CREATE INDEX competitors_by_name ON competitors (org_pk, search_text) WHERE deleted = 0;
CREATE INDEX competitors_by_revision ON competitors (org_pk, revision);
