import { NEW_RUNNER, SEASONED_RUNNER } from '../logins';

const PAW_PIXELS = [
  '...##.##...',
  '...##.##...',
  '##.##.##.##',
  '##.......##',
  '##..###..##',
  '...#####...',
  '..#######..',
  '..#######..',
  '..###.###..',
];

const STYLE = `
  :root { color-scheme: light dark; --page: #fff; --card: #f7f7f6; --line: #dededb; --ink: #161616; --muted: #646460; }
  @media (prefers-color-scheme: dark) {
    :root { --page: #161616; --card: #202020; --line: #3a3a38; --ink: #f4f4f2; --muted: #a4a4a0; }
  }
  * { box-sizing: border-box; margin: 0; }
  body { display: grid; place-items: center; min-height: 100vh; padding: 24px 16px; background: var(--page); color: var(--ink); font: 16px/1.4 'DM Sans', system-ui, sans-serif; }
  main, form { display: grid; gap: 12px; width: 100%; max-width: 380px; }
  svg { width: 44px; fill: var(--ink); shape-rendering: crispEdges; }
  h1 { font-size: 28px; letter-spacing: -0.02em; }
  p, small, label { color: var(--muted); font-size: 14px; }
  form { margin-top: 12px; }
  button, input { min-height: 48px; border: 1px solid var(--line); border-radius: 12px; padding: 12px 16px; background: var(--card); color: inherit; font: inherit; }
  button { display: grid; text-align: left; cursor: pointer; }
  button:hover { border-color: var(--ink); }
  button:active { opacity: 0.7; }
  .main-action { border-radius: 24px; border-color: var(--ink); background: var(--ink); color: var(--page); font-weight: 600; text-align: center; }
`;

export const LOGIN_PAGE = page(`
  <h1>Sign in to Kilopaw</h1>
  <p>These test logins exist only on your development server.</p>
  <form method="post">
    <button name="name" value="${NEW_RUNNER}">
      <strong>New runner</strong> <small>Starts with no pet and no runs</small>
    </button>
    <button name="name" value="${SEASONED_RUNNER}">
      <strong>Seasoned runner</strong> <small>Two pets and months of history</small>
    </button>
  </form>
  <form method="post">
    <label for="name">Or any name, for an account of its own</label>
    <input id="name" name="name" required maxlength="100" autocapitalize="none" autocomplete="off" />
    <button class="main-action">Continue</button>
  </form>
`);

export const EXPIRED_PAGE = page(`
  <h1>That sign-in has ended</h1>
  <p>Close this page and start again from the app.</p>
`);

function page(content: string): string {
  return `<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sign in to Kilopaw</title>
    <link rel="icon" href="data:," />
    <style>${STYLE}</style>
  </head>
  <body><main>${pawMark()}${content}</main></body>
</html>`;
}

function pawMark(): string {
  const squares = PAW_PIXELS.flatMap((row, y) =>
    [...row].map((pixel, x) => (pixel === '#' ? `M${x} ${y}h1v1h-1z` : '')),
  );
  return `<svg viewBox="0 0 11 9" aria-hidden="true"><path d="${squares.join('')}" /></svg>`;
}
