//! Prometheus metrics, served on their own port so that the public proxy never exposes them.

use std::time::Duration;

use actix_web::http::{Method, StatusCode};
use actix_web::web::{self, Data};
use actix_web::{App, HttpResponse, HttpServer};
use anyhow::Context;
use prometheus_client::encoding::{EncodeLabelSet, text};
use prometheus_client::metrics::counter::Counter;
use prometheus_client::metrics::family::Family;
use prometheus_client::metrics::gauge::Gauge;
use prometheus_client::metrics::histogram::{Histogram, exponential_buckets};
use prometheus_client::registry::Registry;

use crate::state::AppState;

const CONTENT_TYPE: &str = "application/openmetrics-text; version=1.0.0; charset=utf-8";

#[derive(Debug, Clone, PartialEq, Eq, Hash, EncodeLabelSet)]
struct RequestLabels {
    method: String,
    route: String,
    status: u16,
}

type CountersByLabel = Family<[(&'static str, &'static str); 1], Counter>;

pub struct Metrics {
    registry: Registry,
    request_duration: Family<RequestLabels, Histogram>,
    job_failures: CountersByLabel,
    push_attempts: CountersByLabel,
    pub open_streams: Gauge,
}

impl Default for Metrics {
    fn default() -> Self {
        let mut metrics = Self {
            registry: Registry::with_prefix("quadrario"),
            request_duration: Family::new_with_constructor(|| {
                Histogram::new(exponential_buckets(0.001, 3.0, 9))
            }),
            job_failures: Family::default(),
            push_attempts: Family::default(),
            open_streams: Gauge::default(),
        };
        metrics.registry.register(
            "http_request_duration_seconds",
            "Time until the response headers",
            metrics.request_duration.clone(),
        );
        metrics.registry.register(
            "job_failures",
            "Background job steps that failed",
            metrics.job_failures.clone(),
        );
        metrics.registry.register(
            "push_attempts",
            "Requests to the push relay",
            metrics.push_attempts.clone(),
        );
        metrics.registry.register(
            "open_event_streams",
            "Open /events connections",
            metrics.open_streams.clone(),
        );
        metrics
    }
}

impl Metrics {
    pub fn observe_request(
        &self,
        method: &Method,
        route: Option<String>,
        status: StatusCode,
        duration: Duration,
    ) {
        // A client can invent methods, and each label value would be kept forever.
        let method = match method.as_str() {
            known @ ("GET" | "POST" | "PUT" | "PATCH" | "DELETE") => known,
            _ => "other",
        };
        let labels = RequestLabels {
            method: method.to_owned(),
            route: route.unwrap_or_default(),
            status: status.as_u16(),
        };
        self.request_duration
            .get_or_create(&labels)
            .observe(duration.as_secs_f64());
    }

    pub fn count_job_failure(&self, job_name: &'static str) {
        self.job_failures.get_or_create(&[("job", job_name)]).inc();
    }

    pub fn count_push_attempt(&self, outcome: &'static str) {
        self.push_attempts
            .get_or_create(&[("outcome", outcome)])
            .inc();
    }
}

/// Serves `GET /metrics` at `METRICS_LISTEN_ADDRESS`, when that is set.
pub fn spawn_server(state: &AppState) -> anyhow::Result<()> {
    let Some(address) = &state.settings.metrics_listen_address else {
        return Ok(());
    };
    let metrics = Data::from(state.metrics.clone());
    let server = HttpServer::new(move || {
        App::new()
            .app_data(metrics.clone())
            .route("/metrics", web::get().to(get_metrics))
    })
    .workers(1)
    .disable_signals()
    .bind(address)
    .with_context(|| format!("cannot bind METRICS_LISTEN_ADDRESS {address}"))?;
    tracing::info!(address = %server.addrs()[0], "serving metrics");
    tokio::spawn(server.run());
    Ok(())
}

async fn get_metrics(metrics: Data<Metrics>) -> HttpResponse {
    let mut body = String::new();
    text::encode(&mut body, &metrics.registry).expect("writing to a String cannot fail");
    HttpResponse::Ok().content_type(CONTENT_TYPE).body(body)
}
