use sqlx::PgPool;

use super::{
    CONTENT, PART_BYTES, age_blobs, count_files, create_blob, download_blob, read_body,
    reserve_blob, start_with_device, store_blob, upload_part,
};
use crate::support::RequestExt;

#[sqlx::test]
async fn repeated_creation_renews_the_lifetime(pool: PgPool) {
    let (app, alice) = start_with_device(pool).await;
    let id = store_blob(&alice, CONTENT).await;
    age_blobs(&app, "29 days").await;

    create_blob(&alice, id, CONTENT.len()).expect_json().await;
    age_blobs(&app, "29 days").await;
    app.run_jobs().await;

    assert_eq!(read_body(download_blob(&alice, id)).await, CONTENT);
}

#[sqlx::test]
async fn deletion_removes_the_row_and_the_file(pool: PgPool) {
    let (app, alice) = start_with_device(pool).await;
    let id = store_blob(&alice, CONTENT).await;

    alice
        .delete(&format!("/blobs/{id}"))
        .expect_status(204)
        .await;

    assert_eq!((app.count_rows("blobs").await, count_files(&app)), (0, 0));
}

#[sqlx::test]
async fn blob_expires_after_30_days(pool: PgPool) {
    let (app, alice) = start_with_device(pool).await;
    let id = store_blob(&alice, CONTENT).await;

    age_blobs(&app, "30 days").await;
    download_blob(&alice, id)
        .expect_error(404, "not_found")
        .await;
    app.run_jobs().await;

    assert_eq!((app.count_rows("blobs").await, count_files(&app)), (0, 0));
}

#[sqlx::test]
async fn abandoned_upload_expires_after_a_day(pool: PgPool) {
    let (app, alice) = start_with_device(pool).await;
    let id = reserve_blob(&alice, PART_BYTES + 1).await;
    upload_part(&alice, id, 0, &vec![0; PART_BYTES])
        .expect_json()
        .await;

    age_blobs(&app, "1 day").await;
    app.run_jobs().await;

    assert_eq!((app.count_rows("blobs").await, count_files(&app)), (0, 0));
}

#[sqlx::test]
async fn account_deletion_removes_its_blobs(pool: PgPool) {
    let (app, alice) = start_with_device(pool).await;
    let bob = app.register_device().await;
    let id = store_blob(&alice, CONTENT).await;

    alice.delete("/account").expect_status(204).await;
    download_blob(&bob, id).expect_error(404, "not_found").await;
    app.run_jobs().await;

    assert_eq!((app.count_rows("blobs").await, count_files(&app)), (0, 0));
}
