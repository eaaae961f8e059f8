CREATE TABLE attendance_days (
    pk INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    org_pk INTEGER NOT NULL REFERENCES organisations,
    user_pk INTEGER NOT NULL REFERENCES users,
    date TEXT NOT NULL,
    received_at TEXT NOT NULL
) STRICT;
CREATE INDEX attendance_days_by_org ON attendance_days (org_pk, date);
CREATE UNIQUE INDEX attendance_days_by_user ON attendance_days (user_pk, date);

-- Append-only. One row of each type counts (queries/countedCaptures.js); the others are conflicts.
CREATE TABLE attendance_captures (
    pk INTEGER PRIMARY KEY,
    day_pk INTEGER NOT NULL REFERENCES attendance_days,
    type TEXT NOT NULL CHECK (type IN ('checkIn', 'checkOut')),
    captured_at TEXT NOT NULL,
    lat REAL NOT NULL,
    lng REAL NOT NULL,
    accuracy REAL,
    mocked INTEGER NOT NULL,
    photo_key TEXT NOT NULL,
    address TEXT,
    clock_skewed INTEGER NOT NULL,
    received_at TEXT NOT NULL
) STRICT;
CREATE INDEX attendance_captures_by_day ON attendance_captures (day_pk);

-- Append-only. For each end of the day, the last time that is not NULL applies.
CREATE TABLE attendance_corrections (
    pk INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    day_pk INTEGER NOT NULL REFERENCES attendance_days,
    check_in_at TEXT,
    check_out_at TEXT,
    reason TEXT NOT NULL,
    corrected_by_pk INTEGER NOT NULL REFERENCES users,
    corrected_at TEXT NOT NULL
) STRICT;
CREATE INDEX attendance_corrections_by_day ON attendance_corrections (day_pk);

-- audits and missed_visits share their columns up to received_at and their index names, so the
-- same queries filter both. distributor_pk is the outlet's distributor when the record arrived,
-- and flags is the JSON array of the flag codes that were fixed then.
CREATE TABLE audits (
    pk INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    org_pk INTEGER NOT NULL REFERENCES organisations,
    user_pk INTEGER NOT NULL REFERENCES users,
    day_pk INTEGER NOT NULL REFERENCES attendance_days,
    outlet_pk INTEGER NOT NULL REFERENCES outlets,
    distributor_pk INTEGER REFERENCES distributors,
    date TEXT NOT NULL,
    visited_at TEXT NOT NULL,
    visited_ms INTEGER NOT NULL,
    lat REAL,
    lng REAL,
    accuracy REAL,
    mocked INTEGER NOT NULL,
    distance_m INTEGER,
    flags TEXT NOT NULL,
    received_at TEXT NOT NULL,
    submitted_at TEXT NOT NULL,
    shelf_our_facings INTEGER NOT NULL,
    shelf_total_facings INTEGER NOT NULL,
    shelf_share INTEGER NOT NULL,
    shelf_compliant INTEGER NOT NULL,
    rating INTEGER,
    comment TEXT NOT NULL
) STRICT;
-- The columns after pk let searches and reports run on the index alone.
CREATE INDEX audits_by_org ON audits (
    org_pk, date, visited_ms, pk,
    outlet_pk, distributor_pk, shelf_our_facings, shelf_total_facings
);
CREATE INDEX audits_by_outlet ON audits (outlet_pk, date, visited_ms, pk, org_pk, shelf_share);
CREATE INDEX audits_by_user ON audits (user_pk, date, visited_ms);
CREATE INDEX audits_by_distributor ON audits (distributor_pk, date, visited_ms);
CREATE INDEX audits_by_day ON audits (day_pk, visited_ms, outlet_pk, flags);

-- Each column is a JSON array of lines; queries/auditLines.js defines the format.
CREATE TABLE audit_lines (
    audit_pk INTEGER PRIMARY KEY REFERENCES audits,
    damages TEXT NOT NULL,
    promos TEXT NOT NULL,
    competitors TEXT NOT NULL,
    photos TEXT NOT NULL,
    placements TEXT NOT NULL,
    stock TEXT NOT NULL
) STRICT;

CREATE TABLE missed_visits (
    pk INTEGER PRIMARY KEY,
    id TEXT NOT NULL UNIQUE,
    org_pk INTEGER NOT NULL REFERENCES organisations,
    user_pk INTEGER NOT NULL REFERENCES users,
    day_pk INTEGER NOT NULL REFERENCES attendance_days,
    outlet_pk INTEGER NOT NULL REFERENCES outlets,
    distributor_pk INTEGER REFERENCES distributors,
    date TEXT NOT NULL,
    visited_at TEXT NOT NULL,
    visited_ms INTEGER NOT NULL,
    lat REAL,
    lng REAL,
    accuracy REAL,
    mocked INTEGER NOT NULL,
    distance_m INTEGER,
    flags TEXT NOT NULL,
    received_at TEXT NOT NULL,
    reason TEXT NOT NULL,
    note TEXT NOT NULL,
    photo_key TEXT NOT NULL
) STRICT;
CREATE INDEX missed_visits_by_org ON missed_visits (
    org_pk, date, visited_ms, pk, outlet_pk, distributor_pk
);
CREATE INDEX missed_visits_by_outlet ON missed_visits (outlet_pk, date, visited_ms);
CREATE INDEX missed_visits_by_user ON missed_visits (user_pk, date, visited_ms);
CREATE INDEX missed_visits_by_distributor ON missed_visits (distributor_pk, date, visited_ms);
CREATE INDEX missed_visits_by_day ON missed_visits (day_pk, visited_ms, outlet_pk, flags);

-- A search of visits also matches deleted outlets, which outlets_by_name omits.
CREATE INDEX deleted_outlets_by_name ON outlets (org_pk, search_text) WHERE deleted = 1;

CREATE TABLE follow_ups (
    audit_pk INTEGER PRIMARY KEY REFERENCES audits,
    org_pk INTEGER NOT NULL REFERENCES organisations,
    user_pk INTEGER NOT NULL REFERENCES users,
    outlet_pk INTEGER NOT NULL REFERENCES outlets,
    distributor_pk INTEGER REFERENCES distributors,
    due_date TEXT NOT NULL,
    done INTEGER NOT NULL DEFAULT 0,
    task TEXT NOT NULL,
    -- The phone's date at the latest completion. Reopening keeps it.
    done_date TEXT
) STRICT;
CREATE INDEX follow_ups_by_org ON follow_ups (org_pk, due_date);
CREATE INDEX follow_ups_by_state ON follow_ups (org_pk, done, due_date, audit_pk, outlet_pk);
CREATE INDEX follow_ups_by_user ON follow_ups (user_pk, due_date);
CREATE INDEX follow_ups_by_outlet ON follow_ups (outlet_pk, due_date);
CREATE INDEX follow_ups_by_done_date ON follow_ups (org_pk, done_date, due_date, outlet_pk)
    WHERE done_date IS NOT NULL;

-- content_hash, a SHA-256 digest, names the file in the media store.
CREATE TABLE photos (
    key TEXT PRIMARY KEY,
    user_pk INTEGER NOT NULL REFERENCES users,
    content_hash BLOB NOT NULL,
    received_at TEXT NOT NULL
) STRICT, WITHOUT ROWID;

-- Photos that a stored record cites and its user has not uploaded yet.
CREATE TABLE pending_photos (
    user_pk INTEGER NOT NULL REFERENCES users,
    record_id TEXT NOT NULL,
    key TEXT NOT NULL,
    PRIMARY KEY (user_pk, record_id, key)
) STRICT, WITHOUT ROWID;
