//! Keeps the membership and the `BookingRules` of the users who booked recently. An entry may be
//! outdated: the statement that relies on it checks it, so instances need no coordination.

use std::sync::Arc;

use quick_cache::Weighter;
use quick_cache::sync::Cache;
use uuid::Uuid;

use super::rules::BookingRules;
use crate::auth::Member;

const EXPECTED_ENTRY_COUNT: usize = 2000;
/// Bounds the total of members, courts and price rules, which take about 200 bytes each.
const MAX_ROW_COUNT: u64 = 40_000;

pub struct MemberRules {
    pub member: Member,
    /// Read after `member`, so they are current for as long as its `config_revision` is.
    pub rules: BookingRules,
}

#[derive(Clone)]
pub struct RowCountWeighter;

impl Weighter<Uuid, Arc<MemberRules>> for RowCountWeighter {
    fn weight(&self, _user_id: &Uuid, entry: &Arc<MemberRules>) -> u64 {
        (1 + entry.rules.courts.len() + entry.rules.price_rules.len()) as u64
    }
}

/// The key is the user's id.
pub type RulesCache = Cache<Uuid, Arc<MemberRules>, RowCountWeighter>;

pub fn create_rules_cache() -> RulesCache {
    Cache::with_weighter(EXPECTED_ENTRY_COUNT, MAX_ROW_COUNT, RowCountWeighter)
}
