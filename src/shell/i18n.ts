import '@/platform/intl';

import { i18n } from '@lingui/core';
import { compileMessage } from '@lingui/message-utils/compileMessage';

import type { DeviceLocale } from '@/platform/locale';

const compiled = new Map<string, ReturnType<typeof compileMessage>>();

// English stays in the code beside each message's id, so there is no catalogue to fall behind.
i18n.setMessagesCompiler((message) => {
  const tokens = compiled.get(message) ?? compileMessage(message);
  compiled.set(message, tokens);
  return tokens;
});

/** English plural rules, with the device's digits and its region's separators. */
export function activateLocale({ languageTag, regionCode }: DeviceLocale): void {
  const { numberingSystem = 'latn' } = new Intl.NumberFormat(languageTag).resolvedOptions();
  const numbers = ['en', regionCode, 'u-nu', numberingSystem].filter(Boolean).join('-');
  i18n.loadAndActivate({ locale: 'en', locales: [numbers], messages: {} });
}

export { i18n };
