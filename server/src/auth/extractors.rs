use std::future::{Ready, ready};

use actix_web::dev::Payload;
use actix_web::http::header::AUTHORIZATION;
use actix_web::{FromRequest, HttpRequest};
use chrono::{DateTime, Utc};
use futures_util::future::LocalBoxFuture;
use serde::{Deserialize, Serialize};
use sqlx::PgExecutor;
use utoipa::ToSchema;
use uuid::Uuid;

use crate::error::{ApiError, ApiResult, ErrorCode};
use crate::http::get_state;

#[derive(Debug, Clone, Copy, PartialEq, Eq, Serialize, Deserialize, ToSchema, sqlx::Type)]
#[serde(rename_all = "snake_case")]
#[sqlx(type_name = "membership_role", rename_all = "snake_case")]
pub enum Role {
    Owner,
    Manager,
}

/// A valid Bearer token within its user's rate limit. Extracting it reads nothing from the
/// database, so it grants nothing by itself: the handler must still check the membership.
#[derive(Debug, Clone, Copy)]
pub struct AccessToken {
    pub user_id: Uuid,
    pub expires_at: DateTime<Utc>,
}

impl AccessToken {
    fn authenticate(request: &HttpRequest) -> ApiResult<Self> {
        let state = get_state(request);
        let token = request
            .headers()
            .get(AUTHORIZATION)
            .and_then(|value| value.to_str().ok()?.split_once(' '))
            .filter(|(scheme, _)| scheme.eq_ignore_ascii_case("Bearer"))
            .and_then(|(_, token)| {
                let now = state.clock.now();
                state.signing_keys.verify_access_token(token, now)
            })
            .ok_or(ErrorCode::Unauthenticated)?;
        state.rate_limits.check_user_request(token.user_id)?;
        Ok(token)
    }
}

impl FromRequest for AccessToken {
    type Error = ApiError;
    type Future = Ready<ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        ready(Self::authenticate(request))
    }
}

/// A signed-in user, with or without a facility.
#[derive(Debug, Clone)]
pub struct AuthenticatedUser {
    pub id: Uuid,
    pub email: String,
}

impl FromRequest for AuthenticatedUser {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let token = AccessToken::authenticate(request);
        let pool = get_state(request).pool.clone();
        Box::pin(async move {
            let user_id = token?.user_id;
            let user = sqlx::query_as!(Self, "SELECT id, email FROM users WHERE id = $1", user_id)
                .fetch_optional(&pool)
                .await?;
            Ok(user.ok_or(ErrorCode::Unauthenticated)?)
        })
    }
}

/// An owner or manager, with the state of their facility when the request began.
#[derive(Debug, Clone, Copy)]
pub struct Member {
    pub user_id: Uuid,
    pub facility_id: Uuid,
    pub role: Role,
    pub revision: i64,
    pub config_revision: i64,
    pub sync_epoch: Uuid,
}

impl Member {
    pub async fn find(executor: impl PgExecutor<'_>, user_id: Uuid) -> ApiResult<Option<Self>> {
        let member = sqlx::query_as!(
            Self,
            r#"SELECT user_id AS "user_id!", facility_id AS "facility_id!", role AS "role!: Role",
                   revision AS "revision!", config_revision AS "config_revision!",
                   sync_epoch AS "sync_epoch!"
               FROM active_members WHERE user_id = $1"#,
            user_id
        )
        .fetch_optional(executor)
        .await?;
        Ok(member)
    }

    /// Fails with `membership_required` when the user has no access to a facility.
    pub async fn load(executor: impl PgExecutor<'_>, user_id: Uuid) -> ApiResult<Self> {
        let member = Self::find(executor, user_id).await?;
        Ok(member.ok_or(ErrorCode::MembershipRequired)?)
    }

    pub fn is_owner(&self) -> bool {
        self.role == Role::Owner
    }
}

impl FromRequest for Member {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, _: &mut Payload) -> Self::Future {
        let token = AccessToken::authenticate(request);
        let pool = get_state(request).pool.clone();
        Box::pin(async move { Self::load(&pool, token?.user_id).await })
    }
}

#[derive(Debug, Clone, Copy)]
pub struct Owner(pub Member);

impl FromRequest for Owner {
    type Error = ApiError;
    type Future = LocalBoxFuture<'static, ApiResult<Self>>;

    fn from_request(request: &HttpRequest, payload: &mut Payload) -> Self::Future {
        let member = Member::from_request(request, payload);
        Box::pin(async move {
            let owner = Some(member.await?).filter(Member::is_owner);
            Ok(Self(owner.ok_or(ErrorCode::Forbidden)?))
        })
    }
}
