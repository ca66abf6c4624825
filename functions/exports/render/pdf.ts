import { buffer } from 'node:stream/consumers';
import PDFDocument from 'pdfkit';
import { merge } from '../../../drawing/merge';
import { penAttributes } from '../../../drawing/pen';
import type { Outline } from '../../../drawing/types';
import { palettes } from '../../../Palette';
import type { Sheet } from '../layout/sheet';
import { POINTS_PER_PIXEL } from '../layout/worksheet';
import { typesetter, type Slug } from './typeset';

const palette = palettes.light;

function drawOutline(pdf: PDFKit.PDFDocument, outline: Outline) {
  const pen = penAttributes(outline, palette);
  pdf.save().lineWidth(pen.strokeWidth ?? 1);
  if (pen.strokeDasharray) {
    const [dash, space] = pen.strokeDasharray.split(' ').map(Number);
    pdf.dash(dash, { space });
  }
  if (outline.fill) {
    pdf.fillColor(pen.fill, pen.opacity);
  }
  if (pen.stroke) {
    pdf.strokeColor(pen.stroke, pen.opacity);
  }
  const filled = pen.stroke ? 'fillAndStroke' : 'fill';
  pdf.path(outline.d)[outline.fill ? filled : 'stroke']().restore();
}

function drawSlug(pdf: PDFKit.PDFDocument, slug: Slug) {
  const { label, font, text, x, y, squeeze } = slug;
  const options = {
    lineBreak: false,
    baseline: 'alphabetic',
    horizontalScaling: Math.round(squeeze * 100),
  } as const;
  pdf
    // PDFKit takes a parsed font, which its types do not say yet.
    .font(font as unknown as Buffer, label.size)
    .fillColor(palette[label.fill ?? 'ink'])
    .text(text, x, y, options);
}

/** Sheets as the pages of a vector PDF whose text can be searched and copied. */
export async function toPdf(sheets: Sheet[], title: string) {
  const { set, missing } = typesetter(sheets);
  const pdf = new PDFDocument({
    autoFirstPage: false,
    // No time is spent on loading Helvetica.
    font: '',
    pdfVersion: '1.4',
    displayTitle: true,
    info: { Title: title, Creator: 'Tonequilt' },
  });
  for (const { width, height, pictures } of sheets) {
    const size = [width, height].map(pixels => pixels * POINTS_PER_PIXEL);
    pdf.addPage({ size }).scale(POINTS_PER_PIXEL);
    for (const { x, y, shapes } of pictures) {
      const outlines = merge(shapes.filter(shape => 'd' in shape));
      const slugs = set(shapes).map(slug => ({
        ...slug,
        order: slug.label.layer ?? 0,
      }));
      pdf.save().translate(x, y);
      [...outlines.filter(outline => 'd' in outline), ...slugs]
        .sort((a, b) => a.order - b.order)
        .forEach(it => ('d' in it ? drawOutline(pdf, it) : drawSlug(pdf, it)));
      pdf.restore();
    }
  }
  pdf.end();
  return { bytes: await buffer(pdf), missing: [...missing] };
}
