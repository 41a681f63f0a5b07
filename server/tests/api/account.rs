use lanyard_server::limits::{MAX_BYTES_PER_GRAPHEME, MAX_DISPLAY_NAME_GRAPHEMES};
use reqwest::RequestBuilder;
use serde_json::json;
use sqlx::PgPool;

use crate::support::{RequestExt, TestApp, TestDevice, build_envelope};

fn build_rename(device: &TestDevice, display_name: &str) -> RequestBuilder {
    device
        .patch("/account")
        .json(&json!({"displayName": display_name}))
}

#[sqlx::test]
async fn display_name_is_trimmed(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let device = app.register_device().await;

    build_rename(&device, "  Zoë ").expect_status(204).await;

    assert_eq!(
        app.count_rows("accounts WHERE display_name = 'Zoë'").await,
        1
    );
}

#[sqlx::test]
async fn display_name_limit_counts_graphemes(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let device = app.register_device().await;
    let longest_name = "👨‍👩‍👧‍👦".repeat(MAX_DISPLAY_NAME_GRAPHEMES);

    build_rename(&device, &longest_name)
        .expect_status(204)
        .await;
    build_rename(&device, &(longest_name + "a"))
        .expect_error(400, "invalid_request")
        .await;
}

#[sqlx::test]
async fn combining_marks_are_limited_by_size(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let device = app.register_device().await;
    let mark = "\u{301}";
    let longest_name =
        mark.repeat(MAX_DISPLAY_NAME_GRAPHEMES * MAX_BYTES_PER_GRAPHEME / mark.len());

    build_rename(&device, &longest_name)
        .expect_status(204)
        .await;
    build_rename(&device, &(longest_name + "a"))
        .expect_error(400, "invalid_request")
        .await;
}

#[sqlx::test]
async fn blank_names_and_control_characters_are_refused(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let device = app.register_device().await;

    for display_name in ["", "  ", "a\0b", "a\nb"] {
        build_rename(&device, display_name)
            .expect_error(400, "invalid_request")
            .await;
    }
}

#[sqlx::test]
async fn deletion_ends_the_connection_and_the_token(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let device = app.register_device().await;
    let mut socket = device.connect().await;

    device.delete("/account").expect_status(204).await;

    socket.expect_error("account_deleted").await;
    device
        .delete("/account")
        .expect_error(401, "account_deleted")
        .await;
}

#[sqlx::test]
async fn deletion_of_the_only_account_empties_every_table(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let revoked = app.register_device().await;
    revoked
        .connect()
        .await
        .send_envelope(&build_envelope(revoked.id, "note"))
        .await;
    let device = app.register_device_with_email(&revoked.email).await;
    device
        .connect()
        .await
        .send_envelope(&build_envelope(device.id, "note"))
        .await;
    app.verify_email(&device.email).await;

    device.delete("/account").expect_status(204).await;

    let table_names: Vec<String> = sqlx::query_scalar(
        "SELECT tablename::text FROM pg_tables WHERE schemaname = 'public' AND tablename <> '_sqlx_migrations'",
    )
    .fetch_all(&app.state.pool)
    .await
    .unwrap();
    for table_name in table_names {
        assert_eq!(
            app.count_rows(&table_name).await,
            0,
            "{table_name} has rows"
        );
    }
}

#[sqlx::test]
async fn deletion_removes_only_its_own_envelopes_from_other_mailboxes(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (mut other_sender, recipient) = app.create_pair().await;
    let revoked = app.register_device().await;
    revoked
        .connect()
        .await
        .send_envelope(&build_envelope(recipient.id, "deleted"))
        .await;
    let device = app.register_device_with_email(&revoked.email).await;
    device
        .connect()
        .await
        .send_envelope(&build_envelope(recipient.id, "deleted"))
        .await;
    let retained_envelope = build_envelope(recipient.id, "kept");
    other_sender.send_envelope(&retained_envelope).await;
    app.run_jobs().await;

    device.delete("/account").expect_status(204).await;

    let received = recipient.connect().await.receive_envelopes(1).await;
    assert_eq!(received[0]["id"], retained_envelope["id"]);
    assert_eq!(app.count_rows("sender_quotas").await, 1);
}

#[sqlx::test]
async fn address_of_a_deleted_account_gets_a_new_identity(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let deleted = app.register_device().await;
    deleted.delete("/account").expect_status(204).await;

    let device = app.register_device_with_email(&deleted.email).await;

    assert_ne!(device.account_id, deleted.account_id);
}

#[sqlx::test]
async fn deletion_does_not_deadlock_with_a_sign_in(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let device = app.register_device().await;
    let attempt = app.request_code(&device.email).await;

    let request = app
        .post("/auth/verify")
        .json(&attempt)
        .expect_error(400, "code_expired");

    app.run_during_deletion(&device, "devices", request).await;
}

#[sqlx::test]
async fn deletion_does_not_deadlock_with_a_registration(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let device = app.register_device().await;
    let token = app.verify_email(&device.email).await.registration_token;

    let request = app
        .post("/devices")
        .json(&device.keys.build_registration(&token))
        .expect_error(400, "code_expired");

    app.run_during_deletion(&device, "devices", request).await;
}

#[sqlx::test]
async fn deletion_does_not_deadlock_with_a_prekey_upload(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let device = app.register_device().await;

    let request = device
        .put("/prekeys")
        .json(&device.keys.build_prekeys(2, 1000..1001))
        .expect_error(401, "account_deleted");

    app.run_during_deletion(&device, "devices", request).await;
}
