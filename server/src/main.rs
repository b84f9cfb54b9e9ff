use std::net::TcpListener;
use std::sync::Arc;

use anyhow::{Context, anyhow, ensure};
use clap::{Parser, Subcommand};
use envconfig::Envconfig;
use quadrario_server::clock::SystemClock;
use quadrario_server::mail::{EmailAddress, SmtpMailer};
use quadrario_server::push::{PushSender, RelayPushSender};
use quadrario_server::settings::{DatabaseSettings, DeliverySettings, Settings};
use quadrario_server::state::AppState;
use quadrario_server::{account, application, database, jobs, metrics, openapi};
use tracing_subscriber::EnvFilter;

/// The Quadrário API server. It reads its settings from environment variables.
#[derive(Parser)]
#[command(version)]
struct Arguments {
    #[command(subcommand)]
    command: Option<Command>,
}

#[derive(Subcommand)]
enum Command {
    /// Apply migrations, then serve the API and run the background jobs (the default).
    Serve,
    /// Print the OpenAPI document.
    Openapi,
    /// Make every device discard its cache and resynchronize. Run it after a database restore.
    ResetSyncEpochs,
    /// Delete an account on its user's written request, as if they had asked in the app.
    DeleteAccount { email: String },
}

#[actix_web::main]
async fn main() -> anyhow::Result<()> {
    match Arguments::parse().command.unwrap_or(Command::Serve) {
        Command::Serve => serve(build_state()?).await?,
        Command::Openapi => println!("{}", openapi::get_document_json()),
        Command::ResetSyncEpochs => {
            let settings = DatabaseSettings::init_from_env()?;
            let facility_count = database::reset_sync_epochs(&settings).await?;
            println!("Reset the sync epoch of {facility_count} facilities");
        }
        Command::DeleteAccount { email } => {
            let email = EmailAddress::parse(&email)
                .map_err(|_| anyhow!("{email} is not an e-mail address"))?;
            let exists = account::request_deletion_by_email(&build_state()?, &email).await?;
            ensure!(exists, "no account has the address {}", email.as_str());
            println!("Accepted. An owner's account and facility are purged in 7 days.");
        }
    }
    Ok(())
}

fn build_state() -> anyhow::Result<AppState> {
    let settings = Settings::init_from_env()?;
    settings.validate()?;
    let delivery = DeliverySettings::init_from_env()?;
    delivery.validate()?;

    let mailer = SmtpMailer::new(&delivery.smtp_url, settings.mail_from.clone())?;
    let push_sender: Option<Arc<dyn PushSender>> = match delivery.push_relay_url {
        Some(url) => Some(Arc::new(RelayPushSender::new(url)?)),
        None => None,
    };
    AppState::new(
        settings,
        Arc::new(mailer),
        push_sender,
        Arc::new(SystemClock),
    )
}

async fn serve(state: AppState) -> anyhow::Result<()> {
    init_logging()?;
    database::migrate(&state.settings.database).await?;
    let address = &state.settings.listen_address;
    let listener = TcpListener::bind(address)
        .with_context(|| format!("cannot bind LISTEN_ADDRESS {address}"))?;
    metrics::spawn_server(&state)?;
    application::shut_down_on_signal(&state)?;
    tracing::info!(address = %listener.local_addr()?, "listening");
    let (served, ()) = tokio::join!(
        application::serve(&state, listener, application::build_app),
        jobs::run_until_shutdown(&state),
    );
    served
}

fn init_logging() -> anyhow::Result<()> {
    let filter = EnvFilter::builder()
        .with_default_directive(tracing::Level::INFO.into())
        .from_env()
        .context("RUST_LOG is invalid")?;
    tracing_subscriber::fmt()
        .json()
        .flatten_event(true)
        .with_span_list(false)
        .with_env_filter(filter)
        .init();
    Ok(())
}
