module.exports = {
  sourceLocale: 'en',
  locales: ['en'],
  catalogs: [
    { path: '<rootDir>/build/locales/{locale}', include: ['src'], exclude: ['**/*.test.*'] },
  ],
  // The English text ships inline; see src/shell/i18n.ts.
  descriptorFields: 'message',
};
