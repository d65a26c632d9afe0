import { FONT_FACE_RULES } from './fonts';

const STYLES = `
  ${FONT_FACE_RULES}
  :root {
    color-scheme: light dark;
    --page: #E9ECE7; --card: #FFFFFF; --accent: #2C5745; --on-accent: #FFFFFF;
    --text: #161B18; --quiet: #5A635A; --line: #D5DDD3; --field-line: #7C867C; --danger: #B42318;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --page: #111512; --card: #1B201D; --accent: #8FC3AA; --on-accent: #10281C;
      --text: #F1F4F1; --quiet: #96A099; --line: #2E3631; --field-line: #6B756E; --danger: #FF7B6E;
    }
  }
  * { box-sizing: border-box; margin: 0; }
  body {
    display: grid; place-items: center; min-height: 100dvh; padding: 24px;
    background: var(--page); color: var(--text); font: 1rem/1.5 Figtree, system-ui, sans-serif;
  }
  main { width: 100%; max-width: 24rem; text-align: center; overflow-wrap: anywhere; }
  h1 { margin: 8px 0; font-size: min(1.875rem, 19vw); line-height: 1.2; }
  p { color: var(--quiet); }
  strong { color: var(--text); font-weight: 600; }
  form { display: flex; flex-direction: column; margin-top: 32px; text-align: start; }
  label { margin-bottom: 8px; font-size: 0.8125rem; font-weight: 600; }
  input, button { width: 100%; padding: 10px 12px; border-radius: 10px; font: inherit; }
  input { min-height: 52px; border: 1px solid var(--field-line); background: var(--card); color: inherit; }
  input::placeholder { color: var(--quiet); }
  input[aria-invalid] { border-color: var(--danger); outline-color: var(--danger); }
  button { min-height: 44px; border: 0; background: none; color: var(--accent); font-weight: 600; cursor: pointer; }
  button:hover { background: var(--line); }
  button:active { opacity: 0.8; }
  button.primary { min-height: 52px; margin: 16px 0 8px; background: var(--accent); color: var(--on-accent); }
  :focus-visible { outline: 2px solid var(--accent); outline-offset: 2px; }
  input:focus-visible { outline-offset: -1px; }
  #code { font-size: min(1.5rem, 13vw); font-weight: 600; letter-spacing: 0.3em; text-align: center; }
  #error { margin-top: 8px; color: var(--danger); font-size: 0.875rem; }
  .note { margin-top: 16px; font-size: 0.8125rem; }
`;

/** Part of the web app, which this origin also serves. */
const ICON_URL = '/icons/icon-192.png';

/** `content` is inserted as HTML, so the caller escapes any input in it. */
export function renderLayout(content: string): string {
  return `<!doctype html>
<html lang="en-GB">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1, interactive-widget=resizes-content">
    <meta name="robots" content="noindex">
    <title>Sign in to Fernday</title>
    <link rel="icon" href="${ICON_URL}">
    <style>${STYLES}</style>
  </head>
  <body>
    <main><img src="${ICON_URL}" alt="" width="88" height="88">${content}</main>
  </body>
</html>`;
}
