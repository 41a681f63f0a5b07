use futures_util::future::join_all;
use lanyard_server::limits::{BLOB_PART_BYTES, MAX_BLOB_BYTES, MAX_BLOB_BYTES_PER_ACCOUNT};
use reqwest::RequestBuilder;
use reqwest::multipart::{Form, Part};
use serde_json::json;
use sqlx::PgPool;
use uuid::Uuid;

use crate::support::{RequestExt, TestApp, TestDevice};

const ACCESS_KEY: &str = "access-key";
const CONTENT: &[u8] = b"0123456789";
const PART_BYTES: usize = BLOB_PART_BYTES as usize;
const MAX_BYTES: usize = MAX_BLOB_BYTES as usize;
const LARGEST_BLOBS_PER_ACCOUNT: usize = MAX_BLOB_BYTES_PER_ACCOUNT as usize / MAX_BYTES;

fn create_blob(device: &TestDevice, id: Uuid, size_bytes: usize) -> RequestBuilder {
    device
        .put(&format!("/blobs/{id}"))
        .json(&json!({"sizeBytes": size_bytes, "accessKey": ACCESS_KEY}))
}

fn upload_part(device: &TestDevice, id: Uuid, index: u8, bytes: &[u8]) -> RequestBuilder {
    device
        .put(&format!("/blobs/{id}/parts/{index}"))
        .multipart(Form::new().part("part", Part::bytes(bytes.to_vec())))
}

fn download_blob(device: &TestDevice, id: Uuid) -> RequestBuilder {
    device
        .get(&format!("/blobs/{id}"))
        .header("Blob-Access-Key", ACCESS_KEY)
}

async fn reserve_blob(device: &TestDevice, size_bytes: usize) -> Uuid {
    let id = Uuid::new_v4();
    create_blob(device, id, size_bytes).expect_json().await;
    id
}

async fn store_blob(device: &TestDevice, content: &[u8]) -> Uuid {
    let id = reserve_blob(device, content.len()).await;
    for (index, part) in (0..).zip(content.chunks(PART_BYTES)) {
        upload_part(device, id, index, part).expect_json().await;
    }
    id
}

async fn read_body(request: RequestBuilder) -> Vec<u8> {
    let response = request.send().await.unwrap().error_for_status().unwrap();
    response.bytes().await.unwrap().to_vec()
}

async fn age_blobs(app: &TestApp, interval: &str) {
    app.execute_sql(&format!(
        "UPDATE blobs SET expires_at = expires_at - interval '{interval}'"
    ))
    .await;
}

fn count_files(app: &TestApp) -> usize {
    app.blob_directory.path().read_dir().unwrap().count()
}

async fn start_with_device(pool: PgPool) -> (TestApp, TestDevice) {
    let app = TestApp::start(pool).await;
    let device = app.register_device().await;
    (app, device)
}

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
