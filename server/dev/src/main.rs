//! The development server: the production routes and jobs, with mail and push held in memory, an
//! adjustable clock, demo data and the `/dev` routes.

mod database;
mod demo;
mod routes;
mod stand_ins;

use std::collections::HashMap;
use std::net::{Ipv4Addr, TcpListener};

use actix_cors::Cors;
use actix_web::http::header::HeaderValue;
use actix_web::web::Data;
use anyhow::Context;
use chrono::{DateTime, Utc};
use clap::Parser;
use envconfig::Envconfig;
use quadrario_server::settings::Settings;
use quadrario_server::state::AppState;
use quadrario_server::{application, jobs};
use tracing_subscriber::EnvFilter;
use url::Url;

use crate::database::DevDatabase;
use crate::stand_ins::StandIns;

const DEFAULT_VARIABLES: [(&str, &str); 7] = [
    ("JWT_SECRET", "development-only-secret-of-the-dev-server"),
    ("MAIL_FROM", "Quadrário <contato@example.com>"),
    ("WORKER_COUNT", "2"),
    ("REQUESTS_PER_MINUTE", "1000000"),
    ("SIGN_IN_REQUESTS_PER_MINUTE", "1000000"),
    ("SIGN_IN_CODES_PER_HOUR", "1000000"),
    ("INVITATIONS_PER_HOUR", "1000000"),
];

/// Quadrário's development server. Anyone who can reach it can sign in as any user.
#[derive(Parser)]
struct Arguments {
    /// The port to listen on; 0 picks a free one.
    #[arg(long, default_value_t = 8080)]
    port: u16,
    /// Listen on all interfaces, to serve a phone on the local network.
    #[arg(long)]
    lan: bool,
    /// Use a temporary database, dropped on exit.
    #[arg(long)]
    ephemeral: bool,
    /// Do not create the demo facility.
    #[arg(long)]
    no_demo: bool,
    /// Start the clock at this RFC 3339 instant.
    #[arg(long)]
    now: Option<DateTime<Utc>>,
    /// The database, which is created when missing.
    #[arg(
        long,
        env = "DATABASE_URL",
        hide_env_values = true,
        default_value = "postgres://postgres:postgres@127.0.0.1:5432/quadrario_dev"
    )]
    database_url: Url,
}

#[actix_web::main]
async fn main() -> anyhow::Result<()> {
    let arguments = Arguments::parse();
    let filter = EnvFilter::builder()
        .with_default_directive(tracing::Level::WARN.into())
        .from_env()?;
    tracing_subscriber::fmt()
        .with_env_filter(filter)
        .with_writer(std::io::stderr)
        .init();

    let host = if arguments.lan {
        Ipv4Addr::UNSPECIFIED
    } else {
        Ipv4Addr::LOCALHOST
    };
    let listener = TcpListener::bind((host, arguments.port))
        .with_context(|| format!("cannot listen on port {}", arguments.port))?;
    let database = DevDatabase::open(&arguments.database_url, arguments.ephemeral).await?;
    let result = serve(&arguments, &database.url, listener).await;
    database.close().await?;
    result
}

async fn serve(
    arguments: &Arguments,
    database_url: &Url,
    listener: TcpListener,
) -> anyhow::Result<()> {
    let stand_ins = Data::new(StandIns::default());
    if let Some(now) = arguments.now {
        stand_ins.clock.set(now);
    }
    let state = AppState::new(
        load_settings(database_url)?,
        stand_ins.mailer.clone(),
        Some(stand_ins.push_sender.clone()),
        stand_ins.clock.clone(),
    )?;
    application::shut_down_on_signal(&state)?;
    quadrario_server::database::migrate(&state.settings.database)
        .await
        .context("cannot migrate; drop the development database if a migration was edited")?;
    if !arguments.no_demo {
        demo::seed_demo_facility(&state).await?;
    }

    println!(
        "listening on http://127.0.0.1:{}",
        listener.local_addr()?.port()
    );
    let allow_any_origin = arguments.lan;
    let app_factory = move |state| {
        let cors = Cors::default()
            .allowed_origin_fn(move |origin, _| allow_any_origin || is_loopback_origin(origin))
            .allow_any_method()
            .allow_any_header()
            .expose_any_header()
            .max_age(3600);
        application::build_app(state)
            .app_data(stand_ins.clone())
            .configure(routes::configure)
            .wrap(cors)
    };
    let (served, ()) = tokio::join!(
        application::serve(&state, listener, app_factory),
        jobs::run_until_shutdown(&state),
    );
    state.pool.close().await;
    served
}

fn load_settings(database_url: &Url) -> anyhow::Result<Settings> {
    let mut variables =
        HashMap::from(DEFAULT_VARIABLES.map(|(name, value)| (name.to_owned(), value.to_owned())));
    variables.extend(std::env::vars());
    variables.insert("DATABASE_URL".to_owned(), database_url.to_string());
    Ok(Settings::init_from_hashmap(&variables)?)
}

fn is_loopback_origin(origin: &HeaderValue) -> bool {
    let url = origin.to_str().ok().and_then(|text| Url::parse(text).ok());
    url.is_some_and(|url| matches!(url.host_str(), Some("localhost" | "127.0.0.1" | "[::1]")))
}
