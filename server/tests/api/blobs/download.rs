use sqlx::PgPool;

use super::{
    CONTENT, PART_BYTES, download_blob, read_body, reserve_blob, start_with_device, store_blob,
    upload_part,
};
use crate::support::RequestExt;

#[sqlx::test]
async fn blob_of_several_parts_downloads_intact(pool: PgPool) {
    let (app, alice) = start_with_device(pool).await;
    let bob = app.register_device().await;
    let content: Vec<u8> = (0..251).cycle().take(PART_BYTES + 1000).collect();

    let id = store_blob(&alice, &content).await;

    assert!(read_body(download_blob(&bob, id)).await == content);
}

#[sqlx::test]
async fn range_request_returns_only_that_range(pool: PgPool) {
    let (_app, alice) = start_with_device(pool).await;
    let id = store_blob(&alice, CONTENT).await;

    let request = download_blob(&alice, id).header("Range", "bytes=2-4");

    assert_eq!(read_body(request).await, b"234");
}

#[sqlx::test]
async fn range_outside_the_blob_is_refused(pool: PgPool) {
    let (_app, alice) = start_with_device(pool).await;
    let id = store_blob(&alice, CONTENT).await;

    let request = download_blob(&alice, id).header("Range", "bytes=50-60");

    request.expect_error(400, "invalid_request").await;
}

#[sqlx::test]
async fn download_with_another_access_key_is_refused(pool: PgPool) {
    let (_app, alice) = start_with_device(pool).await;
    let id = store_blob(&alice, CONTENT).await;

    let request = alice
        .get(&format!("/blobs/{id}"))
        .header("Blob-Access-Key", "another-key");

    request.expect_error(404, "not_found").await;
}

#[sqlx::test]
async fn incomplete_blob_cannot_be_downloaded(pool: PgPool) {
    let (_app, alice) = start_with_device(pool).await;
    let id = reserve_blob(&alice, PART_BYTES + 1).await;

    upload_part(&alice, id, 0, &vec![0; PART_BYTES])
        .expect_json()
        .await;

    download_blob(&alice, id)
        .expect_error(404, "not_found")
        .await;
}
