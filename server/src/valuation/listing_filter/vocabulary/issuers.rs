use std::sync::LazyLock;

use crate::stamps::ISSUER_SPELLINGS;
use crate::valuation::listing_filter::text::normalize_text;

/// The Latin-script entries of `ISSUER_SPELLINGS` as vocabulary rows.
static SPELLING_ROWS: LazyLock<Vec<String>> = LazyLock::new(|| {
    let rows = ISSUER_SPELLINGS.iter().map(|(name, spellings)| {
        let names = std::iter::once(name).chain(*spellings);
        let phrases: Vec<String> = names
            .map(|name| normalize_text(name))
            .filter(|phrase| phrase.is_ascii())
            .collect();
        phrases.join(", ")
    });
    rows.collect()
});

/// Lists each issuer's English name followed by its aliases. If two rows contain a phrase, the
/// later row takes precedence.
pub fn list_alias_rows() -> impl Iterator<Item = &'static str> {
    let spelling_rows = SPELLING_ROWS.iter().map(String::as_str);
    spelling_rows.chain(SELLER_ALIASES.split(';'))
}

/// Semicolon-separated rows of the demonyms, translations and successor names that sellers use
/// in addition to `ISSUER_SPELLINGS`.
const SELLER_ALIASES: &str = "\
    united states, u.s, u s, u s a, america, american, etats unis; confederate states, csa, \
    confederate, confederate states of america; canada, canadian, kanada; newfoundland, nfld; \
    prince edward island, pei; hawaii, hawaiian; puerto rico, porto rico; mexico, mexican, mexique; \
    danish west indies, dwi; brazil, brazilian, bresil, brasilien; argentina, argentine; \
    british guiana, br guiana, guyana; british honduras, br honduras, belize; \
    french guiana, guyane; suriname, surinam; netherlands antilles, curacao; trinidad, tobago; \
    st kitts, saint kitts, st christopher, nevis; st lucia, saint lucia; \
    st vincent, saint vincent; st pierre, saint pierre, miquelon, spm; turks, caicos; \
    virgin islands, british virgin islands, bvi; falkland, falklands; cayman, caymans; \
    great britain, g.b, u.k, british, english, northern ireland, grande bretagne, grossbritannien; \
    ireland, irish, irland, irlande; isle of man, iom; france, french, frankreich, francia; \
    germany, german, allemagne; german reich, deutsches reich, german empire, reich; \
    west germany, west german, bund, rfa, federal republic of germany; \
    east germany, east german, rda; berlin, west berlin; bavaria, bavarian, baviere; \
    wurttemberg, wurtemberg; hanover, hannover; brunswick, braunschweig; heligoland, helgoland; \
    saar, saarland, saargebiet, sarre; memel, memelgebiet; bohemia, moravia, bohmen; \
    general government, generalgouvernement; upper silesia, oberschlesien; schleswig, slesvig; \
    austria, austrian, autriche; switzerland, swiss, svizzera; belgium, belgian, belgien; \
    netherlands, dutch, niederlande, pays bas; luxembourg, luxemburg; andorra, andorre; \
    italy, italian, italien, italie, regno; sardinia, sardegna; tuscany, toscana; \
    two sicilies, sicily, sicilia; papal states, roman states, pontificio; lombardy, lombardo; \
    vatican, vaticano, vatikan; spain, spanish, spanien, espagne; portugal, portuguese; \
    azores, acores; denmark, danish, danemark; sweden, swedish, schweden; \
    norway, norwegian, norwegen; finland, finnish, finnland; iceland, icelandic, islande; \
    faroe, faroes, foroyar; greenland, gronland; estonia, eesti, estland; \
    latvia, latvija, lettland; lithuania, lietuva, litauen; poland, polish, polen, pologne; \
    russia, russian, russland, russie, rsfsr, soviet union, soviet, ussr, cccp, udssr, urss; \
    czechoslovakia, czech, tschechoslowakei; slovakia, slovensko; hungary, hungarian, ungarn, \
    hongrie; romania, romanian, rumanien, roumanie; bulgaria, bulgarian, bulgarien; \
    yugoslavia, jugoslawien; croatia, hrvatska; bosnia, bosnien; greece, greek, griechenland, \
    grece; aegean, egeo; turkey, turkish, ottoman, turkei, turquie; ukraine, ukrainian; \
    egypt, egyptian, egypte, uar; morocco, maroc, marokko, marruecos; algeria, algerie; \
    tunisia, tunisie; libya, libia; ethiopia, abyssinia, ethiopie; cameroon, cameroons, cameroun, \
    kamerun; congo, belgian congo, zaire; ivory coast, cote d'ivoire; dahomey, benin; \
    upper volta, haute volta, burkina faso; gold coast, ghana; chad, tchad; guinea, guinee; \
    cape verde, cabo verde; cape juby, cabo juby; madagascar, malagasy; comoros, comoro, comores; \
    djibouti, somali coast, cote des somalis, afars; kenya, kut; nyasaland, malawi; \
    northern rhodesia, n rhodesia, zambia; southern rhodesia, s rhodesia; \
    rhodesia, british south africa company, bsac; basutoland, lesotho; bechuanaland, botswana; \
    swaziland, eswatini; south west africa, swa, namibia; south africa, south african; \
    cape of good hope, cogh; orange free state, orange river colony; st helena, saint helena; \
    german east africa, ostafrika; german south west africa, sudwestafrika, dswa; \
    french west africa, aof; french equatorial africa, aef; french southern, taaf, fsat; \
    rwanda, ruanda; israel, israeli; lebanon, liban; syria, syrie; jordan, transjordan; \
    saudi, hejaz, nejd; oman, muscat; iran, persia, persian; india, indian, british india; \
    ceylon, sri lanka; burma, myanmar; thailand, siam, thai; cambodia, cambodge, kampuchea; \
    vietnam, viet nam; indochina, indo china, indochine; malaya, malay states; \
    netherlands indies, dutch east indies, dutch indies, netherlands east indies, indie; \
    philippines, philippine, filipinas, pilipinas; maldives, maldive; korea, korean; \
    china, chinese, chine, prc, pr china, china prc, people's republic of china; \
    johore, johor; kiauchau, kiautschou; \
    taiwan, formosa; manchukuo, manchuria; macau, macao; hong kong, hongkong; north korea, dprk; \
    japan, japanese, japon; ryukyu, ryukyus; australia, australian, australien; \
    new south wales, nsw; tasmania, van diemen; australian antarctic, aat; \
    victoria state, australia victoria, victoria australia, victoria; papua, new guinea, png, nwpi; \
    new caledonia, nouvelle caledonie; new hebrides, nouvelles hebrides, vanuatu; \
    french polynesia, polynesie, oceanie; gilbert islands, ellice, kiribati; tuva, touva; \
    french colonies, colonies francaises, colonies generales";

