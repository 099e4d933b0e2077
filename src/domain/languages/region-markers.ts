import type { Region } from '@domain/measures/unit';
import type { PhraseList } from '@domain/text/phrase-index';

interface RegionMarkers {
  readonly phrases: PhraseList;
  /** Endings of the host name in a recipe's source. */
  readonly hostSuffixes: readonly string[];
}

const COMMONWEALTH_PHRASES: PhraseList = `caster sugar, castor sugar, icing sugar, plain flour, self raising, cornflour,
  bicarbonate of soda, wholemeal, desiccated coconut, golden syrup, spring onions, beetroot, rocket, sultanas, prawns,
  rashers, beef mince, chilli, chillies, baking paper, litre, litres, minced beef, minced lamb, minced pork, swede,
  tinned, streaky bacon, flavour, lamb mince, pork mince, treacle, custard powder`;

export const REGION_MARKERS: Readonly<Record<Region, RegionMarkers>> = {
  us: {
    phrases: `heavy cream, heavy whipping cream, half and half, powdered sugar, confectioners,
      confectioner's, superfine sugar, all purpose, cornstarch, baking soda, kosher salt, cilantro, scallions,
      green onions, arugula, bell pepper, ground beef, shrimp, skillet, broil, broiler, canola, corn syrup, plastic wrap,
      stick butter, sticks butter, stick of butter, stick unsalted, sticks unsalted, quart, quarts, grape tomatoes,
      graham, rutabaga, skim milk, ground pork, ground turkey, yellow onion, yellow onions, aluminum, flavor,
      light cream`,
    hostSuffixes: [
      '.us',
      'allrecipes.com',
      'nytimes.com',
      'seriouseats.com',
      'epicurious.com',
      'bonappetit.com',
      'foodnetwork.com',
    ],
  },
  uk: {
    phrases: `${COMMONWEALTH_PHRASES}, double cream, single cream, clotted cream, soured cream, courgette, courgettes,
      aubergine, aubergines, gas mark, demerara, muscovado, black treacle, strong white, rapeseed, cling film,
      greaseproof, hob, knob of, semi skimmed, suet, mangetout, digestive, digestives, plain chocolate`,
    hostSuffixes: [
      '.uk',
      '.ie',
      'bbcgoodfood.com',
      'jamieoliver.com',
      'nigella.com',
      'theguardian.com',
      'deliaonline.com',
    ],
  },
  au: {
    phrases: `${COMMONWEALTH_PHRASES}, thickened cream, pouring cream, capsicum, capsicums, tasty cheese, fan forced,
      bicarb soda, silverbeet, copha, eschalot, eschalots, icing sugar mixture, lamington, slice pan`,
    hostSuffixes: ['.au'],
  },
};
