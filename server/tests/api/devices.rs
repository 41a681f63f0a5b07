use futures_util::future::join_all;
use lanyard_server::limits::MAX_DISPLAY_NAME_GRAPHEMES;
use serde_json::Value;
use sqlx::PgPool;

use crate::support::{DeviceKeys, RequestExt, TestApp, encode_base64, generate_email};

async fn build_registration(app: &TestApp, email: &str) -> Value {
    let verification = app.verify_email(email).await;
    DeviceKeys::generate(verification.identity_id)
        .build_registration(&verification.registration_token)
}

#[sqlx::test]
async fn new_device_revokes_the_previous_one(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let previous = app.register_device().await;
    let mut socket = previous.connect().await;

    let current = app.register_device_with_email(&previous.email).await;

    socket.expect_event("revoked").await;
    previous
        .get("/prekeys")
        .expect_error(401, "device_revoked")
        .await;
    current.get("/prekeys").expect_status(200).await;
}

#[sqlx::test]
async fn active_certificate_signs_in_again_without_a_revocation(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let device = app.register_device().await;
    let token = app.verify_email(&device.email).await.registration_token;

    app.post("/devices")
        .json(&device.keys.build_registration(&token))
        .expect_status(200)
        .await;

    device.get("/prekeys").expect_status(200).await;
}

#[sqlx::test]
async fn revoked_certificate_cannot_be_activated_again(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let revoked = app.register_device().await;
    let current = app.register_device_with_email(&revoked.email).await;
    let token = app.verify_email(&revoked.email).await.registration_token;

    app.post("/devices")
        .json(&revoked.keys.build_registration(&token))
        .expect_error(409, "certificate_revoked")
        .await;

    current.get("/prekeys").expect_status(200).await;
}

#[sqlx::test]
async fn concurrent_registrations_leave_one_active_device(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let mut requests = Vec::new();
    for _ in 0..4 {
        let registration = build_registration(&app, "name@example.com").await;
        requests.push(app.post("/devices").json(&registration).expect_status(200));
    }

    join_all(requests).await;

    assert_eq!(app.count_rows("devices WHERE revoked_at IS NULL").await, 1);
}

#[sqlx::test]
async fn registration_token_is_single_use(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let registration = build_registration(&app, &generate_email()).await;

    app.post("/devices")
        .json(&registration)
        .expect_status(200)
        .await;

    app.post("/devices")
        .json(&registration)
        .expect_error(400, "code_expired")
        .await;
}

#[sqlx::test]
async fn registration_token_expires_after_ten_minutes(pool: PgPool) {
    let app = TestApp::start(pool).await;

    for (age, expected_status) in [("9 minutes", 200), ("10 minutes", 400)] {
        let registration = build_registration(&app, &generate_email()).await;
        app.execute_sql(&format!(
            "UPDATE registration_tokens SET expires_at = expires_at - interval '{age}'"
        ))
        .await;
        app.post("/devices")
            .json(&registration)
            .expect_status(expected_status)
            .await;
    }
}

#[sqlx::test]
async fn registration_token_of_another_account_is_refused(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let device = app.register_device().await;
    let token = app.verify_email(&generate_email()).await.registration_token;
    let registration = DeviceKeys::generate(device.account_id).build_registration(&token);

    app.post("/devices")
        .json(&registration)
        .expect_error(400, "invalid_request")
        .await;
}

#[sqlx::test]
async fn every_signature_is_verified(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let valid_registration = build_registration(&app, &generate_email()).await;

    for pointer in [
        "/registrationSignature",
        "/certificate/signature",
        "/prekeys/signedPrekey/signature",
        "/prekeys/kemPrekey/signature",
    ] {
        let mut registration = valid_registration.clone();
        *registration.pointer_mut(pointer).unwrap() = encode_base64([1; 64]).into();
        app.post("/devices")
            .json(&registration)
            .expect_error(400, "invalid_signature")
            .await;
    }
}

#[sqlx::test]
async fn refused_registration_keeps_its_token(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let mut registration = build_registration(&app, &generate_email()).await;
    registration["displayName"] = "a".repeat(MAX_DISPLAY_NAME_GRAPHEMES + 1).into();
    app.post("/devices")
        .json(&registration)
        .expect_error(400, "invalid_request")
        .await;

    registration["displayName"] = "Alice".into();

    app.post("/devices")
        .json(&registration)
        .expect_status(200)
        .await;
}

#[sqlx::test]
async fn device_revokes_itself(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let device = app.register_device().await;

    device
        .delete(&format!("/devices/{}", device.id))
        .expect_status(204)
        .await;

    device
        .get("/prekeys")
        .expect_error(401, "device_revoked")
        .await;
    assert_eq!(app.count_rows("signed_prekeys").await, 0);
    assert_eq!(app.count_rows("one_time_prekeys").await, 0);
}

#[sqlx::test]
async fn device_cannot_revoke_another(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (alice, bob) = (app.register_device().await, app.register_device().await);

    alice
        .delete(&format!("/devices/{}", bob.id))
        .expect_error(404, "not_found")
        .await;

    bob.get("/prekeys").expect_status(200).await;
}
