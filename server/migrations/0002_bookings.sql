-- Courts, prices, customers, bookings, payments and blocks.
--
-- The server decodes whole rows of courts, price_rules, customers, bookings, payments and blocks
-- into the Rust struct of the same name, by position. Each of those tables lists the struct's
-- fields first, in order, and its internal columns after them. New columns go at the end.
--
-- `created_by` and `user_id` have no foreign key: they outlive a deleted account, and the app
-- shows an id that it cannot resolve as a removed user.

CREATE EXTENSION IF NOT EXISTS btree_gist;

CREATE TYPE booking_status AS ENUM ('pending', 'confirmed', 'completed', 'cancelled', 'no_show');
CREATE TYPE cancellation_source AS ENUM ('customer', 'facility');
CREATE TYPE payment_method AS ENUM ('pix', 'cash', 'card', 'other');

-- The version in force on a business date is the latest one whose effective_date is not after it.
-- A facility's first version is effective from 0001-01-01, so every date has one.
CREATE TABLE opening_hours_versions (
    facility_id uuid NOT NULL REFERENCES facilities ON DELETE CASCADE,
    effective_date date NOT NULL,
    -- [{"weekday": 0, "open": "08:00", "close": "22:00"}, ...]
    weekly_hours jsonb NOT NULL,
    PRIMARY KEY (facility_id, effective_date)
);

CREATE VIEW current_opening_hours AS
SELECT DISTINCT ON (facility_id) facility_id, weekly_hours
FROM opening_hours_versions
ORDER BY facility_id, effective_date DESC;

CREATE TABLE courts (
    id uuid NOT NULL,
    name text NOT NULL,
    sports text[] NOT NULL,
    active boolean NOT NULL,
    sort_order integer NOT NULL,
    deleted_at timestamptz,

    facility_id uuid NOT NULL REFERENCES facilities ON DELETE CASCADE,
    PRIMARY KEY (facility_id, id),
    CHECK (deleted_at IS NULL OR NOT active)
);

-- Read like opening_hours_versions. A court is inactive before its first version, which is
-- effective from 0001-01-01 when the court was registered on the facility's first day.
CREATE TABLE court_activity_versions (
    facility_id uuid NOT NULL,
    court_id uuid NOT NULL,
    effective_date date NOT NULL,
    active boolean NOT NULL,
    PRIMARY KEY (facility_id, court_id, effective_date),
    FOREIGN KEY (facility_id, court_id) REFERENCES courts (facility_id, id) ON DELETE CASCADE
);

CREATE TABLE price_rules (
    id uuid NOT NULL,
    court_id uuid,
    sport text,
    weekdays integer[] NOT NULL,
    -- Minutes after midnight. An end at or before the start is on the next day.
    start_minute integer NOT NULL CHECK (start_minute BETWEEN 0 AND 1439),
    end_minute integer NOT NULL CHECK (end_minute BETWEEN 0 AND 1439),
    price_per_hour_cents bigint NOT NULL CHECK (price_per_hour_cents >= 0),
    created_at timestamptz NOT NULL,

    facility_id uuid NOT NULL REFERENCES facilities ON DELETE CASCADE,
    -- Orders rules by creation, which timestamps from several servers cannot do.
    creation_order bigint GENERATED ALWAYS AS IDENTITY,
    PRIMARY KEY (facility_id, id),
    FOREIGN KEY (facility_id, court_id) REFERENCES courts (facility_id, id) ON DELETE CASCADE
);

-- A deleted customer keeps a row without personal data, for their bookings to reference.
CREATE TABLE customers (
    id uuid NOT NULL,
    name text NOT NULL,
    phone text NOT NULL,
    email text,
    preferred_sports text[] NOT NULL DEFAULT '{}',
    preferred_times text NOT NULL DEFAULT '',
    notes text NOT NULL DEFAULT '',
    created_at timestamptz NOT NULL,
    booking_count integer NOT NULL DEFAULT 0,
    cancellation_count integer NOT NULL DEFAULT 0,
    no_show_count integer NOT NULL DEFAULT 0,
    last_visit_date date,
    recent_incident_dates date[] NOT NULL DEFAULT '{}',

    facility_id uuid NOT NULL REFERENCES facilities ON DELETE CASCADE,
    revision bigint NOT NULL,
    -- The start of the next series occurrence, which booking_count includes from then on.
    statistics_expire_at timestamptz,
    deleted_at timestamptz,
    PRIMARY KEY (facility_id, id)
);

