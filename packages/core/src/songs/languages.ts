/** The languages offered for a song's lyrics, by ISO 639-1 code, each named in that language. */
export const songLanguageNames: Record<string, string> = {
  en: 'English', es: 'Español', pt: 'Português', af: 'Afrikaans', id: 'Bahasa Indonesia', ca: 'Català', cy: 'Cymraeg', de: 'Deutsch', fr: 'Français', it: 'Italiano', sw: 'Kiswahili', la: 'Latina', nl: 'Nederlands', no: 'Norsk', pl: 'Polski', ro: 'Română', sv: 'Svenska', tl: 'Tagalog', vi: 'Tiếng Việt', yo: 'Yorùbá', el: 'Ελληνικά', ru: 'Русский', uk: 'Українська', he: 'עברית', ar: 'العربية', fa: 'فارسی', hi: 'हिन्दी', ta: 'தமிழ்', zh: '中文', ja: '日本語', ko: '한국어',
};
