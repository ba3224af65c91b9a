//! Removes the parts of a title that describe neither the stamp's identity nor a quantity.

use std::sync::LazyLock;

use regex::Regex;

use super::denomination::starts_with_denomination;
use super::quantity::COUNT_NOUNS;
use super::text::{PatternMatch, SEPARATOR, compile_pattern, extract_matches};
use super::years::is_year;

const AMOUNT: &str = r"\d+(?:[.,]\d+)*";
const CURRENCY: &str = r"(?:(?:us|c|a)?\$|£|€|euros?|eur|usd|gbp)";
const GAUGE: &str = r"(?:[7-9]|1[0-7])(?: [13]/[24]|[.,]\d+)?";
const MONTH: &str = "(?:jan|feb|mar|apr|may|jun|jul|aug|sept?|oct|nov|dec|january|february|march|\
    april|june|july|august|september|october|november|december)";

static NOISE: LazyLock<Regex> = LazyLock::new(|| {
    let patterns = [
        // Catalogue values: `CV $250`, `SG £40`, `Mi. 80,- €`.
        &format!(
            r"\b(?:20\d\d s?cv|s?cv|bv|smq|stc|cat|catalog|catalogue|cote|kw|retail)(?:[ .]*val(?:ue)?)?[ .:=]*{CURRENCY}?[ +]*{AMOUNT}\b"
        ),
        &format!(r"\b(?:scott|sc|sg|book)(?: value)?[ .:]*{CURRENCY} ?{AMOUNT}"),
        &format!(r"\({CURRENCY} ?{AMOUNT}\)"),
        &format!(r"\b(?:michel|mi)[ .]*{AMOUNT}(?:,-+| ?(?:€|euro?\b))"),
        // Terms of sale: `$1 shipping`, `99 cent start`, `only $1.50`, `$1.99`.
        &format!(r"(?:{CURRENCY}{AMOUNT}|\b\d\d ?(?:c|cents?)) (?:shipping|s&h|start|each|ea)\b"),
        r"\b(?:ships for|only|was|now|price)[ :=]*(?:\$|£)\d+\.\d\d\b",
        r"\$\d*\.99\b",
        // Countries in terms of sale: `ships from Spain`, `UK seller`, `free US shipping`.
        r"\bship(?:s|ped|ping)? (?:from|to) (?:the )?[a-z]+",
        r"\b(?:usa?|uk|canadian|australian) (?:seller|dealer|shipping|delivery|p&p)\b",
        r"\bfree (?:usa?|uk)\b",
        // Perforation gauges: `perf 12`, `11x10 1/2`.
        &format!(r"\b(?:perfs?|perforation|dent|gez)[ .]*{GAUGE}(?: ?x ?{GAUGE})?\b"),
        &format!(r"\bp?{GAUGE} ?x ?{GAUGE}\b"),
        // The corner letters of a British stamp, which can spell a term: `plate 6 (MH)`.
        r#"\b(?:plate|pl)[ .]*\d{1,3}[ab]?[ ,("']+[a-t]-?[a-l]\b"#,
        // Production details and numeric grades: `plate 77`, `type 2`, `PSE 90`.
        r"\b(?:plate|plt|pl)[ .]*(?:#|no\b|number)?[ .]*\d+[ab]?\b",
        r"\b(?:pos|position|type|die|wmk|watermark|wz)[ .#]*\d{1,3}[ab]?\b",
        r"\bp# ?\d+",
        r"\b(?:graded?|pse|psag|vf|xf|superb)[ -]?(?:[7-9][058]|100)j?\b",
        // Measurements: `4 margins`, `22mm`. In `SG 34 MM`, MM is mounted mint.
        r"\b[1-4][ -](?:[a-z]+ )?margins?\b",
        r"\b\d+(?:[.,]\d+ ?)?mm\b",
        // Years of certificates and postmarks: `2019 PSE cert`, `dated 1895`.
        r"\b(?:19[3-9]|20\d)\d\)? (?:[a-z.]+ ){0,2}cert",
        r"\b(?:cert|certificate|dated)[ .(]*\d{4,}\b",
        // People named Scott, whose name may precede a denomination.
        r"\b(?:winfield|general|gen|captain|capt|walter|stuart)\.? scott\b",
    ];
    compile_pattern(&patterns.join("|"))
});

static STOCK_NUMBER: LazyLock<Regex> = LazyLock::new(|| {
    compile_pattern(&format!(
        r"\b(?:lot|los|lotto|lote|item|stock|stk|ref|sku|inv|id)[ .:-]*(?<marker>#|no|nr|n°)?[ .]*(?<number>[a-w]{{0,3}}-?\d\w*)(?<count_noun> (?:{COUNT_NOUNS})\b)?"
    ))
});

static FULL_DATE: LazyLock<Regex> = LazyLock::new(|| {
    let patterns = [
        r"\b\d\d?/\d\d?/\d{2,4}\b",
        r"\b\d\d?\.\d\d?\.\d{2,4}\b",
        &format!(r"\b{MONTH}[ .-]+\d\d?[ ,-]+\d{{2,4}}\b"),
        &format!(r"\b\d\d?[ -]{MONTH}[ .,-]+\d{{2,4}}\b"),
    ];
    compile_pattern(&patterns.join("|"))
});

pub fn remove_noise(text: &mut String) {
    *text = NOISE.replace_all(text, SEPARATOR).into_owned();
    extract_matches(text, &STOCK_NUMBER, SEPARATOR, |found| {
        is_stock_number(found).then_some(())
    });
}

/// `lot 12 stamps`, `lot 1893` and `lot 2c` describe a lot, whereas `lot #1893` numbers one.
fn is_stock_number(found: &PatternMatch) -> bool {
    let number = found.get_group("number");
    let is_description = found.get_group("marker").is_empty()
        && (number.parse().is_ok_and(is_year) || starts_with_denomination(number));
    !is_description && found.get_group("count_noun").is_empty()
}

/// Removes dates with a day, such as `Jun 19, 1935`, and returns whether there was one.
pub fn remove_full_dates(text: &mut String) -> bool {
    !extract_matches(text, &FULL_DATE, SEPARATOR, |_| Some(())).is_empty()
}
