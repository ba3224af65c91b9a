use crate::valuation::listing_filter::terms::{Meaning, Variety};

pub const FORMATS: &[(Meaning, &str)] = &[
    (
        Meaning::NotGenuine,
        "forgery, forgeries, forged, fake, fakes, counterfeit, replica, replicas, repro, \
         reproduction, facsimile, reprint, reprints, bogus, fantasy, cinderella, reference copy, \
         gold foil, 22kt, sperati, fournier, spiro, falsch, falschstempel, nachdruck, neudruck, \
         faksimile, faux, reimpression, fac simile, falso, riproduzione, ristampa, erinnofilo, \
         reimpresion, 24kt, gold plated, silver plated, private print, photocopy, photo copy, \
         faked, counterfeits, reproductions, repros, facsimiles, reprinted, imitation, spurious, \
         not genuine, not authentic, not original, non genuine, stamp copy, copy stamp, \
         modern copy, novelty, cinderellas, artistamp, illegal issue, private issue, unofficial, \
         de thuin, panelli, oneglia, kopie, replik, nachbildung, reproduktion, gefalscht, \
         verfalscht, reklamemarke, copie, fausse, falsi, falsa, falsificacion, facsimil, \
         reproduccion, vervalsing, herdruk, christmas seal, trading stamp, trading stamps, \
         ration stamp, madame joseph, silver foil, lamina, eftertryck, nytryk",
    ),
    // Printed before or beside the issue, never valid for postage.
    (
        Meaning::NotGenuine,
        "proof, proofs, essay, essays, specimen, specimens, trial color, color trial, \
         colour trial, probedruck, schwarzdruck, muster, epreuve, essai, prova, saggio, prueba, \
         muestra, imprimatur, black print, blackprint, test stamp, dummy stamp, training stamp, \
         printers sample, printers waste, proef",
    ),
    // Merchandise that shows a stamp.
    (
        Meaning::NotGenuine,
        "magnet, keychain, key chain, keyring, mug, lapel pin, stamp pin, tie tack, cufflinks, \
         pendant, earrings, paperweight, plaque, framed, matted, jigsaw, puzzle, shirt, \
         art print, ingot, nrfb, nib, new in box, collector plate, collectors plate, \
         sterling silver, no stamp, no stamps, magnets, key ring, key fob, enamel pin, hat pin, \
         tie pin, pin badge, pinback, brooch, tie clip, tie bar, money clip, cuff links, \
         coaster set, mouse pad, mousepad, bookmark, tote, tshirt, hoodie, sweatshirt, decal, \
         wall art, wall decor, canvas print, giclee, poster print, photo print, metal sign, \
         tin sign, shadow box, trinket box, lucite, with stand, easel, phone case, phonecard, \
         phone card, trading card, cigarette card, trade card, greeting card, note card, \
         note cards, silver bar, art bar, fine silver, diecast, die cast, plush, iron on, \
         cross stitch, digital download, digital image, clipart, clip art, printable, pdf, svg, \
         nft, photo only, image only, without stamp, without stamps, stamp not included, \
         stamps not included, tea towel, troy oz",
    ),
    // Collectors' supplies and literature.
    (
        Meaning::NotGenuine,
        "showgard, hawid, prinz mounts, stamp mounts, stamp hinges, hingeless, stock pages, \
         stock sheets, blank pages, glassines, tongs, tweezers, magnifier, magnifying, loupe, \
         perforation gauge, perf gauge, watermark detector, watermark fluid, uv lamp, slipcase, \
         supplement, price guide, handbook, hardcover, hardback, paperback, softcover, \
         hard cover, soft cover, isbn, auction catalog, auction catalogue, dvd, cd rom, \
         einsteckbuch, vordruckblatter, klemmtaschen, classeur",
    ),
    // Tools that are also called stamps.
    (
        Meaning::NotGenuine,
        "rubber stamp, ink stamp, self inking, wax seal, craft stamp, cookie stamp, \
         rubber stamps, clear stamp, clear stamps, cling stamp, wood mounted, stampin, ink pad, \
         embosser",
    ),
    (
        Meaning::PossibleMerchandise,
        "pin, poster, ornament, coin, medal, necklace, charm, sticker, toy, doll, figurine, book, \
         album, magazine, dispenser, pins, badge, patch, medallion, token, banknote, bracelet, \
         jewelry, jewellery, coaster, coasters, pillow, blanket, towel, apron, tile, thimble, \
         spoon, stickers, ornaments, posters, books, brochure, pamphlet, article, advert, press photo, calendar, notebook, holder, mounts, sleeve, sleeves, enamel, \
         pewter, acrylic, laminated, enlargement, empty, binder, stockbook, stock book, print, \
         prints, display, sample, buckle, watch, knife, tray, dish, canvas, artwork, decor",
    ),
    (
        Meaning::Cover,
        "cover, covers, cvr, fdc, fdcs, ffc, first day, cachet, cacheted, artcraft, artmaster, \
         fleetwood, colorano, unaddressed, envelope, entire, folded letter, postcard, postcards, \
         post card, postal card, maxi card, maxicard, maximum card, phq, souvenir page, \
         souvenir card, aerogramme, stationery, cut square, wrapper, postal history, etb, mef, \
         mif, ganzsache, lettre, enveloppe, lsc, premier jour, entier, busta, lettera, cartolina, \
         intero postale, spd, entero postal, addressed, addr, unaddr, backstamp, corner card, \
         flown card, flight card, franked, franking, sur lac, envuelta, sobre circulado, \
         carta circulada, cpa, affranchie, carte maximum, carte postale, storia postale, cvrs, \
         envelopes, entires, cachets, 1st day, art craft, farnam, benham, aristocrat, \
         handpainted, hand painted, on letter, ppc, rppc, lettersheet, letter sheet, \
         lettercard, letter card, air letter, aerogram, airgraph, stationary, stamped card, \
         reply card, postal cards, post cards, maxi cards, maxicards, maxim card, max card, \
         stampless, mailed to, sent to, posted to, backstamped, backstamps, b/s, reply coupon, \
         ceremony program, commemorative panel, souvenir pages, parcel card, parcel tag, \
         cut squares, briefe, belege, ganzsachen, umschlag, streifband, ersttagsblatt, \
         gedenkblatt, briefhulle, vorderseite, gelaufen, lettres, sur carte, entiers, \
         affranchissement, buste, aerogramma, viaggiata, affrancatura, affrancata, primo giorno, \
         primer dia, tarjeta postal, tarjeta maxima, frontal, briefkaart, envelop, brev, \
         brevkort, on el, dcp, digital color postmark, drucksache, sur pli, card to, letter to, \
         mail to, airmail to, front to, tied on card, sonderblatt",
    ),
    (
        Meaning::PossibleCover,
        "first flight, flown, maiden voyage, uss, inauguration, dedication, commissioning, \
         commissioned, launch, launched, paquebot, censored, censor, registered letter, \
         last flight, crash mail, catapult mail, rocket mail, erstflug, premier vol, primo volo, \
         fdi",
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
         pareja, tira, bloque, bogenteil, pack of, trio, multiple, multiples, shades, einheit, \
         joblot, bulk, mix, mixed stamps, batch, bundleware, bag of, box of, bunch, stack of, \
         range of, run of, row of, page of, pages of, study of, grouping, dealer stock, \
         album pages, stock page, stock sheet, stocksheet, on page, on pages, on leaves, \
         duplicated, duplication, dupes, various, dozen, duo, quartet, triptych, quad, \
         both stamps, prs, linepair, plateblock, plblk, blck, pbs, setenants, year pack, \
         yearbook, year book, stamp pack, collectors pack, pres pack, po pack, full roll, \
         coil roll, sealed roll, rolls of, partie, dubletten, steckkarte, viererblocks, paare, \
         vbl, zd, paires, blocs, ensemble de, millesime, interpanneau, coppie, quartine, blocchi, \
         lotti, insieme, parejas, conjunto, quadra, bloco, blok, blokje, partij, gutter",
    ),
    // The buyer chooses among several stamps.
    (
        Meaning::Multiple,
        "you pick, u pick, pick one, pick your, choose, your choice, zur auswahl, au choix, \
         a scelta, a elegir, pick from, pick a, pick any, your pick, you select, \
         select from, select your, choice of, drop down, dropdown, nach wahl, auswahl",
    ),
    (
        Meaning::Group,
        "set, sets, cpl, cplt, complete, sheet, sheets, sheetlet, minisheet, s/s, m/s, pane, \
         panes, booklet, booklets, bklt, kpl, markenheftchen, serie complete, feuille, feuillet, \
         bf, carnet, serie completa, la serie, foglio, foglietto, minifoglio, libretto, pliego, \
         hoja, valori, valeurs, werte, to ¤, compl, full series, whole series, sheetlets, \
         minisheets, sht, shts, souv, shtlt, bklts, bkt, prestige book, low values, values to, \
         vals, komplett, heftchen, feuilles, carnets, foglietti, hojita, velletje, \
         postzegelboekje, hafte",
    ),
    (
        Meaning::PossibleLot,
        "collection, collezione, coleccion, collections, group, verzameling, samling, colecao",
    ),
    (
        Meaning::Single,
        "single, top value, key value, high value, booklet stamp, sheet stamp, einzelmarke, \
         valor suelto",
    ),
    (
        Meaning::Neutral,
        "set off, sheet margin, sheet corner, bord de feuille, coin de feuille, bordo di foglio, \
         angolo di foglio, block cypher, block tagging, block tagged, proof like, lettre verte, \
         off cover, your collection, lots of, red cross, any collection, single wmk, \
         single watermark, multiple crown, multiple crowns, multiple cypher, multiple script, \
         multiple wmk, multiple watermark, wmk multiple, small multiple, large multiple, \
         woodblock, einsatz, ersatz, regenbogen, triumphbogen, of the lot, complete perfs, \
         complete cancel, complete gum, complete design, official usps, postage revenue, \
         postage and revenue, roller coaster, photo cert, official us, official postage, \
         bulk discount, bulk discounts, mix and match, mix match, gutter margin, gutter single, \
         bulk rate, wet print, dry print, rotary print, local print, london print",
    ),
];

