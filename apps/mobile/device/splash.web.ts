/** It is part of `public/index.html`, so that it shows before any script has loaded. */
export function hideSplash(): void {
  document.getElementById('splash')?.remove();
}
