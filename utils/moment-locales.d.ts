// moment ships no types for its locales, which are imported only for their effect.
declare module 'moment/locale/*';