pub const VARIETIES: &[(Meaning, &str)] = &[
    (
        Meaning::Variety(Variety::Imperforate),
        "imperf, imperforate, imperforated, ungezahnt, non dentele, nd, non dentellato, \
         sin dentar, imperfs, imperfed, unperforated, geschnitten, ongetand",
    ),
    (
        Meaning::Variety(Variety::Overprint),
        "overprint, overprints, overprinted, ovpt, ovpts, optd, opt, surcharge, surcharged, \
         surch, aufdruck, soprastampa, soprastampato, sobrecarga, habilitado, ovp, ovptd, ovprt, \
         o/p, surcharges, schg, uberdruck, sovrastampa, sovrastampato, sobrecargado, opdruk",
    ),
    (
        Meaning::Variety(Variety::SpecialService),
        "postage due, postage dues, to pay, official, officials, revenue, fiscal, documentary, \
         proprietary, stamp duty, telegraph stamp, newspaper stamp, special delivery, \
         special handling, parcel post, war tax, postal tax, dienstmarke, dienst, portomarke, \
         taxe, segnatasse, pacchi, ohms, ¤ service",
    ),
    (Meaning::Variety(Variety::Coil), "coil, rollenmarke"),
    (
        Meaning::Variety(Variety::Error),
        "error, efo, freak, misperf, misperfed, miscut, misprint, invert, inverted, omitted, \
         missing color, missing colour, color shift, colour shift, double overprint, plate flaw, \
         abart, plattenfehler, pf i, pf ii, variete, varieta, variedad, variety, errors, \
         misperforated, misprinted, perf shift, shifted, foldover, albino, double print, \
         double impression, printed on gum, double transfer, cracked plate, re entry, reentry, \
         retouch, fehldruck, doppeldruck, kopfstehend, renverse, renversee, capovolta, invertido, \
         plaatfout",
    ),
    (
        Meaning::Variety(Variety::Perfin),
        "perfin, perfins, perfined, perforated initials, perf os, punctured, firmenlochung, \
         lochung, perfore",
    ),
    (
        Meaning::Variety(Variety::Precancel),
        "precancel, precancels, precancelled, precanceled, pre cancel, preoblitere, \
         pre cancelled, pre canceled, precanc, preo, vorausentwertung",
    ),
];
