use rust_decimal::{Decimal, dec};

/// The spellings of each currency unit. An abbreviation may stand for several units.
pub const UNITS: &[&str] = &[
    "c, ct, cts, cent, cents, centime, centimes, centesimi, centimos, centavo, centavos, cmi, rp, rappen",
    "$, dollar, dollars, dol",
    "£, pound, pounds",
    "€, euro, euros, eur, e",
    "d, penny, pence",
    "p, penny, pence",
    "s, sh, shilling, shillings, schilling, sch, sk, skilling",
    "pf, pfg, rpf, pfennig, pfennigs, p",
    "m, mk, rm, dm, mark, marks, markka, reichsmark",
    "k, kr, kreuzer, krone, kronen, kroner, krona, kronor, koruna, kc, kcs",
    "g, gr, sgr, groschen, groszy, grana",
    "h, heller, haleru",
    "f, fr, frs, chf, franc, francs, franken",
    "f, fil, fils, fen, filler",
    "l, lira, lire, lepton, lepta, leu, lei, lev, leva",
    "p, pta, ptas, pts, peseta, pesetas, peso, pesos",
    "p, pi, pia, piastre, piastres, piaster, piasters, pa, para, paras, pies, paisa, paise",
    "r, rs, real, reales, reis, rupee, rupees, rub, ruble, rubles, rouble, roubles, rubel",
    "k, kop, kopek, kopeks, kopeck, kopecks",
    "g, gld, gulden, guilder, fl",
    "e, esc, escudo, escudos, $",
    "a, anna, annas",
    "o, ore",
    "s, sn, sen",
    "y, ¥, yen, yuan",
    "z, zl, zloty",
    "d, dr, drachma, drachmas, din, dinar",
    "ft, fo, forint",
    "c, cor, corona, corone",
    "c, ca, candarin, candarins, cuartos, crazie",
    "m, mil, mils, mills, millieme, milliemes, mon",
    "p, pengo, pen, penni, pennia",
    "a, aur, aurar, att, atts, avo, avos",
    "ban, bani, baht, baj, bolivar, bolivares",
    "s, soldi, sol, soles, satang, stotinki, sucre, sucres",
    "r, rand, rial, rials, riyal, rupiah, rin",
    "ch, chahi, chahis, shahi, cheun, chon",
    "cr, cruzeiro, cruzeiros",
    "w, won",
];

/// Units that are also grades, conditions or words, and count only when attached to the amount.
pub const AMBIGUOUS_LETTERS: &str = "a, e, f, g, h, l, m, o, r, s, w, y";

/// Sellers also quote prices with these symbols. Each is a face value only for a stamp in one of
/// the units beside it.
pub const PRICE_UNITS: &[(&str, &str)] = &[
    ("$", "$, c"),
    ("£", "£, d, p, s"),
    ("€, euro, euros, eur", "€"),
];

/// The face values of hyperinflation issues.
pub const MULTIPLIERS: [(&str, u32); 11] = [
    ("tsd", 1_000),
    ("tausend", 1_000),
    ("thousand", 1_000),
    ("mio", 1_000_000),
    ("mill", 1_000_000),
    ("million", 1_000_000),
    ("millionen", 1_000_000),
    ("mrd", 1_000_000_000),
    ("milliarde", 1_000_000_000),
    ("milliarden", 1_000_000_000),
    ("billion", 1_000_000_000),
];

pub const NUMBER_WORDS: [(&str, Decimal); 28] = [
    ("half", dec!(0.5)),
    ("one", dec!(1)),
    ("two", dec!(2)),
    ("three", dec!(3)),
    ("four", dec!(4)),
    ("five", dec!(5)),
    ("six", dec!(6)),
    ("seven", dec!(7)),
    ("eight", dec!(8)),
    ("nine", dec!(9)),
    ("ten", dec!(10)),
    ("eleven", dec!(11)),
    ("twelve", dec!(12)),
    ("thirteen", dec!(13)),
    ("fourteen", dec!(14)),
    ("fifteen", dec!(15)),
    ("sixteen", dec!(16)),
    ("seventeen", dec!(17)),
    ("eighteen", dec!(18)),
    ("nineteen", dec!(19)),
    ("twenty", dec!(20)),
    ("thirty", dec!(30)),
    ("forty", dec!(40)),
    ("fifty", dec!(50)),
    ("sixty", dec!(60)),
    ("seventy", dec!(70)),
    ("eighty", dec!(80)),
    ("ninety", dec!(90)),
];
