//! Settings from environment variables. An error names the variable and never shows its value.

use std::net::IpAddr;
use std::num::{NonZeroU32, NonZeroU64, NonZeroUsize};
use std::str::FromStr;

use anyhow::ensure;
use envconfig::Envconfig;
use ipnet::IpNet;
use lettre::message::Mailbox;
use sqlx::postgres::{PgConnectOptions, PgSslMode};
use url::Url;

const MIN_JWT_SECRET_BYTES: usize = 32;

#[derive(Envconfig)]
pub struct Settings {
    #[envconfig(nested)]
    pub database: DatabaseSettings,
    #[envconfig(from = "LISTEN_ADDRESS", default = "127.0.0.1:8080")]
    pub listen_address: String,
    /// Where Prometheus metrics are served. Without it they are not served.
    #[envconfig(from = "METRICS_LISTEN_ADDRESS")]
    pub metrics_listen_address: Option<String>,
    /// Defaults to the number of CPUs.
    #[envconfig(from = "WORKER_COUNT")]
    pub worker_count: Option<NonZeroUsize>,
    #[envconfig(from = "JWT_SECRET")]
    pub jwt_secret: String,
    #[envconfig(from = "MAIL_FROM")]
    pub mail_from: Mailbox,
    #[envconfig(from = "OPERATOR_NAME", default = "Quadrário")]
    pub operator_name: String,
    /// Defaults to the address in `MAIL_FROM`.
    #[envconfig(from = "OPERATOR_EMAIL")]
    pub operator_email: Option<lettre::Address>,
    #[envconfig(from = "TRUSTED_PROXIES", default = "")]
    pub trusted_proxies: TrustedProxies,
    /// Per signed-in user, and per IP address for refresh and sign-out.
    #[envconfig(from = "REQUESTS_PER_MINUTE", default = "600")]
    pub requests_per_minute: NonZeroU32,
    /// Code requests and verifications per IP address.
    #[envconfig(from = "SIGN_IN_REQUESTS_PER_MINUTE", default = "20")]
    pub sign_in_requests_per_minute: NonZeroU32,
    /// Per e-mail address, across all instances.
    #[envconfig(from = "SIGN_IN_CODES_PER_HOUR", default = "6")]
    pub sign_in_codes_per_hour: NonZeroU32,
    /// Per facility.
    #[envconfig(from = "INVITATIONS_PER_HOUR", default = "20")]
    pub invitations_per_hour: NonZeroU32,
    /// A slower request gets 503. The default is just under the app's own timeout of 8 s.
    #[envconfig(from = "REQUEST_TIMEOUT_MS", default = "7000")]
    pub request_timeout_ms: NonZeroU64,
    #[envconfig(from = "MAX_STREAMS_PER_FACILITY", default = "100")]
    pub max_streams_per_facility: NonZeroUsize,
    #[envconfig(from = "HEARTBEAT_INTERVAL_MS", default = "15000")]
    pub heartbeat_interval_ms: NonZeroU64,
}

impl Settings {
    pub fn validate(&self) -> anyhow::Result<()> {
        ensure!(
            self.jwt_secret.len() >= MIN_JWT_SECRET_BYTES,
            "JWT_SECRET must have at least {MIN_JWT_SECRET_BYTES} bytes"
        );
        Ok(())
    }
}

#[derive(Envconfig)]
pub struct DatabaseSettings {
    #[envconfig(from = "DATABASE_URL")]
    pub url: DatabaseUrl,
    /// Connections per worker. The background jobs have one more pool of this size.
    #[envconfig(from = "DATABASE_POOL_SIZE", default = "8")]
    pub pool_size: NonZeroU32,
}

/// The settings of the production `Mailer` and `PushSender`.
#[derive(Envconfig)]
pub struct DeliverySettings {
    #[envconfig(from = "SMTP_URL")]
    pub smtp_url: Url,
    #[envconfig(from = "PUSH_RELAY_URL")]
    pub push_relay_url: Option<Url>,
}

impl DeliverySettings {
    pub fn validate(&self) -> anyhow::Result<()> {
        let smtp_tls_parameter = find_query_parameter(&self.smtp_url, "tls");
        ensure!(
            self.smtp_url.scheme() == "smtps"
                || smtp_tls_parameter.as_deref() == Some("required")
                || self.smtp_url.host_str().is_some_and(is_loopback_host),
            "SMTP_URL must use smtps:// or ?tls=required unless its host is loopback"
        );
        if let Some(url) = &self.push_relay_url {
            ensure!(
                url.scheme() == "https"
                    || (url.scheme() == "http" && url.host_str().is_some_and(is_loopback_host)),
                "PUSH_RELAY_URL must use https:// unless its host is loopback"
            );
        }
        Ok(())
    }
}

