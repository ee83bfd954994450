import type { Instant, Minutes } from '../time/calendar.ts';

/** From `start` up to, and not including, `end`. */
export interface Span {
  start: Instant;
  end: Instant;
}

/** Spans that do not overlap. */
export type Spans = readonly Span[];

export const NO_SPANS: Spans = [];

export function lengthOfSpans(spans: Spans): Minutes {
  let length = 0;
  for (const { start, end } of spans) length += end - start;
  return length;
}

/** The holes may overlap. */
export function subtractSpans(spans: Spans, holes: Spans): Spans {
  let rest = spans;
  for (const hole of holes) {
    const cut: Span[] = [];
    for (const span of rest) {
      if (span.end <= hole.start || span.start >= hole.end) cut.push(span);
      else {
        if (span.start < hole.start) cut.push({ start: span.start, end: hole.start });
        if (span.end > hole.end) cut.push({ start: hole.end, end: span.end });
      }
    }
    rest = cut;
  }
  return rest;
}

export function intersectSpans(spans: Spans, others: Spans): Spans {
  if (spans.length === 0 || others.length === 0) return NO_SPANS;
  const shared: Span[] = [];
  for (const span of spans) {
    for (const other of others) {
      const start = Math.max(span.start, other.start);
      const end = Math.min(span.end, other.end);
      if (start < end) shared.push({ start, end });
    }
  }
  return shared;
}

/** In time order, with those that touch or overlap joined. */
export function mergeSpans(spans: Spans): Spans {
  const merged: Span[] = [];
  for (const { start, end } of [...spans].sort((a, b) => a.start - b.start)) {
    const last = merged.at(-1);
    if (last && start <= last.end) last.end = Math.max(last.end, end);
    else merged.push({ start, end });
  }
  return merged;
}

export function firstMinutesOf(spans: Spans, minutes: Minutes): Spans {
  const taken: Span[] = [];
  let left = minutes;
  for (const { start, end } of spans) {
    if (left <= 0) break;
    taken.push({ start, end: Math.min(end, start + left) });
    left -= end - start;
  }
  return taken;
}

export function lastMinutesOf(spans: Spans, minutes: Minutes): Spans {
  return subtractSpans(spans, firstMinutesOf(spans, lengthOfSpans(spans) - minutes));
}
