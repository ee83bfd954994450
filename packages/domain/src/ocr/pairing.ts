import type { Span, TextPage } from './page.ts';

// A label's translation, or a neighbouring column, may take a line between a label and its value.
const MAX_LINES_BELOW = 3;
const COLUMN_SLACK = 3;

// A longer run of words is a sentence, which heads nothing.
const MAX_HEADING_LENGTH = 70;

const endColumn = ({ column, text }: Span): number => column + text.length;

/** What parts a label from a later value, if it is only spaces and punctuation. */
function gapBetween(page: TextPage, label: Span, value: Span): string | null {
  const between = page.text.slice(label.end, value.start);
  return /\w/.test(between) ? null : between;
}

function isAbove(page: TextPage, label: Span, value: Span): boolean {
  const { before, after } = page.cellAround(label);
  const linesBetween = page.lines.slice(label.line + 1, value.line);
  return (
    (before + label.text + after).length <= MAX_HEADING_LENGTH &&
    value.column < endColumn(label) + COLUMN_SLACK &&
    label.column - before.length < endColumn(value) + COLUMN_SLACK &&
    linesBetween.every(
      (line) => !/\S{3}/.test(line.slice(Math.min(label.column, value.column), endColumn(value))),
    )
  );
}

/** Gives each value the label that it belongs to: the one before it, or else the one above it. */
export function pairWithLabels<Label extends Span, Value extends Span>(
  page: TextPage,
  labels: Label[],
  values: Value[],
): Map<Value, Label> {
  const pairs = new Map<Value, Label>();
  const freeLabels = new Set(labels);

  function pair(label: Label | undefined, value: Value): void {
    if (label && !pairs.has(value) && freeLabels.delete(label)) pairs.set(value, label);
  }

  function pairWithNext(fits: (label: Label, gap: string) => boolean): void {
    for (const label of freeLabels) {
      const next = values.find((value) => value.start >= label.end);
      const gap = next && gapBetween(page, label, next);
      if (next && gap != null && fits(label, gap)) pair(label, next);
    }
  }

  /** As in "…e é válido até", with the date on the next line. */
  function endsLineInMidSentence(label: Label): boolean {
    const isOnlyOne = [...freeLabels].every((other) => other === label || other.line !== label.line);
    return isOnlyOne && / (em|ate)$/.test(label.text) && /(\S+ ){3}/.test(page.cellAround(label).before);
  }

  function pairLines(upper: number, lower: number): void {
    // In "Validade: 2 anos" and "Turma: 01/02/2026", the colon shows that each already has its other half.
    const headings = [...freeLabels].filter(
      (label) => label.line === upper && !/^ ?: ?\S/.test(page.cellAround(label).after),
    );
    const cells = values.filter(
      (value) => value.line === lower && !pairs.has(value) && !/\w ?: ?$/.test(page.cellAround(value).before),
    );

    if ([upper, lower].some((line) => page.lines[line]?.includes('  '))) {
      const options = headings.flatMap((label) =>
        cells
          .filter((value) => isAbove(page, label, value))
          .map((value) => ({ label, value, offset: Math.abs(label.column - value.column) })),
      );
      for (const { label, value } of options.sort((a, b) => a.offset - b.offset)) pair(label, value);
    } else if (
      headings.length === cells.length &&
      page.lines.slice(upper + 1, lower).every((line) => !line)
    ) {
      // Text that has lost its columns still has its order.
      cells.forEach((value, index) => pair(headings[index], value));
    }
  }

  pairWithNext((_label, gap) => !gap.includes('\n') && (!gap.includes('  ') || gap.startsWith(':')));
  const valueLines = new Set(values.map((value) => value.line));
  for (let distance = 1; distance <= MAX_LINES_BELOW; distance++) {
    for (const line of valueLines) pairLines(line - distance, line);
  }
  pairWithNext((label, gap) => !gap.includes('\n') || endsLineInMidSentence(label));
  return pairs;
}
