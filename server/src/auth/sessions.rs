//! Refresh token rotation.
//!
//! A session accepts its current token and that token's children. Using the current token again
//! issues another child, so a response lost on the network signs nobody out. Using a child makes it
//! current, which retires its parent and siblings. Using a retired token means that it was copied,
//! and ends the session.

use base64::Engine;
use base64::prelude::BASE64_URL_SAFE_NO_PAD;
use chrono::{DateTime, TimeDelta, Utc};
use sha2::{Digest, Sha256};
use sqlx::{PgConnection, PgPool};
use uuid::Uuid;

use crate::error::{ApiResult, ErrorCode};
use crate::mail::EmailAddress;

const REFRESH_TOKEN_LIFETIME: TimeDelta = TimeDelta::days(60);

pub struct RefreshToken {
    pub user_id: Uuid,
    pub secret: String,
}

/// Starts a session, and creates the user at their first sign-in.
pub async fn start_session(
    pool: &PgPool,
    email: &EmailAddress,
    now: DateTime<Utc>,
) -> ApiResult<RefreshToken> {
    let secret = generate_secret();
    let session_id = Uuid::now_v7();
    let mut transaction = pool.begin().await?;
    let user_id = sqlx::query_scalar!(
        "WITH signed_in_user AS (
             INSERT INTO users (id, email, created_at) VALUES (gen_random_uuid(), $1, $2)
             ON CONFLICT (email) DO UPDATE SET name = users.name
             RETURNING id
         )
         INSERT INTO sessions (id, user_id, current_token_hash)
         SELECT $3, id, $4 FROM signed_in_user
         RETURNING user_id",
        email.as_str(),
        now,
        session_id,
        hash_secret(&secret)
    )
    .fetch_one(&mut *transaction)
    .await?;
    insert_token(&mut transaction, session_id, &secret, None, now).await?;
    transaction.commit().await?;
    Ok(RefreshToken { user_id, secret })
}

pub async fn rotate_token(
    pool: &PgPool,
    presented_secret: &str,
    now: DateTime<Utc>,
) -> ApiResult<RefreshToken> {
    let presented_hash = hash_secret(presented_secret);
    let mut transaction = pool.begin().await?;
    let session = sqlx::query!(
        "UPDATE sessions s SET current_token_hash = t.token_hash
         FROM refresh_tokens t
         WHERE t.token_hash = $1 AND t.expires_at > $2 AND s.id = t.session_id
             AND s.current_token_hash IN (t.token_hash, t.parent_token_hash)
         RETURNING s.id, s.user_id",
        presented_hash,
        now
    )
    .fetch_optional(&mut *transaction)
    .await?;
    let Some(session) = session else {
        transaction.rollback().await?;
        end_session(pool, presented_secret).await?;
        return Err(ErrorCode::Unauthenticated.into());
    };
    let secret = generate_secret();
    let parent_hash = Some(presented_hash.as_slice());
    insert_token(&mut transaction, session.id, &secret, parent_hash, now).await?;
    transaction.commit().await?;
    Ok(RefreshToken {
        user_id: session.user_id,
        secret,
    })
}

/// Ends the session that issued the token, if there is one.
pub async fn end_session(pool: &PgPool, secret: &str) -> ApiResult<()> {
    sqlx::query!(
        "DELETE FROM sessions
         WHERE id = (SELECT session_id FROM refresh_tokens WHERE token_hash = $1)",
        hash_secret(secret)
    )
    .execute(pool)
    .await?;
    Ok(())
}

pub async fn delete_expired_sessions(pool: &PgPool, now: DateTime<Utc>) -> ApiResult<()> {
    sqlx::query!("DELETE FROM refresh_tokens WHERE expires_at <= $1", now)
        .execute(pool)
        .await?;
    sqlx::query!(
        "DELETE FROM sessions s WHERE NOT EXISTS (SELECT FROM refresh_tokens WHERE session_id = s.id)"
    )
    .execute(pool)
    .await?;
    Ok(())
}

async fn insert_token(
    connection: &mut PgConnection,
    session_id: Uuid,
    secret: &str,
    parent_hash: Option<&[u8]>,
    now: DateTime<Utc>,
) -> ApiResult<()> {
    sqlx::query!(
        "INSERT INTO refresh_tokens (token_hash, session_id, parent_token_hash, expires_at)
         VALUES ($1, $2, $3, $4)",
        hash_secret(secret),
        session_id,
        parent_hash,
        now + REFRESH_TOKEN_LIFETIME
    )
    .execute(connection)
    .await?;
    Ok(())
}

fn generate_secret() -> String {
    BASE64_URL_SAFE_NO_PAD.encode(rand::random::<[u8; 32]>())
}

fn hash_secret(secret: &str) -> Vec<u8> {
    Sha256::digest(secret).to_vec()
}
