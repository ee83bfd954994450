/** Tells screen readers and the browser's translator which language the page is in. */
export function announceLanguage(language: string): void {
  document.documentElement.lang = language === 'pt' ? 'pt-BR' : language;
}
