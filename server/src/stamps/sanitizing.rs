//! Validation of the candidates that a model returns.

use std::cmp::Reverse;

use super::{Candidate, StampDetails, build_search_query, normalize_country};

const MAX_CANDIDATE_COUNT: usize = 4;
const MAX_SEARCH_QUERY_LENGTH: usize = 100;
const MAX_VARIETY_NOTE_LENGTH: usize = 400;
/// What models write in place of an empty field.
const PLACEHOLDERS: &[&str] = &["", "-", "?", "n/a", "none", "null", "unknown"];

/// Returns at most four distinct candidates, highest confidence first, whose details pass
/// `StampDetails::validate`. The result is empty if no candidate names a country.
pub fn sanitize_candidates(candidates: &[Candidate]) -> Vec<Candidate> {
    let mut valid_candidates: Vec<_> = candidates.iter().filter_map(sanitize_candidate).collect();
    valid_candidates.sort_by_key(|candidate| Reverse(candidate.confidence));

    let mut distinct_candidates: Vec<Candidate> = Vec::new();
    for candidate in valid_candidates {
        let is_distinct = distinct_candidates
            .iter()
            .all(|other| other.details != candidate.details);
        if is_distinct && distinct_candidates.len() < MAX_CANDIDATE_COUNT {
            distinct_candidates.push(candidate);
        }
    }
    distinct_candidates
}

fn sanitize_candidate(candidate: &Candidate) -> Option<Candidate> {
    let details = sanitize_details(&candidate.details)?;
    Some(Candidate {
        confidence: candidate.confidence.clamp(0, 100),
        search_query: sanitize_text(Some(&candidate.search_query), MAX_SEARCH_QUERY_LENGTH)
            .unwrap_or_else(|| build_search_query(&details)),
        variety_note: sanitize_text(candidate.variety_note.as_deref(), MAX_VARIETY_NOTE_LENGTH),
        is_corrected: false,
        details,
    })
}

fn sanitize_details(details: &StampDetails) -> Option<StampDetails> {
    let StampDetails {
        country,
        year,
        denomination,
        colour,
        issue_name,
        catalogue_hint,
    } = details;
    let country = sanitize_text(Some(country), StampDetails::MAX_COUNTRY_LENGTH)?;
    Some(StampDetails {
        country: normalize_country(&country),
        year: year.filter(|year| StampDetails::get_year_range().contains(year)),
        denomination: sanitize_text(Some(denomination), StampDetails::MAX_DENOMINATION_LENGTH)
            .unwrap_or_default(),
        colour: sanitize_text(colour.as_deref(), StampDetails::MAX_COLOUR_LENGTH),
        issue_name: sanitize_text(issue_name.as_deref(), StampDetails::MAX_ISSUE_NAME_LENGTH),
        catalogue_hint: sanitize_text(
            catalogue_hint.as_deref(),
            StampDetails::MAX_CATALOGUE_HINT_LENGTH,
        ),
    })
}

/// Returns `text` as one line of at most `max_length` code points, or `None` for a placeholder.
fn sanitize_text(text: Option<&str>, max_length: usize) -> Option<String> {
    let words: Vec<&str> = text?
        .split(|character: char| character.is_whitespace() || character.is_control())
        .filter(|word| !word.is_empty())
        .collect();
    let line: String = words.join(" ").chars().take(max_length).collect();
    let is_placeholder = PLACEHOLDERS.contains(&line.to_lowercase().as_str());
    (!is_placeholder).then(|| line.trim_end().to_owned())
}

#[cfg(test)]
mod tests {
    use super::*;

    fn build_candidate(year: i32, confidence: i32) -> Candidate {
        Candidate {
            details: StampDetails {
                country: "Bavaria".into(),
                year: Some(year),
                denomination: "3 kreuzer".into(),
                ..StampDetails::default()
            },
            confidence,
            search_query: "Bavaria 3kr blue".into(),
            ..Candidate::default()
        }
    }

    fn sanitize_edited(edit: impl FnOnce(&mut Candidate)) -> Candidate {
        let mut candidate = build_candidate(1849, 80);
        edit(&mut candidate);
        sanitize_candidates(&[candidate]).remove(0)
    }

    fn get_confidences(candidates: &[Candidate]) -> Vec<i32> {
        sanitize_candidates(candidates)
            .iter()
            .map(|candidate| candidate.confidence)
            .collect()
    }

    #[test]
    fn valid_candidate_is_unchanged() {
        assert_eq!(sanitize_edited(|_| {}), build_candidate(1849, 80));
    }

    #[test]
    fn year_out_of_range_becomes_none() {
        for year in [0, 1839, StampDetails::get_year_range().end() + 1] {
            let candidate = sanitize_edited(|candidate| candidate.details.year = Some(year));

            assert_eq!(candidate.details.year, None);
        }
    }

    #[test]
    fn confidence_is_clamped() {
        let candidates = [build_candidate(1849, 250), build_candidate(1850, -5)];

        assert_eq!(get_confidences(&candidates), [100, 0]);
    }

    #[test]
    fn four_most_confident_candidates_are_kept_in_order() {
        let candidates = [5, 30, 10, 15, 40].map(|value| build_candidate(1850 + value, value));

        assert_eq!(get_confidences(&candidates), [40, 30, 15, 10]);
    }

    #[test]
    fn duplicate_candidate_is_dropped() {
        let candidates = [
            build_candidate(1849, 10),
            build_candidate(1850, 20),
            build_candidate(1849, 70),
        ];

        assert_eq!(get_confidences(&candidates), [70, 20]);
    }

    #[test]
    fn candidate_without_country_is_dropped() {
        assert_eq!(sanitize_candidates(&[Candidate::default()]), []);
    }

    #[test]
    fn country_is_normalized() {
        let candidate = sanitize_edited(|candidate| candidate.details.country = "U.S.A.".into());

        assert_eq!(candidate.details.country, "United States");
    }

    #[test]
    fn placeholder_becomes_none() {
        let candidate = sanitize_edited(|candidate| candidate.details.colour = Some("N/A".into()));

        assert_eq!(candidate.details.colour, None);
    }

    #[test]
    fn long_text_with_control_characters_passes_validation() {
        let candidate = sanitize_edited(|candidate| {
            candidate.details.issue_name = Some("Numeral\0\n".repeat(100));
        });

        assert_eq!(candidate.details.validate().unwrap(), candidate.details);
    }

    #[test]
    fn missing_search_query_is_built_from_details() {
        let candidate = sanitize_edited(|candidate| candidate.search_query.clear());

        assert_eq!(candidate.search_query, "Bavaria 1849 3kr");
    }
}
