use proptest::prelude::*;

use super::*;
use crate::valuation::test_support::build_seeded_config;

/// Text made of the parser's own syntax, which reaches more branches than random characters do.
const TITLE_SYNTAX: &str =
    "([0-9]{1,3}|[0-9]{30}|[ -/]| |½|¢|£|€|°|é|İ|[cdsx]|Scott |Mi|lot|mio|half|cent|no|from){0,30}";

fn generate_text() -> impl Strategy<Value = String> {
    prop_oneof![TITLE_SYNTAX, ".{0,80}"]
}

proptest! {
    #![proptest_config(build_seeded_config())]

    #[test]
    fn no_title_or_stamp_panics_the_parser(title in generate_text(), field in generate_text()) {
        let stamp = StampDetails {
            issue_name: Some(field.clone()),
            ..build_stamp_with_hint(&field, &field, &field)
        };

        let result = std::panic::catch_unwind(|| ListingFilter::new(&stamp).classify_title(&title));

        prop_assert!(result.is_ok());
    }

    #[test]
    fn repeated_whitespace_does_not_change_the_classification(title in TITLE_SYNTAX) {
        let padded_title = format!(" {} ", title.replace(' ', "\u{a0} "));

        prop_assert_eq!(classify_columbian(&padded_title), classify_columbian(&title));
    }
}
