import sharp from 'sharp';

const SOURCE_DIRECTORY = 'assets/identity';
const OUTPUT_DIRECTORY = 'assets/images';

interface Layer {
  readonly sourceName: string;
  /** The layer's side as a fraction of the image's side. The layer is centred. */
  readonly scale: number;
}

interface ImageSpec {
  readonly name: string;
  readonly size: number;
  readonly layers: readonly Layer[];
  /** The corner radius as a fraction of the side. */
  readonly cornerRatio?: number;
  /** The App Store rejects an icon that has an alpha channel. */
  readonly isOpaque?: boolean;
}

/** An Android launcher shows the central 72 dp of a 108 dp layer. */
const ADAPTIVE_SCALE = 72 / 108;

const BACKGROUND: Layer = { sourceName: 'background', scale: 1 };
const MARK: Layer = { sourceName: 'mark', scale: 1 };

const IMAGE_SPECS: readonly ImageSpec[] = [
  { name: 'icon', size: 1024, layers: [BACKGROUND, MARK], isOpaque: true },
  { name: 'icon-dark', size: 1024, layers: [MARK] },
  { name: 'adaptive-background', size: 1024, layers: [BACKGROUND], isOpaque: true },
  { name: 'adaptive-foreground', size: 1024, layers: [{ ...MARK, scale: ADAPTIVE_SCALE }] },
  { name: 'adaptive-monochrome', size: 1024, layers: [{ sourceName: 'silhouette', scale: ADAPTIVE_SCALE }] },
  { name: 'notification-icon', size: 96, layers: [{ sourceName: 'notification', scale: 1 }] },
  { name: 'splash-light', size: 1024, layers: [BACKGROUND, MARK], cornerRatio: 0.5 },
  { name: 'logo', size: 256, layers: [BACKGROUND, MARK], cornerRatio: 0.225 },
];

function renderLayer({ sourceName, scale }: Layer, imageSize: number): Promise<Buffer> {
  return sharp(`${SOURCE_DIRECTORY}/${sourceName}.svg`)
    .resize(Math.round(imageSize * scale))
    .toBuffer();
}

function createCornerMask(size: number, cornerRatio: number): Buffer {
  return Buffer.from(
    `<svg width="${size}" height="${size}"><rect width="${size}" height="${size}" rx="${size * cornerRatio}"/></svg>`,
  );
}

async function writeImage({ name, size, layers, cornerRatio = 0, isOpaque = false }: ImageSpec): Promise<void> {
  const overlays = await Promise.all(layers.map(async (layer) => ({ input: await renderLayer(layer, size) })));
  const image = sharp({ create: { width: size, height: size, channels: 4, background: 'transparent' } }).composite([
    ...overlays,
    { input: createCornerMask(size, cornerRatio), blend: 'dest-in' },
  ]);
  const outputPath = `${OUTPUT_DIRECTORY}/${name}.png`;
  const output = await (isOpaque ? image.removeAlpha() : image).png({ compressionLevel: 9 }).toFile(outputPath);
  console.log(`Wrote ${outputPath} (${output.size} bytes)`);
}

void Promise.all(IMAGE_SPECS.map(writeImage));
