use lanyard_server::limits::MAX_POST_IMAGE_BYTES;
use sqlx::PgPool;

use super::{JPEG, build_private_post, build_public_post};
use crate::support::{RequestExt, TestApp};

#[sqlx::test]
async fn public_image_is_served_so_that_no_browser_runs_it(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let author = app.register_device().await;
    let reader = app.register_device().await;
    let image_id = author.upload_image(JPEG).await;
    author.publish_post(&build_public_post(&[image_id])).await;

    let response = reader
        .get(&format!("/posts/images/{image_id}"))
        .expect_status(200)
        .await;

    let headers = response.headers();
    assert_eq!(headers["content-type"], "image/jpeg");
    assert_eq!(headers["x-content-type-options"], "nosniff");
    assert_eq!(
        headers["content-security-policy"],
        "default-src 'none'; sandbox"
    );
    assert_eq!(response.bytes().await.unwrap(), JPEG);
}

#[sqlx::test]
async fn public_image_must_be_a_jpeg_or_png(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let author = app.register_device().await;
    let image_id = author.upload_image(b"<svg></svg>").await;

    author
        .request_new_post(&build_public_post(&[image_id]))
        .expect_error(400, "invalid_request")
        .await;

    assert_eq!(app.count_rows("posts").await, 0);
}

#[sqlx::test]
async fn private_image_is_not_served_without_its_access_key(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let author = app.register_device().await;
    let reader = app.register_device().await;
    let image_id = author.upload_image(JPEG).await;
    author.publish_post(&build_private_post(&[image_id])).await;

    reader
        .get(&format!("/posts/images/{image_id}"))
        .expect_error(404, "not_found")
        .await;
}

#[sqlx::test]
async fn blob_of_another_account_is_refused(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let author = app.register_device().await;
    let reader = app.register_device().await;
    let image_id = reader.upload_image(JPEG).await;

    author
        .request_new_post(&build_public_post(&[image_id]))
        .expect_error(400, "invalid_request")
        .await;
}

#[sqlx::test]
async fn image_belongs_to_one_post(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let author = app.register_device().await;
    let body = build_public_post(&[author.upload_image(JPEG).await]);
    author.publish_post(&body).await;

    author
        .request_new_post(&body)
        .expect_error(400, "invalid_request")
        .await;
}

#[sqlx::test]
async fn post_is_limited_to_four_images(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let author = app.register_device().await;
    let mut image_ids = Vec::new();
    for _ in 0..5 {
        image_ids.push(author.upload_image(JPEG).await);
    }

    author
        .request_new_post(&build_public_post(&image_ids))
        .expect_error(400, "invalid_request")
        .await;
    author
        .request_new_post(&build_public_post(&image_ids[..4]))
        .expect_status(200)
        .await;
}

#[sqlx::test]
async fn oversized_image_is_refused(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let author = app.register_device().await;
    let image_id = author
        .upload_image(&vec![0; MAX_POST_IMAGE_BYTES as usize + 1])
        .await;

    author
        .request_new_post(&build_private_post(&[image_id]))
        .expect_error(413, "too_large")
        .await;
}

#[sqlx::test]
async fn image_of_a_post_does_not_expire(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let author = app.register_device().await;
    let image_id = author.upload_image(b"ciphertext").await;

    author.publish_post(&build_private_post(&[image_id])).await;

    assert_eq!(
        app.count_rows("blobs WHERE expires_at = 'infinity'").await,
        1
    );
}

#[sqlx::test]
async fn image_whose_file_is_missing_is_not_found(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let author = app.register_device().await;
    let image_id = author.upload_image(JPEG).await;
    author.publish_post(&build_public_post(&[image_id])).await;
    std::fs::remove_file(app.blob_directory.path().join(image_id.to_string())).unwrap();

    author
        .get(&format!("/posts/images/{image_id}"))
        .expect_error(404, "not_found")
        .await;
}
