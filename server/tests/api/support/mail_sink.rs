use std::sync::{Arc, Mutex};

use tokio::io::{AsyncBufReadExt, AsyncWriteExt, BufReader};
use tokio::net::{TcpListener, TcpStream};

type Messages = Arc<Mutex<Vec<String>>>;

/// An SMTP server on loopback. It answers 550 for `rejected@` and 451 for `deferred@` recipients.
pub struct MailSink {
    pub url: String,
    messages: Messages,
}

impl MailSink {
    pub async fn start() -> Self {
        let listener = TcpListener::bind("127.0.0.1:0").await.unwrap();
        let sink = Self {
            url: format!("smtp://{}", listener.local_addr().unwrap()),
            messages: Messages::default(),
        };
        let messages = sink.messages.clone();
        tokio::spawn(async move {
            while let Ok((stream, _)) = listener.accept().await {
                tokio::spawn(serve_session(stream, messages.clone()));
            }
        });
        sink
    }

    pub fn get_latest_code(&self, email: &str) -> String {
        let header = format!("To: {}\n", email.trim().to_lowercase());
        let messages = self.messages.lock().unwrap();
        let message = messages.iter().rfind(|message| message.contains(&header));
        let (_, text) = message
            .expect("no message has this recipient")
            .split_once("code is ")
            .unwrap();
        text[..6].to_owned()
    }
}

async fn serve_session(stream: TcpStream, messages: Messages) -> std::io::Result<()> {
    let (reader, mut writer) = stream.into_split();
    let mut lines = BufReader::new(reader).lines();
    writer.write_all(b"220 localhost\r\n").await?;
    while let Some(command) = lines.next_line().await? {
        let reply = match command.as_str() {
            "DATA" => {
                writer.write_all(b"354 Start mail input\r\n").await?;
                let mut message = String::new();
                while let Some(line) = lines.next_line().await?
                    && line != "."
                {
                    message.extend([&line, "\n"]);
                }
                messages.lock().unwrap().push(message);
                "250 OK\r\n"
            }
            "QUIT" => "221 Closing\r\n",
            _ if command.starts_with("RCPT TO:<rejected@") => "550 No such mailbox\r\n",
            _ if command.starts_with("RCPT TO:<deferred@") => "451 Local error\r\n",
            _ => "250 OK\r\n",
        };
        writer.write_all(reply.as_bytes()).await?;
    }
    Ok(())
}
