/// How one field of a title compares with the stamp's.
#[derive(Debug, Clone, Copy, PartialEq, Eq)]
pub enum Agreement {
    Match,
    Conflict,
    Unknown,
}

/// One matching value is a match; values of which none matches are a conflict.
pub fn compare_values<Value>(
    values: impl Iterator<Item = Value>,
    is_match: impl FnMut(Value) -> bool,
) -> Agreement {
    let mut values = values.peekable();
    if values.peek().is_none() {
        Agreement::Unknown
    } else if values.any(is_match) {
        Agreement::Match
    } else {
        Agreement::Conflict
    }
}
