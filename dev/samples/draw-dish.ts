export const DISH_IMAGE_SIZE = { width: 1200, height: 900 };

const FOOD_RADIUS = 340;
/** Spreads any number of pieces evenly over a disc. */
const GOLDEN_ANGLE = Math.PI * (3 - Math.sqrt(5));

interface Topping {
  readonly color: string;
  readonly count: number;
  readonly radii: readonly [x: number, y: number];
  /** The colour of a round centre, such as a yolk. */
  readonly centerColor?: string;
}

/** A round dish, seen from above. */
export interface Dish {
  readonly tableColor: string;
  readonly rimColor: string;
  readonly foodColor: string;
  readonly toppings: readonly Topping[];
}

type Context = OffscreenCanvasRenderingContext2D;

function drawEllipse(context: Context, color: string, radiusX: number, radiusY = radiusX): void {
  context.fillStyle = color;
  context.beginPath();
  context.ellipse(0, 0, radiusX, radiusY, 0, 0, 2 * Math.PI);
  context.fill();
}

function drawTopping(context: Context, { color, count, radii, centerColor }: Topping, startAngle: number): void {
  for (let index = 0; index < count; index++) {
    context.save();
    context.rotate(startAngle + index * GOLDEN_ANGLE);
    context.translate(Math.sqrt((index + 0.8) / count) * (FOOD_RADIUS - radii[0] - 10), 0);
    context.rotate(index * index);
    drawEllipse(context, color, ...radii);
    if (centerColor !== undefined) drawEllipse(context, centerColor, radii[1] / 2);
    context.restore();
  }
}

/** Returns a JPEG of `dish`. */
export async function drawDish({ tableColor, rimColor, foodColor, toppings }: Dish): Promise<Uint8Array> {
  const { width, height } = DISH_IMAGE_SIZE;
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (context === null) throw new Error('OffscreenCanvas has no 2d context');

  context.fillStyle = tableColor;
  context.fillRect(0, 0, width, height);
  context.translate(width / 2, height / 2);
  Object.assign(context, { shadowColor: '#0005', shadowBlur: 50, shadowOffsetY: 20 });
  drawEllipse(context, rimColor, FOOD_RADIUS + 50);
  Object.assign(context, { shadowColor: '#0003', shadowBlur: 8, shadowOffsetY: 3 });
  drawEllipse(context, foodColor, FOOD_RADIUS);
  toppings.forEach((topping, index) => drawTopping(context, topping, index * 1.7));

  const jpeg = await canvas.convertToBlob({ type: 'image/jpeg', quality: 0.8 });
  return new Uint8Array(await jpeg.arrayBuffer());
}
