// The browser side of react-native-view-shot draws at the screen's resolution and loses the fonts of
// SVG text. Here the browser itself draws the element, inside an SVG image.

const FONT_URL_PATTERN = /url\("([^"]+)"\)/;
const JPEG_QUALITY = 0.92;

async function fetchDataUrl(url) {
  const blob = await (await fetch(url)).blob();
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result);
    reader.readAsDataURL(blob);
  });
}

// An SVG image loads nothing, so the fonts travel inside it.
async function inlineFont(rule) {
  const url = rule instanceof CSSFontFaceRule && FONT_URL_PATTERN.exec(rule.cssText)?.[1];
  return url ? rule.cssText.replace(url, await fetchDataUrl(url)) : rule.cssText;
}

/** Resolves to every style rule of the page, with its fonts. */
export async function collectPageStyles() {
  const rules = [...document.styleSheets].flatMap((sheet) => [...sheet.cssRules]);
  return (await Promise.all(rules.map(inlineFont))).join('\n');
}

/** Resolves to the bytes of a JPEG of `element` under the CSS text `styles`. */
export async function rasterizeElement(element, { styles, elementSize, imageSize }) {
  const style = Object.assign(document.createElement('style'), { textContent: styles });
  const content = [style, element].map((node) => new XMLSerializer().serializeToString(node)).join('');
  const size = `width="${elementSize.width}" height="${elementSize.height}"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size}><foreignObject ${size}>${content}</foreignObject></svg>`;
  const image = Object.assign(new Image(), { src: `data:image/svg+xml,${encodeURIComponent(svg)}` });
  await image.decode();

  const canvas = new OffscreenCanvas(imageSize.width, imageSize.height);
  const context = canvas.getContext('2d');
  context.fillStyle = 'white';
  context.fillRect(0, 0, canvas.width, canvas.height);
  context.drawImage(image, 0, 0, canvas.width, canvas.height);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: JPEG_QUALITY });
  return new Uint8Array(await blob.arrayBuffer());
}