/// Issuers that sellers list under one name. A distinctive word stands for a longer name.
pub const SINGLE_NAME_ISSUERS: &str = "\
    abu dhabi, aden, afghanistan, aitutaki, ajman, aland, albania, alderney, allenstein, angola, \
    anguilla, antigua, armenia, aruba, ascension, azerbaijan, baden, bahamas, bahawalpur, bahrain, \
    bangladesh, barbados, barbuda, batum, belarus, bergedorf, bermuda, bhopal, bhutan, biafra, \
    bolivia, bophuthatswana, bremen, british antarctic, british central africa, british columbia, \
    british east africa, british indian ocean, brunei, bundi, burundi, canal zone, \
    caroline islands, central african republic, chamba, chile, christmas island, cilicia, ciskei, \
    cochin, cocos, colombia, cook islands, costa rica, crete, cuba, cyprus, cyrenaica, danzig, \
    dominica, dominican republic, dubai, eastern rumelia, ecuador, el salvador, epirus, \
    equatorial guinea, eritrea, fernando po, fezzan, fiji, fiume, french india, french morocco, \
    french sudan, fujeira, funchal, gabon, gambia, georgia, gibraltar, grenada, griqualand, \
    guadeloupe, guam, guatemala, guernsey, guinea bissau, gwalior, haiti, hamburg, honduras, \
    hyderabad, ifni, indonesia, indore, inhambane, inini, ionian islands, iraq, jaipur, jamaica, \
    jersey, jind, karelia, kashmir, katanga, kazakhstan, kedah, kelantan, \
    kosovo, kuwait, kyrgyzstan, labuan, lagos, laos, leeward, levant, \
    liberia, liechtenstein, lourenco marques, lubeck, lundy, macedonia, madeira, malacca, \
    malaysia, mali, malta, manama, mariana islands, marienwerder, marshall islands, martinique, \
    mauritania, mauritius, mayotte, mecklenburg, micronesia, modena, moldova, monaco, mongolia, \
    montenegro, montserrat, morocco agencies, mozambique, mozambique company, nabha, natal, nauru, \
    nepal, new brunswick, nicaragua, niger, niger coast, nigeria, niue, norfolk island, \
    north borneo, north german confederation, northern nigeria, nova scotia, nyassa, obock, \
    oldenburg, pahang, pakistan, palau, palestine, panama, paraguay, parma, patiala, penang, \
    penrhyn, perak, perlis, peru, pitcairn, portuguese guinea, portuguese india, qatar, \
    queensland, ras al khaima, reunion, rio de oro, rio muni, romagna, ross dependency, sabah, \
    samoa, san marino, sao tome, sarawak, selangor, sembilan, senegal, serbia, seychelles, \
    sharjah, sierra leone, singapore, slovenia, solomon islands, somalia, somaliland, \
    south australia, south georgia, southern nigeria, spanish guinea, spanish morocco, \
    spanish sahara, straits settlements, sudan, sungei ujong, tajikistan, tanganyika, tangier, \
    tanzania, thrace, thurn, tibet, timor, togo, tokelau, tonga, transkei, transvaal, travancore, \
    trengganu, trieste, tripolitania, tristan da cunha, trucial states, turkmenistan, \
    tuvalu, ubangi, uganda, umm al qiwain, uruguay, uzbekistan, venda, venezuela, futuna, \
    western australia, yemen, zanzibar, zimbabwe, zululand";

