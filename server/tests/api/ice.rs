use hmac::{Hmac, KeyInit, Mac};
use serde_json::json;
use sha1::Sha1;
use sqlx::PgPool;

use crate::support::{RequestExt, TestApp, encode_base64};

#[sqlx::test]
async fn no_server_is_listed_by_default(pool: PgPool) {
    let app = TestApp::start(pool).await;

    let body = app
        .register_device()
        .await
        .get("/ice-servers")
        .expect_json()
        .await;

    assert_eq!(body["iceServers"], json!([]));
}

#[sqlx::test]
async fn only_turn_servers_get_credentials(pool: PgPool) {
    let app = TestApp::start_with(pool, |config| {
        config.ice_server_urls = vec!["stun:ice.example".into(), "turn:ice.example".into()];
        config.turn_secret = Some("secret".into());
    })
    .await;

    let body = app
        .register_device()
        .await
        .get("/ice-servers")
        .expect_json()
        .await;

    let username = body["iceServers"][1]["username"].as_str().unwrap();
    let mac = Hmac::<Sha1>::new_from_slice(b"secret")
        .unwrap()
        .chain_update(username);
    let credential = encode_base64(mac.finalize().into_bytes());
    let expected_servers = json!([
        {"urls": ["stun:ice.example"]},
        {"urls": ["turn:ice.example"], "username": username, "credential": credential},
    ]);
    assert_eq!(body["iceServers"], expected_servers);
}
