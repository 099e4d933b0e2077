import { findIngredientFood } from '../ingredient-food';
import { parseIngredientLine } from '../parse-ingredient-line';

describe('findIngredientFood', () => {
  it.each([
    ['zest from 1 lemon', 'lemon'],
    ['fresh juice from 1 lime', 'lime'],
    ['1 tsp zest from 1 lemon', 'lemon-zest'],
    ['1 cup fresh juice from 8 limes, strained', 'lime-juice'],
    ['2 tbsp (30ml) juice from 1 lemon', 'lemon-juice'],
  ])('reads the counted fruit or the measured part of "%s" as %s', (line, expectedId) => {
    expect(findIngredientFood(parseIngredientLine(line), 'en')?.food.id).toBe(expectedId);
  });
});
