use std::hash::{DefaultHasher, Hash, Hasher};
use std::time::Duration;

use sqlx::{AssertSqlSafe, Connection, Executor, PgConnection};
use tokio::sync::OnceCell;
use url::Url;
use uuid::Uuid;

const DEFAULT_SERVER_URL: &str = "postgres://postgres:postgres@127.0.0.1:5432";

/// A database on the server at `DATABASE_URL`, dropped with this value.
pub struct TestDatabase {
    pub url: Url,
    name: String,
}

impl TestDatabase {
    /// Copies a template, which is several times faster than applying the migrations.
    pub async fn create_migrated() -> Self {
        static TEMPLATE_NAME: OnceCell<String> = OnceCell::const_new();
        Self::copy(TEMPLATE_NAME.get_or_init(prepare_template).await).await
    }

    pub async fn create_empty() -> Self {
        Self::copy("template0").await
    }

    async fn copy(template_name: &str) -> Self {
        let name = format!("quadrario_test_{}", Uuid::new_v4().simple());
        let statement = AssertSqlSafe(format!("CREATE DATABASE {name} TEMPLATE {template_name}"));
        connect("postgres").await.execute(statement).await.unwrap();
        Self {
            url: build_url(&name),
            name,
        }
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        let statement = format!("DROP DATABASE IF EXISTS {} WITH (FORCE)", self.name);
        // The statement waits for a checkpoint, which can take seconds. PostgreSQL finishes it
        // after the client disconnects, so it is only sent.
        let send_statement = async move {
            let mut connection = connect("postgres").await;
            let execution = connection.execute(AssertSqlSafe(statement));
            let _ = tokio::time::timeout(Duration::from_millis(20), execution).await;
        };
        // The test's own runtime cannot block on a future, so another thread does.
        let _ = std::thread::spawn(|| actix_web::rt::System::new().block_on(send_statement)).join();
    }
}

/// Returns the name of a database that has the current migrations. It is kept for later runs.
async fn prepare_template() -> String {
    let migrator = sqlx::migrate!();
    let mut hasher = DefaultHasher::new();
    for migration in migrator.iter() {
        migration.checksum.hash(&mut hasher);
    }
    let template_name = format!("quadrario_test_template_{:x}", hasher.finish());

    // The lock, released with the connection, orders concurrent test runs.
    let mut server = connect("postgres").await;
    let lock = sqlx::query("SELECT pg_advisory_lock(hashtext($1))").bind(&template_name);
    lock.execute(&mut server).await.unwrap();
    let lookup = sqlx::query("SELECT FROM pg_database WHERE datname = $1").bind(&template_name);
    if lookup.fetch_optional(&mut server).await.unwrap().is_none() {
        // Renaming it last means that a failed migration leaves no template behind.
        let database = TestDatabase::create_empty().await;
        let mut connection = connect(&database.name).await;
        migrator.run(&mut connection).await.unwrap();
        connection.close().await.unwrap();
        let statement = format!("ALTER DATABASE {} RENAME TO {template_name}", database.name);
        server.execute(AssertSqlSafe(statement)).await.unwrap();
    }
    template_name
}

async fn connect(database_name: &str) -> PgConnection {
    PgConnection::connect(build_url(database_name).as_str())
        .await
        .expect("cannot connect to PostgreSQL: start it or set DATABASE_URL")
}

fn build_url(database_name: &str) -> Url {
    let server_url = std::env::var("DATABASE_URL");
    let mut url = Url::parse(server_url.as_deref().unwrap_or(DEFAULT_SERVER_URL)).unwrap();
    url.set_path(database_name);
    url
}
