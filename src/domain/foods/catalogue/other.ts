// prettier-ignore
export const listOtherRows = (): string[][] => [
  ['water', 'cup=237 liquid', 'water, tap water, ice water, iced water, filtered water, fresh water, boiled water, just-boiled water, salted water', 'Wasser, Leitungswasser, Eiswasser', 'eau, eau du robinet', 'agua', 'acqua', 'water, kraanwater, ijswater'],
  ['cooking-water', 'cup=237 liquid buy=water', 'cooking water, pasta water, pasta cooking water, cooking liquid', 'Kochwasser, Nudelwasser', 'eau de cuisson', 'agua de cocción', 'acqua di cottura', 'kookvocht, kookwater, pastawater'],
  ['aquafaba', 'cup=240 liquid', 'aquafaba', 'Aquafaba', 'aquafaba', 'aquafaba', 'aquafaba', 'aquafaba'],
  ['brine', 'cup=245 liquid', 'brine, pickling liquid, pickle juice', 'Lake, Salzlake, Gurkenwasser', 'saumure', 'salmuera', 'salamoia', 'pekel'],
  ['protein-powder', 'cup=100', 'protein powder, whey protein', 'Proteinpulver, Eiweißpulver', 'protéine en poudre', 'proteína en polvo', 'proteine in polvere', 'eiwitpoeder, proteïnepoeder'],
  ['baby-food', '', 'baby food', 'Babynahrung, Babybrei', 'petits pots', 'potitos', 'omogeneizzato', 'babyvoeding'],
  ['baby-formula', '', 'baby formula, infant formula, formula milk', 'Säuglingsmilch', 'lait infantile', 'leche de fórmula', 'latte artificiale', 'flesvoeding'],
  ['cat-food', '', 'cat food', 'Katzenfutter', 'nourriture pour chat', 'comida para gatos', 'cibo per gatti', 'kattenvoer'],
  ['dog-food', '', 'dog food', 'Hundefutter', 'nourriture pour chien', 'comida para perros', 'cibo per cani', 'hondenvoer'],
  ['cat-litter', '', 'cat litter', 'Katzenstreu', 'litière', 'arena para gatos', 'lettiera', 'kattenbakvulling'],
];
