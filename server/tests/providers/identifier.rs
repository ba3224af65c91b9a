use perfora_server::{
    providers::{ProviderError, identifier::IdentifierOutcome},
    stamps::{Candidate, StampDetails},
};
use serde_json::{Value, json};
use wiremock::ResponseTemplate;

use crate::model_server::{
    ModelServer, build_choice_response, build_completion, build_refusal, capture_identifier_request,
};

fn build_reply() -> Value {
    json!({
        "inscriptions": "SVERIGE FRIMÄRKE 5 ÖRE",
        "is_stamp": true,
        "postmark": "present",
        "candidates": [{
            "country": "Sweden",
            "year": 1872,
            "denomination": "5 öre",
            "colour": "green",
            "issue_name": "Ring Type",
            "catalogue_hint": "Scott 19",
            "variety_note": "Measure the perforation.",
            "search_query": "Sweden 1872 5 ore",
            "confidence": 81,
        }],
    })
}

fn build_expected_outcome(has_postmark: Option<bool>) -> IdentifierOutcome {
    let candidates = vec![Candidate {
        details: StampDetails {
            country: "Sweden".into(),
            year: Some(1872),
            denomination: "5 öre".into(),
            colour: Some("green".into()),
            issue_name: Some("Ring Type".into()),
            catalogue_hint: Some("Scott 19".into()),
        },
        confidence: 81,
        search_query: "Sweden 1872 5 ore".into(),
        variety_note: Some("Measure the perforation.".into()),
        is_corrected: false,
    }];
    IdentifierOutcome::Stamp {
        candidates,
        has_postmark,
    }
}

async fn identify_with_response(
    response: ResponseTemplate,
) -> Result<IdentifierOutcome, ProviderError> {
    ModelServer::start([response])
        .await
        .identify_stamp(&[])
        .await
}

async fn identify_with_reply(reply: impl ToString) -> Result<IdentifierOutcome, ProviderError> {
    identify_with_response(build_completion(&reply.to_string())).await
}

#[tokio::test]
async fn photo_is_sent_as_a_data_url() {
    let body: Value = capture_identifier_request(&[]).await.body_json().unwrap();

    let image_url = &body["messages"][1]["content"][0]["image_url"]["url"];
    assert_eq!(image_url, "data:image/jpeg;base64,anBlZw==");
}

#[tokio::test]
async fn strict_schema_requires_exactly_the_fields_of_a_reply() {
    let body: Value = capture_identifier_request(&[]).await.body_json().unwrap();
    let format = &body["response_format"];
    let reply_schema = &format["json_schema"]["schema"];
    let candidate_schema = &reply_schema["properties"]["candidates"]["items"];
    let reply = build_reply();

    assert_eq!(format["type"], "json_schema");
    assert_eq!(format["json_schema"]["strict"], true);
    for (schema, object) in [
        (reply_schema, &reply),
        (candidate_schema, &reply["candidates"][0]),
    ] {
        let mut required: Vec<String> = serde_json::from_value(schema["required"].clone()).unwrap();
        required.sort();
        assert!(object.as_object().unwrap().keys().eq(&required));
        assert_eq!(schema["additionalProperties"], false);
    }
}

#[tokio::test]
async fn schema_asks_for_the_inscriptions_first() {
    let body = String::from_utf8(capture_identifier_request(&[]).await.body).unwrap();

    assert!(body.contains(r#""properties":{"inscriptions":{"type":"string"}"#));
}

#[tokio::test]
async fn prompt_describes_every_field_for_servers_that_hide_the_schema() {
    let body: Value = capture_identifier_request(&[]).await.body_json().unwrap();
    let prompt = body["messages"][0]["content"].as_str().unwrap();
    let reply = build_reply();

    for object in [&reply, &reply["candidates"][0]] {
        for field in object.as_object().unwrap().keys() {
            assert!(prompt.contains(&format!("`{field}`:")), "{field}");
        }
    }
}

#[tokio::test]
async fn reply_becomes_candidates_and_a_postmark() {
    for (postmark, has_postmark) in [
        ("present", Some(true)),
        ("absent", Some(false)),
        ("unclear", None),
    ] {
        let mut reply = build_reply();
        reply["postmark"] = postmark.into();

        assert_eq!(
            identify_with_reply(reply).await,
            Ok(build_expected_outcome(has_postmark))
        );
    }
}

#[tokio::test]
async fn fenced_json_is_parsed() {
    let reply = format!(
        "Here it is:\n```json\n{:#}\n```\nAnything else?",
        build_reply()
    );

    assert_eq!(
        identify_with_reply(reply).await,
        Ok(build_expected_outcome(Some(true)))
    );
}

#[tokio::test]
async fn reasoning_before_the_json_is_ignored() {
    let reply = format!(
        r#"<think>Not {{"is_stamp": false}}.</think>{}"#,
        build_reply()
    );

    assert_eq!(
        identify_with_reply(reply).await,
        Ok(build_expected_outcome(Some(true)))
    );
}

#[tokio::test]
async fn null_missing_and_approximate_fields_are_tolerated() {
    let candidate =
        json!({ "country": "Sweden", "year": "1870s", "colour": null, "confidence": 80.6 });

    let outcome = identify_with_reply(json!({ "is_stamp": true, "candidates": [candidate] })).await;

    let Ok(IdentifierOutcome::Stamp { candidates, .. }) = outcome else {
        panic!("expected a stamp, got {outcome:?}");
    };
    assert_eq!(
        (candidates[0].details.year, candidates[0].confidence),
        (None, 81)
    );
}

#[tokio::test]
async fn photo_without_a_stamp_is_reported() {
    let outcome = identify_with_reply(json!({ "is_stamp": false, "candidates": [] })).await;

    assert_eq!(outcome, Ok(IdentifierOutcome::NotAStamp));
}

#[tokio::test]
async fn reply_without_is_stamp_is_an_error() {
    for reply in ["That is a Swedish stamp.", r#"{"country": "Sweden"}"#, ""] {
        let outcome = identify_with_reply(reply).await;

        assert!(matches!(outcome, Err(ProviderError::Failed(_))), "{reply}");
    }
}

#[tokio::test]
async fn refusal_is_an_error() {
    let outcome = identify_with_response(build_refusal("I can't help.")).await;

    assert_eq!(
        outcome,
        Err(ProviderError::Rejected("I can't help.".into()))
    );
}

#[tokio::test]
async fn truncated_reply_is_an_error_that_names_the_finish_reason() {
    let message = json!({ "content": r#"{"is_stamp": true, "candidates": [{"coun"# });

    let outcome = identify_with_response(build_choice_response(message, "length")).await;

    assert!(
        outcome
            .unwrap_err()
            .to_string()
            .contains("finish_reason is length")
    );
}
