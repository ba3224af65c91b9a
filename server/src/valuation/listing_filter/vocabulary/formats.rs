use crate::valuation::listing_filter::terms::{Meaning, Variety};

pub const FORMATS: &[(Meaning, &str)] = &[
    (
        Meaning::NotGenuine,
        "forgery, forgeries, forged, fake, fakes, counterfeit, replica, replicas, repro, \
         reproduction, facsimile, reprint, reprints, bogus, fantasy, cinderella, reference copy, \
         gold foil, 22kt, sperati, fournier, spiro, falsch, falschstempel, nachdruck, neudruck, \
         faksimile, faux, reimpression, fac simile, falso, riproduzione, ristampa, erinnofilo, \
         reimpresion, 24kt, gold plated, silver plated, private print, photocopy, photo copy",
    ),
    // Printed before or beside the issue, never valid for postage.
    (
        Meaning::NotGenuine,
        "proof, proofs, essay, essays, specimen, specimens, trial color, color trial, \
         colour trial, probedruck, schwarzdruck, muster, epreuve, essai, prova, saggio, prueba, \
         muestra",
    ),
    // Merchandise that shows a stamp.
    (
        Meaning::NotGenuine,
        "magnet, keychain, key chain, keyring, mug, lapel pin, stamp pin, tie tack, cufflinks, \
         pendant, earrings, paperweight, plaque, framed, matted, jigsaw, puzzle, shirt, \
         art print, ingot, nrfb, nib, new in box, collector plate, collectors plate, \
         sterling silver, no stamp, no stamps",
    ),
    // Tools that are also called stamps.
    (
        Meaning::NotGenuine,
        "rubber stamp, ink stamp, self inking, wax seal, craft stamp, cookie stamp",
    ),
    (
        Meaning::PossibleMerchandise,
        "pin, poster, ornament, coin, medal, necklace, charm, sticker, toy, doll, figurine, book, \
         album, magazine, dispenser",
    ),
    (
        Meaning::Cover,
        "cover, covers, cvr, fdc, fdcs, ffc, first day, cachet, cacheted, artcraft, artmaster, \
         fleetwood, colorano, unaddressed, envelope, entire, folded letter, postcard, postcards, \
         post card, postal card, maxi card, maxicard, maximum card, phq, souvenir page, \
         souvenir card, aerogramme, stationery, cut square, wrapper, postal history, etb, mef, \
         mif, ganzsache, postkarte, lettre, enveloppe, lsc, premier jour, entier, busta, lettera, \
         cartolina, intero postale, spd, entero postal, addressed, addr, unaddr, backstamp, \
         corner card, flown card, flight card, franked, franking, sur lac, envuelta, \
         sobre circulado, carta circulada, cpa, affranchie, carte maximum, carte postale, \
         maximumkarte, storia postale, auf karte, ansichtskarte",
    ),
    (
        Meaning::PossibleCover,
        "first flight, flown, maiden voyage, uss, inauguration, dedication, commissioning, \
         commissioned, launch, launched, paquebot, censored",
    ),
    (
        Meaning::Multiple,
        "lot, lots, mixture, packet, kiloware, accumulation, accum, assortment, assorted, \
         selection, group of, bundle, hoard, wholesale, album page, stock card, stockcard, \
         singles, copies, examples, duplicates, all different, pair, pairs, pr, lp, jlp, strip, \
         strips, block, blocks, blk, blks, pb, pnc3, pnc5, se tenant, setenant, tete beche, \
         set of, sheet of, pane of, booklet of, book of, roll of, coil of, presentation pack, \
         posten, konvolut, jahrgang, zusammendruck, zdr, bl, vrac, paire, bande, bloc, coin date, \
         lotto, accumulo, annata, coppia, striscia, quartina, blocco, dittico, trittico, lote, \
         pareja, tira, bloque, bogenteil, pack of, trio, multiple, multiples, shades, two stamps, \
         three stamps, four stamps, einheit",
    ),
    // The buyer chooses among several stamps.
    (
        Meaning::Multiple,
        "you pick, u pick, pick one, pick your, choose, your choice, zur auswahl, au choix, a scelta, a elegir",
    ),
    (
        Meaning::Group,
        "set, sets, cpl, cplt, complete, sheet, sheets, sheetlet, minisheet, s/s, m/s, pane, \
         panes, booklet, booklets, bklt, kpl, markenheftchen, serie complete, feuille, feuillet, \
         bf, carnet, serie completa, la serie, foglio, foglietto, minifoglio, libretto, pliego, \
         hoja, valori, valeurs, werte, to ¤",
    ),
    (Meaning::PossibleLot, "collection, collezione, coleccion"),
    (
        Meaning::Single,
        "single, top value, key value, high value, booklet stamp, sheet stamp, einzelmarke, \
         valor suelto",
    ),
    (
        Meaning::Neutral,
        "set off, sheet margin, sheet corner, bord de feuille, coin de feuille, bordo di foglio, \
         angolo di foglio, block cypher, block tagging, block tagged, pr china, proof like, \
         lettre verte, off cover, your collection, lots of, red cross, any collection, \
         single wmk, single watermark, multiple crown, multiple crowns, multiple cypher, \
         multiple script, multiple wmk, multiple watermark, wmk multiple, small multiple, \
         large multiple, woodblock, einsatz, ersatz, regenbogen, triumphbogen",
    ),
];

pub const VARIETIES: &[(Meaning, &str)] = &[
    (
        Meaning::Variety(Variety::Imperforate),
        "imperf, imperforate, imperforated, ungezahnt, non dentele, nd, non dentellato, sin dentar",
    ),
    (
        Meaning::Variety(Variety::Overprint),
        "overprint, overprints, overprinted, ovpt, ovpts, optd, opt, surcharge, surcharged, surch, \
         aufdruck, soprastampa, soprastampato, sobrecarga, habilitado",
    ),
    (Meaning::Variety(Variety::Coil), "coil, rollenmarke"),
    (
        Meaning::Variety(Variety::Error),
        "error, efo, freak, misperf, misperfed, miscut, misprint, invert, inverted, omitted, \
         missing color, missing colour, color shift, colour shift, double overprint, plate flaw, \
         abart, plattenfehler, pf i, pf ii, variete, varieta, variedad, variety",
    ),
    (Meaning::Variety(Variety::Perfin), "perfin, perfins"),
    (
        Meaning::Variety(Variety::Precancel),
        "precancel, precancels, precancelled, precanceled, pre cancel, preoblitere",
    ),
];
