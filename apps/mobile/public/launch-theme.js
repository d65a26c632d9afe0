// Runs before the first paint, so the page never shows the wrong theme while the app loads.
// `color-scheme.web.ts` stores the value.
Object.assign(
  document.documentElement.style,
  JSON.parse(localStorage.getItem('fernday.launchStyle')),
);
