//! The operator's subcommands. They need only the database.

use std::io::Write;

use anyhow::{Context, ensure};
use clap::{Args, Subcommand};
use sqlx::PgPool;
use uuid::Uuid;

use super::delete::delete_post_rows;

#[derive(Args)]
pub struct ModerationArguments {
    /// PostgreSQL connection URL
    #[arg(long, env, hide_env_values = true)]
    database_url: String,

    #[command(subcommand)]
    command: ModerationCommand,
}

#[derive(Subcommand)]
pub enum ModerationCommand {
    /// Print the reported posts, most reported first
    ListReports,
    /// Delete a post with its images, reactions and reports
    RemovePost { post_id: Uuid },
    /// Delete a post's reports and keep the post
    DismissReports { post_id: Uuid },
}

pub async fn run_moderation(arguments: ModerationArguments) -> anyhow::Result<()> {
    let pool = PgPool::connect(&arguments.database_url)
        .await
        .context("cannot connect to DATABASE_URL")?;
    run_command(&pool, arguments.command, &mut std::io::stdout()).await
}

pub async fn run_command(
    pool: &PgPool,
    command: ModerationCommand,
    output: &mut impl Write,
) -> anyhow::Result<()> {
    match command {
        ModerationCommand::ListReports => write_reports(pool, output).await?,
        ModerationCommand::RemovePost { post_id } => {
            let is_deleted = delete_post_rows(pool, post_id, None).await?;
            ensure!(is_deleted, "post {post_id} does not exist");
            writeln!(output, "removed post {post_id}")?;
        }
        ModerationCommand::DismissReports { post_id } => {
            let deletion = sqlx::query!("DELETE FROM post_reports WHERE post_id = $1", post_id)
                .execute(pool)
                .await?;
            ensure!(
                deletion.rows_affected() > 0,
                "post {post_id} has no reports"
            );
            writeln!(output, "dismissed the reports of post {post_id}")?;
        }
    }
    Ok(())
}

async fn write_reports(pool: &PgPool, output: &mut impl Write) -> anyhow::Result<()> {
    let posts = sqlx::query!(
        r#"SELECT posts.id, author_id, display_name, text AS "text!", count(*) AS "report_count!",
               string_agg(DISTINCT reason, ', ') AS "reasons!",
               ARRAY(SELECT blob_id FROM post_images WHERE post_id = posts.id ORDER BY index) AS "image_ids!"
           FROM post_reports JOIN posts ON posts.id = post_id JOIN accounts ON accounts.id = author_id
           GROUP BY posts.id, accounts.id ORDER BY count(*) DESC, sequence"#
    )
    .fetch_all(pool)
    .await?;
    for post in &posts {
        // `{:?}` escapes control characters, so users' text cannot drive the terminal.
        writeln!(output, "post {}", post.id)?;
        writeln!(
            output,
            "  reports: {} ({})",
            post.report_count, post.reasons
        )?;
        writeln!(
            output,
            "  author:  {:?} {}",
            post.display_name, post.author_id
        )?;
        writeln!(output, "  text:    {:?}", post.text)?;
        writeln!(output, "  images:  {:?}\n", post.image_ids)?;
    }
    writeln!(output, "reported posts: {}", posts.len())?;
    Ok(())
}
