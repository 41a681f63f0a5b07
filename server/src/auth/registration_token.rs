//! Single-use proof that an email code was verified. Only its hash is stored.

use base64::Engine;
use base64::engine::general_purpose::URL_SAFE_NO_PAD;
use chrono::Utc;
use sha2::{Digest, Sha256};
use sqlx::PgConnection;
use uuid::Uuid;

use crate::account::lock_account;
use crate::error::{ApiError, ApiResult};
use crate::limits;
use crate::state::AppState;

pub async fn issue_registration_token(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> ApiResult<String> {
    let token = URL_SAFE_NO_PAD.encode(rand::random::<[u8; 32]>());
    sqlx::query!(
        "INSERT INTO registration_tokens (token_hash, account_id, expires_at) VALUES ($1, $2, $3)",
        Sha256::digest(&token).to_vec(),
        account_id,
        Utc::now() + limits::REGISTRATION_TOKEN_LIFETIME,
    )
    .execute(connection)
    .await?;
    Ok(token)
}

/// Locks the account that the token was issued for, and returns its id.
pub async fn consume_registration_token(
    connection: &mut PgConnection,
    token: &str,
) -> ApiResult<Uuid> {
    let token_hash = Sha256::digest(token).to_vec();
    let account_id = sqlx::query_scalar!(
        "SELECT account_id FROM registration_tokens WHERE token_hash = $1 AND expires_at > now()",
        token_hash,
    )
    .fetch_optional(&mut *connection)
    .await?
    .ok_or(ApiError::CodeExpired)?;
    lock_account(connection, account_id).await?;
    sqlx::query_scalar!(
        "DELETE FROM registration_tokens WHERE token_hash = $1 RETURNING account_id",
        token_hash,
    )
    .fetch_optional(connection)
    .await?
    .ok_or(ApiError::CodeExpired)
}

pub async fn delete_expired_registration_tokens(state: &AppState) -> anyhow::Result<u64> {
    let result = sqlx::query!(
        "DELETE FROM registration_tokens WHERE token_hash = ANY(ARRAY(
             SELECT token_hash FROM registration_tokens WHERE expires_at <= now()
             LIMIT $1 FOR UPDATE SKIP LOCKED))",
        limits::JOB_BATCH_LENGTH,
    )
    .execute(&state.pool)
    .await?;
    Ok(result.rows_affected())
}
