// prettier-ignore
export const listFrozenRows = (): string[][] => [
  ['pea', 'cup=145 mashed=240 count vegetable', 'pea, garden pea, green pea, petits pois, English pea, sweet pea', 'Erbse, grüne Erbse', 'petit pois, pois', 'guisante, chícharo, arveja', 'pisello, pisellino', 'doperwt, erwt, doperwtje, erwtje, tuinerwt'],
  ['edamame', 'cup=155 kind=bean vegetable', 'edamame, edamame beans', 'Edamame', 'edamame', 'edamame', 'edamame', 'edamame, edamameboontjes'],
  ['oven-chips', '', 'oven chips, French fries, fries', 'Pommes frites, Pommes', 'frites', 'patatas fritas congeladas, papas a la francesa', 'patatine fritte', 'friet, patat, frites, frietjes'],
  ['hash-browns', 'cup=159 frozen=210', 'hash browns, hash brown potatoes', 'Rösti, Kartoffelpuffer', 'rösti', 'rösti', 'rösti', 'rösti'],
  ['potato-croquettes', 'cup=130', 'potato croquettes, tater tots', 'Kroketten', 'pommes noisettes', 'croquetas', 'crocchette', 'aardappelkroketten'],
  ['fish-finger', 'piece=28', 'fish finger, fish stick', 'Fischstäbchen', 'bâtonnet de poisson, poisson pané', 'varita de pescado', 'bastoncino di pesce', 'visstick/vissticks'],
  ['chicken-nugget', 'piece=18', 'chicken nugget', 'Chicken Nuggets', 'nugget', 'nugget', 'nugget', 'kipnugget/kipnuggets'],
  ['pizza', 'count', 'pizza', 'Pizza/Pizzen', 'pizza', 'pizza', 'pizza', 'pizza'],
  ['dumpling', 'count', 'dumpling, gyoza, potsticker', 'Teigtasche, Gyoza', 'gyoza', 'gyoza', 'raviolo cinese', 'dumpling/dumplings, gyoza'],
  ['spring-roll', 'count', 'spring roll, egg roll', 'Frühlingsrolle', 'nem', 'rollito de primavera', 'involtino primavera/involtini primavera', 'loempia'],
  ['ice-cream', 'cup=132', 'ice cream, gelato', 'Eiscreme, Eis, Speiseeis', 'glace, crème glacée', 'helado', 'gelato', 'ijs, roomijs'],
  ['vanilla-ice-cream', 'cup=132', 'vanilla ice cream', 'Vanilleeis', 'glace à la vanille, glace vanille', 'helado de vainilla', 'gelato alla vaniglia', 'vanille-ijs, vanilleroomijs'],
  ['sorbet', 'cup=170', 'sorbet, sherbet', 'Sorbet', 'sorbet', 'sorbete', 'sorbetto', 'sorbet'],
  ['frozen-yoghurt', 'cup=175', 'frozen yoghurt, frozen yogurt', 'Joghurteis', 'yaourt glacé', 'yogur helado', 'gelato allo yogurt', 'yoghurtijs'],
  ['whipped-topping', 'cup=75', 'whipped topping, Cool Whip', 'Schlagcreme', 'garniture fouettée', 'cobertura batida', 'panna vegetale montata', 'opgeklopte topping'],
  ['ice', 'cup=150', 'ice, ice cube, crushed ice', 'Eiswürfel, Crushed Ice', 'glaçons, glaçon, glace pilée', 'hielo, cubitos de hielo', 'ghiaccio, cubetti di ghiaccio', 'ijsblokjes, ijsklontjes'],
];
