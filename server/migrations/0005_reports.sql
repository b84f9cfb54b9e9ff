-- Both indexes include every column that a report reads, so that a year's report is a set of
-- index-only scans. Their keys also serve the schedule and the export.

CREATE INDEX bookings_by_business_date ON bookings (facility_id, business_date)
    INCLUDE (
        status, start_minute, end_minute, price_cents, paid_cents, court_id, customer_id,
        late_cancel, sport, cancellation_source
    );

CREATE INDEX payments_by_business_date ON payments (facility_id, business_date)
    INCLUDE (method, amount_cents, booking_id)
    WHERE refunded_at IS NULL;

-- A booking's revenue: its price when it is completed or a paid no-show, and otherwise NULL.
-- The API's price limit fits an integer, which PostgreSQL sums faster than a bigint.
CREATE FUNCTION get_revenue_cents(status booking_status, price_cents bigint, paid_cents bigint)
RETURNS integer LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN CASE
    WHEN status = 'completed' OR (status = 'no_show' AND paid_cents >= price_cents)
    THEN price_cents::integer
END;

-- Sets bit n when the minutes cover the half hour that starts at minute 30 * n of a day.
CREATE FUNCTION get_half_hour_mask(start_minute integer, end_minute integer)
RETURNS bigint LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN (1::bigint << (end_minute / 30)) - (1::bigint << (start_minute / 30));
