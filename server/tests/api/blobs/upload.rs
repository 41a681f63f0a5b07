use futures_util::future::join_all;
use sqlx::PgPool;
use uuid::Uuid;

use super::{
    CONTENT, LARGEST_BLOBS_PER_ACCOUNT, MAX_BYTES, PART_BYTES, create_blob, download_blob,
    read_body, reserve_blob, start_with_device, store_blob, upload_part,
};
use crate::support::RequestExt;

#[sqlx::test]
async fn repeated_creation_returns_the_resume_offset(pool: PgPool) {
    let (_app, alice) = start_with_device(pool).await;
    let id = reserve_blob(&alice, PART_BYTES + 1).await;
    upload_part(&alice, id, 0, &vec![0; PART_BYTES])
        .expect_json()
        .await;

    let status = create_blob(&alice, id, PART_BYTES + 1).expect_json().await;

    assert_eq!(status["uploadedBytes"], PART_BYTES);
}

#[sqlx::test]
async fn repeated_part_does_not_change_the_blob(pool: PgPool) {
    let (_app, alice) = start_with_device(pool).await;
    let id = store_blob(&alice, CONTENT).await;

    upload_part(&alice, id, 0, b"abcdefghij")
        .expect_json()
        .await;

    assert_eq!(read_body(download_blob(&alice, id)).await, CONTENT);
}

#[sqlx::test]
async fn part_out_of_order_is_refused(pool: PgPool) {
    let (_app, alice) = start_with_device(pool).await;
    let id = reserve_blob(&alice, PART_BYTES + CONTENT.len()).await;

    upload_part(&alice, id, 1, CONTENT)
        .expect_error(400, "invalid_request")
        .await;
}

#[sqlx::test]
async fn part_longer_than_declared_is_refused(pool: PgPool) {
    let (_app, alice) = start_with_device(pool).await;
    let id = reserve_blob(&alice, CONTENT.len() - 1).await;

    upload_part(&alice, id, 0, CONTENT)
        .expect_error(413, "too_large")
        .await;
}

#[sqlx::test]
async fn truncated_part_can_be_sent_again(pool: PgPool) {
    let (_app, alice) = start_with_device(pool).await;
    let id = reserve_blob(&alice, CONTENT.len()).await;
    upload_part(&alice, id, 0, b"abc")
        .expect_error(400, "invalid_request")
        .await;

    upload_part(&alice, id, 0, CONTENT).expect_json().await;

    assert_eq!(read_body(download_blob(&alice, id)).await, CONTENT);
}

#[sqlx::test]
async fn part_that_is_not_multipart_is_refused(pool: PgPool) {
    let (_app, alice) = start_with_device(pool).await;
    let id = reserve_blob(&alice, CONTENT.len()).await;

    let request = alice.put(&format!("/blobs/{id}/parts/0")).body(CONTENT);

    request.expect_error(400, "invalid_request").await;
}

#[sqlx::test]
async fn only_the_uploader_can_write(pool: PgPool) {
    let (app, alice) = start_with_device(pool).await;
    let bob = app.register_device().await;
    let id = reserve_blob(&alice, CONTENT.len()).await;

    create_blob(&bob, id, CONTENT.len())
        .expect_error(409, "blob_conflict")
        .await;
    upload_part(&bob, id, 0, CONTENT)
        .expect_error(404, "not_found")
        .await;
    bob.delete(&format!("/blobs/{id}"))
        .expect_error(404, "not_found")
        .await;
}

#[sqlx::test]
async fn size_outside_the_limits_is_refused(pool: PgPool) {
    let (_app, alice) = start_with_device(pool).await;

    create_blob(&alice, Uuid::new_v4(), 0)
        .expect_error(400, "invalid_request")
        .await;
    create_blob(&alice, Uuid::new_v4(), MAX_BYTES + 1)
        .expect_error(413, "too_large")
        .await;
}

#[sqlx::test]
async fn concurrent_reservations_stop_at_the_quota(pool: PgPool) {
    let (app, alice) = start_with_device(pool).await;
    for _ in 1..LARGEST_BLOBS_PER_ACCOUNT {
        reserve_blob(&alice, MAX_BYTES).await;
    }

    join_all((0..4).map(|_| create_blob(&alice, Uuid::new_v4(), MAX_BYTES).send())).await;

    assert_eq!(
        app.count_rows("blobs").await,
        LARGEST_BLOBS_PER_ACCOUNT as i64
    );
    create_blob(&alice, Uuid::new_v4(), MAX_BYTES)
        .expect_error(403, "quota_exceeded")
        .await;
}

#[sqlx::test]
async fn part_for_a_missing_file_is_not_found(pool: PgPool) {
    let (app, alice) = start_with_device(pool).await;
    let id = reserve_blob(&alice, PART_BYTES + CONTENT.len()).await;
    app.execute_sql(&format!("UPDATE blobs SET uploaded_bytes = {PART_BYTES}"))
        .await;

    upload_part(&alice, id, 1, CONTENT)
        .expect_error(404, "not_found")
        .await;
}
