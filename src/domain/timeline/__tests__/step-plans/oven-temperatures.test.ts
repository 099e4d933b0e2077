import { listPlans } from './list-plans';

describe('the oven temperature', () => {
  const listDegrees = (texts: string[]) => listPlans(texts).map(({ ovenTemperature }) => ovenTemperature?.degrees);

  it('applies to the steps that bake, until the next setting', () => {
    const texts = ['Heat the oven to 220°C.', 'Roast for 20 minutes. Lower the oven to 180°C.', 'Roast for 1 hour.'];

    expect(listDegrees(texts)).toEqual([undefined, 220, 180]);
  });

  it.each([
    ['Bake at gas mark 6 for 20 minutes.', 200],
    ['Bake at 190°C/gas 6 for 20 minutes.', 190],
    ['Den Kuchen im Ofen (Gas: Stufe 3) 20 Minuten backen.', 200],
    ['Bak de taart 20 minuten in de oven op gasovenstand 4.', 200],
    ['Enfournez le gâteau th. 6 pendant 20 minutes.', 180],
  ])('of "%s" is %i', (text, degrees) => {
    expect(listDegrees([text])).toEqual([degrees]);
  });

  it('is not that of frying oil', () => {
    const texts = ['Heat the oven to 120°C.', 'Heat the oil to 190°C and fry.', 'Keep warm in the oven.'];

    expect(listDegrees(texts)).toEqual([undefined, undefined, 120]);
  });
});
