pub mod apple;
mod magic_code;
mod session;
mod sign_in_mail;

const EMAIL: &str = "collector@example.com";
