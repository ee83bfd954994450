import type { Language } from '@batente/domain';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { ptBR } from 'date-fns/locale/pt-BR';
import { parseISO } from 'date-fns/parseISO';
import { useTranslation } from 'react-i18next';

/** Dates come in as "2026-12-07", already in the right zone. */
interface Formats {
  /** "Monday, 7 December 2026" */
  longDate(date: string): string;
  /** "Monday, 07/12/2026", which fits a phone's heading on one line. */
  dayHeading(date: string): string;
  /** Any date-fns pattern, in the app's language. */
  date(date: string, pattern: string): string;
  /** 0 is Sunday. */
  weekday(weekday: number, width: 'long' | 'short'): string;
  /** "85 m" or "2.1 km" */
  distance(metres: number): string;
  /** "8h 05min" or "15 min" */
  duration(minutes: number): string;
}

const capitalized = (text: string): string => text.charAt(0).toUpperCase() + text.slice(1);

function createFormats(locale: typeof ptBR): Formats {
  const date = (isoDate: string, pattern: string): string => format(parseISO(isoDate), pattern, { locale });
  return {
    date,
    longDate: (isoDate) => capitalized(date(isoDate, 'PPPP')),
    dayHeading: (isoDate) => capitalized(date(isoDate, 'EEEE, dd/MM/yyyy')),
    weekday(weekday, width) {
      const name = capitalized(locale.localize.day(weekday as 0, { width: 'wide' }));
      return width === 'long' ? name : name.slice(0, 3);
    },
    distance: (metres) =>
      metres < 1000
        ? `${Math.round(metres)} m`
        : `${(metres / 1000).toLocaleString(locale.code, { maximumFractionDigits: 1 })} km`,
    duration(minutes) {
      if (minutes < 60) return `${minutes} min`;
      const hours = `${Math.floor(minutes / 60)}h`;
      return minutes % 60 === 0 ? hours : `${hours} ${String(minutes % 60).padStart(2, '0')}min`;
    },
  };
}

const formats = { en: createFormats(enGB), pt: createFormats(ptBR) };

export function useLanguage(): Language {
  return useTranslation().i18n.language as Language;
}

export function useFormats(): Formats {
  return formats[useLanguage()];
}
