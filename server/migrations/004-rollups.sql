-- These tables are derived from the audits with pk <= rollup_progress.last_audit_pk. To rebuild
-- them, empty the other three and set last_audit_pk to 0.
CREATE TABLE rollup_progress (last_audit_pk INTEGER NOT NULL) STRICT;
INSERT INTO rollup_progress (last_audit_pk) VALUES (0);

-- summary is JSON; reports/summary.js defines the format.
CREATE TABLE daily_summaries (
    org_pk INTEGER NOT NULL REFERENCES organisations,
    date TEXT NOT NULL,
    summary TEXT NOT NULL,
    PRIMARY KEY (org_pk, date)
) STRICT;

-- What each audit found; reports/findings.js defines the findings and their subjects.
CREATE TABLE audit_findings (
    audit_pk INTEGER NOT NULL,
    finding TEXT NOT NULL,
    subject ANY NOT NULL,
    PRIMARY KEY (finding, audit_pk, subject)
) STRICT, WITHOUT ROWID;

-- One row for each product whose latest count at an outlet, made in audit_pk, was out of stock.
CREATE TABLE stock_outs (
    outlet_pk INTEGER NOT NULL,
    product_pk INTEGER NOT NULL,
    audit_pk INTEGER NOT NULL,
    PRIMARY KEY (outlet_pk, product_pk)
) STRICT, WITHOUT ROWID;