/// Names that are as often a subject, a town or an ordinary word.
pub const AMBIGUOUS_NAMES: &str = "\
    america, american, british, english, indian, soviet, korean, persian, greek, hawaiian, \
    confederate, victoria, georgia, jordan, chad, guinea, reunion, hamburg, bremen, hanover, \
    hannover, brunswick, braunschweig, lubeck, island, un, indie, png, venda";

/// Former issuers that are now regions, and so also appear as subjects and in postmarks.
pub const REGION_NAMES: &str = "\
    hawaii, guam, puerto rico, british columbia, new brunswick, nova scotia, prince edward island, \
    new south wales, queensland, south australia, tasmania, western australia, berlin, natal, \
    transvaal, modena, parma, trieste";

/// Issuers under whose name sellers also list colonies, states and offices abroad.
pub const PARENT_ISSUERS: &str = "\
    united states, great britain, france, germany, italy, spain, portugal, netherlands, belgium, \
    denmark, austria, russia, china, japan, india, australia, new zealand, canada, south africa";

/// Names that may be the only issuer in a title for a stamp of the issuers beside them.
pub const COLLECTIVE_NAMES: &[(&str, &str)] = &[
    (
        "germany",
        "german reich, west germany, east germany, berlin, baden, bavaria, bergedorf, bremen, \
         brunswick, hamburg, hanover, lubeck, mecklenburg, oldenburg, prussia, saxony, schleswig, \
         thurn, wurttemberg, north german confederation",
    ),
    ("german reich, west germany", "germany"),
    ("germany, german reich", "bohemia, general government"),
    ("poland", "general government"),
    (
        "italy",
        "lombardy, modena, papal states, parma, romagna, sardinia, tuscany, two sicilies",
    ),
    (
        "malaya, malaysia",
        "malaya, johore, kedah, kelantan, malacca, pahang, penang, perak, perlis, selangor, \
         sembilan, straits settlements, sungei ujong, trengganu",
    ),
    ("china", "taiwan"),
    ("korea", "north korea"),
    ("czechoslovakia", "czech republic"),
    ("rhodesia", "southern rhodesia"),
    ("kenya", "uganda, tanganyika"),
    (
        "morocco",
        "french morocco, spanish morocco, morocco agencies",
    ),
];

/// Phrases that contain an issuer's name without referring to the issuer.
pub const NON_ISSUER_PHRASES: &str = "\
    queen victoria, new england, new mexico, new jersey, panama pacific, panama canal, \
    china clipper, chinese new year, chinese lunar, india paper, on india, wild turkey, \
    vietnam veterans, vietnam war, baden powell, british commonwealth, british empire, \
    british colonies, prussian blue, french horn, german shepherd, spanish american, contact us, \
    visit us, berlin olympic, berlin olympics, berlin airlift, berlin wall";

/// Words that may stand between the issuers at the start of a title.
pub const HEADING_WORDS: &str = "\
    stamp, stamps, colony, colonies, state, states, possession, possessions, territory, \
    territories, office, offices, occupation, post, in, of";

/// Words of a country's name that do not distinguish it.
pub const GENERIC_COUNTRY_WORDS: &str = "\
    island, islands, republic, kingdom, empire, state, states, colony, territory, offices, \
    occupation, north, south, east, west, united, saint, post, zone";
