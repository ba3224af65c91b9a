use crate::valuation::listing_filter::terms::{ConditionTerm, Meaning};

pub const CONDITIONS: &[(Meaning, &str)] = &[
    (
        Meaning::Condition(ConditionTerm::Mint),
        "mint, unused, un used, never used, not used, uncancelled, uncanceled, mnh, mnhog, muh, \
         nhm, umm, u/m, mh, m/h, m/m, mlh, mvlh, mhr, lmm, mhog, mog, mng, postfrisch, pfr, \
         ungebraucht, ungestempelt, neuf, neufs, nsc, nsg, nuovo, nuovi, nuova, nuevo, postfris, \
         ongebruikt, uhm, vlmm, mognh, neuve, mvvlh, mph, mnhvf, mnhxf, mlhog, unm, unmtd, \
         unfranked, po fresh, post office fresh, neuves, nuove, nuevos, novo, postfrisk, \
         postfriskt, ubrugt, ubrukt, ostamplat, czysty",
    ),
    (
        Meaning::Condition(ConditionTerm::Gum),
        "nh, um, mm, lh, vlh, hh, hr, og, o.g, ognh, oglh, ogh, vfnh, ng, ngai, f h, vf h, xf h, \
         hinged, never hinged, not hinged, unhinged, mounted, unmounted, gum, no gum, \
         without gum, falzrest, falzspur, ohne falz, ohne gummi, charniere, sans charniere, \
         sans gomme, gomma integra, linguellato, linguella, senza linguella, senza gomma, s.g, \
         fijasellos, charnela, sin goma, ph, ogph, oghr, hinge, xx, xlh, vvlh, hrs, hrm, lhm, \
         mtd, ogvlh, fvfnh, xfnh, vflh, vfog, dg, pog, gummed, ungummed, originalgummi, integro, \
         integra, illinguellato, fijasello, plakker",
    ),
    (
        Meaning::Condition(ConditionTerm::Used),
        "used, u, gu, fu, f/u, vfu, gestempelt, gest, gebraucht, oblitere, obliteres, obl, usato, \
         usati, annullato, timbrato, usado, matasellado, gebruikt, gestempeld, ⊙, g/u, vgu, \
         stamplat, stemplet, obliteree, usata, sfu, entwertet, obliterees, oblit, usate, usados, \
         usada, circulado, kasowany",
    ),
    (
        Meaning::Condition(ConditionTerm::CancelledToOrder),
        "cto, cancelled to order, canceled to order, favor cancel, gefalligkeitsstempel, c.t o, \
         favour cancel",
    ),
    (
        Meaning::Condition(ConditionTerm::Postmark),
        "cancel, cancels, cancelled, canceled, cancellation, canc, cxl, ccl, postmark, \
         postmarked, pmk, cds, son, maltese cross, mx, first day cancel, on piece, on paper, \
         off paper, sst, esst, briefstuck, cad, fragment, annullo, frammento, fragmento, duplex, \
         grid, cork, matasello, matasellos, cachet a date, beau cachet, cancellations, \
         cancelation, cnl, pmks, postmarks, socked on nose, socked on the nose, squared circle, \
         fiscal cancel, revenue cancel, obliteration, losange, 1st day cancel",
    ),
    (
        Meaning::Condition(ConditionTerm::Damage),
        "damage, damaged, fault, faults, faulty, flt, flts, flaws, defect, defects, defective, \
         thin, thins, thinned, tear, tears, torn, crease, creases, creased, pinhole, pinholes, \
         pin hole, scuff, scuffed, scrape, stain, stains, stained, foxing, rust, toning, \
         tone spot, tone spots, short perf, short perfs, pulled perf, pulled perfs, missing perf, \
         missing perfs, clipped perfs, trimmed perfs, missing corner, rounded corner, \
         spacefiller, filler, repair, repaired, regummed, regum, rg, reperfed, reperforated, \
         reperf, rp, dunne stelle, riss, knick, zahnfehler, stockfleckig, nachgummiert, ii wahl, \
         defaut, defauts, defectueux, aminci, pli, dent courte, rousseurs, regomme, second choix, \
         difettoso, difetti, assottigliato, strappo, piega, ruggine, rigommato, seconda scelta, \
         defecto, adelgazado, toned, nibbed, nibbled, kurzer zahn, petit clair, leger clair, \
         repariert, repare, riparato, reparado, flawed, thinning, ripped, hole, holes, scuffs, \
         scraped, nick, nicked, creasing, staining, foxed, rusted, soiled, soiling, faded, \
         oxidized, mold, trimmed, cut into, cut to shape, scissor cut, blunt perf, blunt perfs, \
         perfs missing, corner missing, short corner, rebacked, poor, 2nd choice, second choice, \
         beschadigt, defekt, einriss, eckbug, falzhell, fleckig, dechirure, abime, dents courtes, \
         difetto, defectos, roto, doblez, oxido, regomado, diente corto, not original gum",
    ),
    (
        Meaning::Grade,
        "avg, vg, f, fvf, vf, xf, ef, fine, superb, gem, sound, pracht, tb, ttb, spl",
    ),
    (
        Meaning::Neutral,
        "fault free, thin paper, stained glass, u boat, franklin mint, stamp, stamps, postage, \
         airmail, briefmarke, timbre, francobollo, sello, toned paper, black hole, jackson hole, \
         st nick, poor richard, kgvi, kevii, qeii",
    ),
];
