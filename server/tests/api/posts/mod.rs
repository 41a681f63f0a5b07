mod concurrent_deletion;
mod deletion;
mod images;
mod moderation;
mod paging;
mod publishing;
mod reactions;

use lanyard_server::limits::BLOB_PART_BYTES;
use reqwest::RequestBuilder;
use reqwest::multipart::{Form, Part};
use serde_json::{Value, json};
use uuid::Uuid;

use crate::support::{RequestExt, TestDevice};

const JPEG: &[u8] = b"\xff\xd8\xff\xe0 image data";

fn build_public_post(image_ids: &[Uuid]) -> Value {
    json!({"text": "hello", "imageIds": image_ids})
}

fn build_private_post(image_ids: &[Uuid]) -> Value {
    json!({"ciphertext": "AAEC", "imageIds": image_ids})
}

impl TestDevice {
    fn request_new_post(&self, body: &Value) -> RequestBuilder {
        self.put(&format!("/posts/{}", Uuid::new_v4())).json(body)
    }

    /// Returns the post's id.
    async fn publish_post(&self, body: &Value) -> String {
        let post = self.request_new_post(body).expect_json().await;
        post["id"].as_str().unwrap().to_owned()
    }

    /// Returns JSON null for a post that does not exist.
    async fn find_post(&self, id: &str) -> Value {
        let request = self.post("/posts/lookup").json(&json!({"ids": [id]}));
        request.expect_json().await[0].clone()
    }

    fn request_reaction(&self, post_id: &str, content: &str) -> RequestBuilder {
        self.put(&format!("/posts/{post_id}/reaction"))
            .json(&json!({"content": content}))
    }

    fn request_report(&self, post_id: &str, reason: &str) -> RequestBuilder {
        self.put(&format!("/posts/{post_id}/report"))
            .json(&json!({"reason": reason}))
    }

    async fn upload_image(&self, content: &[u8]) -> Uuid {
        let id = Uuid::new_v4();
        self.put(&format!("/blobs/{id}"))
            .json(&json!({"sizeBytes": content.len(), "accessKey": "key"}))
            .expect_status(200)
            .await;
        for (index, part) in content.chunks(BLOB_PART_BYTES as usize).enumerate() {
            self.put(&format!("/blobs/{id}/parts/{index}"))
                .multipart(Form::new().part("part", Part::bytes(part.to_vec())))
                .expect_status(200)
                .await;
        }
        id
    }
}
