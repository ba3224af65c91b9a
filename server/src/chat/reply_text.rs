//! Rules for the text of an assistant reply.

use std::sync::LazyLock;

use regex::Regex;

use super::models::MAX_MESSAGE_LENGTH;

const DISCLAIMER_PHRASE: &str = "estimates only";
const DISCLAIMER: &str = "\n\nValues are estimates only.";

static CURRENCY_AMOUNT: LazyLock<Regex> = LazyLock::new(|| {
    // The cent sign is left out: it marks a face value, as in "24¢ Curtiss Jenny".
    let symbol = r"[\p{Currency_Symbol}--¢]";
    let code = "AUD|BRL|CAD|CHF|CNY|CZK|DKK|EUR|GBP|HKD|HUF|IDR|ILS|INR|ISK|JPY|KRW|MXN|MYR|NOK|\
                NZD|PHP|PLN|RON|SEK|SGD|THB|TRY|USD|ZAR";
    let name =
        "(?i:dollars?|euros?|pounds?|francs?|yen|yuan|rupees?|pesos?|kron(?:or|er)|kr|zł|kč)";
    // Asterisks are Markdown emphasis, as in "**48** USD".
    let pattern = format!(
        r"(?:{symbol}|\b(?:{code}))[\s*]*\d|\d[\s*]*(?:{symbol}|(?:US )?(?:{code}|{name})\b)"
    );
    Regex::new(&pattern).expect("currency pattern is valid")
});

/// Returns the text to store, or `None` if the reply is blank.
pub fn finalize_reply(reply: &str) -> Option<String> {
    let reply = truncate_text(reply.replace('\0', "").trim(), MAX_MESSAGE_LENGTH);
    if reply.is_empty() {
        return None;
    }
    if CURRENCY_AMOUNT.is_match(&reply) && !reply.to_lowercase().contains(DISCLAIMER_PHRASE) {
        return Some(truncate_text(&reply, MAX_MESSAGE_LENGTH - DISCLAIMER.len()) + DISCLAIMER);
    }
    Some(reply)
}

/// Limits `text` to `max_length` code points, ending it with an ellipsis if it was longer.
pub fn truncate_text(text: &str, max_length: usize) -> String {
    if text.chars().count() <= max_length {
        return text.to_owned();
    }
    text.chars().take(max_length - 1).chain(['…']).collect()
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn reply_with_a_currency_amount_gets_the_disclaimer() {
        for reply in [
            "About $48.",
            "Etwa 12,50 €",
            "GBP 3",
            "**48** USD",
            "20 US dollars",
            "¥500",
        ] {
            assert_eq!(
                finalize_reply(reply).unwrap(),
                format!("{reply}{DISCLAIMER}")
            );
        }
    }

    #[test]
    fn reply_without_a_currency_amount_is_unchanged() {
        for reply in [
            "The 24¢ Jenny dates from 1918.",
            "Try 2 hinges.",
            "The 1956 Europa issue",
        ] {
            assert_eq!(finalize_reply(reply).unwrap(), reply);
        }
    }

    #[test]
    fn existing_disclaimer_is_not_repeated() {
        let reply = "About $48. Estimates only.";

        assert_eq!(finalize_reply(reply).unwrap(), reply);
    }

    #[test]
    fn disclaimer_fits_within_the_length_limit() {
        let reply = finalize_reply(&format!("$5 {} estimates only", "é".repeat(5000))).unwrap();

        assert_eq!(reply.chars().count(), MAX_MESSAGE_LENGTH);
        assert!(reply.ends_with(DISCLAIMER));
    }

    #[test]
    fn blank_reply_is_none() {
        assert_eq!(finalize_reply(" \n\0"), None);
    }
}
