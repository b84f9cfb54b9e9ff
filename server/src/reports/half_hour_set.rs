//! The half hours of a business date, as a bit set.

use std::ops::{BitOrAssign, Range};

use crate::facility::time_of_day::{MINUTES_PER_DAY, TIME_STEP_MINUTES};

/// Bit `n` is the half hour that starts `30 * n` minutes after the business date's midnight.
/// Bookings start and end on the half hour, so the set represents them exactly.
#[derive(Clone, Copy, Debug, Default, PartialEq, Eq)]
pub struct HalfHourSet(u128);

impl HalfHourSet {
    /// Joins the 48 bits of the business date's calendar day and the 48 bits of the next day.
    pub fn from_day_masks(same_day_mask: i64, next_day_mask: i64) -> Self {
        let next_day_bits = (next_day_mask as u128) << (MINUTES_PER_DAY / TIME_STEP_MINUTES);
        Self(same_day_mask as u128 | next_day_bits)
    }

    /// The set's minutes inside `minutes`, whose bounds are on the half hour.
    pub fn count_minutes_in(self, minutes: &Range<i32>) -> i64 {
        if minutes.is_empty() {
            return 0;
        }
        let to_bit = |minute: i32| 1_u128 << (minute / TIME_STEP_MINUTES);
        let mask = to_bit(minutes.end) - to_bit(minutes.start);
        i64::from((self.0 & mask).count_ones()) * i64::from(TIME_STEP_MINUTES)
    }
}

impl BitOrAssign for HalfHourSet {
    fn bitor_assign(&mut self, other: Self) {
        self.0 |= other.0;
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn minutes_are_counted_on_both_sides_of_midnight() {
        let from_2330_to_0100 = HalfHourSet::from_day_masks(1 << 47, 0b11);

        assert_eq!(
            from_2330_to_0100.count_minutes_in(&(23 * 60..24 * 60 + 30)),
            60
        );
    }
}
