//! The keys derived from `JWT_SECRET`: they sign access tokens and hash sign-in codes.

use anyhow::Context;
use chrono::{DateTime, TimeDelta, Utc};
use hmac::{Hmac, KeyInit, Mac};
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use sha2::Sha256;
use uuid::Uuid;

use super::AccessToken;
use crate::error::ApiResult;

const ACCESS_TOKEN_LIFETIME: TimeDelta = TimeDelta::minutes(15);

#[derive(Serialize, Deserialize)]
struct Claims {
    sub: Uuid,
    #[serde(with = "chrono::serde::ts_seconds")]
    exp: DateTime<Utc>,
}

pub struct SigningKeys {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
    code_mac: Hmac<Sha256>,
}

impl SigningKeys {
    pub fn new(secret: &str) -> anyhow::Result<Self> {
        let mut validation = Validation::new(Algorithm::HS256);
        // The library would compare with the system time rather than the injected clock.
        validation.validate_exp = false;
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret.as_bytes())?,
            decoding_key: DecodingKey::from_secret(secret.as_bytes())?,
            validation,
            code_mac: Hmac::new_from_slice(secret.as_bytes())?,
        })
    }

    pub fn issue_access_token(&self, user_id: Uuid, now: DateTime<Utc>) -> ApiResult<String> {
        let claims = Claims {
            sub: user_id,
            exp: now + ACCESS_TOKEN_LIFETIME,
        };
        let token = jsonwebtoken::encode(&Header::default(), &claims, &self.encoding_key)
            .context("cannot sign the access token")?;
        Ok(token)
    }

    pub fn verify_access_token(&self, token: &str, now: DateTime<Utc>) -> Option<AccessToken> {
        let claims: Claims = jsonwebtoken::decode(token, &self.decoding_key, &self.validation)
            .ok()?
            .claims;
        (now < claims.exp).then_some(AccessToken {
            user_id: claims.sub,
            expires_at: claims.exp,
        })
    }

    /// The hash is keyed because anyone who read the table could try all million codes.
    pub fn hash_sign_in_code(&self, email: &str, code: &str) -> Vec<u8> {
        let mac = self.code_mac.clone();
        let mac = mac.chain_update(format!("sign-in code\0{email}\0{code}"));
        mac.finalize().into_bytes().to_vec()
    }
}
