import { captureRef } from 'react-native-view-shot';

import type { ImageExportServices } from '@/lib/services/ImageExportServices';
import { DISPLAY_FONT_FAMILY } from '@/theme';

async function readAsDataUri(url: string): Promise<string> {
  const blob = await (await fetch(url)).blob();
  return new Promise((resolve) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result as string);
    reader.readAsDataURL(blob);
  });
}

/** The browser captures an SVG as a separate image, which cannot use the fonts of the page. */
async function embedDisplayFont(svg: Element): Promise<void> {
  const fontRule = [...document.styleSheets]
    .flatMap((styleSheet) => [...styleSheet.cssRules])
    .find((rule) => rule instanceof CSSFontFaceRule && rule.cssText.includes(DISPLAY_FONT_FAMILY));
  const [, fontUrl] = fontRule?.cssText.match(/url\("(.+?)"\)/) ?? [];
  if (!fontUrl) throw new Error(`No @font-face rule for fontFamily=${DISPLAY_FONT_FAMILY}`);
  const style = document.createElementNS(svg.namespaceURI, 'style');
  const source = `url(${await readAsDataUri(fontUrl)})`;
  style.textContent = `@font-face { font-family: ${DISPLAY_FONT_FAMILY}; src: ${source} }`;
  svg.append(style);
}

/** The capture library copies every style of every SVG element in the page, which takes minutes. */
async function replaceWithCanvas(svg: SVGSVGElement): Promise<void> {
  const { width, height } = svg.getBoundingClientRect();
  const image = new Image();
  const markup = new XMLSerializer().serializeToString(svg);
  image.src = `data:image/svg+xml,${encodeURIComponent(markup)}`;
  await image.decode();

  const canvas = document.createElement('canvas');
  canvas.width = width * devicePixelRatio;
  canvas.height = height * devicePixelRatio;
  canvas.style.cssText = `width: ${width}px; height: ${height}px`;
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  svg.before(canvas);
  svg.style.display = 'none';
}

/** The browser's download directory stands in for the photo library. */
export function createPreviewImageExportServices(): ImageExportServices {
  return {
    async captureViewAsPng(view) {
      const element = view as unknown as Element;
      const sceneSvg = element.querySelector('svg');
      if (sceneSvg) {
        await embedDisplayFont(sceneSvg);
        await replaceWithCanvas(sceneSvg);
      }
      for (const svg of document.querySelectorAll('svg')) {
        svg.toggleAttribute('data-html2canvas-ignore', svg === sceneSvg || !element.contains(svg));
      }
      return captureRef(view, { format: 'png', result: 'data-uri' });
    },
    async saveToPhotoLibrary(uri) {
      Object.assign(document.createElement('a'), { href: uri, download: 'image' }).click();
      return 'saved';
    },
  };
}
