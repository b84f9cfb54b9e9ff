-- Columns that only record an author have no foreign key to users: deleting an account leaves
-- an id that resolves to no name, and rewrites none of the facility's rows.
CREATE TABLE users (
    id uuid PRIMARY KEY,
    email text NOT NULL UNIQUE CHECK (email = lower(email)),
    name text NOT NULL DEFAULT '',
    notify_new_booking boolean NOT NULL DEFAULT true,
    notify_cancellation boolean NOT NULL DEFAULT true,
    notify_reminder boolean NOT NULL DEFAULT true,
    created_at timestamptz NOT NULL
);

-- Every write to a facility's data updates its row; the free space keeps those updates HOT.
CREATE TABLE facilities (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users,
    name text NOT NULL,
    city text NOT NULL,
    timezone text NOT NULL DEFAULT 'America/Sao_Paulo',
    slot_minutes integer NOT NULL CHECK (slot_minutes IN (30, 60)),
    cancel_notice_hours integer NOT NULL DEFAULT 24 CHECK (cancel_notice_hours BETWEEN 0 AND 72),
    reminder_minutes integer NOT NULL DEFAULT 120 CHECK (reminder_minutes >= 0),
    pix_key text,
    revision bigint NOT NULL DEFAULT 0,
    -- The revision at which the facility, its courts, prices or members last changed.
    config_revision bigint NOT NULL DEFAULT 0,
    -- Part of every sync cursor. Replacing it makes all devices take a snapshot.
    sync_epoch uuid NOT NULL DEFAULT gen_random_uuid(),
    -- No member has access while this is set.
    deletion_requested_at timestamptz,
    created_at timestamptz NOT NULL
) WITH (fillfactor = 50);

CREATE INDEX facilities_by_owner ON facilities (owner_id);

CREATE TYPE membership_role AS ENUM ('owner', 'manager');
CREATE TYPE membership_status AS ENUM ('invited', 'active', 'removed');

CREATE TABLE memberships (
    facility_id uuid NOT NULL REFERENCES facilities ON DELETE CASCADE,
    id uuid NOT NULL,
    -- Null until the invitation is accepted.
    user_id uuid REFERENCES users ON DELETE CASCADE,
    role membership_role NOT NULL,
    status membership_status NOT NULL,
    invited_email text NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (facility_id, id),
    UNIQUE (user_id, facility_id),
    CHECK (status <> 'active' OR user_id IS NOT NULL)
);

CREATE UNIQUE INDEX memberships_one_active_per_user ON memberships (user_id)
    WHERE status = 'active';
CREATE UNIQUE INDEX memberships_one_per_email ON memberships (invited_email, facility_id)
    WHERE status <> 'removed';

CREATE TYPE deletion_type AS ENUM
    ('customer', 'booking', 'block', 'notification', 'price_rule', 'payment');

-- Tells /sync what was deleted, and stops a retried create from bringing it back.
CREATE TABLE deletions (
    facility_id uuid NOT NULL REFERENCES facilities ON DELETE CASCADE,
    type deletion_type NOT NULL,
    id uuid NOT NULL,
    revision bigint NOT NULL,
    PRIMARY KEY (facility_id, type, id)
);

CREATE INDEX deletions_by_revision ON deletions (facility_id, revision);

-- One row per address: its latest code, and how many codes it requested in the current window.
CREATE TABLE sign_in_codes (
    email text PRIMARY KEY,
    -- Null once the code is used.
    code_hash bytea,
    expires_at timestamptz NOT NULL,
    attempt_count integer NOT NULL,
    window_ends_at timestamptz NOT NULL,
    request_count integer NOT NULL
);

-- A session is one family of refresh tokens. The current token and its children are valid.
CREATE TABLE sessions (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    current_token_hash bytea NOT NULL
);

CREATE INDEX sessions_by_user ON sessions (user_id);

CREATE TABLE refresh_tokens (
    token_hash bytea PRIMARY KEY,
    session_id uuid NOT NULL REFERENCES sessions ON DELETE CASCADE,
    parent_token_hash bytea,
    expires_at timestamptz NOT NULL
);

CREATE INDEX refresh_tokens_by_session ON refresh_tokens (session_id);
CREATE INDEX refresh_tokens_by_expiry ON refresh_tokens (expires_at);

-- Kept for six months, also after the account is deleted (Marco Civil da Internet, art. 15).
CREATE TABLE access_records (
    id bigint GENERATED ALWAYS AS IDENTITY PRIMARY KEY,
    user_id uuid NOT NULL,
    ip_address inet NOT NULL,
    -- Null when a proxy does not forward it.
    port integer,
    accessed_at timestamptz NOT NULL
);

CREATE INDEX access_records_by_time ON access_records (accessed_at);

CREATE TYPE deletion_request_status AS ENUM ('pending', 'done');

CREATE TABLE deletion_requests (
    id uuid PRIMARY KEY,
    user_id uuid REFERENCES users ON DELETE SET NULL,
    facility_id uuid UNIQUE REFERENCES facilities ON DELETE SET NULL,
    status deletion_request_status NOT NULL,
    requested_at timestamptz NOT NULL,
    purge_at timestamptz NOT NULL
);

CREATE INDEX deletion_requests_by_user ON deletion_requests (user_id);
