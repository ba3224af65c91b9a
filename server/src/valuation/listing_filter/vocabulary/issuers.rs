/// Each issuer's English name, then the other names under which sellers list its stamps.
pub const ISSUERS: &[&str] = &[
    "united states, us, usa, u.s, u s, u s a, america",
    "great britain, gb, g.b, uk, united kingdom, britain, england",
    "germany, german, deutschland, reich, west germany, brd, bund, allemagne",
    "west germany, brd, bund, rfa, frg, germany, german, deutschland",
    "east germany, ddr, gdr, rda, germany ddr, germany gdr, germany east, germany, german",
    "berlin, west berlin, germany berlin, germany, german",
    "bavaria, bayern, germany, german",
    "prussia, preussen, germany, german",
    "russia, russland, russie, soviet union, ussr, cccp, udssr, urss",
    "austria, osterreich, autriche",
    "belgium, belgique, belgie, belgien",
    "ceylon, sri lanka",
    "china, prc, people's republic of china",
    "czechoslovakia, ceskoslovensko",
    "denmark, danmark",
    "finland, suomi",
    "france, frankreich, francia",
    "greece, hellas",
    "hungary, magyar, ungarn",
    "iran, persia",
    "ireland, eire",
    "italy, italia, italien, italie, regno",
    "japan, nippon",
    "netherlands, nederland, holland, niederlande, pays bas",
    "new zealand, nz",
    "canada",
    "newfoundland, nfld, canada",
    "norway, norge",
    "poland, polska",
    "spain, espana, spanien, espagne",
    "sweden, sverige",
    "switzerland, swiss, helvetia, schweiz, suisse, svizzera",
    "thailand, siam",
    "vatican city, vatican, vaticano",
];

/// Issuers that sellers list under one name.
pub const SINGLE_NAME_ISSUERS: &str = "\
    aden, antigua, argentina, ascension, australia, bahamas, barbados, basutoland, bechuanaland, \
    bermuda, brazil, british guiana, bulgaria, canal zone, cayman islands, chile, colombia, \
    cuba, cyprus, dominica, egypt, falkland islands, fiji, gambia, gibraltar, gold coast, \
    grenada, hong kong, iceland, india, israel, jamaica, liberia, liechtenstein, luxembourg, \
    malta, mauritius, mexico, monaco, montserrat, nigeria, northern rhodesia, nyasaland, peru, \
    philippines, portugal, romania, san marino, seychelles, sierra leone, singapore, \
    south africa, southern rhodesia, swaziland, turkey, venezuela, yugoslavia";
