import { language } from '../strings/translated';

/** A screen reader picks its voice by the page's language. */
export function markLanguage(): void {
  document.documentElement.lang = language === 'zh' ? 'zh-CN' : 'en';
}
