use std::collections::BTreeMap;

use axum::extract::State;
use chrono::{DateTime, Utc};
use serde::{Deserialize, Serialize};
use sqlx::{PgExecutor, PgPool};
use utoipa::{IntoParams, ToSchema};
use utoipa_axum::router::OpenApiRouter;
use utoipa_axum::routes;
use uuid::Uuid;

use crate::auth::AuthenticatedDevice;
use crate::binary::Base64;
use crate::error::ApiResult;
use crate::extract::{Json, Query};
use crate::limits::{self, POST_PAGE_LENGTH};
use crate::state::AppState;

/// One row more than a page tells whether another page follows.
const PAGE_QUERY_LIMIT: i64 = POST_PAGE_LENGTH as i64 + 1;

type ReactionCounts = sqlx::types::Json<BTreeMap<String, i32>>;

pub fn router() -> OpenApiRouter<AppState> {
    OpenApiRouter::new()
        .routes(routes!(list_posts))
        .routes(routes!(lookup_posts))
}

/// A public post has `text`, and a private post has `ciphertext`.
#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct Post {
    id: Uuid,
    pub(super) author_id: Uuid,
    author_name: String,
    text: Option<String>,
    ciphertext: Option<Base64>,
    image_ids: Vec<Uuid>,
    created_at: DateTime<Utc>,
    /// Keyed by the reaction's `content`.
    reaction_counts: BTreeMap<String, i32>,
    /// The `content` of the requesting account's reaction.
    own_reaction: Option<String>,
}

#[derive(Serialize, ToSchema)]
#[serde(rename_all = "camelCase")]
pub struct PostPage {
    pub posts: Vec<Post>,
    /// Null on the last page.
    next_cursor: Option<String>,
}

#[derive(Deserialize, IntoParams)]
#[serde(rename_all = "camelCase")]
#[into_params(parameter_in = Query)]
struct PageQuery {
    author_id: Option<Uuid>,
    /// The previous page's `nextCursor`.
    #[param(value_type = Option<String>)]
    cursor: Option<i64>,
}

#[derive(Deserialize, ToSchema)]
struct PostLookup {
    ids: Vec<Uuid>,
}

struct PageRow {
    id: Uuid,
    sequence: i64,
}

/// Lists public posts, newest first. An account that names itself in `authorId` gets its private posts too.
#[utoipa::path(get, path = "/posts", params(PageQuery), responses((status = 200, body = PostPage)))]
async fn list_posts(
    State(state): State<AppState>,
    device: AuthenticatedDevice,
    Query(query): Query<PageQuery>,
) -> ApiResult<Json<PostPage>> {
    let (pool, viewer_id) = (&state.pool, device.account_id);
    let cursor = query.cursor.unwrap_or(i64::MAX);
    let page = match query.author_id {
        Some(author_id) => read_author_page(pool, viewer_id, author_id, cursor).await?,
        None => read_public_page(pool, viewer_id, cursor).await?,
    };
    Ok(Json(page))
}

/// Returns those of the posts that exist, newest first. The ids travel in the body, so no proxy logs who reads a private post.
#[utoipa::path(post, path = "/posts/lookup", request_body = PostLookup, responses((status = 200, body = Vec<Post>)))]
async fn lookup_posts(
    State(state): State<AppState>,
    device: AuthenticatedDevice,
    Json(lookup): Json<PostLookup>,
) -> ApiResult<Json<Vec<Post>>> {
    limits::require_max_items("ids", &lookup.ids, POST_PAGE_LENGTH)?;
    let posts = find_posts(&state.pool, &lookup.ids, device.account_id).await?;
    Ok(Json(posts))
}

/// Returns the page of public posts whose sequence numbers are below `cursor`.
pub async fn read_public_page(
    pool: &PgPool,
    viewer_id: Uuid,
    cursor: i64,
) -> sqlx::Result<PostPage> {
    let rows = sqlx::query_as!(
        PageRow,
        "SELECT id, sequence FROM posts WHERE text IS NOT NULL AND sequence < $1
         ORDER BY sequence DESC LIMIT $2",
        cursor,
        PAGE_QUERY_LIMIT,
    )
    .fetch_all(pool)
    .await?;
    build_page(pool, viewer_id, &rows).await
}

async fn read_author_page(
    pool: &PgPool,
    viewer_id: Uuid,
    author_id: Uuid,
    cursor: i64,
) -> sqlx::Result<PostPage> {
    let rows = sqlx::query_as!(
        PageRow,
        "SELECT id, sequence FROM posts
         WHERE author_id = $1 AND (text IS NOT NULL OR author_id = $2) AND sequence < $3
         ORDER BY sequence DESC LIMIT $4",
        author_id,
        viewer_id,
        cursor,
        PAGE_QUERY_LIMIT,
    )
    .fetch_all(pool)
    .await?;
    build_page(pool, viewer_id, &rows).await
}

async fn build_page(pool: &PgPool, viewer_id: Uuid, rows: &[PageRow]) -> sqlx::Result<PostPage> {
    let ids: Vec<_> = rows
        .iter()
        .take(POST_PAGE_LENGTH)
        .map(|row| row.id)
        .collect();
    let has_next_page = rows.len() > POST_PAGE_LENGTH;
    Ok(PostPage {
        posts: find_posts(pool, &ids, viewer_id).await?,
        next_cursor: has_next_page.then(|| rows[POST_PAGE_LENGTH - 1].sequence.to_string()),
    })
}

pub async fn find_posts(
    executor: impl PgExecutor<'_>,
    ids: &[Uuid],
    viewer_id: Uuid,
) -> sqlx::Result<Vec<Post>> {
    sqlx::query!(
        r#"SELECT id, author_id, text, ciphertext, created_at,
               (SELECT display_name FROM accounts WHERE id = author_id) AS "author_name!",
               ARRAY(SELECT blob_id FROM post_images WHERE post_id = posts.id ORDER BY index) AS "image_ids!",
               (SELECT content FROM post_reactions WHERE post_id = posts.id AND account_id = $2) AS own_reaction,
               (SELECT json_object_agg(content, count) FROM (
                   SELECT content, count(*) FROM post_reactions WHERE post_id = posts.id
                   GROUP BY content ORDER BY count DESC LIMIT $3
               ) AS counts) AS "reaction_counts: ReactionCounts"
           FROM posts WHERE id = ANY($1) ORDER BY sequence DESC"#,
        ids,
        viewer_id,
        limits::MAX_DISTINCT_REACTIONS_PER_POST,
    )
    .map(|row| Post {
        id: row.id,
        author_id: row.author_id,
        author_name: row.author_name,
        text: row.text,
        ciphertext: row.ciphertext.map(Base64),
        image_ids: row.image_ids,
        created_at: row.created_at,
        reaction_counts: row.reaction_counts.unwrap_or_default().0,
        own_reaction: row.own_reaction,
    })
    .fetch_all(executor)
    .await
}
