use lanyard_server::limits::JOB_BATCH_LENGTH;
use sqlx::PgPool;
use uuid::Uuid;

use super::build_envelopes;
use crate::support::{TestApp, TestSocket, build_envelope};

async fn set_envelope_age(app: &TestApp, interval: &str) {
    app.execute_sql(&format!(
        "UPDATE envelopes SET created_at = now() - interval '{interval}'"
    ))
    .await;
}

async fn store_several_job_batches(sender: &mut TestSocket, recipient_id: Uuid) {
    for frame in build_envelopes(recipient_id, 2 * JOB_BATCH_LENGTH as usize + 1).chunks(500) {
        sender.send_envelopes(frame).await;
    }
}

#[sqlx::test]
async fn envelope_expires_after_30_days(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (mut sender, recipient) = app.create_pair().await;
    sender
        .send_envelope(&build_envelope(recipient.id, "x"))
        .await;

    for (age, expected_count) in [("719 hours 59 minutes", 1), ("720 hours", 0)] {
        set_envelope_age(&app, age).await;
        app.run_jobs().await;
        assert_eq!(app.count_rows("envelopes").await, expected_count);
    }
}

#[sqlx::test]
async fn concurrent_expiry_releases_quota_exactly_once(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (mut sender, recipient) = app.create_pair().await;
    store_several_job_batches(&mut sender, recipient.id).await;
    set_envelope_age(&app, "31 days").await;
    sender
        .send_envelope(&build_envelope(recipient.id, "kept"))
        .await;

    tokio::join!(app.run_jobs(), app.run_jobs());

    assert_eq!(app.count_rows("envelopes").await, 1);
    assert_eq!(
        app.count_rows("sender_quotas WHERE envelope_count = 1 AND stored_bytes = 4")
            .await,
        1
    );
    assert_eq!(app.count_rows("mailboxes WHERE stored_bytes = 4").await, 1);
}

#[sqlx::test]
async fn delivery_continues_after_expired_sequence_numbers(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (mut sender, recipient) = app.create_pair().await;
    sender
        .send_envelope(&build_envelope(recipient.id, "expired"))
        .await;
    set_envelope_age(&app, "31 days").await;
    app.run_jobs().await;
    let mut socket = recipient.connect().await;
    let envelope = build_envelope(recipient.id, "new");

    sender.send_envelope(&envelope).await;

    assert_eq!(socket.receive_envelopes(1).await[0]["id"], envelope["id"]);
}

#[sqlx::test]
async fn mailbox_of_a_revoked_device_is_purged_and_still_refuses(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (mut sender, revoked) = app.create_pair().await;
    store_several_job_batches(&mut sender, revoked.id).await;
    app.register_device_with_email(&revoked.email).await;

    app.run_jobs().await;

    assert_eq!(
        sender.send_envelope(&build_envelope(revoked.id, "x")).await,
        "recipient_revoked"
    );
    for relation in ["envelopes", "sender_quotas", "mailboxes WHERE is_closed"] {
        assert_eq!(app.count_rows(relation).await, 0, "{relation} has rows");
    }
}

#[sqlx::test]
async fn envelopes_from_a_revoked_device_stay_deliverable(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (revoked, recipient) = (app.register_device().await, app.register_device().await);
    revoked
        .connect()
        .await
        .send_envelope(&build_envelope(recipient.id, "x"))
        .await;
    app.register_device_with_email(&revoked.email).await;

    app.run_jobs().await;

    recipient.connect().await.receive_envelopes(1).await;
}
