use axum::extract::State;
use axum::http::StatusCode;
use serde::{Deserialize, Serialize};
use sqlx::PgConnection;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{OneTimePrekey, SignedPrekey};
use crate::auth::AuthenticatedDevice;
use crate::certificate::{DeviceCertificate, X25519_KEY_BYTES};
use crate::directory::find_active_certificate;
use crate::error::{ApiError, ApiResult};
use crate::extract::Json;
use crate::limits;
use crate::state::AppState;

const ML_KEM_768_KEY_BYTES: usize = 1184;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PrekeyUpload {
    signed_prekey: SignedPrekey,
    kem_prekey: SignedPrekey,
    one_time_prekeys: Vec<OneTimePrekey>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PrekeyStatus {
    signed_prekey_id: i32,
    one_time_prekey_count: i32,
}

/// Tells a device which of its prekeys the server still holds.
#[utoipa::path(get, path = "/prekeys", responses((status = 200, body = PrekeyStatus)))]
pub async fn get_prekey_status(
    State(state): State<AppState>,
    device: AuthenticatedDevice,
) -> ApiResult<Json<PrekeyStatus>> {
    let status = sqlx::query_as!(
        PrekeyStatus,
        r#"SELECT prekey_id AS signed_prekey_id,
                  (SELECT count(*)::integer FROM one_time_prekeys WHERE device_id = $1) AS "one_time_prekey_count!"
           FROM signed_prekeys WHERE device_id = $1"#,
        device.device_id,
    )
    .fetch_optional(&state.pool)
    .await?;
    if status.is_none() {
        device.require_active(&state.pool).await?;
    }
    status.map(Json).ok_or(ApiError::NotFound("signed prekey"))
}

/// Replaces the signed prekeys and adds one-time prekeys.
#[utoipa::path(put, path = "/prekeys", request_body = PrekeyUpload, responses((status = 204, description = "Stored")))]
pub async fn upload_prekeys(
    State(state): State<AppState>,
    device: AuthenticatedDevice,
    Json(upload): Json<PrekeyUpload>,
) -> ApiResult<StatusCode> {
    let mut transaction = device.begin_transaction(&state.pool).await?;
    let certificate = find_active_certificate(&mut transaction, device.account_id)
        .await?
        .ok_or(ApiError::NotFound("device"))?;
    store_prekeys(&mut transaction, &certificate, &upload).await?;
    transaction.commit().await?;
    Ok(StatusCode::NO_CONTENT)
}

fn validate_upload(certificate: &DeviceCertificate, upload: &PrekeyUpload) -> ApiResult<()> {
    for (field, label, prekey, key_length) in [
        (
            "signedPrekey",
            "lanyard/v1/signed-prekey",
            &upload.signed_prekey,
            X25519_KEY_BYTES,
        ),
        (
            "kemPrekey",
            "lanyard/v1/kem-prekey",
            &upload.kem_prekey,
            ML_KEM_768_KEY_BYTES,
        ),
    ] {
        prekey.public_key.require_length(field, key_length)?;
        let parts = [
            label.as_bytes(),
            certificate.device_id.as_bytes(),
            &prekey.id.to_be_bytes(),
            &prekey.public_key,
        ];
        certificate.verify_signature(field, &parts, &prekey.signature)?;
    }
    limits::require_max_items(
        "oneTimePrekeys",
        &upload.one_time_prekeys,
        limits::MAX_ONE_TIME_PREKEYS_PER_UPLOAD,
    )?;
    upload.one_time_prekeys.iter().try_for_each(|prekey| {
        prekey
            .public_key
            .require_length("oneTimePrekeys[].publicKey", X25519_KEY_BYTES)
    })
}

/// Past `MAX_STORED_ONE_TIME_PREKEYS`, the one-time prekeys with the lowest ids are dropped.
pub async fn store_prekeys(
    connection: &mut PgConnection,
    certificate: &DeviceCertificate,
    upload: &PrekeyUpload,
) -> ApiResult<()> {
    validate_upload(certificate, upload)?;
    sqlx::query!(
        "INSERT INTO signed_prekeys
             (device_id, prekey_id, public_key, signature, kem_prekey_id, kem_public_key, kem_signature)
         VALUES ($1, $2, $3, $4, $5, $6, $7)
         ON CONFLICT (device_id) DO UPDATE SET prekey_id = $2, public_key = $3, signature = $4,
             kem_prekey_id = $5, kem_public_key = $6, kem_signature = $7",
        certificate.device_id,
        upload.signed_prekey.id,
        &*upload.signed_prekey.public_key,
        &*upload.signed_prekey.signature,
        upload.kem_prekey.id,
        &*upload.kem_prekey.public_key,
        &*upload.kem_prekey.signature,
    )
    .execute(&mut *connection)
    .await?;

    let (ids, public_keys): (Vec<i32>, Vec<Vec<u8>>) = upload
        .one_time_prekeys
        .iter()
        .map(|prekey| (prekey.id, prekey.public_key.to_vec()))
        .unzip();
    sqlx::query!(
        "INSERT INTO one_time_prekeys (device_id, prekey_id, public_key)
         SELECT $1, * FROM unnest($2::integer[], $3::bytea[]) ON CONFLICT DO NOTHING",
        certificate.device_id,
        &ids,
        &public_keys,
    )
    .execute(&mut *connection)
    .await?;
    sqlx::query!(
        "DELETE FROM one_time_prekeys WHERE device_id = $1 AND prekey_id IN
             (SELECT prekey_id FROM one_time_prekeys WHERE device_id = $1 ORDER BY prekey_id DESC OFFSET $2)",
        certificate.device_id,
        limits::MAX_STORED_ONE_TIME_PREKEYS,
    )
    .execute(connection)
    .await?;
    Ok(())
}

pub async fn delete_prekeys(connection: &mut PgConnection, device_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!("DELETE FROM signed_prekeys WHERE device_id = $1", device_id)
        .execute(&mut *connection)
        .await?;
    sqlx::query!(
        "DELETE FROM one_time_prekeys WHERE device_id = $1",
        device_id
    )
    .execute(connection)
    .await?;
    Ok(())
}
