use axum::extract::State;
use base64::Engine;
use base64::engine::general_purpose::STANDARD;
use chrono::Utc;
use hmac::{Hmac, KeyInit, Mac};
use serde::Serialize;
use sha1::Sha1;
use utoipa::ToSchema;
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::auth::AuthenticatedDevice;
use crate::extract::Json;
use crate::state::AppState;

/// coturn checks the expiry again when a call restarts ICE, so it has to outlast a long call.
const CREDENTIAL_TTL_SECONDS: i32 = 4 * 60 * 60;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new().routes(routes!(get_ice_servers))
}

#[derive(Serialize, ToSchema)]
struct IceServer {
    urls: Vec<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    username: Option<String>,
    #[serde(skip_serializing_if = "Option::is_none")]
    credential: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
struct IceServerList {
    ice_servers: Vec<IceServer>,
    ttl_seconds: i32,
}

/// Lists the operator's STUN and TURN servers, with short-lived TURN credentials.
#[utoipa::path(get, path = "/ice-servers", responses((status = 200, body = IceServerList)))]
async fn get_ice_servers(
    State(state): State<AppState>,
    _: AuthenticatedDevice,
) -> Json<IceServerList> {
    let (turn_urls, stun_urls): (Vec<_>, Vec<_>) = state
        .config
        .ice_server_urls
        .iter()
        .cloned()
        .partition(|url| url.starts_with("turn"));
    let mut ice_servers = vec![IceServer {
        urls: stun_urls,
        username: None,
        credential: None,
    }];
    if let Some(secret) = &state.config.turn_secret {
        ice_servers.push(issue_turn_credentials(turn_urls, secret));
    }
    ice_servers.retain(|server| !server.urls.is_empty());
    Json(IceServerList {
        ice_servers,
        ttl_seconds: CREDENTIAL_TTL_SECONDS,
    })
}

/// The username ends in a random id, so coturn's log names no account.
fn issue_turn_credentials(urls: Vec<String>, secret: &str) -> IceServer {
    let expiry = Utc::now().timestamp() + i64::from(CREDENTIAL_TTL_SECONDS);
    let username = format!("{expiry}:{}", Uuid::new_v4().simple());
    let mac = Hmac::<Sha1>::new_from_slice(secret.as_bytes()).expect("HMAC accepts any key length");
    let credential = STANDARD.encode(mac.chain_update(&username).finalize().into_bytes());
    IceServer {
        urls,
        username: Some(username),
        credential: Some(credential),
    }
}
