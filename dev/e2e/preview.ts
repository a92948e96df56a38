import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import type { Browser, Page } from 'playwright-core';
import sirv from 'sirv';
import { launchChromium } from './launchChromium';
import { WEB_BUILD_DIRECTORY } from './webBuild';

export type Language = 'en' | 'ja';

export interface AppOptions {
  /** Content of the notebook. It is empty by default. */
  notebook?: 'sample' | 'large';
  language?: Language;
  colorScheme?: 'light' | 'dark';
  width?: number;
  height?: number;
  /** Further URL parameters of the dev entry, such as `{ size: '10000' }`. */
  query?: Record<string, string>;
  /** Slowdown factor of the page's main thread. */
  cpuThrottlingRate?: number;
  /** Device pixels per point. */
  pixelRatio?: number;
  /** Factor for font sizes and line heights. Unlike a phone, it ignores `maxFontSizeMultiplier`. */
  textScale?: number;
}

export interface Preview {
  browser: Browser;
  /** Opens the app with empty storage, which then survives `page.reload()`. */
  openApp(options?: AppOptions): Promise<Page>;
  /** Closes `page`, and throws if it had an uncaught error. */
  closeApp(page: Page): Promise<void>;
  close(): Promise<void>;
}

const LOCALES = { en: 'en-US', ja: 'ja-JP' };
const SAFE_AREA_INSETS = { top: 47, bottom: 34 };
const ACTION_TIMEOUT_MS = 30_000;

async function createPhonePage(browser: Browser, options: AppOptions): Promise<Page> {
  const { language = 'en', colorScheme = 'light', width = 390, height = 844 } = options;
  const page = await browser.newPage({
    viewport: { width, height },
    deviceScaleFactor: options.pixelRatio ?? 1,
    isMobile: true,
    hasTouch: true,
    locale: LOCALES[language],
    colorScheme,
  });
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);
  // tsx wraps named functions in __name(), including those inside a page.evaluate() callback.
  await page.addInitScript('globalThis.__name = (value) => value');
  if (options.textScale) await page.addInitScript(scaleText, options.textScale);

  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREA_INSETS });
  await session.send('Emulation.setCPUThrottlingRate', { rate: options.cpuThrottlingRate ?? 1 });
  return page;
}

/** Runs in the page. Text inside an SVG keeps its size, as it does on a phone. */
function scaleText(textScale: number): void {
  const styleSheet = new CSSStyleSheet();
  styleSheet.replaceSync(
    `body, input, textarea { text-size-adjust: ${textScale * 100}% } svg { text-size-adjust: 100% }`,
  );
  document.adoptedStyleSheets.push(styleSheet);
}

/** Serves the exported web build on a free loopback port, and starts a browser for it. */
export async function startPreview(): Promise<Preview> {
  const browser = await launchChromium();
  const server = createServer(sirv(WEB_BUILD_DIRECTORY, { dev: true })).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  const pageErrors = new WeakMap<Page, Error>();

  return {
    browser,
    async openApp(options = {}) {
      const page = await createPhonePage(browser, options);
      page.once('pageerror', (error) => pageErrors.set(page, error));
      // Printed at once, because a crashed page otherwise shows up only as a locator timeout.
      page.on('pageerror', (error) => console.error('Uncaught error in the page:', error));
      const parameters = new URLSearchParams(options.query);
      if (options.notebook) parameters.set('notebook', options.notebook);
      await page.goto(`http://127.0.0.1:${port}/?${parameters}`);
      return page;
    },
    async closeApp(page) {
      await page.close();
      const error = pageErrors.get(page);
      if (error) throw new Error(`Uncaught error in the page: ${error.message}`, { cause: error });
    },
    async close() {
      await browser.close();
      server.close();
    },
  };
}
