/// Colours that a photo or a seller could confuse. Two colours conflict if they share no row.
pub const COLOUR_FAMILIES: &[&str] = &[
    "red, carmine, rose, pink, scarlet, vermilion, crimson, claret, maroon, magenta, orange, brown",
    "violet, purple, lilac, mauve, magenta, claret, maroon, brown, rose",
    "blue, ultramarine, indigo, violet, slate, turquoise",
    "green, olive, emerald, turquoise",
    "yellow, orange, ochre, ocher, bistre, bister, buff, brown, olive",
    "black, grey, gray, slate, sepia",
    "brown, sepia, chocolate, chestnut",
];
