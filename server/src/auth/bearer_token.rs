use anyhow::Context;
use axum::extract::State;
use chrono::Utc;
use jsonwebtoken::{Algorithm, DecodingKey, EncodingKey, Header, Validation};
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;
use uuid::Uuid;

use super::AuthenticatedDevice;
use crate::error::{ApiError, ApiResult};
use crate::extract::Json;
use crate::limits;
use crate::state::AppState;

#[derive(Serialize, Deserialize)]
pub struct Claims {
    #[serde(rename = "sub")]
    pub account_id: Uuid,
    pub device_id: Uuid,
    #[serde(rename = "exp")]
    pub expires_at: i64,
}

#[derive(Serialize, ToSchema)]
pub struct BearerToken {
    token: String,
}

pub struct TokenKeys {
    encoding_key: EncodingKey,
    decoding_key: DecodingKey,
    validation: Validation,
}

impl TokenKeys {
    pub fn new(secret: &str) -> anyhow::Result<Self> {
        let mut validation = Validation::new(Algorithm::HS256);
        validation.validate_exp = false;
        Ok(Self {
            encoding_key: EncodingKey::from_secret(secret.as_bytes())?,
            decoding_key: DecodingKey::from_secret(secret.as_bytes())?,
            validation,
        })
    }

    pub fn issue_token(&self, account_id: Uuid, device_id: Uuid) -> ApiResult<BearerToken> {
        let expires_at = (Utc::now() + limits::BEARER_TOKEN_LIFETIME).timestamp();
        let claims = Claims {
            account_id,
            device_id,
            expires_at,
        };
        let token =
            jsonwebtoken::encode(&Header::new(Algorithm::HS256), &claims, &self.encoding_key)
                .context("cannot sign bearer token")?;
        Ok(BearerToken { token })
    }

    /// Verifies the signature only; `authenticate_token` checks expiry.
    pub fn decode_claims(&self, token: &str) -> ApiResult<Claims> {
        jsonwebtoken::decode(token, &self.decoding_key, &self.validation)
            .map(|data| data.claims)
            .map_err(|_| ApiError::Unauthorized)
    }
}

/// Exchanges a valid token for one with a later expiry.
#[utoipa::path(post, path = "/auth/refresh", responses((status = 200, body = BearerToken)))]
pub async fn refresh_token(
    State(state): State<AppState>,
    device: AuthenticatedDevice,
) -> ApiResult<Json<BearerToken>> {
    state
        .token_keys
        .issue_token(device.account_id, device.device_id)
        .map(Json)
}
