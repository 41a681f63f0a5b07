use lanyard_server::limits::MAX_IDS_PER_REQUEST;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{RequestExt, TestApp};

#[sqlx::test]
async fn lookup_returns_only_active_certificates(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let revoked = app.register_device().await;
    let device = app.register_device_with_email(&revoked.email).await;
    let query = json!({"identityIds": [device.account_id, Uuid::new_v4()]});

    let body = device
        .post("/directory/lookup")
        .json(&query)
        .expect_json()
        .await;

    let expected_entry =
        json!({"certificate": device.keys.build_certificate(), "displayName": "Alice"});
    assert_eq!(body["entries"], json!([expected_entry]));
}

#[sqlx::test]
async fn lookup_finds_an_identity_by_its_device_id(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let device = app.register_device().await;
    let certificate = device.keys.build_certificate();
    let query = json!({"identityIds": [], "deviceIds": [certificate["deviceId"]]});

    let body = device
        .post("/directory/lookup")
        .json(&query)
        .expect_json()
        .await;

    assert_eq!(body["entries"][0]["certificate"], certificate);
}

#[sqlx::test]
async fn lookup_and_claim_take_at_most_256_ids(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let device = app.register_device().await;

    for (path, field) in [
        ("/directory/lookup", "identityIds"),
        ("/prekeys/claim", "deviceIds"),
    ] {
        let build_request = |id_count| {
            device
                .post(path)
                .json(&json!({field: vec![Uuid::nil(); id_count]}))
        };
        build_request(MAX_IDS_PER_REQUEST).expect_status(200).await;
        build_request(MAX_IDS_PER_REQUEST + 1)
            .expect_error(400, "invalid_request")
            .await;
    }
}
