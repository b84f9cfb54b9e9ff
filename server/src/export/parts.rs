//! Splits a long history into exports of limited size.

use chrono::NaiveDate;

use super::model::{ExportPart, ExportPeriod, MAX_BOOKINGS_PER_EXPORT};

/// Returns consecutive parts that cover `period` exactly. `daily_counts` has the number of
/// bookings on each business date, in ascending order. A date is never split.
pub fn split_into_parts(
    period: ExportPeriod,
    daily_counts: &[(NaiveDate, i64)],
) -> Vec<ExportPart> {
    let mut parts = Vec::new();
    let mut part = ExportPart {
        from: period.from,
        to: period.to,
        booking_count: 0,
    };
    for &(date, booking_count) in daily_counts {
        if part.booking_count > 0 && part.booking_count + booking_count > MAX_BOOKINGS_PER_EXPORT {
            parts.push(ExportPart {
                to: date.pred_opt(),
                ..part
            });
            part = ExportPart {
                from: Some(date),
                to: period.to,
                booking_count: 0,
            };
        }
        part.booking_count += booking_count;
    }
    parts.push(part);
    parts
}

#[cfg(test)]
mod tests {
    use super::*;

    fn build_date(day: u32) -> NaiveDate {
        NaiveDate::from_ymd_opt(2030, 3, day).unwrap()
    }

    #[test]
    fn period_without_bookings_is_one_part() {
        let parts = split_into_parts(ExportPeriod::default(), &[]);

        assert_eq!(
            parts,
            [ExportPart {
                from: None,
                to: None,
                booking_count: 0
            }]
        );
    }

    #[test]
    fn next_part_starts_on_the_date_that_would_exceed_the_limit() {
        let period = ExportPeriod {
            from: Some(build_date(1)),
            to: None,
        };
        let daily_counts = [
            (build_date(2), 6_000),
            (build_date(3), 4_000),
            (build_date(9), 1),
        ];

        let parts = split_into_parts(period, &daily_counts);

        let expected_parts = [
            ExportPart {
                from: Some(build_date(1)),
                to: Some(build_date(8)),
                booking_count: 10_000,
            },
            ExportPart {
                from: Some(build_date(9)),
                to: None,
                booking_count: 1,
            },
        ];
        assert_eq!(parts, expected_parts);
    }
}
