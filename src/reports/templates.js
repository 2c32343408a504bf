export const PARTIALS = {
  cell: `{{#icons.length}}<div>{{#icons}}<img src="{{uri}}" alt="{{name}}" width="38" height="38">{{/icons}}</div>{{/icons.length}}<span class="text{{#tone}} badge {{tone}}{{/tone}}">{{text}}</span>{{#note}}<div class="text muted">{{note}}</div>{{/note}}`,
  image: `{{#dataUri}}<img src="{{{dataUri}}}" alt="">{{/dataUri}}{{#missingText}}<div class="missing">{{missingText}}</div>{{/missingText}}`,
};

export const BLOCK_TEMPLATES = {
  chapter: `<h1 class="chapter">{{text}}</h1>`,
  recordTitle: `<h2 class="record-title">{{text}}<div class="subtitle">{{note}}</div></h2>`,
  heading: `<h2>{{text}}</h2>`,
  paragraph: `<section>{{#label}}<h3>{{label}}</h3>{{/label}}<div class="text">{{text}}</div></section>`,
  notice: `<section class="text notice {{tone}}">{{text}}</section>`,
  fieldList: `<section class="fields">{{#fields}}<div class="field"><h3>{{label}}</h3>{{>cell}}</div>{{/fields}}</section>`,
  table: `<table>
    <thead><tr>{{#headers}}<th{{#isNumeric}} class="numeric"{{/isNumeric}}>{{label}}</th>{{/headers}}</tr></thead>
    <tbody>{{#rows}}
      <tr{{#isTotal}} class="total"{{/isTotal}}>{{#cells}}<td{{#isNumeric}} class="numeric"{{/isNumeric}}>{{>cell}}</td>{{/cells}}</tr>
    {{/rows}}</tbody>
  </table>`,
  photoList: `<section>{{#label}}<h3>{{label}}</h3>{{/label}}{{#images}}<div class="photo">{{>image}}</div>{{/images}}</section>`,
  signatureList: `<section>{{#images}}<div class="signature">
    <div class="signature-line">{{>image}}</div>
    <strong>{{name}}</strong>
    <div class="text muted">{{caption}}</div>
  </div>{{/images}}</section>`,
  qrCode: `<section class="qr-code" style="width: {{widthMm}}mm; font-size: calc({{widthMm}}mm / 22)">
    <div class="qr-title">{{title}}</div>{{{svg}}}<div class="text">{{caption}}</div>
  </section>`,
};

export const PAGE_TEMPLATE = `<!doctype html>
<html lang="{{language}}">
  <head>
    <meta charset="utf-8">
    <title>{{title}}</title>
    <style>{{{styleSheet}}}</style>
  </head>
  <body>
    <header>
      <div class="company"><strong>{{companyName}}</strong><div class="muted">{{orgNumberText}}</div></div>
      <h1>{{title}}</h1>
      <div class="subtitle">{{subtitle}}</div>
    </header>
    {{{body}}}
    <footer class="muted">{{createdText}}</footer>
  </body>
</html>`;
