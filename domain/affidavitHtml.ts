/** The affidavit as a page for a phone's print engine. It loads nothing and runs nothing. */
import { codePointLabel, mapText, PAGE, type AffidavitDocument, type Block } from './affidavitDocument';
import { SIGNATURE_BOX, signaturePath, type Strokes } from './affidavitSignature';
import { escapeHtml } from './html';

/** Margins, and a footer on each page. Every character of the footer is a CSS escape, so none can end its string. */
function pageRule(footer: string): string {
  const text = [...footer].map((character) => `\\${character.codePointAt(0)!.toString(16)} `).join('');
  const font = "font: 8pt 'Times New Roman', serif";
  return `@page { size: letter; margin: ${PAGE.margin}pt; @bottom-left { content: '${text}'; ${font}; }
@bottom-right { content: 'Page ' counter(page) ' of ' counter(pages); white-space: nowrap; ${font}; } }`;
}

const STYLE = `
body { margin: 0; font: 11.5pt/1.25 'Times New Roman', serif; color: black; white-space: pre-line; overflow-wrap: anywhere; }
p { margin: 0 0 8pt; }
h1, h2, h3, .court { margin: 0; font-size: inherit; font-weight: bold; break-after: avoid; }
h1, h2 { text-transform: uppercase; }
h2 { margin: 16pt 0 6pt; padding-top: 8pt; border-top: 0.5pt solid; }
.court { margin-bottom: 14pt; font-size: 13pt; text-align: center; }
table { width: 100%; margin-bottom: 8pt; border-collapse: collapse; table-layout: fixed; font-size: inherit; }
td, th { padding: 0; vertical-align: top; text-align: left; font-weight: normal; }
.caption { margin-bottom: 16pt; border-top: 1pt solid; border-bottom: 1pt solid; }
.caption td { padding: 10pt 14pt 4pt 0; }
.caption td + td { padding: 10pt 0 4pt 14pt; border-left: 1pt solid; vertical-align: middle; }
.party { margin-left: 72pt; }
.numbered { padding-left: 24pt; }
.numbered span { float: left; margin-left: -24pt; }
.lines { margin-left: 24pt; font-size: 10.5pt; break-inside: avoid; }
p + .lines { break-before: avoid; }
.lines th { width: 92pt; }
.code { font: 8pt/14pt Menlo, monospace; }
.closing { margin-top: 14pt; break-before: avoid; break-inside: avoid; }
.signer { width: ${SIGNATURE_BOX.width}pt; margin-left: auto; }
.signer svg { display: block; margin-bottom: 3pt; border-bottom: 0.75pt solid; }
.annex, .annex .lines { margin-left: 0; font-size: 9.5pt; }
`;

const DIRECTION_CONTROLS = /[\u202a-\u202e\u2066-\u2069]/g;

/** Direction overrides are spelled out, since they could make a sentence read other than it was signed. */
function escape(text: string): string {
  return escapeHtml(text).replace(DIRECTION_CONTROLS, codePointLabel);
}

function blockHtml(block: Block): string {
  if (block.kind === 'heading') return `<h2>${block.text}</h2>`;
  if (block.kind === 'paragraph') {
    return block.number ? `<p class="numbered"><span>${block.number}</span>${block.text}</p>` : `<p>${block.text}</p>`;
  }
  const rows = block.lines.map(
    ({ label, value, code }) => `<tr><th>${label}</th><td${code ? ' class="code"' : ''}>${value}</td></tr>`,
  );
  return `<div class="lines">${block.title ? `<h3>${block.title}</h3>` : ''}<table>${rows.join('')}</table></div>`;
}

function signatureHtml(strokes: Strokes): string {
  const { width, height, pen } = SIGNATURE_BOX;
  const ink = `fill="none" stroke="black" stroke-width="${pen}" stroke-linecap="round" stroke-linejoin="round"`;
  return `<svg width="${width}pt" height="${height}pt" viewBox="0 0 ${width} ${height}"><path d="${signaturePath(strokes)}" ${ink}/></svg>`;
}

/** Android takes its margins from the page's style. iOS takes them from the print call, and is given no `ownMargins`. */
export function affidavitHtml(document: AffidavitDocument, strokes: Strokes, { ownMargins = true } = {}): string {
  const { title, court, plaintiff, defendant, caseNumber, body, closing, annex, footer } = mapText(document, escape);
  return [
    '<!DOCTYPE html><html lang="en"><head><meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">`,
    `<title>${footer}</title><style>${ownMargins ? pageRule(document.footer) : ''}${STYLE}</style></head><body>`,
    `<p class="court">${court}</p><table class="caption"><tr>`,
    `<td>${plaintiff},<p class="party">Plaintiff,</p><p>v.</p>${defendant},<p class="party">Defendant.</p></td>`,
    `<td><p>Case No. ${caseNumber}</p><h1>${title}</h1></td></tr></table>`,
    ...body.map(blockHtml),
    `<div class="closing"><p>${closing.oath}</p><p>${closing.executed}</p>`,
    `<div class="signer">${signatureHtml(strokes)}${closing.signer.join('<br>')}</div></div>`,
    `<div class="annex">${annex.map(blockHtml).join('')}</div></body></html>`,
  ].join('');
}
