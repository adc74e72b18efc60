/** Only a web page has a document. */
export function useDocumentLanguage(): void {}
