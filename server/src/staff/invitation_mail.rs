use askama::Template;

use crate::auth::Member;
use crate::error::ApiResult;
use crate::mail::{EmailAddress, Mail};
use crate::state::AppState;

#[derive(Template)]
#[template(path = "mail/invitation.txt")]
struct InvitationMail {
    inviter_name: String,
    facility_name: String,
    email: String,
}

pub async fn send_invitation(
    state: &AppState,
    inviter: &Member,
    email: EmailAddress,
) -> ApiResult<()> {
    state.rate_limits.check_invitation(inviter.facility_id)?;
    let template = sqlx::query_as!(
        InvitationMail,
        r#"SELECT COALESCE(NULLIF(u.name, ''), u.email) AS "inviter_name!",
               f.name AS facility_name, $3::text AS "email!"
           FROM users u, facilities f
           WHERE u.id = $1 AND f.id = $2"#,
        inviter.user_id,
        inviter.facility_id,
        email.as_str()
    )
    .fetch_one(&state.pool)
    .await?;
    let mail = Mail::from_template(email, &template)?;
    state.mailer.send(mail).await
}
