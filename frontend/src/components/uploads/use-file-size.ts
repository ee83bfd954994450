import { useLanguage } from '../../i18n/formats';

/** "340 KB" or "10.1 MB". It rounds up, so that a file over the limit never reads as exactly the limit. */
export function useFileSize(): (bytes: number) => string {
  const language = useLanguage();
  return (bytes) => {
    const kilobytes = Math.ceil(bytes / 1024);
    if (kilobytes < 1000) return `${kilobytes} KB`;
    return `${(Math.ceil((kilobytes * 10) / 1024) / 10).toLocaleString(language)} MB`;
  };
}
