//! The JSON that the vision model replies with. `prompt.md` describes the same fields.

use serde::Deserialize;
use serde_with::{As, DefaultOnError};

use super::IdentifierOutcome;
use crate::{
    providers::{
        ProviderError,
        model_client::{ResponseFormat, Schema},
    },
    stamps::{Candidate, StampDetails},
};

/// Fields are optional although the schema requires them, because not every server enforces it.
#[derive(Deserialize)]
struct Reply {
    is_stamp: bool,
    postmark: Option<String>,
    candidates: Option<Vec<ReplyCandidate>>,
}

#[derive(Deserialize)]
struct ReplyCandidate {
    country: Option<String>,
    #[serde(default, with = "As::<DefaultOnError>")]
    year: Option<i32>,
    denomination: Option<String>,
    colour: Option<String>,
    issue_name: Option<String>,
    catalogue_hint: Option<String>,
    variety_note: Option<String>,
    search_query: Option<String>,
    confidence: Option<f64>,
}

impl From<ReplyCandidate> for Candidate {
    fn from(candidate: ReplyCandidate) -> Self {
        Self {
            details: StampDetails {
                country: candidate.country.unwrap_or_default(),
                year: candidate.year,
                denomination: candidate.denomination.unwrap_or_default(),
                colour: candidate.colour,
                issue_name: candidate.issue_name,
                catalogue_hint: candidate.catalogue_hint,
            },
            confidence: candidate.confidence.unwrap_or_default().round() as i32,
            search_query: candidate.search_query.unwrap_or_default(),
            variety_note: candidate.variety_note,
            is_corrected: false,
        }
    }
}

pub fn build_response_format() -> ResponseFormat {
    let candidate = Schema::new_object(vec![
        ("country", Schema::String),
        ("year", Schema::Integer),
        ("denomination", Schema::String),
        ("colour", Schema::String),
        ("issue_name", Schema::String),
        ("catalogue_hint", Schema::String),
        ("variety_note", Schema::String),
        ("search_query", Schema::String),
        ("confidence", Schema::Integer),
    ]);
    let postmark = Schema::Enum {
        r#enum: &["present", "absent", "unclear"],
    };
    ResponseFormat::JsonSchema {
        name: "stamp_identification",
        strict: true,
        schema: Schema::new_object(vec![
            // Never parsed: it makes the model transcribe the stamp before it names an issuer.
            ("inscriptions", Schema::String),
            ("is_stamp", Schema::Boolean),
            ("postmark", postmark),
            ("candidates", Schema::new_array(candidate)),
        ]),
    }
}

/// Parses the first JSON object in `text`, ignoring a Markdown fence or prose around it.
pub fn parse_reply(text: &str) -> Result<IdentifierOutcome, ProviderError> {
    let start_index = text
        .find('{')
        .ok_or_else(|| ProviderError::Failed("reply contains no JSON object".to_owned()))?;
    let json = &text[start_index..];
    let reply =
        Reply::deserialize(&mut serde_json::Deserializer::from_str(json)).map_err(|error| {
            ProviderError::Failed(format!("reply does not match the schema: {error}"))
        })?;
    if !reply.is_stamp {
        return Ok(IdentifierOutcome::NotAStamp);
    }
    Ok(IdentifierOutcome::Stamp {
        candidates: reply
            .candidates
            .into_iter()
            .flatten()
            .map(Candidate::from)
            .collect(),
        has_postmark: match reply.postmark.as_deref() {
            Some("present") => Some(true),
            Some("absent") => Some(false),
            _ => None,
        },
    })
}
