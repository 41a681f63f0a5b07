//! Public prekeys, with which a sender starts a session while the recipient is offline.

mod claim;
mod upload;

use serde::{Deserialize, Serialize};
pub use upload::{PrekeyUpload, delete_prekeys, store_prekeys};
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;

use crate::binary::Base64;
use crate::state::AppState;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(upload::get_prekey_status, upload::upload_prekeys))
        .routes(routes!(claim::claim_prekeys))
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct SignedPrekey {
    id: i32,
    public_key: Base64,
    signature: Base64,
}

#[derive(Serialize, Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct OneTimePrekey {
    id: i32,
    public_key: Base64,
}