CREATE INDEX customers_by_revision ON customers (facility_id, revision);
CREATE INDEX customers_by_statistics_expiry ON customers (statistics_expire_at)
    WHERE statistics_expire_at IS NOT NULL;

CREATE TABLE bookings (
    id uuid NOT NULL,
    court_id uuid NOT NULL,
    customer_id uuid NOT NULL,
    series_id uuid,
    sport text NOT NULL,
    starts_at timestamptz NOT NULL,
    ends_at timestamptz NOT NULL,
    business_date date NOT NULL,
    price_cents bigint NOT NULL CHECK (price_cents >= 0),
    price_overridden boolean NOT NULL DEFAULT false,
    paid boolean NOT NULL GENERATED ALWAYS AS (paid_cents >= price_cents) STORED,
    -- The sum of the booking's payments that were not refunded.
    paid_cents bigint NOT NULL DEFAULT 0 CHECK (paid_cents >= 0),
    status booking_status NOT NULL,
    cancel_reason text,
    cancellation_source cancellation_source,
    cancelled_at timestamptz,
    late_cancel boolean NOT NULL DEFAULT false,
    note text NOT NULL DEFAULT '',
    created_by uuid,
    updated_at timestamptz NOT NULL,
    version integer NOT NULL DEFAULT 1,

    facility_id uuid NOT NULL,
    revision bigint NOT NULL,
    -- Local minutes after the midnight that starts business_date, which spare reports a time zone
    -- conversion per row. They exceed 1440 after the next midnight.
    start_minute smallint NOT NULL,
    end_minute smallint NOT NULL,
    -- Whether this occurrence's slot, customer or price was edited apart from its series.
    is_series_exception boolean NOT NULL DEFAULT false,
    PRIMARY KEY (facility_id, id),
    FOREIGN KEY (facility_id, court_id) REFERENCES courts (facility_id, id) ON DELETE CASCADE,
    FOREIGN KEY (facility_id, customer_id) REFERENCES customers (facility_id, id) ON DELETE CASCADE,
    CHECK (starts_at < ends_at),
    CHECK ((status = 'cancelled') = (cancellation_source IS NOT NULL))
);

CREATE FUNCTION get_local_minute(instant timestamptz, business_date date, timezone text)
RETURNS smallint LANGUAGE sql IMMUTABLE
RETURN date_part('epoch', (instant AT TIME ZONE timezone) - business_date::timestamp) / 60;

CREATE INDEX bookings_by_revision ON bookings (facility_id, revision);
CREATE INDEX bookings_by_customer ON bookings (facility_id, customer_id, starts_at, id);
CREATE INDEX bookings_by_series ON bookings (facility_id, series_id, starts_at)
    WHERE series_id IS NOT NULL;
CREATE INDEX bookings_to_confirm ON bookings (facility_id, starts_at, id) WHERE status = 'pending';
-- Also finds the bookings that are due a reminder.
CREATE INDEX bookings_to_complete ON bookings (facility_id, starts_at, id) INCLUDE (ends_at)
    WHERE status = 'confirmed';
CREATE INDEX bookings_to_collect ON bookings (facility_id, starts_at, id)
    WHERE status = 'completed' AND NOT paid;
-- Nearly all completed bookings are paid. Taking the columns as independent, the planner would
-- expect a tenth of the history to be waiting for collection.
CREATE STATISTICS bookings_status_and_paid (mcv) ON status, paid FROM bookings;

-- `change` holds ids, instants and amounts but no typed text, so erasing a customer leaves it.
CREATE TABLE booking_history (
    facility_id uuid NOT NULL,
    booking_id uuid NOT NULL,
    id bigint GENERATED ALWAYS AS IDENTITY,
    created_at timestamptz NOT NULL,
    user_id uuid,
    -- The PATCH request that made the change, so that repeating the request writes nothing.
    request_id uuid,
    change jsonb NOT NULL,
    PRIMARY KEY (facility_id, booking_id, id),
    FOREIGN KEY (facility_id, booking_id) REFERENCES bookings (facility_id, id) ON DELETE CASCADE
);

