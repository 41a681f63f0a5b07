//! Sign-in by emailed code.

use std::net::SocketAddr;

use axum::extract::{ConnectInfo, State};
use axum::http::HeaderMap;
use chrono::Utc;
use hmac::{Hmac, KeyInit, Mac};
use lettre::Address;
use serde::{Deserialize, Serialize};
use sha2::Sha256;
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::registration_token::issue_registration_token;
use crate::client_address::get_rate_limit_address;
use crate::error::{ApiError, ApiResult};
use crate::extract::Json;
use crate::limits;
use crate::state::AppState;

#[derive(Deserialize, ToSchema)]
pub struct CodeRequest {
    email: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Challenge {
    challenge_id: Uuid,
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct CodeAttempt {
    challenge_id: Uuid,
    code: String,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Verification {
    identity_id: Uuid,
    registration_token: String,
}

/// Emails a 6-digit code. The response is the same for known and unknown addresses.
#[utoipa::path(post, path = "/auth/code", security(()), request_body = CodeRequest, responses((status = 200, body = Challenge)))]
pub async fn request_code(
    State(state): State<AppState>,
    ConnectInfo(peer): ConnectInfo<SocketAddr>,
    headers: HeaderMap,
    Json(request): Json<CodeRequest>,
) -> ApiResult<Json<Challenge>> {
    let email: Address = request
        .email
        .trim()
        .to_lowercase()
        .parse()
        .map_err(|_| ApiError::InvalidEmail)?;
    let client_address = get_rate_limit_address(peer.ip(), &headers, &state.config.trusted_proxies);
    state
        .rate_limiters
        .codes_by_ip
        .check_key(&client_address)
        .map_err(|_| ApiError::RateLimited("codes per IP address"))?;

    let subject = start_mac(&state, "lanyard/v1/account-subject")
        .chain_update(email.to_string())
        .finalize()
        .into_bytes();
    let challenge_id = Uuid::new_v4();
    let code = format!("{:06}", rand::random_range(0..1_000_000));

    let mut transaction = state.pool.begin().await?;
    let usage = lock_subject(&mut transaction, &subject).await?;
    if usage.hourly_code_count >= limits::MAX_CODES_PER_EMAIL_PER_HOUR {
        return Err(ApiError::RateLimited("codes per email address"));
    }
    sqlx::query!(
        "INSERT INTO sign_in_challenges (id, subject, code_hash) VALUES ($1, $2, $3)",
        challenge_id,
        &subject[..],
        start_code_mac(&state, challenge_id, &code)
            .finalize()
            .into_bytes()
            .to_vec(),
    )
    .execute(&mut *transaction)
    .await?;
    transaction.commit().await?;

    if let Err(error) = state.mailer.send_code(email, &code).await {
        // Retries during an outage of the mail server must not use up the hourly limit.
        sqlx::query!("DELETE FROM sign_in_challenges WHERE id = $1", challenge_id)
            .execute(&state.pool)
            .await?;
        return Err(error);
    }
    Ok(Json(Challenge { challenge_id }))
}

/// Checks a code, and creates the account at its first sign-in.
#[utoipa::path(post, path = "/auth/verify", security(()), request_body = CodeAttempt, responses((status = 200, body = Verification)))]
pub async fn verify_code(
    State(state): State<AppState>,
    Json(attempt): Json<CodeAttempt>,
) -> ApiResult<Json<Verification>> {
    let mut transaction = state.pool.begin().await?;
    let challenge = sqlx::query!(
        "SELECT subject, code_hash, failure_count FROM sign_in_challenges
         WHERE id = $1 AND NOT is_used AND created_at > $2 FOR UPDATE",
        attempt.challenge_id,
        Utc::now() - limits::CODE_LIFETIME,
    )
    .fetch_optional(&mut *transaction)
    .await?
    .ok_or(ApiError::CodeExpired)?;
    let usage = lock_subject(&mut transaction, &challenge.subject).await?;
    if usage.daily_failure_count >= limits::MAX_FAILURES_PER_EMAIL_PER_DAY {
        return Err(ApiError::RateLimited("incorrect codes per email address"));
    }
    if challenge.failure_count >= limits::MAX_ATTEMPTS_PER_CHALLENGE {
        return Err(ApiError::TooManyAttempts);
    }

    let digits: String = attempt.code.chars().filter(char::is_ascii_digit).collect();
    let is_correct = start_code_mac(&state, attempt.challenge_id, &digits)
        .verify_slice(&challenge.code_hash)
        .is_ok();
    sqlx::query!(
        "UPDATE sign_in_challenges SET is_used = $2, failure_count = failure_count + $3 WHERE id = $1",
        attempt.challenge_id,
        is_correct,
        i32::from(!is_correct),
    )
    .execute(&mut *transaction)
    .await?;
    if !is_correct {
        transaction.commit().await?;
        return Err(ApiError::CodeIncorrect);
    }

    // The no-op update makes RETURNING yield the existing row.
    let identity_id = sqlx::query_scalar!(
        "INSERT INTO accounts (subject) VALUES ($1)
         ON CONFLICT (subject) DO UPDATE SET subject = excluded.subject RETURNING id",
        challenge.subject,
    )
    .fetch_one(&mut *transaction)
    .await?;
    let registration_token = issue_registration_token(&mut transaction, identity_id).await?;
    transaction.commit().await?;
    Ok(Json(Verification {
        identity_id,
        registration_token,
    }))
}

/// Deletes the challenges that `lock_subject` no longer counts.
pub async fn delete_expired_challenges(state: &AppState) -> anyhow::Result<u64> {
    let result = sqlx::query!(
        "DELETE FROM sign_in_challenges WHERE id = ANY(ARRAY(
             SELECT id FROM sign_in_challenges WHERE created_at <= now() - interval '1 day'
             LIMIT $1 FOR UPDATE SKIP LOCKED))",
        limits::JOB_BATCH_LENGTH,
    )
    .execute(&state.pool)
    .await?;
    Ok(result.rows_affected())
}

struct SubjectUsage {
    hourly_code_count: i64,
    daily_failure_count: i64,
}

/// Serializes sign-in transactions of one address, so parallel requests cannot exceed its limits.
async fn lock_subject(connection: &mut PgConnection, subject: &[u8]) -> sqlx::Result<SubjectUsage> {
    sqlx::query!(
        "SELECT FROM pg_advisory_xact_lock(hashtextextended(encode($1, 'hex'), 0))",
        subject
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query_as!(
        SubjectUsage,
        r#"SELECT count(*) FILTER (WHERE created_at > now() - interval '1 hour') AS "hourly_code_count!",
                  coalesce(sum(failure_count), 0) AS "daily_failure_count!"
           FROM sign_in_challenges WHERE subject = $1 AND created_at > now() - interval '1 day'"#,
        subject,
    )
    .fetch_one(connection)
    .await
}

fn start_mac(state: &AppState, label: &str) -> Hmac<Sha256> {
    Hmac::<Sha256>::new_from_slice(state.config.email_hash_secret.as_bytes())
        .expect("HMAC accepts any key length")
        .chain_update(label)
}

fn start_code_mac(state: &AppState, challenge_id: Uuid, code: &str) -> Hmac<Sha256> {
    start_mac(state, "lanyard/v1/sign-in-code")
        .chain_update(challenge_id)
        .chain_update(code)
}
