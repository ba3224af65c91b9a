pub mod apple;
mod magic_code;
mod session;
