//! Six-digit codes. Only an address's latest code is valid, and it works once.

use askama::Template;
use chrono::{DateTime, TimeDelta, Utc};
use sqlx::PgPool;

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::mail::{EmailAddress, Mail};
use crate::state::AppState;

const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(10);
const REQUEST_WINDOW: TimeDelta = TimeDelta::hours(1);
const MAX_ATTEMPTS: i32 = 5;

#[derive(Template)]
#[template(path = "mail/sign_in_code.txt")]
struct SignInCodeMail<'a> {
    code: &'a str,
    lifetime_minutes: i64,
}

pub async fn send_code(state: &AppState, email: EmailAddress) -> ApiResult<()> {
    let code = format!("{:06}", rand::random_range(0..1_000_000));
    store_code(state, &email, &code).await?;
    let template = SignInCodeMail {
        code: &code,
        lifetime_minutes: CODE_LIFETIME.num_minutes(),
    };
    let mail = Mail::from_template(email, &template)?;
    state.mailer.send(mail).await
}

async fn store_code(state: &AppState, email: &EmailAddress, code: &str) -> ApiResult<()> {
    let now = state.clock.now();
    let mut transaction = state.pool.begin().await?;
    let window = sqlx::query!(
        "INSERT INTO sign_in_codes AS stored
             (email, code_hash, expires_at, attempt_count, window_ends_at, request_count)
         VALUES ($1, $2, $3, 0, $4, 1)
         ON CONFLICT (email) DO UPDATE SET
             code_hash = $2,
             expires_at = $3,
             attempt_count = 0,
             window_ends_at =
                 CASE WHEN stored.window_ends_at > $5 THEN stored.window_ends_at ELSE $4 END,
             request_count =
                 CASE WHEN stored.window_ends_at > $5 THEN stored.request_count + 1 ELSE 1 END
         RETURNING window_ends_at, request_count",
        email.as_str(),
        state.signing_keys.hash_sign_in_code(email.as_str(), code),
        now + CODE_LIFETIME,
        now + REQUEST_WINDOW,
        now
    )
    .fetch_one(&mut *transaction)
    .await?;
    if window.request_count.unsigned_abs() > state.settings.sign_in_codes_per_hour.get() {
        // The rollback keeps the previous code valid.
        let retry_after = (window.window_ends_at - now).to_std().unwrap_or_default();
        return Err(ApiError::RateLimited { retry_after });
    }
    Ok(transaction.commit().await?)
}

/// Counts the attempt and spends the code in one statement, so that concurrent guesses cannot
/// exceed `MAX_ATTEMPTS`.
pub async fn redeem_code(state: &AppState, email: &EmailAddress, code: &str) -> ApiResult<()> {
    let is_correct = sqlx::query_scalar!(
        r#"UPDATE sign_in_codes
           SET attempt_count = attempt_count + 1, code_hash = NULLIF(code_hash, $2)
           WHERE email = $1 AND code_hash IS NOT NULL AND expires_at > $3 AND attempt_count < $4
           RETURNING code_hash IS NULL AS "is_correct!""#,
        email.as_str(),
        state.signing_keys.hash_sign_in_code(email.as_str(), code),
        state.clock.now(),
        MAX_ATTEMPTS
    )
    .fetch_optional(&state.pool)
    .await?;
    match is_correct {
        Some(true) => Ok(()),
        _ => Err(ErrorCode::InvalidCode.into()),
    }
}

pub async fn delete_expired_codes(pool: &PgPool, now: DateTime<Utc>) -> ApiResult<()> {
    sqlx::query!(
        "DELETE FROM sign_in_codes WHERE expires_at <= $1 AND window_ends_at <= $1",
        now
    )
    .execute(pool)
    .await?;
    Ok(())
}
