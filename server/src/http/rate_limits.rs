//! Request rate limits. Each instance counts on its own.

use std::hash::Hash;
use std::net::{IpAddr, Ipv6Addr};

use governor::clock::Clock;
use governor::{DefaultKeyedRateLimiter, Quota, RateLimiter};
use uuid::Uuid;

use super::client_address::ClientAddress;
use crate::error::{ApiError, ApiResult};
use crate::settings::Settings;

pub struct RateLimits {
    requests_by_user: DefaultKeyedRateLimiter<Uuid>,
    session_requests_by_network: DefaultKeyedRateLimiter<IpAddr>,
    sign_in_requests_by_network: DefaultKeyedRateLimiter<IpAddr>,
    invitations_by_facility: DefaultKeyedRateLimiter<Uuid>,
}

impl RateLimits {
    pub fn new(settings: &Settings) -> Self {
        let request_quota = Quota::per_minute(settings.requests_per_minute);
        let sign_in_quota = Quota::per_minute(settings.sign_in_requests_per_minute);
        let invitation_quota = Quota::per_hour(settings.invitations_per_hour);
        Self {
            requests_by_user: RateLimiter::keyed(request_quota),
            session_requests_by_network: RateLimiter::keyed(request_quota),
            sign_in_requests_by_network: RateLimiter::keyed(sign_in_quota),
            invitations_by_facility: RateLimiter::keyed(invitation_quota),
        }
    }

    pub fn check_user_request(&self, user_id: Uuid) -> ApiResult<()> {
        check_key(&self.requests_by_user, user_id)
    }

    pub fn check_session_request(&self, client: ClientAddress) -> ApiResult<()> {
        check_key(&self.session_requests_by_network, get_network(client.ip))
    }

    pub fn check_sign_in_request(&self, client: ClientAddress) -> ApiResult<()> {
        check_key(&self.sign_in_requests_by_network, get_network(client.ip))
    }

    pub fn check_invitation(&self, facility_id: Uuid) -> ApiResult<()> {
        check_key(&self.invitations_by_facility, facility_id)
    }

    /// Frees the memory of keys whose quota has fully recovered.
    pub fn remove_idle_keys(&self) {
        self.requests_by_user.retain_recent();
        self.session_requests_by_network.retain_recent();
        self.sign_in_requests_by_network.retain_recent();
        self.invitations_by_facility.retain_recent();
    }
}

fn check_key<K: Hash + Eq + Clone>(limiter: &DefaultKeyedRateLimiter<K>, key: K) -> ApiResult<()> {
    limiter
        .check_key(&key)
        .map_err(|refusal| ApiError::RateLimited {
            retry_after: refusal.wait_time_from(limiter.clock().now()),
        })
}

/// An IPv6 subscriber controls a whole /64, so its addresses share one quota.
fn get_network(ip: IpAddr) -> IpAddr {
    match ip {
        IpAddr::V4(_) => ip,
        IpAddr::V6(ip) => Ipv6Addr::from_bits(ip.to_bits() & (u128::MAX << 64)).into(),
    }
}
