// Nothing wakes a closed page. It hears of results when it is next opened.

export const startWakeUps = async (): Promise<void> => {};

export const stopWakeUps = async (): Promise<void> => {};