CREATE TABLE payments (
    id uuid NOT NULL,
    amount_cents bigint NOT NULL CHECK (amount_cents > 0),
    method payment_method NOT NULL,
    created_at timestamptz NOT NULL,
    created_by uuid,
    refunded_at timestamptz,

    facility_id uuid NOT NULL,
    booking_id uuid NOT NULL,
    -- The facility's business date at created_at.
    business_date date NOT NULL,
    -- Orders a booking's payments.
    creation_order bigint GENERATED ALWAYS AS IDENTITY,
    PRIMARY KEY (facility_id, id),
    FOREIGN KEY (facility_id, booking_id) REFERENCES bookings (facility_id, id) ON DELETE CASCADE
);

CREATE INDEX payments_by_booking ON payments (facility_id, booking_id);

CREATE TABLE blocks (
    id uuid NOT NULL,
    court_id uuid NOT NULL,
    starts_at timestamptz NOT NULL,
    ends_at timestamptz NOT NULL,
    reason text NOT NULL DEFAULT '',
    closure_id uuid,

    facility_id uuid NOT NULL,
    revision bigint NOT NULL,
    PRIMARY KEY (facility_id, id),
    FOREIGN KEY (facility_id, court_id) REFERENCES courts (facility_id, id) ON DELETE CASCADE,
    CHECK (starts_at < ends_at)
);

CREATE INDEX blocks_by_period ON blocks USING gist (facility_id, tstzrange(starts_at, ends_at));
CREATE INDEX blocks_by_revision ON blocks (facility_id, revision);
CREATE INDEX blocks_by_closure ON blocks (facility_id, closure_id) WHERE closure_id IS NOT NULL;

-- The time that each block and each booking that is not cancelled holds on its court. Only the
-- triggers below write here, so no statement can double-book. The constraint is deferrable so that
-- a transaction can move several bookings past one another.
CREATE TABLE court_allocations (
    facility_id uuid NOT NULL,
    court_id uuid NOT NULL,
    period tstzrange NOT NULL,
    booking_id uuid,
    block_id uuid,
    FOREIGN KEY (facility_id, booking_id) REFERENCES bookings (facility_id, id) ON DELETE CASCADE,
    FOREIGN KEY (facility_id, block_id) REFERENCES blocks (facility_id, id) ON DELETE CASCADE,
    CHECK (num_nonnulls(booking_id, block_id) = 1),
    CONSTRAINT court_allocations_no_overlap
        EXCLUDE USING gist (facility_id WITH =, court_id WITH =, period WITH &&)
        DEFERRABLE INITIALLY IMMEDIATE
);

CREATE UNIQUE INDEX court_allocations_by_booking ON court_allocations (facility_id, booking_id)
    WHERE booking_id IS NOT NULL;
CREATE UNIQUE INDEX court_allocations_by_block ON court_allocations (facility_id, block_id)
    WHERE block_id IS NOT NULL;

CREATE FUNCTION allocate_court_to_booking() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP = 'UPDATE' THEN
        DELETE FROM court_allocations WHERE facility_id = OLD.facility_id AND booking_id = OLD.id;
    END IF;
    IF NEW.status <> 'cancelled' THEN
        INSERT INTO court_allocations (facility_id, court_id, period, booking_id)
        VALUES (NEW.facility_id, NEW.court_id, tstzrange(NEW.starts_at, NEW.ends_at), NEW.id);
    END IF;
    RETURN NULL;
END
$$;

CREATE TRIGGER allocate_court_on_insert AFTER INSERT ON bookings
    FOR EACH ROW EXECUTE FUNCTION allocate_court_to_booking();

CREATE TRIGGER allocate_court_on_update AFTER UPDATE ON bookings
    FOR EACH ROW
    WHEN ((OLD.court_id, OLD.starts_at, OLD.ends_at, OLD.status = 'cancelled')
        <> (NEW.court_id, NEW.starts_at, NEW.ends_at, NEW.status = 'cancelled'))
    EXECUTE FUNCTION allocate_court_to_booking();

CREATE FUNCTION allocate_court_to_block() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_OP = 'UPDATE' THEN
        DELETE FROM court_allocations WHERE facility_id = OLD.facility_id AND block_id = OLD.id;
    END IF;
    INSERT INTO court_allocations (facility_id, court_id, period, block_id)
    VALUES (NEW.facility_id, NEW.court_id, tstzrange(NEW.starts_at, NEW.ends_at), NEW.id);
    RETURN NULL;
END
$$;

CREATE TRIGGER allocate_court AFTER INSERT OR UPDATE OF court_id, starts_at, ends_at ON blocks
    FOR EACH ROW EXECUTE FUNCTION allocate_court_to_block();
