let frame: HTMLIFrameElement | undefined;

// expo-print would print the app's own page.
export async function printPage(html: string) {
  frame?.remove();
  frame = Object.assign(document.createElement('iframe'), {
    title: 'Counter display',
    srcdoc: html,
    onload: () => frame?.contentWindow?.print(),
  });
  frame.style.cssText = 'position: fixed; visibility: hidden';
  document.body.append(frame);
}

/** A browser's print dialog is also how it saves a PDF. */
export const sharePage = printPage;
