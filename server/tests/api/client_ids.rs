//! Ids that one client chooses and other clients must parse.

use serde_json::json;
use sqlx::PgPool;
use uuid::{Uuid, uuid};

use crate::support::{DeviceKeys, RequestExt, TestApp, build_envelope, generate_email};

/// The first has another version, and the second another variant.
const INVALID_IDS: [Uuid; 2] = [
    uuid!("11111111-1111-0111-8111-111111111111"),
    uuid!("11111111-1111-4111-1111-111111111111"),
];

#[sqlx::test]
async fn envelope_id_must_be_version_4(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let device = app.register_device().await;

    for id in INVALID_IDS {
        let mut socket = device.connect().await;
        let mut envelope = build_envelope(device.id, "x");
        envelope["id"] = json!(id);
        socket
            .send_event(json!({"type": "envelope", "envelopes": [envelope]}))
            .await;
        socket.expect_error("invalid_request").await;
    }
}

#[sqlx::test]
async fn device_id_must_be_version_4(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let verification = app.verify_email(&generate_email()).await;
    let mut keys = DeviceKeys::generate(verification.identity_id);

    for id in INVALID_IDS {
        keys.device_id = id;
        app.post("/devices")
            .json(&keys.build_registration(&verification.registration_token))
            .expect_error(400, "invalid_request")
            .await;
    }
}

#[sqlx::test]
async fn blob_id_must_be_version_4(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let device = app.register_device().await;

    for id in INVALID_IDS {
        device
            .put(&format!("/blobs/{id}"))
            .json(&json!({"sizeBytes": 1, "accessKey": "key"}))
            .expect_error(400, "invalid_request")
            .await;
    }
}

#[sqlx::test]
async fn post_id_must_be_version_4(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let device = app.register_device().await;

    for id in INVALID_IDS {
        device
            .put(&format!("/posts/{id}"))
            .json(&json!({"text": "Hello", "imageIds": []}))
            .expect_error(400, "invalid_request")
            .await;
    }
}
