import { createWordSet } from '@domain/text/word-lists';

/** Common purchases, in the form in which a shopping list names them. "Orange" and "thighs" describe another product. */
const GROCERIES = createWordSet(`
  apples aubergines avocados bacon bagels bananas batteries beans beer biscuits blueberries bread broccoli butter
  cabbage carrots cauliflower celery cereal cheese chicken coffee courgettes cream crisps cucumber eggs fish flour
  garlic grapes ham honey hummus jam ketchup leeks lemons lentils lettuce limes mayo milk mince mushrooms noodles oats
  oil olives onions oranges pasta pears peas pepper peppers potatoes raspberries rice salad salmon salt sausages
  shampoo soap spinach strawberries sugar tea tofu tomatoes toothpaste tuna water wine yoghurt yogurt
`);

export function isGrocery(text: string): boolean {
  return GROCERIES.has(text.toLowerCase());
}

export function endsInGrocery(text: string): boolean {
  return isGrocery(text.slice(text.lastIndexOf(' ') + 1));
}
