use axum::extract::FromRequestParts;
use axum::http::header::AUTHORIZATION;
use axum::http::request::Parts;
use chrono::Utc;
use sqlx::{PgExecutor, PgPool, PgTransaction};
use uuid::Uuid;

use crate::account::lock_account;
use crate::error::{ApiError, ApiResult};
use crate::state::AppState;

/// A device whose bearer token is valid and that is still its account's active device.
#[derive(Clone, Copy)]
pub struct AuthenticatedDevice {
    pub account_id: Uuid,
    pub device_id: Uuid,
}

impl AuthenticatedDevice {
    /// A revocation or a deletion can commit during a request, so a handler that misses its rows checks again.
    pub async fn require_active(self, executor: impl PgExecutor<'_>) -> ApiResult<()> {
        let device = sqlx::query!(
            "SELECT revoked_at FROM devices WHERE id = $1 AND account_id = $2",
            self.device_id,
            self.account_id
        )
        .fetch_optional(executor)
        .await?
        .ok_or(ApiError::AccountDeleted)?;
        if device.revoked_at.is_some() {
            return Err(ApiError::DeviceRevoked);
        }
        Ok(())
    }

    /// Holds the account's lock, so the device stays active until the transaction ends.
    pub async fn begin_transaction(self, pool: &PgPool) -> ApiResult<PgTransaction<'static>> {
        let mut transaction = pool.begin().await?;
        lock_account(&mut transaction, self.account_id).await?;
        self.require_active(&mut *transaction).await?;
        Ok(transaction)
    }
}

/// Checks expiry last, so a device that was away for months still learns of its revocation.
pub async fn authenticate_token(state: &AppState, token: &str) -> ApiResult<AuthenticatedDevice> {
    let claims = state.token_keys.decode_claims(token)?;
    let device = AuthenticatedDevice {
        account_id: claims.account_id,
        device_id: claims.device_id,
    };
    device.require_active(&state.pool).await?;
    if claims.expires_at <= Utc::now().timestamp() {
        return Err(ApiError::TokenExpired);
    }
    Ok(device)
}

impl FromRequestParts<AppState> for AuthenticatedDevice {
    type Rejection = ApiError;

    async fn from_request_parts(parts: &mut Parts, state: &AppState) -> ApiResult<Self> {
        let token = parts
            .headers
            .get(AUTHORIZATION)
            .and_then(|value| value.to_str().ok()?.strip_prefix("Bearer "))
            .ok_or(ApiError::Unauthorized)?;
        authenticate_token(state, token).await
    }
}
