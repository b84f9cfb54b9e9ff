use sqlx::Postgres;
use sqlx::migrate::MigrateDatabase;
use url::Url;
use uuid::Uuid;

const DEFAULT_SERVER_URL: &str = "postgres://postgres:postgres@127.0.0.1:5432";

/// An empty database on the server at `DATABASE_URL`, dropped with this value.
pub struct TestDatabase {
    pub url: Url,
}

impl TestDatabase {
    pub async fn create() -> Self {
        let server_url = std::env::var("DATABASE_URL");
        let mut url = Url::parse(server_url.as_deref().unwrap_or(DEFAULT_SERVER_URL)).unwrap();
        url.set_path(&format!("quadrario_test_{}", Uuid::new_v4().simple()));
        Postgres::create_database(url.as_str())
            .await
            .expect("cannot create a test database: start PostgreSQL or set DATABASE_URL");
        Self { url }
    }
}

impl Drop for TestDatabase {
    fn drop(&mut self) {
        let url = self.url.clone();
        // The test's own runtime cannot block on a future, so another thread does.
        let thread = std::thread::spawn(move || {
            actix_web::rt::System::new().block_on(Postgres::force_drop_database(url.as_str()))
        });
        if let Ok(Err(error)) = thread.join() {
            eprintln!("cannot drop {}: {error}", self.url.path());
        }
    }
}
