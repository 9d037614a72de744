import escapeHtml from 'escape-html';

import { text } from '@/localization';

export type Page = { title: string; lines: string[]; appLink: string | null };
type Stores = { appStore: string | null; googlePlay: string | null };

const STYLE = `
  :root { color-scheme: light dark; --ground: #f6f8f6; --card: #fff; --ink: #0f172a; --quiet: #475569; --accent: #127a3e; --tint: #dff5e7; --on: #fff }
  @media (prefers-color-scheme: dark) {
    :root { --ground: #102215; --card: #111827; --ink: #f8fafc; --quiet: #cbd5e1; --accent: #3ecf7e; --tint: #143625; --on: #06210f }
  }
  body { margin: 0 auto; padding: 32px 16px; max-width: 420px; background: var(--ground); color: var(--ink); font: 16px/1.4 system-ui, sans-serif; overflow-wrap: anywhere }
  header { margin-bottom: 12px; color: var(--accent); font-weight: 600 }
  main { padding: 20px; border-radius: 16px; background: var(--card) }
  h1 { margin: 0 0 12px; font-size: 24px; line-height: 1.2 }
  p { margin: 6px 0; color: var(--quiet) }
  footer { margin-top: 20px; text-align: center }
  a { display: block; margin-top: 12px; padding: 12px; border-radius: 999px; background: var(--tint); color: var(--accent); font-weight: 600; text-align: center; text-decoration: none }
  main a { margin-top: 20px; background: var(--accent); color: var(--on) }`;

const link = (url: string | null, label: string) =>
  url ? `<a href="${escapeHtml(url)}">${escapeHtml(label)}</a>` : '';
const paragraph = (words: string) => `<p>${escapeHtml(words)}</p>`;

/** In the current language. Everything that users wrote is escaped here. */
export function renderPage({ title, lines, appLink }: Page, { appStore, googlePlay }: Stores) {
  const words = text.sharing.page;
  const { appName } = text.account;

  return `<!doctype html>
<html lang="${text.dates.locale}">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="robots" content="noindex">
<meta property="og:site_name" content="${appName}">
<meta property="og:title" content="${escapeHtml(title)}">
<meta property="og:description" content="${escapeHtml(lines.join(' · '))}">
<title>${escapeHtml(title)}</title>
<style>${STYLE}</style>
<header>${appName}</header>
<main>
<h1>${escapeHtml(title)}</h1>
${lines.map(paragraph).join('\n')}
${link(appLink, words.open)}
</main>
<footer>
${paragraph(appStore || googlePlay ? words.getIt : words.searchStore)}
${link(appStore, 'App Store')}
${link(googlePlay, 'Google Play')}
</footer>
</html>`;
}
