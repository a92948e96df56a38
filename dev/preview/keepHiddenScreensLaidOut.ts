/**
 * In a browser React Navigation hides inactive screens with `display: none`. FlashList then
 * measures every row as 0 points high, and renders the whole list to fill its window. A phone keeps
 * the layout of hidden screens, and so does this style.
 */
export function keepHiddenScreensLaidOut(): void {
  const style = document.createElement('style');
  style.textContent =
    '#root div[style*="display: none"] { display: flex !important; visibility: hidden }';
  document.head.append(style);
}
