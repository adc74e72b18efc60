import { useEffect } from 'react';
import { useLanguage } from '@/i18n';

/** Screen readers choose their voice by the page's language, and browsers their Chinese glyphs. */
export function useDocumentLanguage(): void {
  const lang = useLanguage();
  useEffect(() => {
    document.documentElement.lang = lang === 'zh' ? 'zh-CN' : lang;
  }, [lang]);
}
