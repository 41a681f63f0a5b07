use serde_json::json;
use sqlx::PgPool;

use super::{JPEG, build_private_post, build_public_post};
use crate::support::{RequestExt, TestApp};

fn count_blob_files(app: &TestApp) -> usize {
    app.blob_directory.path().read_dir().unwrap().count()
}

#[sqlx::test]
async fn nobody_can_delete_the_post_of_another(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let author = app.register_device().await;
    let reader = app.register_device().await;
    let id = author
        .publish_post(&build_public_post(&[author.upload_image(JPEG).await]))
        .await;

    reader
        .delete(&format!("/posts/{id}"))
        .expect_error(404, "not_found")
        .await;
    app.run_jobs().await;

    assert_eq!(reader.find_post(&id).await["text"], "hello");
    assert_eq!(count_blob_files(&app), 1);
}

#[sqlx::test]
async fn deletion_removes_images_reactions_and_reports(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let author = app.register_device().await;
    let reader = app.register_device().await;
    let id = author
        .publish_post(&build_public_post(&[author.upload_image(JPEG).await]))
        .await;
    reader.request_reaction(&id, "👍").expect_status(204).await;
    reader.request_report(&id, "spam").expect_status(204).await;

    author
        .delete(&format!("/posts/{id}"))
        .expect_status(204)
        .await;
    app.run_jobs().await;

    for table_name in [
        "posts",
        "post_images",
        "post_reactions",
        "post_reports",
        "blobs",
    ] {
        assert_eq!(app.count_rows(table_name).await, 0, "{table_name} has rows");
    }
    assert_eq!(count_blob_files(&app), 0);
}

#[sqlx::test]
async fn account_deletion_removes_posts_images_and_reactions(pool: PgPool) {
    let app = TestApp::start(pool).await;
    let author = app.register_device().await;
    let reader = app.register_device().await;
    for build_post in [build_public_post, build_private_post] {
        author
            .publish_post(&build_post(&[author.upload_image(JPEG).await]))
            .await;
    }
    let other_post_id = reader.publish_post(&build_public_post(&[])).await;
    author
        .request_reaction(&other_post_id, "👍")
        .expect_status(204)
        .await;

    author.delete("/account").expect_status(204).await;
    app.run_jobs().await;

    assert_eq!(app.count_rows("posts").await, 1);
    assert_eq!(
        reader.find_post(&other_post_id).await["reactionCounts"],
        json!({})
    );
    assert_eq!(count_blob_files(&app), 0);
}
