import {
  dayNotes,
  dayOfDate,
  formatDate,
  formatHours,
  type Language,
  markText,
  overtimeMinutes,
  reducedDuration,
  type ReportDay,
  shiftText,
  weekdayOf,
} from '@batente/domain';
import { INKS, printable } from './sheet.ts';
import { LEFT, LINE, type Pen, type Style, WIDTH } from './timesheet-pen.ts';
import { TIMESHEET_WORDS } from './timesheet-words.ts';

type Figures = Pick<ReportDay, 'workedMin' | 'hours'>;

const FIGURES = {
  expected: ({ hours }) => hours.expected,
  duration: reducedDuration,
  overtime: ({ hours }) => overtimeMinutes(hours.overtime),
  night: ({ hours }) => hours.nightReduced,
  missing: ({ hours }) => hours.missing,
  excused: ({ hours }) => hours.excused,
  bank: ({ hours }) => hours.bankCredit - hours.bankDebit,
} satisfies Record<string, (figures: Figures) => number>;
const FIGURE_NAMES = Object.keys(FIGURES) as (keyof typeof FIGURES)[];

const PADDING = 2;
const FIGURE_WIDTH = 31;
const WORD_GAP = 2;
const MARK_SLOT = 31;
const MAX_LINES_KEPT_TOGETHER = 30;
const X = { date: LEFT + 3, shift: LEFT + 48, marks: LEFT + 127 };
const MARKS_WIDTH = LEFT + WIDTH - FIGURE_NAMES.length * FIGURE_WIDTH - X.marks;
const TINTS = { band: '#E3EEF6', dayOff: '#F5F8FA' };

export const BAND_HEIGHT = LINE + 3 * PADDING;

function putFigures(pen: Pen, style: Style, texts: string[], y: number): void {
  texts.forEach((text, index) =>
    pen.putRight(style, text, LEFT + WIDTH - 3 - (texts.length - 1 - index) * FIGURE_WIDTH, y),
  );
}

export function drawTableHead(pen: Pen, language: Language, top: number): void {
  const { columns } = TIMESHEET_WORDS[language];
  pen.fill(TINTS.band, LEFT, top, WIDTH, BAND_HEIGHT);
  for (const name of ['date', 'shift', 'marks'] as const) pen.put('strong', columns[name], X[name], top + 3);
  putFigures(
    pen,
    'strong',
    FIGURE_NAMES.map((name) => columns[name]),
    top + 3,
  );
}

export function drawTableTotal(pen: Pen, totals: Figures, language: Language, top: number): void {
  pen.fill(TINTS.band, LEFT, top, WIDTH, BAND_HEIGHT);
  pen.put('strong', TIMESHEET_WORDS[language].total, X.date, top + 3);
  putFigures(
    pen,
    'strong',
    FIGURE_NAMES.map((name) => formatHours(FIGURES[name](totals))),
    top + 3,
  );
}

interface Piece {
  style: Style;
  text: string;
  x: number;
}

/** A day's times, each in its slot so that they line up from day to day, and then its notes. */
function linesOfMarks(pen: Pen, day: ReportDay, language: Language): Piece[][] {
  const lines: Piece[][] = [[]];
  let x = 0;
  function makeRoom(width: number): void {
    if (x === 0 || x + width <= MARKS_WIDTH) return;
    lines.push([]);
    x = 0;
  }
  function place(style: Style, text: string, slot = 0): void {
    const width = pen.widthOf(style, text);
    makeRoom(width);
    lines.at(-1)?.push({ style, text, x });
    x += Math.max(slot, width + WORD_GAP);
  }
  for (const mark of day.marks) place(mark.kind === 'punched' ? 'strong' : 'cell', markText(mark), MARK_SLOT);
  const notes = printable(dayNotes(day, language).join(', '));
  if (notes) makeRoom(pen.widthOf('quiet', notes));
  for (const word of notes.match(/\S{1,30}/g) ?? []) place('quiet', word);
  return lines;
}

/** Lines of the table that stay on one page. */
export interface TableLine {
  height: number;
  draw(top: number): void;
}

/** A day is kept together, unless it has so many punches that it might not fit on any page. */
export function linesOfDay(pen: Pen, day: ReportDay, language: Language): TableLine[] {
  const all = linesOfMarks(pen, day, language);
  const groups = all.length > MAX_LINES_KEPT_TOGETHER ? all.map((line) => [line]) : [all];
  return groups.map((lines, index, { length }) => {
    const above = index === 0 ? PADDING : 0;
    const height = above + lines.length * LINE + (index === length - 1 ? PADDING : 0);
    function draw(top: number): void {
      const y = top + above;
      if (!day.shift) pen.fill(TINTS.dayOff, LEFT, top, WIDTH, height);
      if (index === 0) {
        const weekday = TIMESHEET_WORDS[language].weekdays[weekdayOf(dayOfDate(day.date))];
        pen.fill(INKS.rule, LEFT, top, WIDTH, 0.4);
        pen.put('cell', `${formatDate(day.date).slice(0, 5)} ${weekday}`, X.date, y);
        pen.put('cell', shiftText(day, language), X.shift, y);
      }
      for (const [line, pieces] of lines.entries())
        for (const { style, text, x } of pieces) pen.put(style, text, X.marks + x, y + line * LINE);
      if (index > 0) return;
      const minutes = FIGURE_NAMES.map((name) => FIGURES[name](day));
      putFigures(
        pen,
        'cell',
        minutes.map((each) => (each ? formatHours(each) : '')),
        y,
      );
    }
    return { height, draw };
  });
}
