mod cleanup;
mod download;
mod upload;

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
