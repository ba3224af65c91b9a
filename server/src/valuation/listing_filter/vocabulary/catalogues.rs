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
        "yvert et tellier, yvert & tellier, yvert-tellier, yvert tellier, yvert, y/t, y et t, yv, yt, y&t, y & t, y.t",
    ),
    ("Sassone", "sassone, sass, sas"),
    ("Edifil", "edifil, ed."),
    ("Zumstein", "zumstein, zum, zst, sbk"),
    ("Maury", "maury"),
    ("Dallay", "dallay"),
    ("Unificato", "unificato, unif"),
    ("Bolaffi", "bolaffi"),
    ("Facit", "facit"),
    ("Sakura", "sakura"),
    ("Afinsa", "afinsa"),
    ("ACSC", "acsc, brusden white"),
    ("AFA", "afa"),
    ("ANK", "ank"),
    ("COB", "cob, obp"),
    ("NVPH", "nvph"),
    ("Mundifil", "mundifil"),
    ("Norgeskatalogen", "nk"),
    ("LAPE", "lape"),
    ("Fischer", "fischer"),
    ("Pofis", "pofis"),
    ("Prifix", "prifix"),
    ("Hibernian", "hibernian"),
    ("Vlastos", "vlastos"),
    ("Karamitsos", "karamitsos"),
    ("Isfila", "isfila"),
    ("Zagorsky", "zagorsky, zagorski"),
    ("JSCA", "jsca"),
    ("SACC", "sacc"),
    ("RHM", "rhm"),
    ("GJ", "gj"),
    ("Sanabria", "sanabria"),
    ("Van Dam", "van dam"),
];

/// Ordinals and carats, which resemble a catalogue number with a suffix: `1st`, `22kt`.
pub const NON_CATALOGUE_SUFFIXES: &[&str] = &["st", "nd", "rd", "th", "kt"];
