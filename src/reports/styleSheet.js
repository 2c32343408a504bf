import {lightTheme} from '@constants/theme';

const {colors} = lightTheme;

const TONE_RULES = ['success', 'warning', 'danger', 'info', 'neutral']
  .map(
    tone =>
      `.${tone} {background: ${colors[`${tone}Tint`]}; color: ${colors[tone]}}`,
  )
  .join('\n');

// Inline blocks are used because WebKit splits flex and grid items across printed pages.
export const STYLE_SHEET = `
@page {size: A4; margin: 14mm}
* {box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact}
body {color: ${colors.text}; font: 10pt/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif; margin: 0; overflow-wrap: break-word}
header {border-bottom: 2pt solid ${colors.primary}; margin-bottom: 12pt; overflow: hidden; padding-bottom: 8pt}
footer {border-top: 0.5pt solid ${colors.border}; margin-top: 14pt; padding-top: 6pt}
section, table {margin-bottom: 10pt}
section {orphans: 1; widows: 1}
h1, h2, h3 {break-after: avoid; margin: 0}
h1 {color: ${colors.heroEnd}; font-size: 19pt; line-height: 1.2}
h2 {color: ${colors.heroEnd}; font-size: 12.5pt; margin: 14pt 0 6pt}
h3 {color: ${colors.muted}; font-size: 8.5pt; margin-bottom: 1pt}
table {border-collapse: collapse; width: 100%}
tr, .field, .photo, .signature, .notice, .qr-code {break-inside: avoid}
th, td {border-bottom: 0.5pt solid ${colors.border}; max-width: 90mm; padding: 4pt 6pt; text-align: left; vertical-align: top}
th {background: ${colors.background}; font-size: 8.5pt}
.chapter {break-before: page; margin-bottom: 10pt}
@page numbered {@bottom-right {color: ${colors.muted}; content: counter(page) " / " counter(pages); font: 8.5pt sans-serif}}
body:has(.chapter) {page: numbered}
.record-title {background: ${colors.infoTint}; border-left: 3pt solid ${colors.primary}; break-inside: avoid; font-size: 14pt; margin: 22pt 0 10pt; padding: 5pt 8pt}
.record-title .subtitle {color: ${colors.text}; font-weight: normal}
.company {float: right; margin-left: 16pt; max-width: 40%; text-align: right}
.subtitle {font-size: 11.5pt}
.text {white-space: pre-wrap}
.muted {color: ${colors.muted}; font-size: 8.5pt}
.numeric {text-align: right}
.numeric .text {white-space: nowrap}
.total td {border-top: 1pt solid ${colors.text}; font-weight: bold}
.badge {border-radius: 3pt; display: inline-block; font-weight: bold; padding: 0 4pt}
.notice {border-radius: 4pt; font-weight: bold; padding: 6pt 8pt}
.field, .photo, .signature {display: inline-block; padding: 0 8pt 8pt 0; vertical-align: top}
.fields {margin-bottom: 2pt}
.field, .signature {width: 33.3%}
.photo {width: 50%}
.photo img {border-radius: 4pt; display: block; max-height: 66mm; max-width: 100%}
.missing {border: 1pt dashed ${colors.outline}; border-radius: 4pt; color: ${colors.muted}; padding: 10pt; text-align: center}
.signature-line {border-bottom: 0.75pt solid ${colors.outline}; height: 22mm; margin-bottom: 3pt}
.signature img {height: 100%; object-fit: contain; width: 100%}
.qr-code {border: 2pt solid ${colors.text}; border-radius: 1em; margin: 12mm auto; padding: 1em; text-align: center}
.qr-title {font-size: 1.6em; font-weight: bold; line-height: 1.2}
${TONE_RULES}`;
