//! The storage tests set a counter just below its limit, in place of storing up to 1 GiB.

use lanyard_server::limits::{
    ENVELOPE_BURST, MAX_BYTES_PER_MAILBOX, MAX_BYTES_PER_PAIR, MAX_ENVELOPE_BYTES,
    MAX_ENVELOPES_PER_PAIR, RESERVED_BYTES_PER_SENDER,
};
use sqlx::PgPool;
use uuid::Uuid;

use super::build_envelopes;
use crate::support::{TestApp, build_envelope, wait_until};

#[sqlx::test]
async fn envelope_is_limited_to_128_kib(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (mut sender, recipient) = app.create_pair().await;
    let envelopes = [0, MAX_ENVELOPE_BYTES, MAX_ENVELOPE_BYTES + 1]
        .map(|size| build_envelope(recipient.id, vec![0; size]));

    let outcomes = sender.send_envelopes(&envelopes).await;

    assert_eq!(outcomes, ["stored", "stored", "envelope_too_large"]);
}

#[sqlx::test]
async fn pair_is_limited_by_envelope_count(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (mut sender, recipient) = app.create_pair().await;
    sender
        .send_envelope(&build_envelope(recipient.id, "x"))
        .await;
    app.execute_sql(&format!(
        "UPDATE sender_quotas SET envelope_count = {MAX_ENVELOPES_PER_PAIR} - 1"
    ))
    .await;

    let outcomes = sender
        .send_envelopes(&build_envelopes(recipient.id, 2))
        .await;

    assert_eq!(outcomes, ["stored", "mailbox_full"]);
}

#[sqlx::test]
async fn pair_is_limited_by_size(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (mut sender, recipient) = app.create_pair().await;
    sender
        .send_envelope(&build_envelope(recipient.id, "x"))
        .await;
    app.execute_sql(&format!(
        "UPDATE sender_quotas SET stored_bytes = {MAX_BYTES_PER_PAIR} - 1"
    ))
    .await;

    let outcomes = sender
        .send_envelopes(&build_envelopes(recipient.id, 2))
        .await;

    assert_eq!(outcomes, ["stored", "mailbox_full"]);
}

#[sqlx::test]
async fn repeated_envelope_uses_no_quota(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (mut sender, recipient) = app.create_pair().await;
    let envelopes = build_envelopes(recipient.id, 3);
    sender.send_envelope(&envelopes[0]).await;
    app.execute_sql(&format!(
        "UPDATE sender_quotas SET envelope_count = {MAX_ENVELOPES_PER_PAIR} - 1"
    ))
    .await;

    for _ in 0..2 {
        assert_eq!(
            sender.send_envelopes(&envelopes).await,
            ["stored", "stored", "mailbox_full"]
        );
    }
}

#[sqlx::test]
async fn acknowledgement_releases_quota(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (mut sender, recipient) = app.create_pair().await;
    sender
        .send_envelope(&build_envelope(recipient.id, "x"))
        .await;
    app.execute_sql(&format!(
        "UPDATE sender_quotas SET envelope_count = {MAX_ENVELOPES_PER_PAIR}"
    ))
    .await;

    recipient.connect().await.drain_envelopes(1).await;
    app.wait_for_row_count("envelopes", 0).await;

    let outcomes = sender
        .send_envelopes(&build_envelopes(recipient.id, 2))
        .await;
    assert_eq!(outcomes, ["stored", "mailbox_full"]);
}

#[sqlx::test]
async fn mailbox_is_limited_by_size(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (mut sender, recipient) = app.create_pair().await;
    sender
        .send_envelope(&build_envelope(recipient.id, "x"))
        .await;
    app.execute_sql(&format!(
        "UPDATE mailboxes SET stored_bytes = {MAX_BYTES_PER_MAILBOX} - 1;
         UPDATE sender_quotas SET stored_bytes = {RESERVED_BYTES_PER_SENDER} + 1"
    ))
    .await;

    let outcomes = sender
        .send_envelopes(&build_envelopes(recipient.id, 2))
        .await;

    assert_eq!(outcomes, ["stored", "mailbox_full"]);
}

#[sqlx::test]
async fn full_mailbox_accepts_a_sender_that_holds_at_most_one_mib(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (mut sender, recipient) = app.create_pair().await;
    sender
        .send_envelope(&build_envelope(recipient.id, "x"))
        .await;
    app.execute_sql(&format!(
        "UPDATE mailboxes SET stored_bytes = {MAX_BYTES_PER_MAILBOX};
         UPDATE sender_quotas SET stored_bytes = {RESERVED_BYTES_PER_SENDER}"
    ))
    .await;

    let outcomes = sender
        .send_envelopes(&build_envelopes(recipient.id, 2))
        .await;

    assert_eq!(outcomes, ["stored", "mailbox_full"]);
}

#[sqlx::test]
async fn rate_limit_applies_only_after_the_burst(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let mut sender = app.register_device().await.connect().await;
    let frame = build_envelopes(Uuid::new_v4(), 500);
    let mut is_rate_limited = async || {
        sender
            .send_envelopes(&frame)
            .await
            .contains(&"rate_limited".into())
    };

    for _ in 0..ENVELOPE_BURST.get() as usize / frame.len() {
        assert!(!is_rate_limited().await);
    }

    wait_until(is_rate_limited).await;
}
