use axum::extract::State;
use axum::http::StatusCode;
use serde::Deserialize;
use sqlx::PgExecutor;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::auth::AuthenticatedDevice;
use crate::error::{ApiError, ApiResult};
use crate::extract::Json;
use crate::state::AppState;
use crate::text::validate_display_name;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(update_account, delete_account))
}

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct AccountUpdate {
    display_name: String,
}

/// Changes the display name.
#[utoipa::path(patch, path = "/account", request_body = AccountUpdate, responses((status = 204, description = "Updated")))]
async fn update_account(
    State(state): State<AppState>,
    device: AuthenticatedDevice,
    Json(update): Json<AccountUpdate>,
) -> ApiResult<StatusCode> {
    set_display_name(&state.pool, device.account_id, &update.display_name).await?;
    Ok(StatusCode::NO_CONTENT)
}

/// Deletes the account with everything that the server holds for it.
#[utoipa::path(delete, path = "/account", responses((status = 204, description = "Deleted")))]
async fn delete_account(
    State(state): State<AppState>,
    device: AuthenticatedDevice,
) -> ApiResult<StatusCode> {
    sqlx::query!("DELETE FROM accounts WHERE id = $1", device.account_id)
        .execute(&state.pool)
        .await?;
    state
        .relay
        .disconnect_device(device.device_id, ApiError::AccountDeleted);
    Ok(StatusCode::NO_CONTENT)
}

pub async fn set_display_name(
    executor: impl PgExecutor<'_>,
    account_id: Uuid,
    display_name: &str,
) -> ApiResult<()> {
    let display_name = validate_display_name(display_name)?;
    sqlx::query!(
        "UPDATE accounts SET display_name = $2 WHERE id = $1",
        account_id,
        display_name
    )
    .execute(executor)
    .await?;
    Ok(())
}
