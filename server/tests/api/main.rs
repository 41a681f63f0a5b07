//! The API, tested over real HTTP, WebSockets and SMTP with one database for each test.

mod support;

mod health;
