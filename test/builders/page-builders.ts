export const PAGE_URL = 'https://example.com/recipes/leek-soup/';

export const INGREDIENT_LINES = ['2 leeks', '30 g butter', '500 ml stock'];
export const STEP_LINES = [
  'Slice the leeks and soften them in the butter.',
  'Add the stock and simmer for 20 minutes.',
];

export function buildList(tagName: 'ul' | 'ol', items: readonly string[], attributes = ''): string {
  return `<${tagName} ${attributes}>${items.map((item) => `<li>${item}</li>`).join('')}</${tagName}>`;
}

export const INGREDIENTS_HTML = `<h2>Ingredients</h2>${buildList('ul', INGREDIENT_LINES)}`;
export const STEPS_HTML = `<h2>Method</h2>${buildList('ol', STEP_LINES)}`;

/** Returns a page without structured data, which has a menu, comments and a footer around `articleHtml`. */
export function buildArticlePage(articleHtml = INGREDIENTS_HTML + STEPS_HTML, headHtml = ''): string {
  return `<!DOCTYPE html><html><head><title>Leek soup | Meg's Kitchen</title>${headHtml}</head><body class="has-sidebar">
<nav>${buildList('ul', ['<a href="/">Home</a>', '<a href="/quick">30 minute meals</a>'])}</nav><p>JOIN MAILING LIST</p>
<article><h1>Leek soup</h1>${articleHtml}</article>
<div id="comments"><p>Add 2 tbsp cream and stir it in at the end.</p></div><footer>© 2027</footer></body></html>`;
}

export const LEFT_OUT_LINE = '200 g bread';
/** A page with ingredients outside its list. */
export const WEAK_PAGE = buildArticlePage(`${INGREDIENTS_HTML}${STEPS_HTML}<p>${LEFT_OUT_LINE}<br>2 tbsp oil</p>`);

interface ArchiveOptions {
  readonly imagesByUrl?: Readonly<Record<string, Uint8Array>>;
  readonly charset?: 'utf-8' | 'latin1';
}

function encodeQuotedPrintable(bytes: Buffer): string {
  return bytes
    .toString('latin1')
    .replace(/[^ -<>-~]/g, (character) => `=${character.charCodeAt(0).toString(16).toUpperCase().padStart(2, '0')}`)
    .replace(/(?:=..|[^=]){25}/g, '$&=\r\n');
}

/** Returns `html` as Chrome saves it: unencoded on Android, and otherwise as quoted-printable text and Base64. */
export function buildMhtml(
  html: string,
  { imagesByUrl = {}, charset = 'utf-8', isBinary = false }: ArchiveOptions & { isBinary?: boolean } = {},
): Uint8Array {
  const boundary = '----MultipartBoundary--a1----';
  function buildPart(type: string, url: string, bytes: Buffer): string {
    const isPage = type === 'text/html';
    const textEncoding = isPage ? 'quoted-printable' : 'base64';
    const text = isPage ? encodeQuotedPrintable(bytes) : bytes.toString('base64').replace(/.{76}/g, '$&\r\n');
    return [
      `--${boundary}`,
      `Content-Type: ${type}`,
      `Content-Transfer-Encoding: ${isBinary ? 'binary' : textEncoding}`,
      `Content-Location: ${url}`,
      '',
      isBinary ? bytes.toString('latin1') : text,
    ].join('\r\n');
  }
  const lines = [
    'From: <Saved by Blink>',
    `Snapshot-Content-Location: ${PAGE_URL}`,
    `Content-Type: multipart/related;\r\n\ttype="text/html";\r\n\tboundary="${boundary}"\r\n\r\n`,
    buildPart('text/html', PAGE_URL, Buffer.from(html.replace('<head>', `<head><meta charset="${charset}">`), charset)),
    ...Object.entries(imagesByUrl).map(([url, bytes]) => buildPart('image/jpeg', url, Buffer.from(bytes))),
    `--${boundary}--\r\n`,
  ];
  return new Uint8Array(Buffer.from(lines.join('\r\n'), 'latin1'));
}

type PlistValue = string | Uint8Array | PlistValue[] | { [key: string]: PlistValue };

function encodeInteger(value: number): Buffer {
  const bytes = Buffer.alloc(4);
  bytes.writeUInt32BE(value);
  return bytes;
}

/** Returns a binary property list with four-byte counts, references and offsets. Identical values share one object. */
export function buildBinaryPlist(root: PlistValue): Uint8Array {
  const objects: Buffer[] = [];
  const referencesByValue = new Map<PlistValue, Buffer>();

  function encodeValue(value: PlistValue): [type: number, count: number, content: Uint8Array] {
    if (typeof value === 'string') return [0x5, value.length, Buffer.from(value)];
    if (ArrayBuffer.isView(value)) return [0x4, value.length, value];
    if (Array.isArray(value)) return [0xa, value.length, Buffer.concat(value.map(addObject))];
    const keys = Object.keys(value);
    return [0xd, keys.length, Buffer.concat([...keys, ...Object.values(value)].map(addObject))];
  }

  function addObject(value: PlistValue): Buffer {
    if (!referencesByValue.has(value)) {
      const [type, count, content] = encodeValue(value);
      const header = count < 15 ? [type * 16 + count] : [type * 16 + 15, 0x12, ...encodeInteger(count)];
      referencesByValue.set(value, encodeInteger(objects.push(Buffer.concat([Buffer.from(header), content])) - 1));
    }
    return referencesByValue.get(value)!;
  }

  addObject(root);
  const offsets = [8];
  for (const object of objects) offsets.push(offsets.at(-1)! + object.length);
  const tableOffset = offsets.pop()!;
  const trailer = [0, 0x0404, 0, objects.length, 0, objects.length - 1, 0, tableOffset];
  return new Uint8Array(
    Buffer.concat([Buffer.from('bplist00'), ...objects, ...[...offsets, ...trailer].map(encodeInteger)]),
  );
}

export function buildWebArchive(
  html: string,
  { imagesByUrl = {}, charset = 'utf-8' }: ArchiveOptions = {},
): Uint8Array {
  return buildBinaryPlist({
    WebMainResource: {
      WebResourceData: Buffer.from(html, charset),
      WebResourceMIMEType: 'text/html',
      WebResourceTextEncodingName: charset,
      WebResourceURL: PAGE_URL,
    },
    WebSubresources: Object.entries(imagesByUrl).map(([url, bytes]) => ({
      WebResourceData: bytes,
      WebResourceMIMEType: 'image/jpeg',
      WebResourceURL: url,
    })),
  });
}
