import { listPlans } from './list-plans';

it.each([
  ['Boil the pasta.', 'Meanwhile, grate the cheese.', true],
  ['Boil the pasta.', 'While the pasta cooks, grate the cheese.', true],
  ['Warm the milk.', 'While whisking, add the eggs.', false],
  ['Die Nudeln in Wasser kochen.', 'In der Zwischenzeit den Käse reiben.', true],
  ['Faites cuire les pâtes.', 'Pendant ce temps, râpez le fromage.', true],
  ['Cocer la pasta con el agua.', 'Mientras tanto, rallar el queso.', true],
  ['Cuocete gli spaghetti.', 'Nel frattempo grattugiate il formaggio.', true],
  ['Kook de pasta in het water.', 'Ondertussen de kaas met een rasp raspen.', true],
])('after "%s", whether "%s" is concurrent is %s', (firstText, text, isConcurrent) => {
  expect(listPlans([firstText, text])[1]).toMatchObject({ isConcurrent });
});

it.each([
  ['Soak the beans overnight.', true, 480],
  ['Leave it until the next day.', true, 480],
  ['Chill overnight, or at least 4 hours.', true, 240],
  ['Die Bohnen über Nacht in dem Wasser einweichen.', true, 480],
  ['After the beans have soaked overnight, drain them.', false, 1],
])('whether "%s" is overnight is %s, with %i minutes', (text, isOvernight, minutes) => {
  expect(listPlans([text])).toMatchObject([{ isOvernight, minutes }]);
});

it.each([
  ['Refrigerate for 12 to 24 hours.', true],
  ['Refrigerate for 2 hours.', false],
  ['Smoke for 12 hours.', false],
])('whether "%s" is a long rest is %s', (text, isLongRest) => {
  expect(listPlans([text])).toMatchObject([{ isLongRest }]);
});
