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

function renderParagraph(text: string): string {
  return `<p style="margin:0 0 16px;font-size:17px;line-height:26px">${escapeHtml(text)}</p>`;
}

function renderButton({
  label,
  url,
}: NonNullable<TemplateContent['button']>): string {
  return `<a href="${escapeHtml(url)}" style="display:block;margin:24px 0;padding:16px;border-radius:16px;background:#047857;color:#FFFFFF;font-size:17px;font-weight:700;text-align:center;text-decoration:none">${escapeHtml(label)}</a>`;
}

function renderCode({
  label,
  value,
}: NonNullable<TemplateContent['code']>): string {
  return `<div style="padding:16px;border-radius:16px;background:#D1FAE5;color:#064E3B;text-align:center">
<div style="font-size:15px;line-height:22px">${escapeHtml(label)}</div>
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
<title>${escapeHtml(heading)}</title>
</head>
<body style="margin:0;padding:24px 20px;background:#F6F9F7;color:#111827;font-family:${FONT_FAMILY};overflow-wrap:anywhere">
<div role="main" style="max-width:480px;margin:0 auto">
<p style="margin:0 0 16px;color:#047857;font-size:22px;font-weight:700">Steplark</p>
<div style="padding:28px 24px;border:1px solid #DFE5E2;border-radius:20px;background:#FFFFFF">
<h1 style="margin:0 0 12px;font-size:24px;line-height:32px">${escapeHtml(heading)}</h1>
${paragraphs.map(renderParagraph).join('\n')}
${button ? renderButton(button) : ''}
${code ? renderCode(code) : ''}
</div>
<p style="margin:16px 4px;color:#4B5563;font-size:14px;line-height:21px">${escapeHtml(footer)}</p>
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
