//! The one error type of the HTTP API.

use actix_web::{HttpResponse, ResponseError, http::StatusCode};
use diesel::{
    pg::sql_state,
    result::{DatabaseErrorKind, Error as DieselError},
};
use diesel_async::pooled_connection::deadpool::PoolError;
use serde::{Deserialize, Serialize};
use utoipa::ToSchema;

/// Stable identifier of a failure. Clients branch on it, never on the message.
#[derive(Clone, Copy, Debug, Deserialize, Eq, PartialEq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum ErrorCode {
    InvalidRequest,
    InvalidEmail,
    InvalidCode,
    CodeExpired,
    InvalidAppleToken,
    InvalidReceipt,
    UnsupportedCurrency,
    PhotoEmpty,
    PhotoCorrupt,
    Unauthorized,
    SubscriptionRequired,
    ConsentRequired,
    NotFound,
    ScanStateConflict,
    EstimateMismatch,
    ItemLimitReached,
    ItemPurged,
    BodyTooLarge,
    PhotoTooLarge,
    PhotoTooManyPixels,
    PhotoUnsupportedFormat,
    CodeAttemptLimitReached,
    SignInLimitReached,
    IdentificationLimitReached,
    ChatLimitReached,
    InternalError,
    MailUnavailable,
    AppleUnavailable,
    StoreUnavailable,
    AssistantUnavailable,
    StorageUnavailable,
    DatabaseUnavailable,
}

impl From<ErrorCode> for StatusCode {
    fn from(code: ErrorCode) -> Self {
        use ErrorCode::*;
        match code {
            InvalidRequest | InvalidEmail | InvalidCode | CodeExpired | InvalidAppleToken
            | InvalidReceipt | UnsupportedCurrency | PhotoEmpty | PhotoCorrupt => Self::BAD_REQUEST,
            Unauthorized => Self::UNAUTHORIZED,
            SubscriptionRequired => Self::PAYMENT_REQUIRED,
            ConsentRequired => Self::FORBIDDEN,
            NotFound => Self::NOT_FOUND,
            ScanStateConflict | EstimateMismatch | ItemLimitReached => Self::CONFLICT,
            ItemPurged => Self::GONE,
            BodyTooLarge | PhotoTooLarge | PhotoTooManyPixels => Self::PAYLOAD_TOO_LARGE,
            PhotoUnsupportedFormat => Self::UNSUPPORTED_MEDIA_TYPE,
            CodeAttemptLimitReached
            | SignInLimitReached
            | IdentificationLimitReached
            | ChatLimitReached => Self::TOO_MANY_REQUESTS,
            InternalError => Self::INTERNAL_SERVER_ERROR,
            MailUnavailable | AppleUnavailable | StoreUnavailable | AssistantUnavailable
            | StorageUnavailable | DatabaseUnavailable => Self::SERVICE_UNAVAILABLE,
        }
    }
}

#[derive(Debug, Deserialize, Serialize, ToSchema)]
pub struct ErrorResponse {
    pub code: ErrorCode,
    /// Technical description for developers; the app never displays it.
    pub message: String,
}

#[derive(Debug, thiserror::Error)]
#[error("{message}")]
pub struct ApiError {
    pub code: ErrorCode,
    message: String,
    /// Logged with the request and never sent to the client.
    #[source]
    pub cause: Option<anyhow::Error>,
}

impl ApiError {
    pub fn new(code: ErrorCode, message: impl Into<String>) -> Self {
        Self {
            code,
            message: message.into(),
            cause: None,
        }
    }

    pub fn invalid_request(message: impl Into<String>) -> Self {
        Self::new(ErrorCode::InvalidRequest, message)
    }

    pub fn not_found(resource: &str, id: impl std::fmt::Display) -> Self {
        Self::new(
            ErrorCode::NotFound,
            format!("{resource} {id} does not exist"),
        )
    }

    pub fn with_cause(self, cause: impl Into<anyhow::Error>) -> Self {
        Self {
            cause: Some(cause.into()),
            ..self
        }
    }

    fn database_unavailable(cause: impl Into<anyhow::Error>) -> Self {
        Self::new(ErrorCode::DatabaseUnavailable, "database connection failed").with_cause(cause)
    }
}

impl ResponseError for ApiError {
    fn status_code(&self) -> StatusCode {
        self.code.into()
    }

    fn error_response(&self) -> HttpResponse {
        HttpResponse::build(self.status_code()).json(ErrorResponse {
            code: self.code,
            message: self.message.clone(),
        })
    }
}

impl From<anyhow::Error> for ApiError {
    fn from(cause: anyhow::Error) -> Self {
        Self::new(ErrorCode::InternalError, "internal server error").with_cause(cause)
    }
}

impl From<tokio::task::JoinError> for ApiError {
    fn from(cause: tokio::task::JoinError) -> Self {
        anyhow::Error::from(cause).into()
    }
}

impl From<PoolError> for ApiError {
    fn from(cause: PoolError) -> Self {
        Self::database_unavailable(cause)
    }
}

impl From<DieselError> for ApiError {
    fn from(cause: DieselError) -> Self {
        if is_connection_lost(&cause) {
            Self::database_unavailable(cause)
        } else {
            anyhow::Error::from(cause).into()
        }
    }
}

fn is_connection_lost(error: &DieselError) -> bool {
    use DatabaseErrorKind::{ClosedConnection, UnableToSendCommand};
    match error {
        DieselError::DatabaseError(ClosedConnection | UnableToSendCommand, _)
        | DieselError::BrokenTransactionManager => true,
        // A PostgreSQL server that stops sends these codes to the statements in flight.
        DieselError::DatabaseError(_, information) => matches!(
            information.sqlstate(),
            Some(sql_state::ADMIN_SHUTDOWN | sql_state::CRASH_SHUTDOWN)
        ),
        DieselError::RollbackErrorOnCommit { commit_error, .. } => is_connection_lost(commit_error),
        _ => false,
    }
}
