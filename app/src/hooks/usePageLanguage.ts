/** A phone's screen reader picks its own voice. Only a web page has to declare its language. */
export function usePageLanguage(): void {}
