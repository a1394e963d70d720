import { PDFiumLibrary } from '@hyzyla/pdfium';
import { PNG } from 'pngjs';

/** Taps Print on the counter display, and gives the PDF's pages with a picture of each. */
export async function printCounterDisplay(app) {
  await app.tab('More').click();
  await app.row('Counter display').click();
  await app.button('Print on A6').click();
  const html = await app.page.locator('iframe').getAttribute('srcdoc');

  const printer = await app.context.newPage();
  await printer.goto('/metadata.json');
  await printer.setContent(html);
  const pdf = await printer.pdf({ preferCSSPageSize: true });
  await printer.close();

  const pages = [];
  for (const page of (await (await PDFiumLibrary.init()).loadDocument(pdf)).pages()) {
    const text = page.getText();
    const { data, width, height, originalWidth, originalHeight } = await page.render({ scale: 2 });
    pages.push({
      size: [originalWidth, originalHeight],
      text,
      png: PNG.sync.write({ width, height, data: Buffer.from(data) }),
    });
  }
  return pages;
}
