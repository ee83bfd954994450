import { DAY_MINUTES, type Instant, type Minutes } from '../time/calendar.ts';
import { fromWallMinute, toWallMinute } from '../time/zones.ts';
import type { NightExtension } from './pay-rules.ts';
import type { DatePlan } from './plan.ts';
import { intersectSpans, lengthOfSpans, mergeSpans, NO_SPANS, type Span, type Spans } from './spans.ts';

// Article 73 of the labour code: night runs from 22:00 to 05:00, and its hour lasts 52 minutes and 30 seconds.
const NIGHT_STARTS = 22 * 60;
const NIGHT_ENDS = 5 * 60;
const HALF_THE_NIGHT_MIN = 210;
export const NIGHT_FACTOR = 8 / 7;

/** Article 71's longest break of 2 hours, with room to overrun it. */
const MAX_PAUSE_MIN = 150;

/** More than any change of the clocks. */
const CLOCK_CHANGE_MIN = 60;

export const reduceNight = (clockMin: Minutes): Minutes => Math.round(clockMin * NIGHT_FACTOR);

const EXTENDS: Record<NightExtension, (night: Span, presence: Span, workedMin: Minutes) => boolean> = {
  most: (_night, _presence, workedMin) => workedMin > HALF_THE_NIGHT_MIN,
  any: (_night, _presence, workedMin) => workedMin > 0,
  whole: (night, presence) => presence.start <= night.start && presence.end >= night.end,
  never: () => false,
};

/** Where the work that goes on past a night ends. Someone who was called out and went home starts afresh later. */
function endOfExtension(night: Span, worked: Spans): Instant {
  let end = night.start;
  for (const span of worked) {
    if (span.start >= night.end && span.start - end > MAX_PAUSE_MIN) break;
    end = span.end;
  }
  return Math.max(end, night.end);
}

export interface NightWork {
  spans: Spans;
  /** How much of it is after 05:00. */
  extensionMin: Minutes;
}

const NO_NIGHT_WORK: NightWork = { spans: NO_SPANS, extensionMin: 0 };

export function nightWork({ zone, startsAt, regime, payRules }: DatePlan, allWork: Spans): NightWork {
  const dawn = startsAt + NIGHT_ENDS + CLOCK_CHANGE_MIN;
  const dusk = startsAt + NIGHT_STARTS - CLOCK_CHANGE_MIN;
  if (allWork.every(({ start, end }) => start >= dawn && end <= dusk)) return NO_NIGHT_WORK;

  const worked = mergeSpans(allWork);
  const presence = { start: (worked[0] as Span).start, end: (worked.at(-1) as Span).end };
  const isExtended = EXTENDS[regime === '12x36' ? 'never' : payRules.nightExtension];
  const nights: Span[] = [];
  let withinNightsMin = 0;
  for (let day = Math.floor((toWallMinute(zone, presence.start) - NIGHT_ENDS) / DAY_MINUTES); ; day++) {
    const start = fromWallMinute(zone, day * DAY_MINUTES + NIGHT_STARTS);
    if (start >= presence.end) break;
    const night = { start, end: fromWallMinute(zone, (day + 1) * DAY_MINUTES + NIGHT_ENDS) };
    const workedMin = lengthOfSpans(intersectSpans(worked, [night]));
    withinNightsMin += workedMin;
    const end = isExtended(night, presence, workedMin) ? endOfExtension(night, worked) : night.end;
    nights.push({ start, end });
  }
  const spans = intersectSpans(worked, mergeSpans(nights));
  return { spans, extensionMin: lengthOfSpans(spans) - withinNightsMin };
}
