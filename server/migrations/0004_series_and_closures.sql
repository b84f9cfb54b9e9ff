-- Recurring bookings and court closures. As in the bookings migration, the server decodes whole
-- rows by position: each table lists its Rust struct's fields first and internal columns after.

-- business_date, starts_at and ends_at describe occurrence 0 under the current schedule.
-- Occurrence n is n * interval_weeks weeks later, at the same local time.
CREATE TABLE booking_series (
    id uuid NOT NULL,
    court_id uuid NOT NULL,
    customer_id uuid NOT NULL,
    sport text NOT NULL,
    business_date date NOT NULL,
    starts_at timestamptz NOT NULL,
    ends_at timestamptz NOT NULL,
    interval_weeks integer NOT NULL CHECK (interval_weeks IN (1, 2)),
    end_date date,
    price_cents bigint NOT NULL CHECK (price_cents >= 0),
    price_overridden boolean NOT NULL,
    note text NOT NULL,
    skipped_dates date[] NOT NULL DEFAULT '{}',
    created_at timestamptz NOT NULL,
    ended_at timestamptz,
    -- Every lower index was created or skipped, and is never attempted again.
    next_occurrence_index integer NOT NULL DEFAULT 0,

    facility_id uuid NOT NULL,
    creation_order bigint GENERATED ALWAYS AS IDENTITY,
    -- The business date of next_occurrence_index, or null when the series has no more to create.
    next_occurrence_date date GENERATED ALWAYS AS (
        CASE WHEN ended_at IS NULL
            AND business_date + 7 * interval_weeks * next_occurrence_index
                <= coalesce(end_date, 'infinity')
        THEN business_date + 7 * interval_weeks * next_occurrence_index END
    ) STORED,
    PRIMARY KEY (facility_id, id),
    FOREIGN KEY (facility_id, court_id) REFERENCES courts (facility_id, id) ON DELETE CASCADE,
    FOREIGN KEY (facility_id, customer_id) REFERENCES customers (facility_id, id) ON DELETE CASCADE
);

CREATE INDEX booking_series_to_extend ON booking_series (next_occurrence_date)
    WHERE next_occurrence_date IS NOT NULL;

ALTER TABLE bookings ADD FOREIGN KEY (facility_id, series_id)
    REFERENCES booking_series (facility_id, id) ON DELETE CASCADE;

-- The position of each booking in its series, which moving the booking does not change.
CREATE TABLE series_occurrences (
    facility_id uuid NOT NULL,
    series_id uuid NOT NULL,
    occurrence_index integer NOT NULL,
    booking_id uuid NOT NULL,
    PRIMARY KEY (facility_id, series_id, occurrence_index),
    UNIQUE (facility_id, booking_id),
    FOREIGN KEY (facility_id, series_id) REFERENCES booking_series (facility_id, id) ON DELETE CASCADE,
    FOREIGN KEY (facility_id, booking_id) REFERENCES bookings (facility_id, id) ON DELETE CASCADE
);

-- The requests applied to each series, so that repeating one writes nothing.
CREATE TABLE series_requests (
    facility_id uuid NOT NULL,
    series_id uuid NOT NULL,
    request_id uuid NOT NULL,
    PRIMARY KEY (facility_id, series_id, request_id),
    FOREIGN KEY (facility_id, series_id) REFERENCES booking_series (facility_id, id) ON DELETE CASCADE
);

CREATE TABLE court_closures (
    id uuid NOT NULL,
    court_ids uuid[] NOT NULL,
    starts_at timestamptz NOT NULL,
    ends_at timestamptz NOT NULL,
    reason text NOT NULL,
    cancelled_booking_ids uuid[] NOT NULL,
    block_ids uuid[] NOT NULL,
    notified_customer_ids uuid[] NOT NULL DEFAULT '{}',
    created_at timestamptz NOT NULL,
    lifted_at timestamptz,

    facility_id uuid NOT NULL REFERENCES facilities ON DELETE CASCADE,
    PRIMARY KEY (facility_id, id),
    CHECK (starts_at < ends_at)
);

CREATE INDEX court_closures_by_start ON court_closures (facility_id, starts_at);

ALTER TABLE blocks ADD FOREIGN KEY (facility_id, closure_id)
    REFERENCES court_closures (facility_id, id) ON DELETE CASCADE;
