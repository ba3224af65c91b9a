//! Picks a canned answer by keyword.

use async_trait::async_trait;
use perfora_server::providers::{
    ProviderError,
    assistant::{Assistant, Conversation},
};

use crate::scenario::{AssistantScenario, SharedScenario, simulate_latency};

const ANSWERS_BY_KEYWORDS: &[(&[&str], &str)] = &[
    (
        &["store", "storage", "album"],
        "**Storage**\n\n- Use an acid-free stockbook, kept upright.\n- Keep it dry, cool and out of \
         sunlight.\n- Lift stamps with tongs, not fingers.",
    ),
    (
        &["worth", "value", "valuable", "certif"],
        "**Value**\n\nCondition matters most: centring, gum and intact perforations. A certificate \
         costs about $30 or more, so it pays off only for scarcer stamps.",
    ),
    (
        &["sell", "buy", "inherit"],
        "**Buying and selling**\n\n1. Leave stamps in their albums.\n2. Compare asking prices with \
         completed sales.\n3. Get offers from two dealers before you accept one.",
    ),
    (
        &["history", "first", "penny black"],
        "**History**\n\nBritain issued the first adhesive postage stamp, the *Penny Black*, in May \
         1840. Zurich, Brazil and Geneva followed in 1843.",
    ),
];
const DEFAULT_ANSWER: &str = "This is a sample answer. Ask about **storage**, **value**, **selling** or **history** to see the others.";

pub struct CannedAssistant {
    pub scenario: SharedScenario,
}

#[async_trait]
impl Assistant for CannedAssistant {
    async fn generate_reply(&self, conversation: &Conversation) -> Result<String, ProviderError> {
        let scenario = *self.scenario.borrow();
        simulate_latency(scenario.assistant_delay_ms).await;
        if let Some(AssistantScenario::Error) = scenario.assistant {
            return Err(ProviderError::Failed(
                "scenario.assistant is error".to_owned(),
            ));
        }
        let question = conversation
            .turns
            .last()
            .map(|turn| turn.text.to_lowercase())
            .unwrap_or_default();
        let answers: Vec<&str> = ANSWERS_BY_KEYWORDS
            .iter()
            .filter(|(keywords, _)| keywords.iter().any(|keyword| question.contains(keyword)))
            .map(|(_, answer)| *answer)
            .collect();
        Ok(if answers.is_empty() {
            DEFAULT_ANSWER.to_owned()
        } else {
            answers.join("\n\n")
        })
    }
}
