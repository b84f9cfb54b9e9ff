CREATE TYPE notification_type AS ENUM ('new_booking', 'cancellation', 'reminder');

-- Holds ids and no personal text, so erasing a customer leaves nothing to rewrite here.
-- The first columns are the fields of the Notification struct, which decodes a row by position.
CREATE TABLE notifications (
    id uuid NOT NULL,
    type notification_type NOT NULL,
    booking_id uuid,
    booking_count integer NOT NULL,
    customer_id uuid,
    court_id uuid,
    starts_at timestamptz,
    actor_id uuid,
    created_at timestamptz NOT NULL,
    read boolean NOT NULL,

    facility_id uuid NOT NULL REFERENCES facilities ON DELETE CASCADE,
    user_id uuid NOT NULL,
    revision bigint NOT NULL,
    PRIMARY KEY (facility_id, id)
);

CREATE INDEX notifications_by_age ON notifications (created_at);
CREATE INDEX notifications_by_revision ON notifications (facility_id, user_id, revision);

CREATE TYPE device_platform AS ENUM ('android', 'ios');

CREATE TABLE device_tokens (
    id uuid PRIMARY KEY,
    user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
    token text NOT NULL UNIQUE,
    platform device_platform NOT NULL,
    updated_at timestamptz NOT NULL
);

CREATE INDEX device_tokens_by_user ON device_tokens (user_id);

-- A row stays until its push is accepted or abandoned. It has no foreign key to device_tokens,
-- so that a concurrent sign-out cannot fail the booking that queues it.
CREATE TABLE push_deliveries (
    facility_id uuid NOT NULL,
    notification_id uuid NOT NULL,
    device_token_id uuid NOT NULL,
    attempt_count integer NOT NULL DEFAULT 0,
    next_attempt_at timestamptz NOT NULL,
    PRIMARY KEY (facility_id, notification_id, device_token_id),
    FOREIGN KEY (facility_id, notification_id) REFERENCES notifications ON DELETE CASCADE
);

CREATE INDEX push_deliveries_by_next_attempt ON push_deliveries (next_attempt_at);

-- The start time is part of the key, so a moved booking is reminded again.
CREATE TABLE sent_reminders (
    facility_id uuid NOT NULL REFERENCES facilities ON DELETE CASCADE,
    booking_id uuid NOT NULL,
    starts_at timestamptz NOT NULL,
    PRIMARY KEY (facility_id, booking_id, starts_at)
);

CREATE FUNCTION find_due_reminders(facility facilities, instant timestamptz)
RETURNS SETOF bookings LANGUAGE sql STABLE AS $$
    SELECT b.* FROM bookings b
    WHERE b.facility_id = facility.id AND facility.deletion_requested_at IS NULL
        AND b.status = 'confirmed'
        AND b.starts_at > instant
        AND b.starts_at <= instant + make_interval(mins => facility.reminder_minutes)
        AND NOT EXISTS (
            SELECT FROM sent_reminders s
            WHERE (s.facility_id, s.booking_id, s.starts_at) = (b.facility_id, b.id, b.starts_at)
        )
$$;
