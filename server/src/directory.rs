use axum::extract::State;
use serde::{Deserialize, Serialize};
use sqlx::{PgConnection, PgExecutor};
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::auth::AuthenticatedDevice;
use crate::certificate::DeviceCertificate;
use crate::error::ApiResult;
use crate::extract::Json;
use crate::limits;
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(lookup_directory))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct DirectoryQuery {
    identity_ids: Vec<Uuid>,
    /// Finds the sender of an envelope, which names only its device.
    #[serde(default)]
    device_ids: Vec<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct DirectoryEntry {
    certificate: DeviceCertificate,
    display_name: String,
}

#[derive(Serialize, ToSchema)]
struct DirectoryResult {
    entries: Vec<DirectoryEntry>,
}

/// Returns the active certificate of each identity that has one. The ids travel in the body, so no proxy logs them.
#[utoipa::path(post, path = "/directory/lookup", request_body = DirectoryQuery, responses((status = 200, body = DirectoryResult)))]
async fn lookup_directory(
    State(state): State<AppState>,
    _: AuthenticatedDevice,
    Json(query): Json<DirectoryQuery>,
) -> ApiResult<Json<DirectoryResult>> {
    limits::require_max_items(
        "identityIds",
        &query.identity_ids,
        limits::MAX_IDS_PER_REQUEST,
    )?;
    limits::require_max_items("deviceIds", &query.device_ids, limits::MAX_IDS_PER_REQUEST)?;
    let entries = find_entries(&state.pool, &query.identity_ids, &query.device_ids).await?;
    Ok(Json(DirectoryResult { entries }))
}

pub async fn find_active_certificate(
    connection: &mut PgConnection,
    account_id: Uuid,
) -> sqlx::Result<Option<DeviceCertificate>> {
    Ok(find_entries(connection, &[account_id], &[])
        .await?
        .pop()
        .map(|entry| entry.certificate))
}

async fn find_entries(
    executor: impl PgExecutor<'_>,
    account_ids: &[Uuid],
    device_ids: &[Uuid],
) -> sqlx::Result<Vec<DirectoryEntry>> {
    sqlx::query!(
        "SELECT devices.id, account_id, identity_public_key, device_public_key, signature, display_name
         FROM devices JOIN accounts ON accounts.id = account_id
         WHERE (account_id = ANY($1) OR devices.id = ANY($2)) AND revoked_at IS NULL",
        account_ids,
        device_ids,
    )
    .map(|row| DirectoryEntry {
        certificate: DeviceCertificate {
            identity_id: row.account_id,
            device_id: row.id,
            identity_public_key: row.identity_public_key.into(),
            device_public_key: row.device_public_key.into(),
            signature: row.signature.into(),
        },
        display_name: row.display_name,
    })
    .fetch_all(executor)
    .await
}
