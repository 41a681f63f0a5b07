use anyhow::Context;
use lettre::message::Mailbox;
use lettre::message::header::ContentType;
use lettre::{Address, AsyncSmtpTransport, AsyncTransport, Message, Tokio1Executor};
use tokio::time::timeout;

use crate::config::Config;
use crate::error::{ApiError, ApiResult};
use crate::limits;

pub struct Mailer {
    transport: AsyncSmtpTransport<Tokio1Executor>,
    sender: Mailbox,
}

impl Mailer {
    pub fn new(config: &Config) -> anyhow::Result<Self> {
        let transport = AsyncSmtpTransport::<Tokio1Executor>::from_url(&config.smtp_url)
            .context("SMTP_URL is invalid")?
            .build();
        Ok(Self {
            transport,
            sender: config.mail_from.clone(),
        })
    }

    pub async fn send_code(&self, recipient: Address, code: &str) -> ApiResult<()> {
        let minutes = limits::CODE_LIFETIME.num_minutes();
        let message = Message::builder()
            .from(self.sender.clone())
            .to(recipient.into())
            .subject("Your Lanyard sign-in code")
            .message_id(None)
            .header(ContentType::TEXT_PLAIN)
            .body(format!(
                "Your Lanyard code is {code}. It works for {minutes} minutes.\n\n\
                 If you didn't ask for it, you can ignore this email.\n"
            ))
            .map_err(|_| ApiError::InvalidEmail)?;
        // lettre's own asynchronous timeout covers only the TCP handshake.
        timeout(limits::SMTP_TIMEOUT, self.transport.send(message))
            .await
            .map_err(|_| {
                tracing::warn!("SMTP delivery exceeded {:?}", limits::SMTP_TIMEOUT);
                ApiError::Unavailable("mail server")
            })?
            .map(drop)
            .map_err(|error| {
                // The text of an SMTP reply can quote the recipient, so only its status is logged.
                let status = error.status().map(u16::from);
                tracing::warn!(status, "SMTP delivery failed");
                match status {
                    Some(501 | 550 | 553) => ApiError::InvalidEmail,
                    _ => ApiError::Unavailable("mail server"),
                }
            })
    }
}
