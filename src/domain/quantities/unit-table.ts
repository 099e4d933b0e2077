/*
 * Each entry lists the spellings of one unit, separated by commas, in lower case and without full stops.
 * "cup/cups" is a singular with its plural. The first singular is the unit's key.
 */

type MeasureEntry = readonly [baseAmount: number, spellings: string];

/** `baseAmount` is in grams. */
export const MASS_UNITS: readonly MeasureEntry[] = [
  [0.001, 'mg, milligram/milligrams, мг'],
  [1, 'g, gr, grs, gm, gms, gram/grams, gramme/grammes, gramm, grammi, gramo/gramos, grama/gramas, г, гр'],
  [10, 'dag, dkg'],
  [100, 'hg'],
  [1000, 'kg, kgs, kilo/kilos, kilogram/kilograms, kilogramme/kilogrammes, kilogramm, кг'],
  [28.35, 'oz, ozs, ounce/ounces'],
  [453.6, 'lb, lb/lbs, pound/pounds'],
];

/** `baseAmount` is in millilitres. Cups, pints, quarts and gallons are the US kitchen measures. */
export const VOLUME_UNITS: readonly MeasureEntry[] = [
  [1, 'ml, mls, cc, millilitre/millilitres, milliliter/milliliters, mililitro/mililitros, мл'],
  [1, 'krm, kryddmått'],
  [10, 'cl, centilitre/centilitres, centiliter/centiliters'],
  [100, 'dl, decilitre/decilitres, deciliter/deciliters'],
  [1000, 'l, lt, ltr, litre/litres, liter/liters, litro/litros, litri, л'],
  [
    5,
    'tsp, tsp/tsps, t, ts, tspn, teaspoon/teaspoons, teaspoonful/teaspoonfuls, tea spoon/tea spoons, ' +
      'tl, teelöffel, tsk, tesked/teskedar, theelepel/theelepels, cucchiaino/cucchiaini, ' +
      'cucharadita/cucharaditas, cdta, cuillère à café/cuillères à café, cuillère à thé/cuillères à thé, ' +
      'c à café, c à thé, c à c, càc, colher de chá/colheres de chá, łyżeczka, łyżeczki, łyżeczek, ч л',
  ],
  [10, 'dsp, dstspn, dessertspoon/dessertspoons, dessert spoon/dessert spoons'],
  [
    15,
    'tbsp, tbsp/tbsps, tb, tbs, tbl, tbls, tblsp, tbspn, tablespoon/tablespoons, tablespoonful/tablespoonfuls, ' +
      'table spoon/table spoons, el, esslöffel, msk, matsked/matskedar, ss, spsk, rkl, eetlepel/eetlepels, ' +
      'cucchiaio/cucchiai, cucharada/cucharadas, cda, cuillère à soupe/cuillères à soupe, c à soupe, c à s, càs, ' +
      'colher de sopa/colheres de sopa, łyżka, łyżki, łyżek, ст л',
  ],
  [30, 'fl oz, floz, fluid oz, fl ounce/fl ounces, fluid ounce/fluid ounces'],
  [240, 'cup/cups, c, cupful/cupfuls'],
  [480, 'pint/pints, pt, pt/pts'],
  [960, 'quart/quarts, qt, qt/qts'],
  [3840, 'gallon/gallons, gal'],
];

/** Sold in many sizes, so a weight or volume beside one is the size of each. */
export const CONTAINER_UNITS: readonly string[] = [
  'can/cans, tin/tins, dose/dosen, burk/burkar, blik/blikken, boîte/boîtes, lata/latas, lattina/lattine',
  'pack/packs, package/packages, packet/packets, pkg, pkg/pkgs, pkt, pkt/pkts, pk, pck, päckchen, ' +
    'packung/packungen, paket, förp, pakje/pakjes, paquet/paquets, paquete/paquetes, pacote/pacotes',
  'bag/bags, beutel, påse/påsar, zakje/zakjes',
  'bar/bars',
  'basket/baskets',
  'block/blocks',
  'bottle/bottles, flasche/flaschen',
  'box/boxes',
  'carton/cartons',
  'container/containers',
  'envelope/envelopes',
  'jar/jars, glas/gläser',
  'loaf/loaves',
  'pouch/pouches',
  'punnet/punnets',
  'sachet/sachets, bustina/bustine',
  'sleeve/sleeves',
  'tub/tubs, becher',
  'tube/tubes',
];

/** Parts of a food, and amounts judged by eye. */
export const PORTION_UNITS: readonly string[] = [
  'piece/pieces, pc/pcs, stück, stk, st, stuk/stuks, szt, шт',
  'ball/balls',
  'branch/branches',
  'bulb/bulbs',
  'bunch/bunches, bund, knippe, bosje/bosjes, botte/bottes, manojo/manojos, mazzo/mazzi',
  'bundle/bundles',
  'chunk/chunks',
  'clove/cloves, zehe/zehen, klyfta/klyftor, teentje/teentjes, teen/tenen, gousse/gousses, diente/dientes, ' +
    'dente/dentes, spicchio/spicchi',
  'cube/cubes, würfel',
  'dash/dashes, spritzer',
  'dollop/dollops',
  'drizzle/drizzles',
  'drop/drops, tropfen',
  'ear/ears',
  'glass/glasses',
  'glug/glugs',
  'handful/handfuls, handvoll, poignée/poignées, puñado/puñados',
  'head/heads, kopf/köpfe',
  'jigger/jiggers',
  'knife tip/knife tips, msp, messerspitze/messerspitzen',
  'knob/knobs',
  'ladle/ladles, ladleful/ladlefuls',
  'leaf/leaves, blatt, blätter, feuille/feuilles',
  'link/links',
  'mug/mugs',
  'pinch/pinches, prise/prisen, nypa/nypor, snufje/snufjes, pincée/pincées, pizca/pizcas, pizzico/pizzichi, ' +
    'pitada/pitadas, szczypta',
  'pod/pods',
  'rasher/rashers',
  'rib/ribs',
  'scoop/scoops',
  'sheet/sheets',
  'shot/shots',
  'slab/slabs',
  'slice/slices, scheibe/scheiben, skiva/skivor, plakje/plakjes, tranche/tranches, fetta/fette',
  'spear/spears',
  'splash/splashes, schuss',
  'spoon/spoons, spoonful/spoonfuls',
  'sprig/sprigs, zweig/zweige, kvist/kvistar, takje/takjes, brin/brins, rametto/rametti',
  'square/squares',
  'squeeze/squeezes',
  'stalk/stalks, stange/stangen',
  'stem/stems, stiel/stiele',
  'stick/sticks',
  'strip/strips',
  'wedge/wedges',
  'wineglass/wineglasses',
];
