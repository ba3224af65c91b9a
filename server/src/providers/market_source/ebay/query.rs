/// eBay truncates a longer query without an error, possibly inside a word.
const MAX_QUERY_LENGTH: usize = 100;
const OPERATOR_CHARACTERS: [char; 6] = ['*', '(', ')', ',', '"', '#'];

/// Removes eBay's search operators and truncates at a word boundary.
pub fn sanitize_query(query: &str) -> String {
    let plain_text = query.replace(OPERATOR_CHARACTERS, " ");
    let mut words: Vec<&str> = plain_text
        .split_whitespace()
        .map(|word| word.trim_start_matches('-'))
        .filter(|word| !word.is_empty())
        .collect();
    while words.join(" ").chars().count() > MAX_QUERY_LENGTH {
        words.pop();
    }
    words.join(" ")
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn search_operators_are_removed() {
        assert_eq!(
            sanitize_query(r#"US #231 (mint,used) "2c" Colum* -fake Pan-American"#),
            "US 231 mint used 2c Colum fake Pan-American"
        );
    }

    #[test]
    fn long_query_is_truncated_at_a_word_boundary() {
        assert_eq!(
            sanitize_query(&"Österreich ".repeat(12)),
            ["Österreich"; 9].join(" ")
        );
    }
}
