use std::future::{Ready, ready};
use std::net::{IpAddr, SocketAddr};

use actix_web::dev::Payload;
use actix_web::http::header::X_FORWARDED_FOR;
use actix_web::{FromRequest, HttpRequest};
use anyhow::anyhow;

use super::get_state;
use crate::error::{ApiError, ApiResult};
use crate::settings::TrustedProxies;

/// The peer's address or, when the peer is a trusted proxy, the address that it forwarded.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub struct ClientAddress {
    pub ip: IpAddr,
    /// `None` when the proxy forwards no port.
    pub port: Option<u16>,
}

impl From<SocketAddr> for ClientAddress {
    fn from(address: SocketAddr) -> Self {
        Self {
            ip: address.ip().to_canonical(),
            port: Some(address.port()),
        }
    }
}

impl ClientAddress {
    /// Each proxy appends its peer to `forwarded_for`, so the list is read from the right, and only
    /// for as long as the hop that wrote the entry is trusted.
    fn resolve(peer: SocketAddr, forwarded_for: &str, trusted_proxies: &TrustedProxies) -> Self {
        let mut client = Self::from(peer);
        for entry in forwarded_for.rsplit(',') {
            match Self::parse(entry.trim()) {
                Some(address) if trusted_proxies.contains(client.ip) => client = address,
                _ => break,
            }
        }
        client
    }

    fn parse(entry: &str) -> Option<Self> {
        if let Ok(address) = entry.parse::<SocketAddr>() {
            return Some(address.into());
        }
        let ip = entry.parse::<IpAddr>().ok()?.to_canonical();
        Some(Self { ip, port: None })
    }
}

impl FromRequest for ClientAddress {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let Some(peer) = request.peer_addr() else {
            return ready(Err(anyhow!("the connection has no peer address").into()));
        };
        let forwarded_for: Vec<_> = request
            .headers()
            .get_all(X_FORWARDED_FOR)
            .map(|value| String::from_utf8_lossy(value.as_bytes()))
            .collect();
        let trusted_proxies = &get_state(request).settings.trusted_proxies;
        ready(Ok(Self::resolve(
            peer,
            &forwarded_for.join(","),
            trusted_proxies,
        )))
    }
}

#[cfg(test)]
mod tests {
    use super::*;

    fn resolve(peer: &str, forwarded_for: &str) -> ClientAddress {
        let trusted_proxies = "10.0.0.0/8, ::1".parse().unwrap();
        ClientAddress::resolve(peer.parse().unwrap(), forwarded_for, &trusted_proxies)
    }

    fn parse(address: &str) -> ClientAddress {
        ClientAddress::parse(address).unwrap()
    }

    #[test]
    fn header_from_an_untrusted_peer_is_ignored() {
        let client = resolve("192.0.2.1:4000", "198.51.100.7");
        assert_eq!(client, parse("192.0.2.1:4000"));
    }

    #[test]
    fn entries_that_the_client_prepended_are_ignored() {
        let client = resolve("10.0.0.1:4000", "203.0.113.9, 198.51.100.7, 10.0.0.2");
        assert_eq!(client, parse("198.51.100.7"));
    }

    #[test]
    fn forwarded_port_is_kept() {
        let client = resolve("[::1]:4000", "[2001:db8::7]:51000");
        assert_eq!(client.port, Some(51000));
    }

    #[test]
    fn unreadable_entry_resolves_to_the_proxy() {
        let client = resolve("10.0.0.1:4000", "198.51.100.7, unknown");
        assert_eq!(client, parse("10.0.0.1:4000"));
    }
}
