import { type ProfileWords, TRAIT_CHART, TRAITS, type Traits, traitShape } from '@batente/domain';
import { COLUMN_WIDTH, FONTS, INKS, MARGIN, setTextStyle, type Sheet, styled } from './sheet.ts';

const SCALE = 0.72;
export const CHART_HEIGHT = TRAIT_CHART.height * SCALE;

const BARS_WIDTH = 220;
const BAR_PITCH = 32;

function drawAxes(sheet: Sheet, traits: Traits, words: ProfileWords): void {
  const { grid, labels, nameSize, scoreSize, scoreDrop } = TRAIT_CHART;
  const { path, corners } = traitShape(traits);
  sheet.lineJoin('round').path(grid).lineWidth(1).stroke(INKS.rule);
  sheet.path(path).lineWidth(2.5).fillOpacity(0.18).fillAndStroke(INKS.primary, INKS.primary).fillOpacity(1);
  for (const { x, y } of corners) sheet.circle(x, y, 4).fill(INKS.primary);

  const centre = (text: string, x: number, y: number): Sheet =>
    sheet.text(text, x - sheet.widthOfString(text) / 2, y, { lineBreak: false, baseline: 'alphabetic' });
  for (const { trait, x, y } of labels) {
    setTextStyle(sheet, { font: FONTS.regular, size: nameSize, ink: INKS.quiet });
    centre(words.traits[trait], x, y);
    setTextStyle(sheet, { font: FONTS.bold, size: scoreSize, ink: INKS.primary });
    centre(traits[trait].toFixed(), x, y + scoreDrop);
  }
}

/** The five-axis chart, with the bars beside it. */
export function drawTraits(sheet: Sheet, traits: Traits, words: ProfileWords): void {
  const top = sheet.y;
  sheet.save().translate(MARGIN, top).scale(SCALE);
  drawAxes(sheet, traits, words);
  sheet.restore();

  const left = MARGIN + COLUMN_WIDTH - BARS_WIDTH;
  for (const [index, trait] of TRAITS.entries()) {
    const y = top + 14 + index * BAR_PITCH;
    styled(sheet, 'body').text(words.traits[trait], left, y);
    styled(sheet, 'strong').text(traits[trait].toFixed(), left, y, { width: BARS_WIDTH, align: 'right' });
    sheet.roundedRect(left, y + 16, BARS_WIDTH, 6, 3).fill(INKS.rule);
    if (traits[trait] > 0)
      sheet.roundedRect(left, y + 16, (BARS_WIDTH * traits[trait]) / 100, 6, 3).fill(INKS.primary);
  }
  sheet.y = top + CHART_HEIGHT;
}
