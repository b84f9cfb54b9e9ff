use std::panic::AssertUnwindSafe;
use std::time::{Duration, Instant};

use actix_web::Error;
use actix_web::body::MessageBody;
use actix_web::dev::{ServiceRequest, ServiceResponse};
use actix_web::http::header::{HeaderName, HeaderValue};
use actix_web::middleware::Next;
use anyhow::anyhow;
use futures_util::FutureExt;
use tracing::Instrument;
use uuid::Uuid;

use super::get_state;
use crate::error::ApiError;

const REQUEST_ID_HEADER: HeaderName = HeaderName::from_static("x-request-id");

/// Answers with a problem document when the handler hangs or panics.
pub async fn contain_failures(
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> Result<ServiceResponse<impl MessageBody>, Error> {
    let timeout_ms = get_state(request.request()).settings.request_timeout_ms;
    let response = AssertUnwindSafe(next.call(request)).catch_unwind();
    match tokio::time::timeout(Duration::from_millis(timeout_ms.get()), response).await {
        Ok(Ok(response)) => response,
        Ok(Err(_)) => Err(ApiError::Internal(anyhow!("the handler panicked")).into()),
        Err(_) => Err(ApiError::Unavailable(anyhow!("the request timed out")).into()),
    }
}

/// Logs and measures each request. It records the route's pattern and never the URL or the
/// client's address, which are personal data.
pub async fn observe_request(
    request: ServiceRequest,
    next: Next<impl MessageBody>,
) -> Result<ServiceResponse<impl MessageBody>, Error> {
    let started_at = Instant::now();
    let request_id = Uuid::now_v7().to_string();
    let method = request.method().clone();
    let metrics = get_state(request.request()).metrics.clone();
    let span = tracing::info_span!("request", request_id);

    let mut result = next.call(request).instrument(span.clone()).await;

    let duration = started_at.elapsed();
    let (status, route, error) = match &result {
        Ok(response) => (
            response.status(),
            response.request().match_pattern(),
            response.response().error(),
        ),
        Err(error) => (error.as_response_error().status_code(), None, Some(error)),
    };
    span.in_scope(|| {
        if let Some(error) = error.filter(|_| status.is_server_error()) {
            tracing::error!(%error, "request failed");
        }
        let duration_us = duration.as_micros() as u64;
        tracing::info!(%method, route, status = status.as_u16(), duration_us, "request");
    });
    metrics.observe_request(&method, route, status, duration);

    let value = HeaderValue::try_from(request_id).expect("a UUID is a valid header value");
    match &mut result {
        Ok(response) => {
            response.headers_mut().insert(REQUEST_ID_HEADER, value);
        }
        Err(error) => error.add_response_mapper(move |mut response| {
            response
                .headers_mut()
                .insert(REQUEST_ID_HEADER, value.clone());
            response
        }),
    }
    result
}
