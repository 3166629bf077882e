export const ja = {};

export const en: typeof ja = {};
