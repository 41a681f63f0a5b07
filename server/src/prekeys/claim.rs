use std::collections::{BTreeSet, HashMap};

use axum::extract::State;
use serde::{Deserialize, Serialize};
use sqlx::PgPool;
use utoipa::ToSchema;
use uuid::Uuid;

use super::{OneTimePrekey, SignedPrekey};
use crate::auth::AuthenticatedDevice;
use crate::error::ApiResult;
use crate::extract::Json;
use crate::limits;
use crate::relay::RefusalCode;
use crate::state::AppState;

#[derive(Deserialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PrekeyClaim {
    device_ids: Vec<Uuid>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct PrekeyBundle {
    device_id: Uuid,
    signed_prekey: SignedPrekey,
    kem_prekey: SignedPrekey,
    /// Null when the device's one-time prekeys are exhausted.
    #[schema(required)]
    one_time_prekey: Option<OneTimePrekey>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct ClaimRefusal {
    device_id: Uuid,
    code: RefusalCode,
}

#[derive(Serialize, ToSchema)]
pub struct ClaimResult {
    bundles: Vec<PrekeyBundle>,
    refusals: Vec<ClaimRefusal>,
}

/// Returns one prekey bundle for each device, and consumes its one-time prekey.
#[utoipa::path(post, path = "/prekeys/claim", request_body = PrekeyClaim, responses((status = 200, body = ClaimResult)))]
pub async fn claim_prekeys(
    State(state): State<AppState>,
    requester: AuthenticatedDevice,
    Json(claim): Json<PrekeyClaim>,
) -> ApiResult<Json<ClaimResult>> {
    limits::require_max_items("deviceIds", &claim.device_ids, limits::MAX_IDS_PER_REQUEST)?;
    let is_revoked_by_id: HashMap<Uuid, bool> = sqlx::query!(
        "SELECT id, revoked_at FROM devices WHERE id = ANY($1)",
        &claim.device_ids
    )
    .fetch_all(&state.pool)
    .await?
    .into_iter()
    .map(|row| (row.id, row.revoked_at.is_some()))
    .collect();

    let mut permitted_ids = Vec::new();
    let mut refusals = Vec::new();
    for device_id in BTreeSet::from_iter(claim.device_ids) {
        let permission = match is_revoked_by_id.get(&device_id) {
            None => Err(RefusalCode::UnknownRecipient),
            Some(true) => Err(RefusalCode::RecipientRevoked),
            Some(false) => state
                .rate_limiters
                .prekey_claims
                .check_key(&(requester.account_id, device_id))
                .map_err(|_| RefusalCode::RateLimited),
        };
        match permission {
            Ok(()) => permitted_ids.push(device_id),
            Err(code) => refusals.push(ClaimRefusal { device_id, code }),
        }
    }
    let bundles = take_bundles(&state.pool, &permitted_ids).await?;
    Ok(Json(ClaimResult { bundles, refusals }))
}

async fn take_bundles(pool: &PgPool, device_ids: &[Uuid]) -> sqlx::Result<Vec<PrekeyBundle>> {
    sqlx::query!(
        r#"WITH selected AS MATERIALIZED (
               SELECT oldest.* FROM unnest($1::uuid[]) AS target (id), LATERAL (
                   SELECT device_id, prekey_id FROM one_time_prekeys WHERE device_id = target.id
                   ORDER BY prekey_id LIMIT 1 FOR UPDATE SKIP LOCKED) AS oldest
           ), claimed AS (
               DELETE FROM one_time_prekeys WHERE (device_id, prekey_id) IN (SELECT * FROM selected) RETURNING *
           )
           SELECT signed.device_id AS "device_id!", signed.prekey_id AS "prekey_id!",
                  signed.public_key AS "public_key!", signature AS "signature!",
                  kem_prekey_id AS "kem_prekey_id!", kem_public_key AS "kem_public_key!",
                  kem_signature AS "kem_signature!",
                  claimed.prekey_id AS "one_time_id?", claimed.public_key AS "one_time_key?"
           FROM signed_prekeys AS signed LEFT JOIN claimed USING (device_id)
           WHERE signed.device_id = ANY($1)"#,
        device_ids,
    )
    .map(|row| PrekeyBundle {
        device_id: row.device_id,
        signed_prekey: SignedPrekey {
            id: row.prekey_id,
            public_key: row.public_key.into(),
            signature: row.signature.into(),
        },
        kem_prekey: SignedPrekey {
            id: row.kem_prekey_id,
            public_key: row.kem_public_key.into(),
            signature: row.kem_signature.into(),
        },
        one_time_prekey: row
            .one_time_id
            .zip(row.one_time_key)
            .map(|(id, key)| OneTimePrekey {
                id,
                public_key: key.into(),
            }),
    })
    .fetch_all(pool)
    .await
}
