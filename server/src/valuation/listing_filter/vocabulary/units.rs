use rust_decimal::{Decimal, dec};

/// The spellings of each currency unit. An abbreviation may stand for several units, and units
/// that no issuer used together may share a row.
pub const UNITS: &[&str] = &[
    "c, ct, cts, cent, cents, centime, centimes, centesimi, centimos, centavo, centavos, cmi, \
         rp, rappen, centesimo, centesimos, centimo, centu, centai, cen, ctm, ctms, ctvs, cvos",
    "$, dollar, dollars, dol",
    "£, pound, pounds",
    "€, euro, euros, eur, e",
    "d, penny, pence",
    "p, penny, pence",
    "s, sh, shilling, shillings, schilling, sch, sk, skilling, schillings, schillinge, \
         skillings, shilingi",
    "pf, pfg, rpf, pfennig, pfennigs, p, pfennige, pfge, pfenning",
    "m, mk, rm, dm, mark, marks, markka, reichsmark, markkaa, marka, marek, mks, reichsmarks",
    "k, kr, kreuzer, krone, kronen, kroner, krona, kronor, koruna, kc, kcs, kronur, korun, \
         koruny, korona, kreuzers, krajczar, kuna, kune, kran, krans, kyat, kyats, kip, kina, \
         kwacha, kwanza",
    "g, gr, sgr, groschen, groszy, grana, grosz, grosze, grano, grote, ngr, neugroschen, \
         silbergroschen, ggr",
    "h, heller, haleru, hal, haler, halere, halierov, halala, halalas, hwan",
    "f, fr, frs, chf, franc, francs, franken, fcs, franchi, fcfa",
    "f, fil, fils, fen, filler, fenigow",
    "l, lira, lire, lepton, lepta, leu, lei, lev, leva, liras, lek, leke, lats, lati, litas, \
         litai, lempira, lempiras",
    "p, ps, pt, pta, ptas, pts, peseta, pesetas, peso, pesos",
    "p, pi, pia, piastre, piastres, piaster, piasters, pt, qirsh, guerche, kurus, krs, ghurush",
    "p, pa, para, paras, pie, pies, ps, paisa, paise, np, pice, poisha, pul, pouls, pyas, pesewas",
    "r, rs, real, reales, reis, rupee, rupees, rub, ruble, rubles, rouble, roubles, rubel, \
         rbl, rupia, rupias, rupie, rupien, reals",
    "k, kop, kopek, kopeks, kopeck, kopecks, kopeken, kon, kopiyok, kapeikas, kobo",
    "g, gld, gulden, guilder, fl, guilders, florin, florins, gourde, gourdes, guarani, \
         guaranies",
    "e, esc, escudo, escudos, $",
    "a, as, anna, annas",
    "o, ore",
    "s, sn, sen",
    "y, ¥, yen, yuan",
    "z, zl, zloty, zlotych, zlote, zlotys",
    "d, dr, drachma, drachmas, din, dinar, drachmai, drachmae, drachme, drx, dinars, dinara, \
         dirham, dirhams, dh, dong, dalasi",
    "ft, fo, forint",
    "c, cor, corona, corone",
    "c, ca, candarin, candarins, cuartos, crazie, candareen, candareens, cuarto, crazia, \
         cash, chuckram, chuckrams, colon, colones, cordoba, cordobas, cedi, cedis",
    "m, mil, mils, mills, millieme, milliemes, mon, millime, millimes, milesimas, mun, mongo, \
         mung, mace, milreis",
    "p, pengo, pen, penni, pennia",
    "a, aur, aurar, att, atts, avo, avos, agorot, agora, afghani, afghanis, afs, ariary, \
         auksinas, eyrir",
    "ban, bani, baht, baj, bolivar, bolivares, bajocchi, baiocchi, bajocco, boliviano, \
         bolivianos, bs, balboa, balboas, baiza, baisa, birr, bogaches, bututs, tical, ticals",
    "s, soldi, sol, soles, satang, stotinki, sucre, sucres, soldo, satangs, stg, stot, \
         stotinka, senti, santimi, santimu, sene, seniti, sentimo, sentimos, shekel, shekels, \
         sheqel, sheqalim, nis, skatiku, scudo",
    "r, rand, rial, rials, riyal, rupiah, rin, riyals, riel, riels, ringgit, rufiyaa",
    "ch, chahi, chahis, shahi, cheun, chon, shahis, jeon, chetrum",
    "cr, cruzeiro, cruzeiros, cruzado, cruzados",
    "w, won, wn, weun",
    "p, pruta, prutot, pataca, patacas, piso, pula",
    "toman, tomans, taka, tambala, tenge, thebe, toea, tugrik, tolar, thaler, tael, taels",
    "quetzal, quetzales, qindarka, qintar, quattrino, quattrini, ngwee, naira, ngultrum, laree, xu",
];

/// Units that are also grades, conditions or words, and count only when attached to the amount.
pub const AMBIGUOUS_LETTERS: &str = "a, as, e, f, g, h, l, m, o, r, s, w, y";

/// `UNITS` is complete for these currencies, so an unknown word is not one of their units.
pub const DOLLAR_AND_STERLING_UNITS: &str =
    "c, cent, cents, $, dollar, dollars, d, penny, pence, shilling, shillings, £, pound, pounds";

/// Words that follow a number without being its currency unit.
pub const NON_UNIT_WORDS: &str = "\
    st, rd, th, er, eme, kt, year, years, yrs, jahre, jahr, ans, anni, anos, jaar, anniv, \
    anniversary, day, days, star, stars, line, lines, bar, bars, band, bands, dot, dots, ring, \
    rings, side, sides, perf, perfs, photo, photos, scan, scans, and, to, of, on, in, for, with, the";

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
