use axum::extract::State;
use axum::http::StatusCode;
use serde::Deserialize;
use sqlx::PgConnection;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::account::{lock_account, set_display_name};
use crate::auth::{AuthenticatedDevice, BearerToken, consume_registration_token};
use crate::binary::Base64;
use crate::certificate::DeviceCertificate;
use crate::client_id::validate_client_id;
use crate::directory::find_active_certificate;
use crate::error::{ApiError, ApiResult};
use crate::extract::{Json, Path};
use crate::prekeys::{PrekeyUpload, delete_prekeys, store_prekeys};
use crate::relay::{CloseReason, close_mailboxes, create_mailbox};
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(register_device))
        .routes(routes!(delete_device))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct DeviceRegistration {
    registration_token: String,
    registration_signature: Base64,
    display_name: String,
    certificate: DeviceCertificate,
    prekeys: PrekeyUpload,
}

/// Activates a device and revokes the account's previous one. The active certificate only gets a new token.
#[utoipa::path(post, path = "/devices", security(()), request_body = DeviceRegistration, responses((status = 200, body = BearerToken)))]
async fn register_device(
    State(state): State<AppState>,
    Json(request): Json<DeviceRegistration>,
) -> ApiResult<Json<BearerToken>> {
    let certificate = &request.certificate;
    validate_client_id("certificate.deviceId", certificate.device_id)?;
    certificate.verify_self_signature()?;
    certificate.verify_signature(
        "registrationToken",
        &[
            b"lanyard/v1/registration",
            request.registration_token.as_bytes(),
        ],
        &request.registration_signature,
    )?;

    let mut transaction = state.pool.begin().await?;
    let account_id =
        consume_registration_token(&mut transaction, &request.registration_token).await?;
    if account_id != certificate.identity_id {
        return Err(ApiError::InvalidRequest(
            "certificate.identityId does not match registrationToken".into(),
        ));
    }
    set_display_name(&mut *transaction, account_id, &request.display_name).await?;

    let active = find_active_certificate(&mut transaction, account_id).await?;
    let mut revoked_device_id = None;
    if active.as_ref() != Some(certificate) {
        revoked_device_id = active.map(|previous| previous.device_id);
        if let Some(device_id) = revoked_device_id {
            revoke_device(&mut transaction, device_id).await?;
        }
        insert_device(&mut transaction, certificate).await?;
        store_prekeys(&mut transaction, certificate, &request.prekeys).await?;
    }
    transaction.commit().await?;

    if let Some(device_id) = revoked_device_id {
        state
            .relay
            .disconnect_device(device_id, CloseReason::DeviceRevoked);
    }
    state
        .token_keys
        .issue_token(account_id, certificate.device_id)
        .map(Json)
}

/// Revokes the calling device.
#[utoipa::path(delete, path = "/devices/{id}", params(("id" = Uuid, Path)), responses((status = 204, description = "Revoked")))]
async fn delete_device(
    State(state): State<AppState>,
    device: AuthenticatedDevice,
    Path(id): Path<Uuid>,
) -> ApiResult<StatusCode> {
    if id != device.device_id {
        return Err(ApiError::NotFound("device"));
    }
    let mut transaction = state.pool.begin().await?;
    lock_account(&mut transaction, device.account_id).await?;
    revoke_device(&mut transaction, id).await?;
    transaction.commit().await?;
    state
        .relay
        .disconnect_device(id, CloseReason::DeviceRevoked);
    Ok(StatusCode::NO_CONTENT)
}

async fn insert_device(
    connection: &mut PgConnection,
    certificate: &DeviceCertificate,
) -> ApiResult<()> {
    let result = sqlx::query!(
        "INSERT INTO devices (id, account_id, identity_public_key, device_public_key, signature)
         VALUES ($1, $2, $3, $4, $5) ON CONFLICT (id) DO NOTHING",
        certificate.device_id,
        certificate.identity_id,
        &*certificate.identity_public_key,
        &*certificate.device_public_key,
        &*certificate.signature,
    )
    .execute(&mut *connection)
    .await?;
    if result.rows_affected() == 0 || !create_mailbox(connection, certificate.device_id).await? {
        return Err(ApiError::CertificateRevoked);
    }
    Ok(())
}

async fn revoke_device(connection: &mut PgConnection, device_id: Uuid) -> sqlx::Result<()> {
    sqlx::query!(
        "UPDATE devices SET revoked_at = now() WHERE id = $1",
        device_id
    )
    .execute(&mut *connection)
    .await?;
    delete_prekeys(connection, device_id).await?;
    close_mailboxes(connection, &[device_id]).await
}
