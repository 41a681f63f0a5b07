use futures_util::future::join_all;
use lanyard_server::limits::DELIVERY_WINDOW;
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use super::{build_envelopes, list_ids, overflow_socket_buffers};
use crate::support::{TestApp, build_envelope};

#[sqlx::test]
async fn server_sets_the_sender_of_an_envelope(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (alice, bob) = (app.register_device().await, app.register_device().await);
    let mut socket = bob.connect().await;
    let mut envelope = build_envelope(bob.id, [0, 255, 1]);
    envelope["fromDeviceId"] = json!(Uuid::new_v4());

    assert_eq!(
        alice.connect().await.send_envelope(&envelope).await,
        "stored"
    );

    let received = &socket.receive_envelopes(1).await[0];
    assert_eq!(received["fromDeviceId"], json!(alice.id));
    assert_eq!(received["ciphertext"], envelope["ciphertext"]);
}

#[sqlx::test]
async fn envelope_is_acknowledged_only_after_its_commit(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (mut sender, recipient) = app.create_pair().await;
    let blocker = app.lock_rows("mailboxes").await;

    sender
        .send_event(json!({"type": "envelope", "envelopes": build_envelopes(recipient.id, 1)}))
        .await;

    app.wait_for_blocked_queries(1).await;
    sender.expect_no_event().await;
    blocker.rollback().await.unwrap();
    sender.expect_event("ack").await;
    assert_eq!(app.count_rows("envelopes").await, 1);
}

#[sqlx::test]
async fn only_unacknowledged_envelopes_are_delivered_again(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (mut sender, recipient) = app.create_pair().await;
    let mut socket = recipient.connect().await;
    sender
        .send_envelopes(&build_envelopes(recipient.id, 3))
        .await;
    let mut received = socket.receive_envelopes(3).await;

    socket.acknowledge_envelopes(&[received.remove(1)]).await;
    app.wait_for_row_count("envelopes", 2).await;

    assert_eq!(
        recipient.connect().await.receive_envelopes(2).await,
        received
    );
}

#[sqlx::test]
async fn acknowledgement_leaves_no_record_of_the_pair(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (mut sender, recipient) = app.create_pair().await;
    sender
        .send_envelopes(&build_envelopes(recipient.id, 3))
        .await;

    recipient.connect().await.drain_envelopes(3).await;

    app.wait_for_row_count("envelopes", 0).await;
    assert_eq!(app.count_rows("sender_quotas").await, 0);
    assert_eq!(app.count_rows("mailboxes WHERE stored_bytes <> 0").await, 0);
}

#[sqlx::test]
async fn repeated_envelope_is_stored_and_delivered_once(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (mut sender, recipient) = app.create_pair().await;
    let mut socket = recipient.connect().await;
    let envelopes = build_envelopes(recipient.id, 2);
    sender.send_envelope(&envelopes[0]).await;

    assert_eq!(
        sender.send_envelopes(&envelopes).await,
        ["stored", "stored"]
    );

    assert_eq!(
        list_ids(&socket.receive_envelopes(2).await),
        list_ids(&envelopes)
    );
    assert_eq!(
        app.count_rows("sender_quotas WHERE envelope_count = 2")
            .await,
        1
    );
}

#[sqlx::test]
async fn envelope_repeated_within_a_frame_is_stored_once(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (mut sender, recipient) = app.create_pair().await;
    let envelope = build_envelope(recipient.id, "x");

    sender
        .send_event(json!({"type": "envelope", "envelopes": [envelope, envelope]}))
        .await;

    assert_eq!(sender.expect_event("ack").await["ids"][0], envelope["id"]);
    assert_eq!(app.count_rows("envelopes").await, 1);
}

#[sqlx::test]
async fn same_id_from_another_sender_is_another_envelope(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (mut first_sender, recipient) = app.create_pair().await;
    let second_sender = app.register_device().await;
    let envelope = build_envelope(recipient.id, "x");
    first_sender.send_envelope(&envelope).await;
    second_sender.connect().await.send_envelope(&envelope).await;
    let mut socket = recipient.connect().await;
    let received = socket.receive_envelopes(2).await;

    socket.acknowledge_envelopes(&received[..1]).await;

    app.wait_for_row_count("envelopes", 1).await;
    assert_eq!(
        recipient.connect().await.receive_envelopes(1).await,
        received[1..]
    );
}

#[sqlx::test]
async fn only_the_recipient_can_acknowledge(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (mut sender, recipient) = app.create_pair().await;
    let envelopes = build_envelopes(recipient.id, 2);
    sender.send_envelope(&envelopes[0]).await;

    sender.acknowledge_envelopes(&envelopes).await;
    sender.send_envelope(&envelopes[1]).await;

    assert_eq!(app.count_rows("envelopes").await, 2);
}

#[sqlx::test]
async fn refusals_do_not_affect_the_rest_of_a_frame(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (mut sender, revoked) = app.create_pair().await;
    let active = app.register_device_with_email(&revoked.email).await;
    let envelopes = [Uuid::new_v4(), revoked.id, active.id].map(|id| build_envelope(id, "x"));

    let outcomes = sender.send_envelopes(&envelopes).await;

    assert_eq!(
        outcomes,
        ["unknown_recipient", "recipient_revoked", "stored"]
    );
}

#[sqlx::test]
async fn delivery_pauses_at_a_full_window(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (mut sender, recipient) = app.create_pair().await;
    let mut socket = recipient.connect().await;
    sender
        .send_envelopes(&build_envelopes(recipient.id, DELIVERY_WINDOW))
        .await;
    let received = socket.receive_envelopes(DELIVERY_WINDOW).await;

    sender
        .send_envelope(&build_envelope(recipient.id, "x"))
        .await;

    socket.expect_no_event().await;
    socket.acknowledge_envelopes(&received).await;
    socket.receive_envelopes(1).await;
}

#[sqlx::test]
async fn concurrent_senders_on_two_nodes_each_keep_their_order(pool: PgPool) {
    let nodes = [
        TestApp::start(pool.clone()).await,
        TestApp::start(pool).await,
    ];
    let recipient = nodes[0].register_device().await;
    let mut socket = recipient.connect().await;
    let send_stream = async |node: &TestApp| {
        let mut sender = node.register_device().await.connect().await;
        let envelopes = build_envelopes(recipient.id, 600);
        for frame in envelopes.chunks(20) {
            sender.send_envelopes(frame).await;
        }
        // Without NATS, this is how the first node learns of the second node's last writes.
        nodes[0].run_jobs().await;
        envelopes
    };

    let (streams, received) = tokio::join!(
        join_all(nodes.iter().map(send_stream)),
        socket.drain_envelopes(1200)
    );

    for sent in streams {
        let sent_ids = list_ids(&sent);
        let mut received_ids = list_ids(&received);
        received_ids.retain(|id| sent_ids.contains(id));
        assert_eq!(received_ids, sent_ids);
    }
}

#[sqlx::test]
async fn recipient_that_stops_reading_blocks_no_sender_and_loses_nothing(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let (mut sender, recipient) = app.create_pair().await;
    let mut stalled_socket = recipient.connect().await;

    let envelopes = overflow_socket_buffers(&mut sender, recipient.id).await;

    let received = stalled_socket.drain_envelopes(envelopes.len()).await;
    assert_eq!(list_ids(&received), list_ids(&envelopes));
}
