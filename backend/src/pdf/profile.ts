import {
  carelessnessNote,
  formatDate,
  interviewGuide,
  type Language,
  type Profile,
  PROFILE_WORDS,
  profileName,
  type ProfileSection,
  profileSections,
  READING_PARTS,
  readTraits,
  summarizeTraits,
  type Traits,
} from '@batente/domain';
import { UNPRINTABLE_MARK } from './printable.ts';
import {
  closeSheet,
  COLUMN_WIDTH,
  makeRoom,
  MARGIN,
  openSheet,
  printable,
  type Sheet,
  styled,
  write,
  writeHeading,
} from './sheet.ts';
import { CHART_HEIGHT, drawTraits } from './trait-chart.ts';

const UNPRINTABLE_NOTE = {
  en: `Some text could not be printed, and appears as ${UNPRINTABLE_MARK}. Open the profile in Batente to read it.`,
  pt: `Parte do texto não pôde ser impressa e aparece como ${UNPRINTABLE_MARK}. Abra o perfil no Batente para lê-la.`,
};

const LABEL_WIDTH = 124;
const ROOM_FOR_HANDWRITING = 40;

function writeLabelled(sheet: Sheet, label: string, text: string, labelWidth = LABEL_WIDTH): void {
  const width = COLUMN_WIDTH - labelWidth;
  makeRoom(sheet, 2, styled(sheet, 'body').heightOfString(text, { width }));
  const top = sheet.y;
  styled(sheet, 'quiet').text(label, MARGIN, top, { lineBreak: false });
  styled(sheet, 'body').text(printable(text), MARGIN + labelWidth, top, { width });
}

function writeSection(sheet: Sheet, { title, facts, entries }: ProfileSection): void {
  if (facts.length + entries.length === 0) return;
  writeHeading(sheet, title);
  for (const { label, value } of facts) writeLabelled(sheet, label, value);
  for (const entry of entries) {
    makeRoom(sheet, 4, 28);
    write(sheet, 'strong', entry.title);
    write(sheet, 'quiet', entry.subtitle);
    write(sheet, 'body', entry.text);
  }
}

function writeOverview(sheet: Sheet, traits: Traits, answers: Profile['answers'], language: Language): void {
  const words = PROFILE_WORDS[language];
  const careless = carelessnessNote(answers, language);
  writeHeading(sheet, words.workStyle);
  write(sheet, 'lead', summarizeTraits(traits, language));
  if (careless) {
    makeRoom(sheet, 6, 42);
    write(sheet, 'warning', careless.title);
    write(sheet, 'body', careless.text);
  }
  makeRoom(sheet, 8, CHART_HEIGHT);
  drawTraits(sheet, traits, words);
  makeRoom(sheet, 4, 24);
  write(sheet, 'small', words.disclaimer);
}

function writeReadings(sheet: Sheet, traits: Traits, language: Language): void {
  for (const reading of readTraits(traits, language)) {
    writeHeading(sheet, `${reading.name} ${reading.score.toFixed()} · ${reading.headline}`, 100);
    write(sheet, 'body', reading.atWork);
    for (const part of READING_PARTS)
      writeLabelled(sheet, PROFILE_WORDS[language].reading[part], reading[part]);
  }
}

function writeInterview(sheet: Sheet, traits: Traits, language: Language): void {
  writeHeading(sheet.addPage(), PROFILE_WORDS[language].interview);
  for (const { topic, questions } of interviewGuide(traits, language)) {
    makeRoom(sheet, 8, 72);
    write(sheet, 'strong', topic);
    for (const question of questions) {
      writeLabelled(sheet, '•', question, 12);
      sheet.y += ROOM_FOR_HANDWRITING;
    }
  }
}

/** HR's notes are left out, since a file gets passed on. */
export function profilePdf(
  profile: Profile,
  { language, company, today }: { language: Language; company: string; today: string },
): Promise<Buffer> {
  const { traits, answers, position } = profile;
  const name = profileName(profile);
  const sections = profileSections(profile, language);
  const sheet = openSheet(name, language);

  write(sheet, 'title', name);
  write(sheet, 'quiet', [position, company].filter(Boolean).join(' · '));
  if (printable(JSON.stringify([name, position, company, sections])).includes(UNPRINTABLE_MARK))
    write(sheet, 'warning', UNPRINTABLE_NOTE[language]);
  if (traits) writeOverview(sheet, traits, answers, language);
  for (const section of sections) writeSection(sheet, section);
  if (traits) {
    writeReadings(sheet, traits, language);
    writeInterview(sheet, traits, language);
  }
  return closeSheet(sheet, `Batente · ${formatDate(today)} · ${name}`);
}
