use std::ops::Range;

/// Returns the parts of `period` that no range in `occupied` covers, in ascending order.
/// `occupied` may be unsorted, and its ranges may overlap or extend outside `period`.
pub fn find_gaps<T: Ord + Copy>(period: Range<T>, mut occupied: Vec<Range<T>>) -> Vec<Range<T>> {
    occupied.sort_by_key(|range| range.start);

    let mut gaps = Vec::new();
    let mut gap_start = period.start;
    for range in occupied {
        gaps.push(gap_start..range.start.min(period.end));
        gap_start = gap_start.max(range.end);
    }
    gaps.push(gap_start..period.end);
    gaps.retain(|gap| !gap.is_empty());
    gaps
}

#[cfg(test)]
mod tests {
    use proptest::prelude::*;
    use proptest::test_runner::RngSeed;

    use super::*;

    #[test]
    fn gaps_surround_the_occupied_ranges() {
        assert_eq!(
            find_gaps(14..22, vec![19..20, 15..16]),
            [14..15, 16..19, 20..22]
        );
    }

    #[test]
    fn adjacent_ranges_leave_no_empty_gap() {
        assert_eq!(find_gaps(14..22, vec![12..18, 18..23]), []);
    }

    proptest! {
        #![proptest_config(ProptestConfig { rng_seed: RngSeed::Fixed(1), ..Default::default() })]

        #[test]
        fn each_free_unit_of_the_period_is_in_exactly_one_gap(
            starts_and_lengths in prop::collection::vec((0..48, 1..8), 0..10),
        ) {
            let period = 10..38;
            let occupied: Vec<Range<i32>> =
                starts_and_lengths.iter().map(|&(start, length)| start..start + length).collect();

            let gaps = find_gaps(period.clone(), occupied.clone());

            let expected: Vec<i32> =
                period.filter(|unit| !occupied.iter().any(|range| range.contains(unit))).collect();
            prop_assert_eq!(gaps.into_iter().flatten().collect::<Vec<_>>(), expected);
        }
    }
}
