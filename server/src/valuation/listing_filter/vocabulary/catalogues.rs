pub const SCOTT: &str = "Scott";
pub const GIBBONS: &str = "SG";

/// Each catalogue's name and its spellings. A spelling precedes the shorter ones that start it.
pub const CATALOGUES: &[(&str, &str)] = &[
    // Unitrade uses Scott's numbers.
    (SCOTT, "scott's, scotts, scott, scot, sct, sc, unitrade"),
    (GIBBONS, "stanley gibbons, gibbons, sg, s.g"),
    ("Michel", "michel, mich, mi, m#"),
    (
        "Yvert",
        "yvert et tellier, yvert & tellier, yvert, yv, yt, y&t, y & t, y.t",
    ),
    ("Sassone", "sassone, sass, sas"),
    ("Edifil", "edifil, ed."),
    ("Zumstein", "zumstein, zum, zst, sbk"),
    ("Maury", "maury"),
    ("Dallay", "dallay"),
    ("Unificato", "unificato"),
    ("Bolaffi", "bolaffi"),
    ("Facit", "facit"),
    ("Sakura", "sakura"),
    ("Afinsa", "afinsa"),
    ("ACSC", "acsc"),
    ("AFA", "afa"),
    ("ANK", "ank"),
    ("COB", "cob, obp"),
    ("NVPH", "nvph"),
];

/// Ordinals and carats, which resemble a catalogue number with a suffix: `1st`, `22kt`.
pub const NON_CATALOGUE_SUFFIXES: &[&str] = &["st", "nd", "rd", "th", "kt"];
