//! Single-use sign-in codes. An address has one valid code, the latest.

use chrono::{TimeDelta, Utc};
use diesel::prelude::*;
use diesel_async::RunQueryDsl;
use lettre::Address;
use unicode_normalization::UnicodeNormalization;

use super::magic_link;
use crate::{
    config::Config,
    database::Connection,
    error::{ApiError, ErrorCode},
    hashing::hash_text,
    providers::ProviderError,
    quota::Quota,
    schema::magic_codes,
    state::AppState,
};

const CODE_LENGTH: usize = 8;
pub const CODE_LIFETIME: TimeDelta = TimeDelta::minutes(15);
const MAX_ATTEMPT_COUNT: i32 = 5;
const MAX_EMAIL_LENGTH: usize = 254;

const MAILS_PER_CLIENT: Quota = Quota {
    name: "sign_in_mails_per_client",
    limit: 30,
    window: TimeDelta::hours(1),
};
const MAILS_PER_ADDRESS: Quota = Quota {
    name: "sign_in_mails_per_address",
    limit: 5,
    window: TimeDelta::hours(1),
};

/// Returns the address trimmed and lower-cased.
pub fn parse_email(text: &str) -> Result<Address, ApiError> {
    let email = text.trim().to_lowercase();
    match email.parse() {
        Ok(address) if email.len() <= MAX_EMAIL_LENGTH => Ok(address),
        _ => Err(ApiError::new(
            ErrorCode::InvalidEmail,
            "email is not a valid address",
        )),
    }
}

/// Accepts separators and full-width digits, and returns the ASCII digits.
pub fn parse_code(text: &str) -> Result<String, ApiError> {
    let code: String = text
        .nfkc()
        .filter(|character| !character.is_whitespace() && *character != '-')
        .collect();
    if code.len() == CODE_LENGTH && code.bytes().all(|byte| byte.is_ascii_digit()) {
        return Ok(code);
    }
    Err(ApiError::new(
        ErrorCode::InvalidCode,
        format!("code must have {CODE_LENGTH} digits"),
    ))
}

fn hash_code(config: &Config, email: &str, code: &str) -> String {
    hash_text(&config.session_secret, &format!("{email} {code}"))
}

/// A mail that fails leaves the previous code valid and does not count against the address. Its
/// code is never stored, so failures cannot give an address more than its limit of attempts.
pub async fn send_code(
    state: &AppState,
    email: &Address,
    client_network: &str,
) -> Result<(), ApiError> {
    let now = Utc::now();
    let client_hash = hash_text(&state.config.session_secret, client_network);
    let email_hash = hash_text(&state.config.session_secret, email.as_ref());
    let mut connection = state.pool.get().await?;
    for (quota, subject) in [
        (MAILS_PER_CLIENT, &client_hash),
        (MAILS_PER_ADDRESS, &email_hash),
    ] {
        quota
            .consume_use(&mut connection, subject, now, ErrorCode::SignInLimitReached)
            .await?;
    }
    drop(connection);

    let code = generate_code();
    let mail = magic_link::build_mail(&state.config, email, &code);
    let delivery = state.providers.mailer.send_mail(mail).await;

    let mut connection = state.pool.get().await?;
    if let Err(error) = delivery {
        MAILS_PER_ADDRESS
            .refund_use(&mut connection, &email_hash, now)
            .await?;
        return Err(convert_mail_error(error));
    }
    Ok(store_code(&mut connection, &state.config, email.as_ref(), &code).await?)
}

fn generate_code() -> String {
    (0..CODE_LENGTH)
        .map(|_| rand::random_range('0'..='9'))
        .collect()
}

fn convert_mail_error(error: ProviderError) -> ApiError {
    let api_error = match error {
        ProviderError::Rejected(_) => {
            ApiError::new(ErrorCode::InvalidEmail, "email has no mailbox")
        }
        _ => ApiError::new(ErrorCode::MailUnavailable, "sign-in mail could not be sent"),
    };
    api_error.with_cause(error)
}

async fn store_code(
    connection: &mut Connection,
    config: &Config,
    email: &str,
    code: &str,
) -> QueryResult<()> {
    let columns = (
        magic_codes::code_hash.eq(hash_code(config, email, code)),
        magic_codes::attempt_count.eq(0),
        magic_codes::expires_at.eq(Utc::now() + CODE_LIFETIME),
    );
    diesel::insert_into(magic_codes::table)
        .values((magic_codes::email.eq(email), columns.clone()))
        .on_conflict(magic_codes::email)
        .do_update()
        .set(columns)
        .execute(connection)
        .await?;
    Ok(())
}

pub async fn consume_code(
    connection: &mut Connection,
    config: &Config,
    email: &str,
    code: &str,
) -> Result<(), ApiError> {
    let unexpired_code = magic_codes::table
        .find(email)
        .filter(magic_codes::expires_at.gt(Utc::now()));
    // The attempt is counted before the comparison, so concurrent requests cannot exceed the limit.
    let attempt_count: i32 = diesel::update(unexpired_code)
        .set(magic_codes::attempt_count.eq(magic_codes::attempt_count + 1))
        .returning(magic_codes::attempt_count)
        .get_result(connection)
        .await
        .optional()?
        .ok_or_else(|| {
            ApiError::new(
                ErrorCode::CodeExpired,
                "email has no unexpired, unused code",
            )
        })?;
    if attempt_count > MAX_ATTEMPT_COUNT {
        let message = format!("code allows {MAX_ATTEMPT_COUNT} attempts");
        return Err(ApiError::new(ErrorCode::CodeAttemptLimitReached, message));
    }
    let matching_code =
        unexpired_code.filter(magic_codes::code_hash.eq(hash_code(config, email, code)));
    match diesel::delete(matching_code).execute(connection).await? {
        0 => Err(ApiError::new(ErrorCode::InvalidCode, "code does not match")),
        _ => Ok(()),
    }
}