/// A PostgreSQL address. Unless it sets `sslmode`, a remote server's certificate is verified.
pub struct DatabaseUrl(pub PgConnectOptions);

impl FromStr for DatabaseUrl {
    type Err = anyhow::Error;

    fn from_str(text: &str) -> anyhow::Result<Self> {
        let url = Url::parse(text)?;
        ensure!(
            matches!(url.scheme(), "postgres" | "postgresql"),
            "the scheme must be postgres"
        );
        let options = PgConnectOptions::from_str(text)?;
        let host = options.get_host();
        let is_local =
            options.get_socket().is_some() || host.starts_with('/') || is_loopback_host(host);
        if is_local || find_query_parameter(&url, "sslmode").is_some() {
            return Ok(Self(options));
        }
        Ok(Self(options.ssl_mode(PgSslMode::VerifyFull)))
    }
}

/// Comma-separated addresses or CIDR ranges whose `X-Forwarded-For` header is believed.
pub struct TrustedProxies(Vec<IpNet>);

impl TrustedProxies {
    pub fn contains(&self, address: IpAddr) -> bool {
        self.0.iter().any(|network| network.contains(&address))
    }
}

impl FromStr for TrustedProxies {
    type Err = ipnet::AddrParseError;

    fn from_str(text: &str) -> Result<Self, Self::Err> {
        text.split(',')
            .map(str::trim)
            .filter(|entry| !entry.is_empty())
            .map(|entry| {
                let single_address = entry.parse::<IpAddr>().map(IpNet::from);
                single_address.or_else(|_| entry.parse())
            })
            .collect::<Result<_, _>>()
            .map(Self)
    }
}

fn find_query_parameter(url: &Url, name: &str) -> Option<String> {
    url.query_pairs()
        .find(|(key, _)| key == name)
        .map(|(_, value)| value.into_owned())
}

fn is_loopback_host(host: &str) -> bool {
    let address = host.trim_matches(['[', ']']).parse::<IpAddr>();
    host == "localhost" || address.is_ok_and(|address| address.is_loopback())
}

#[cfg(test)]
mod tests {
    use super::*;

    fn validate_delivery(smtp_url: &str, push_relay_url: Option<&str>) -> anyhow::Result<()> {
        DeliverySettings {
            smtp_url: smtp_url.parse().unwrap(),
            push_relay_url: push_relay_url.map(|url| url.parse().unwrap()),
        }
        .validate()
    }

    fn get_ssl_mode(url: &str) -> PgSslMode {
        url.parse::<DatabaseUrl>().unwrap().0.get_ssl_mode()
    }

    #[test]
    fn remote_smtp_without_required_tls_is_refused() {
        for url in [
            "smtp://mail.example.com",
            "smtp://mail.example.com?tls=opportunistic",
        ] {
            let error = validate_delivery(url, None).unwrap_err();
            assert!(error.to_string().contains("SMTP_URL"), "{url}");
        }
    }

    #[test]
    fn encrypted_or_loopback_smtp_is_accepted() {
        for url in [
            "smtps://mail.example.com",
            "smtp://mail.example.com:587?tls=required",
            "smtp://127.0.0.1:1025",
            "smtp://[::1]:1025",
            "smtp://localhost",
        ] {
            assert!(validate_delivery(url, None).is_ok(), "{url}");
        }
    }

    #[test]
    fn remote_push_relay_without_tls_is_refused() {
        let result = validate_delivery("smtp://localhost", Some("http://relay.example.com"));
        assert!(result.unwrap_err().to_string().contains("PUSH_RELAY_URL"));
    }

    #[test]
    fn remote_database_certificate_is_verified_by_default() {
        let ssl_mode = get_ssl_mode("postgres://app@db.example.com/quadrario");
        assert!(matches!(ssl_mode, PgSslMode::VerifyFull));
    }

    #[test]
    fn explicit_database_ssl_mode_is_kept() {
        let ssl_mode = get_ssl_mode("postgres://app@db.example.com/quadrario?sslmode=verify-ca");
        assert!(matches!(ssl_mode, PgSslMode::VerifyCa));
    }
}
