import type { Html } from '@studio/core/html';

let frame: HTMLIFrameElement | undefined;

/** On the web expo-print prints the app itself, so the page goes into a hidden frame. */
export function printPage({ markup }: Html): Promise<void> {
  frame?.remove();
  const page = (frame = document.createElement('iframe'));
  return new Promise((printed) => {
    page.title = 'Printed page';
    page.style.cssText = 'position:fixed;width:0;height:0;border:0;visibility:hidden';
    page.srcdoc = markup;
    page.onload = () => {
      page.contentWindow?.print();
      printed();
    };
    document.body.append(page);
  });
}
