import { readFileSync } from 'node:fs';
import escapeHtml from 'escape-html';

/** The content of an e-mail or a landing page. Every value is plain text. */
export interface TemplateContent {
  heading: string;
  paragraphs: string[];
  button?: { label: string; url: string };
  code?: { label: string; value: string };
  footer: string;
}

const FONT_FAMILY =
  "Lexend,-apple-system,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";

const ICON_BASE64 = readFileSync(
  new URL('../../assets/app_icon.png', import.meta.url),
  'base64',
);

// The light theme is inline, because some mail clients drop style sheets.
const DARK_STYLES = `@media (prefers-color-scheme:dark){
body{background:#0B110D!important;color:#F9FAFB!important}
.card{background:#15201A!important;border-color:#273F32!important}
.button{background:#34D399!important;color:#0B110D!important}
.code{background:#064E3B!important;color:#A7F3D0!important}
.muted{color:#B6C0BB!important}
}`;

const BRAND_HEADER = `<table role="presentation" style="margin:0 0 20px;border-spacing:0"><tr>
<td style="padding:0 12px 0 0"><img src="data:image/png;base64,${ICON_BASE64}" alt="" width="52" height="52" style="display:block"></td>
<td style="padding:0">
<div style="font-size:22px;font-weight:700;line-height:28px">Steplark</div>
<div class="muted" style="color:#4B5563;font-size:14px;line-height:20px">See it. Hear it. Do it.</div>
</td>
</tr></table>`;

function renderParagraph(text: string): string {
  // A time such as "8:00 AM" stays on one line.
  const html = escapeHtml(text).replace(/(?<=\d) (?=[AP]M\b)/g, '&nbsp;');
  return `<p style="margin:12px 0 0;font-size:17px;line-height:26px">${html}</p>`;
}

function renderButton({
  label,
  url,
}: NonNullable<TemplateContent['button']>): string {
  return `<a href="${escapeHtml(url)}" class="button" style="display:block;margin:24px 0 0;padding:16px;border-radius:16px;background:#047857;color:#FFFFFF;font-size:17px;font-weight:700;text-align:center;text-decoration:none">${escapeHtml(label)}</a>`;
}

function renderCode({
  label,
  value,
}: NonNullable<TemplateContent['code']>): string {
  return `<div class="code" style="margin:16px 0 0;padding:16px;border-radius:16px;background:#D1FAE5;color:#064E3B;text-align:center">
<div style="font-size:15px;line-height:22px;text-wrap:balance">${escapeHtml(label)}</div>
<div style="font-size:30px;font-weight:700;line-height:44px;letter-spacing:2px">${escapeHtml(value)}</div>
</div>`;
}

export function renderHtml({
  heading,
  paragraphs,
  button,
  code,
  footer,
}: TemplateContent): string {
  return `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1">
<meta name="color-scheme" content="light dark">
<style>${DARK_STYLES}</style>
<title>${escapeHtml(heading)}</title>
</head>
<body style="margin:0;padding:32px 20px;background:#F6F9F7;color:#111827;font-family:${FONT_FAMILY};overflow-wrap:anywhere;text-wrap:pretty">
<div role="main" style="max-width:480px;margin:0 auto">
${BRAND_HEADER}
<div class="card" style="padding:28px 24px;border:1px solid #DFE5E2;border-radius:20px;background:#FFFFFF">
<h1 style="margin:0;font-size:24px;line-height:32px">${escapeHtml(heading)}</h1>
${paragraphs.map(renderParagraph).join('\n')}
${button ? renderButton(button) : ''}
${code ? renderCode(code) : ''}
</div>
<p class="muted" style="margin:16px 4px;color:#4B5563;font-size:14px;line-height:21px">${escapeHtml(footer)}</p>
</div>
</body>
</html>`;
}

export function renderText({
  heading,
  paragraphs,
  button,
  code,
  footer,
}: TemplateContent): string {
  return [
    heading,
    ...paragraphs,
    button && `${button.label}: ${button.url}`,
    code && `${code.label} ${code.value}`,
    footer,
  ]
    .filter(Boolean)
    .join('\n\n');
}
