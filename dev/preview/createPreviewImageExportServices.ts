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

/** The browser's download directory stands in for the photo library. */
export function createPreviewImageExportServices(): ImageExportServices {
  return {
    async captureViewAsPng(view) {
      const svg = (view as unknown as Element).querySelector('svg');
      if (svg) await embedDisplayFont(svg);
      return captureRef(view, { format: 'png', result: 'data-uri' });
    },
    async saveToPhotoLibrary(uri) {
      Object.assign(document.createElement('a'), { href: uri, download: 'image' }).click();
      return 'saved';
    },
  };
}
