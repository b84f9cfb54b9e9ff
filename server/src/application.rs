//! Assembles and serves the application, the same way in production, development and tests.

use std::net::TcpListener;

use actix_web::body::MessageBody;
use actix_web::dev::{ServiceFactory, ServiceRequest, ServiceResponse};
use actix_web::middleware::{DefaultHeaders, from_fn};
use actix_web::web::{self, Data, PathConfig};
use actix_web::{App, Error, HttpResponse, HttpServer};
use utoipa_actix_web::service_config::ServiceConfig;

use crate::error::{ApiError, ErrorCode};
use crate::http::{compression, middleware};
use crate::state::AppState;
use crate::{
    account, auth, blocks, bookings, closures, courts, customers, events, export, facility, health,
    notifications, openapi, payments, prices, public_pages, reports, schedule, series, staff, sync,
    validation,
};

const SHUTDOWN_TIMEOUT_SECONDS: u64 = 15;

const FEATURE_ROUTES: &[fn(&mut ServiceConfig)] = &[
    sync::configure,
    schedule::configure,
    bookings::configure,
    payments::configure,
    blocks::configure,
    customers::configure,
    events::configure,
    auth::configure,
    account::configure,
    notifications::configure,
    facility::configure,
    courts::configure,
    prices::configure,
    series::configure,
    closures::configure,
    reports::configure,
    export::configure,
    staff::configure,
    public_pages::configure,
    health::configure,
    openapi::configure,
];

pub fn configure_routes(config: &mut ServiceConfig) {
    for configure in FEATURE_ROUTES {
        configure(config);
    }
}

/// utoipa's `ServiceConfig` collects OpenAPI schemas that a worker never reads. Dropping them after
/// each feature keeps them from growing every worker's heap by megabytes.
fn register_routes(config: &mut web::ServiceConfig) {
    for configure in FEATURE_ROUTES {
        configure(&mut ServiceConfig::new(config));
    }
}

pub fn build_app(
    state: AppState,
) -> App<
    impl ServiceFactory<
        ServiceRequest,
        Config = (),
        Response = ServiceResponse<impl MessageBody>,
        Error = Error,
        InitError = (),
    >,
> {
    App::new()
        .app_data(Data::new(state))
        .app_data(validation::build_json_config())
        .app_data(
            PathConfig::default().error_handler(|_, _| ApiError::from(ErrorCode::NotFound).into()),
        )
        .configure(register_routes)
        .default_service(web::to(async || {
            HttpResponse::from_error(ApiError::from(ErrorCode::NotFound))
        }))
        .wrap(from_fn(middleware::contain_failures))
        .wrap(
            DefaultHeaders::new()
                .add(("Cache-Control", "no-store"))
                .add(("X-Content-Type-Options", "nosniff")),
        )
        .wrap(from_fn(compression::compress_response))
        .wrap(from_fn(middleware::observe_request))
}

/// Serves `app_factory`'s application until `state.shutdown` is cancelled and the requests in
/// flight have finished.
pub async fn serve<F, T, B>(
    state: &AppState,
    listener: TcpListener,
    app_factory: F,
) -> anyhow::Result<()>
where
    F: Fn(AppState) -> App<T> + Clone + Send + 'static,
    T: ServiceFactory<
            ServiceRequest,
            Config = (),
            Response = ServiceResponse<B>,
            Error = Error,
            InitError = (),
        > + 'static,
    B: MessageBody + 'static,
{
    let _stop_jobs_on_exit = state.shutdown.drop_guard_ref();
    let shared_state = state.clone();
    let mut server = HttpServer::new(move || app_factory(shared_state.clone_for_worker()))
        .tcp_nodelay(true)
        .shutdown_signal(state.shutdown.clone().cancelled_owned())
        .shutdown_timeout(SHUTDOWN_TIMEOUT_SECONDS);
    if let Some(worker_count) = state.settings.worker_count {
        server = server.workers(worker_count.get());
    }
    tokio::select! {
        result = server.listen(listener)?.run() => Ok(result?),
        never = events::announce_changes(state) => match never {},
        never = events::listen_for_changes(state) => match never {},
    }
}

/// Cancels `state.shutdown` on SIGINT or SIGTERM.
pub fn shut_down_on_signal(state: &AppState) -> std::io::Result<()> {
    use tokio::signal::unix::{SignalKind, signal};

    for kind in [SignalKind::interrupt(), SignalKind::terminate()] {
        let mut signals = signal(kind)?;
        let shutdown = state.shutdown.clone();
        tokio::spawn(async move {
            signals.recv().await;
            shutdown.cancel();
        });
    }
    Ok(())
}
