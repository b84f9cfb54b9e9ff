-- The statements that store a booking, as functions, so that a create takes one round trip and
-- holds the facility's lock for no network delay. The business rules stay in the server.
--
-- A `facility` parameter is the row of a facility that the caller has locked, at the revision that
-- the write takes. `author_id` is null in a background job.

CREATE VIEW active_members AS
SELECT m.user_id, m.facility_id, m.role, f.revision, f.config_revision, f.sync_epoch, f.timezone
FROM memberships m
JOIN facilities f ON f.id = m.facility_id
WHERE m.status = 'active' AND f.deletion_requested_at IS NULL;

-- The fields of the NewBooking struct, in order.
CREATE TYPE new_booking AS (
    id uuid,
    court_id uuid,
    customer_id uuid,
    series_id uuid,
    sport text,
    starts_at timestamptz,
    ends_at timestamptz,
    business_date date,
    price_cents bigint,
    price_overridden boolean,
    status booking_status,
    note text,
    history_change jsonb
);

-- Stores the booking with its first history entry. The customer's statistics are adjusted rather
-- than recalculated, so the cost does not grow with their history. A series occurrence counts from
-- its start.
CREATE FUNCTION insert_booking(
    facility facilities, author_id uuid, written_at timestamptz, booking new_booking
) RETURNS bookings LANGUAGE plpgsql AS $$
DECLARE
    is_future_occurrence boolean := booking.series_id IS NOT NULL AND booking.starts_at > written_at;
    stored bookings;
BEGIN
    INSERT INTO bookings (facility_id, revision, updated_at, created_by, id, court_id, customer_id,
        series_id, sport, starts_at, ends_at, business_date, price_cents, price_overridden, status,
        note, start_minute, end_minute)
    VALUES (facility.id, facility.revision, written_at, author_id, booking.id, booking.court_id,
        booking.customer_id, booking.series_id, booking.sport, booking.starts_at, booking.ends_at,
        booking.business_date, booking.price_cents, booking.price_overridden, booking.status,
        booking.note, get_local_minute(booking.starts_at, booking.business_date, facility.timezone),
        get_local_minute(booking.ends_at, booking.business_date, facility.timezone))
    RETURNING * INTO stored;

    INSERT INTO booking_history (facility_id, booking_id, created_at, user_id, change)
    VALUES (facility.id, booking.id, written_at, author_id, booking.history_change);

    UPDATE customers SET revision = facility.revision,
        booking_count = booking_count + CASE WHEN is_future_occurrence THEN 0 ELSE 1 END,
        statistics_expire_at =
            least(statistics_expire_at, CASE WHEN is_future_occurrence THEN booking.starts_at END)
    WHERE facility_id = facility.id AND id = booking.customer_id;
    RETURN stored;
END
$$;

-- A version 7 UUID. Ids in time order share their index pages, which then stay in memory.
CREATE FUNCTION generate_ordered_uuid() RETURNS uuid LANGUAGE sql VOLATILE
RETURN (lpad(to_hex((date_part('epoch', clock_timestamp()) * 1000)::bigint), 12, '0') || '7'
    || substr(gen_random_uuid()::text, 16))::uuid;

-- The fields of the BookingAlert struct, in order.
CREATE TYPE booking_alert AS (
    type notification_type,
    booking_id uuid,
    booking_count integer,
    customer_id uuid,
    court_id uuid,
    starts_at timestamptz
);

-- Adds an inbox item for every member who wants this type of alert, and queues a push to their
-- devices. The author's item is already read and sends no push.
CREATE FUNCTION record_booking_alert(
    facility facilities, author_id uuid, written_at timestamptz, alert booking_alert
) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
    WITH items AS (
        INSERT INTO notifications (facility_id, id, user_id, type, booking_id, booking_count,
            customer_id, court_id, starts_at, actor_id, read, created_at, revision)
        SELECT facility.id, generate_ordered_uuid(), u.id, alert.type, alert.booking_id,
            alert.booking_count, alert.customer_id, alert.court_id, alert.starts_at, author_id,
            u.id IS NOT DISTINCT FROM author_id, written_at, facility.revision
        FROM memberships m
        JOIN users u ON u.id = m.user_id
        WHERE m.facility_id = facility.id AND m.status = 'active'
            AND CASE alert.type
                WHEN 'new_booking' THEN u.notify_new_booking
                WHEN 'cancellation' THEN u.notify_cancellation
                WHEN 'reminder' THEN u.notify_reminder
            END
        RETURNING id, user_id, read
    )
    INSERT INTO push_deliveries (facility_id, notification_id, device_token_id, next_attempt_at)
    SELECT facility.id, items.id, d.id, written_at
    FROM items
    JOIN device_tokens d ON d.user_id = items.user_id
    WHERE NOT items.read;
END
$$;

-- Locks the facility and stores a booking that the server checked against the configuration at
-- `checked_epoch` and `checked_config_revision`. Returns no row, and writes nothing, when that has
-- changed, the author has no access, the customer does not exist or the id is already used. Each
-- statement sees what committed before it began, so the checks must follow the lock.
CREATE FUNCTION try_create_booking(
    target_facility_id uuid, checked_epoch uuid, checked_config_revision bigint, author_id uuid,
    written_at timestamptz, booking new_booking
) RETURNS SETOF bookings LANGUAGE plpgsql AS $$
DECLARE
    facility facilities;
BEGIN
    PERFORM FROM facilities WHERE id = target_facility_id FOR NO KEY UPDATE;

    UPDATE facilities SET revision = revision + 1
    WHERE id = target_facility_id AND sync_epoch = checked_epoch
        AND config_revision = checked_config_revision
        AND EXISTS (
            SELECT FROM active_members WHERE user_id = author_id AND facility_id = target_facility_id
        )
        AND EXISTS (
            SELECT FROM customers
            WHERE facility_id = target_facility_id AND id = booking.customer_id
                AND deleted_at IS NULL
        )
        AND NOT EXISTS (
            SELECT FROM bookings WHERE facility_id = target_facility_id AND id = booking.id
        )
        AND NOT EXISTS (
            SELECT FROM deletions
            WHERE facility_id = target_facility_id AND type = 'booking' AND id = booking.id
        )
    RETURNING * INTO facility;

    IF FOUND THEN
        RETURN NEXT insert_booking(facility, author_id, written_at, booking);
        PERFORM record_booking_alert(facility, author_id, written_at,
            ('new_booking', booking.id, 1, booking.customer_id, booking.court_id, booking.starts_at));
    END IF;
END
$$;
