use anyhow::anyhow;
use sqlx::Postgres;
use sqlx::migrate::MigrateDatabase;
use url::Url;
use uuid::Uuid;

pub struct DevDatabase {
    pub url: Url,
    is_ephemeral: bool,
}

impl DevDatabase {
    /// Creates the database when it is missing. An ephemeral one gets a random name on the server
    /// at `url`.
    pub async fn open(url: &Url, is_ephemeral: bool) -> anyhow::Result<Self> {
        let mut url = url.clone();
        if is_ephemeral {
            url.set_path(&format!("quadrario_ephemeral_{}", Uuid::new_v4().simple()));
        }
        let exists = Postgres::database_exists(url.as_str())
            .await
            .map_err(|error| {
                anyhow!(
                    "cannot use PostgreSQL at {}:{} ({error}).\nStart it, or set DATABASE_URL, \
                     such as postgres://USER:PASSWORD@127.0.0.1:5432/quadrario_dev",
                    url.host_str().unwrap_or_default(),
                    url.port().unwrap_or(5432),
                )
            })?;
        if !exists {
            Postgres::create_database(url.as_str()).await?;
        }
        Ok(Self { url, is_ephemeral })
    }

    pub async fn close(self) -> anyhow::Result<()> {
        if self.is_ephemeral {
            Postgres::force_drop_database(self.url.as_str()).await?;
        }
        Ok(())
    }
}
