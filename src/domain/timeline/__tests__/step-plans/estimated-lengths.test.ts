import { listMinutes, listPlans } from './list-plans';

describe('steps without a time', () => {
  const TEXTS = ['Chop the onions.', 'Simmer for 30 minutes.', 'Grate the cheese.'];

  it('share what is left of the total time', () => {
    expect(listMinutes(TEXTS, { prepMinutes: 16, cookMinutes: 30 })).toEqual([8, 30, 8]);
  });

  it.each([null, 20])('take their typical length if the total time is %s', (cookMinutes) => {
    expect(listMinutes(TEXTS, { cookMinutes })).toEqual([3, 30, 3]);
  });

  it('take the typical length of the wait that they name', () => {
    expect(listMinutes(['Soak in iced water.', 'Bring it to a boil.', 'Let the pastry cool.'])).toEqual([3, 10, 20]);
  });

  it.each([
    ['Let the loaf cool completely.', 30],
    ['Let the dough rise until it doubles.', 45],
    ['Cool it under cold water.', 3],
    ['Boil the brine for 2 minutes and let it cool.', 22],
    ['Cool in the tin for 5 minutes, then cool completely on a rack.', 35],
    ['Den Kuchen in der Form auskühlen lassen.', 30],
    ['Faites bouillir le sirop 2 minutes et laissez refroidir.', 22],
  ])('count the rest in "%s" as %i minutes', (text, minutes) => {
    expect(listMinutes([text])).toEqual([minutes]);
  });

  it('keep the length of a rest that the total time leaves out', () => {
    expect(listMinutes(['Bake for 30 minutes.', 'Let it cool.'], { cookMinutes: 30 })).toEqual([30, 20]);
  });

  it('take a long wait in the fridge only with a condition', () => {
    expect(listMinutes(['Cover and refrigerate.', 'Refrigerate until firm.'])).toEqual([20, 45]);
  });

  it.each([
    'Refrigerate for a few hours.',
    'Let it cool, then chill for several hours.',
    'Hang it for several hours or overnight.',
    'Den Teig einige Stunden im Kühlschrank ruhen lassen.',
    'Laissez reposer la pâte quelques heures.',
    'Dejar reposar la masa en la nevera unas horas.',
    'Lasciate riposare la crema per qualche ora.',
    'Laat het deeg een paar uur rusten.',
  ])('take three hours for "%s"', (text) => {
    expect(listPlans([text])).toMatchObject([{ minutes: 180, lengthSource: 'estimated' }]);
  });

  it.each([
    'Bake for 1 hour. Chill for several hours.',
    'Bake for 1 hour, then chill for several hours.',
    'Soak for 1 hour, then simmer for several hours.',
  ])('add three hours to the time in "%s"', (text) => {
    expect(listMinutes([text])).toEqual([240]);
  });

  it('leave most of the time to a wait', () => {
    expect(listMinutes(['Chop the onions.', 'Braise until tender.', 'Serve.'], { cookMinutes: 180 })).toEqual([
      10, 162, 1,
    ]);
  });

  it.each([
    'Rinse with cool water.',
    'Once the water comes to a boil, salt it.',
    'Season the pork roast.',
    'Do not over-bake.',
    'Add the oil and rest of the flour.',
    'It stays crisp for a few hours.',
    'You can chill it for a few hours.',
    'Marinate the Beef',
    'Serve immediately or cover and chill until firm.',
    'Short of time? Bake it in two tins.',
    'Refrigerate for up to 1 week.',
    'To roast the peppers: line a tray.',
  ])('read no wait in "%s"', (text) => {
    expect(listMinutes([text])).toEqual([1]);
  });
});
