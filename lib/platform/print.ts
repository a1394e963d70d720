import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { A6 } from '../design/counter-display';

// Without `textZoom`, Android prints in the system's font size, and large text runs off the page.
const toPdf = async (html: string) => (await printToFileAsync({ html, ...A6, textZoom: 100 })).uri;

export async function printPage(html: string) {
  await printAsync({ uri: await toPdf(html) }).catch((error: unknown) => {
    // iOS rejects when the user closes the print dialog.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  });
}

export async function sharePage(html: string) {
  await shareAsync(await toPdf(html), { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
}
