/** Stands in for expo-localization in plain Node. */
export const getLocales = () => [{ languageCode: 'en' }];
