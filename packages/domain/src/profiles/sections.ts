import { formatCpf } from '../identifiers.ts';
import type { Language } from '../language.ts';
import { formatDate } from '../time/calendar.ts';
import type { ProfileContent } from './schemas.ts';
import type { JobEntry } from './fields.ts';
import { formatPhone } from './phone.ts';
import { PROFILE_WORDS, type ProfileWords } from './words.ts';

export interface ProfileEntry {
  title?: string | null;
  subtitle?: string;
  text?: string | null;
}

export interface ProfileSection {
  step: keyof ProfileWords['sections'];
  title: string;
  facts: { label: string; value: string }[];
  entries: ProfileEntry[];
}

const joined = (parts: unknown[], separator: string): string => parts.filter(Boolean).join(separator);

/** A social name comes first, since it is how the person asked to be called. */
export function profileName({
  socialName,
  name,
  email,
}: Pick<ProfileContent, 'socialName' | 'name' | 'email'>): string {
  return socialName ?? name ?? email ?? '';
}

/** Current jobs first, then the latest. */
export function jobsInOrder(jobs: JobEntry[]): JobEntry[] {
  const rankOf = ({ current, start, end }: JobEntry): string =>
    joined([current ? '9999-99' : end, start], ' ');
  return [...jobs].sort((a, b) => rankOf(b).localeCompare(rankOf(a)));
}

function periodOf({ start, end }: JobEntry, words: ProfileWords): string | null {
  if (start && end) return `${formatDate(start)} – ${formatDate(end)}`;
  if (start) return `${words.since} ${formatDate(start)}`;
  return end ? `${words.until} ${formatDate(end)}` : null;
}

export function describeJob(job: JobEntry, language: Language): ProfileEntry & { title: string } {
  const words = PROFILE_WORDS[language];
  return {
    title: joined([job.role, job.company], ' · '),
    subtitle: joined([periodOf(job, words), job.current && words.currentJob], ' · '),
    text: job.description,
  };
}

/** A profile in words, as the review, HR's screen and the PDF all show it. What is not filled in is left out. */
export function profileSections(profile: ProfileContent, language: Language): ProfileSection[] {
  const words = PROFILE_WORDS[language];
  const { phone, cpf, educationLevel, education, experience } = profile;
  const section = (step: ProfileSection['step'], entries: ProfileEntry[]): ProfileSection => ({
    step,
    title: words.sections[step],
    facts: [],
    entries,
  });

  const facts = [
    { label: words.fields.name, value: profile.name },
    { label: words.fields.socialName, value: profile.socialName },
    { label: words.fields.email, value: profile.email },
    { label: words.fields.phone, value: phone && formatPhone(phone) },
    { label: words.fields.cpf, value: cpf && formatCpf(cpf) },
    { label: words.fields.city, value: joined([profile.city, profile.stateCode], ', ') },
  ].flatMap(({ label, value }) => (value ? [{ label, value }] : []));
  const schooling = { title: educationLevel && words.educationLevels[educationLevel], text: education };
  const jobs = jobsInOrder(experience).map((job) => describeJob(job, language));
  const languages = profile.languages.map(
    ({ name, level }) => `${name} (${words.languageLevels[level].toLowerCase()})`,
  );
  const abilities = [
    { title: words.fields.skills, text: profile.skills.join(' · ') },
    { title: words.fields.languages, text: languages.join(' · ') },
  ];

  return [
    { ...section('personal', []), facts },
    section('education', educationLevel || education ? [schooling] : []),
    section('experience', jobs.length === 0 && profile.firstJob ? [{ text: words.firstJob }] : jobs),
    section(
      'skills',
      abilities.filter(({ text }) => text),
    ),
  ];
}
