import type { Content } from '../../../model/content';
import type { ExportOptions } from '../../../model/exports';
import { Refusal } from '../../../model/Refusal';
import { palettes } from '../../../Palette';
import { layOutScreenshot } from '../layout/screenshot';
import { layOutWorksheet } from '../layout/worksheet';
import { toPdf } from './pdf';
import { toPng } from './png';

/** The file's bytes, and the characters that no font has. `link` is printed as a QR code. */
export async function render(
  content: Content,
  options: ExportOptions,
  link?: string,
): Promise<{ bytes: Buffer; missing: string[] }> {
  if (content.widgets.length === 0) {
    throw new Refusal('This dashboard is empty. Add a widget first.');
  }
  return options.kind === 'pdf'
    ? toPdf(layOutWorksheet(content, options, link), content.title)
    : toPng(layOutScreenshot(content, options), palettes[options.theme]);
}
