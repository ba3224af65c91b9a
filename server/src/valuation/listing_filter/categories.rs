//! What the leaf categories of eBay US say about a listing.

use crate::stamps::Condition;
use crate::valuation::models::ExclusionReason;

pub const EXCLUDED_CATEGORIES: &[(ExclusionReason, &[u32])] = &[
    // Fakes and reproductions, cinderellas, proofs and essays, memorabilia
    (ExclusionReason::NotGenuine, &[139792, 3459, 139771, 179402]),
    // Publications and supplies
    (
        ExclusionReason::NotGenuine,
        &[162057, 162058, 162059, 179653, 82978, 701, 705],
    ),
    // United States: covers, first day covers, postal history, stationery
    (
        ExclusionReason::PostalCover,
        &[
            139773, 179325, 139774, 139775, 684, 3464, 139777, 139778, 139780, 139781, 139782,
            139783, 139784, 687, 689, 47148, 691,
        ],
    ),
    // The same for other countries, and maximum and PHQ cards
    (
        ExclusionReason::PostalCover,
        &[
            3482, 47151, 168200, 65144, 65158, 65165, 3472, 3473, 3474, 700, 7908, 65184, 166764,
            4751,
        ],
    ),
    // Collections and lots
    (
        ExclusionReason::MultipleStamps,
        &[
            683, 3486, 65154, 127433, 127410, 3471, 179354, 80119, 179390, 80121, 47173, 145842,
            7921, 91583,
        ],
    ),
    // Blocks, sheets, presentation packs
    (
        ExclusionReason::MultipleStamps,
        &[682, 265, 3479, 3505, 3500, 65143, 3475, 3476],
    ),
];

/// Only the United States and Canada have categories by condition.
pub const CONDITION_CATEGORIES: &[(Condition, &[u32])] = &[
    (Condition::Mint, &[676, 3461, 679, 3480]),
    (Condition::Used, &[675, 678, 3481]),
];

pub fn find_category_value<Value: Copy>(
    table: &[(Value, &[u32])],
    category_id: &str,
) -> Option<Value> {
    let category_id: u32 = category_id.parse().ok()?;
    let (value, _) = table.iter().find(|(_, ids)| ids.contains(&category_id))?;
    Some(*value)
}
