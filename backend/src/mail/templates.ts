import type { PushMessage } from '@pora/core/api';
import type { Locale } from '@pora/core/time';
import type { Email } from './mailer.ts';

type Content = Omit<Email, 'to'>;

interface Templates {
  renderSignInCode: (code: string) => Content;
  renderInvitation: (inviterName: string, url: string) => Content;
  renderNotice: (message: PushMessage, url: string, timeZone: string) => Content;
}

function createContent(subject: string, paragraphs: string[]): Content {
  return { subject, text: paragraphs.join('\n\n') };
}

export const emailTemplates: Record<Locale, Templates> = {
  en: {
    renderSignInCode: (code) =>
      createContent(`${code} is your Pora sign-in code`, [
        `Your Pora sign-in code is ${code}.`,
        'It works once and expires in 10 minutes. If you did not ask for it, ignore this email.',
      ]),
    renderInvitation: (inviterName, url) =>
      createContent(`${inviterName} invites you to Pora`, [
        `${inviterName} wants to share availability with you on Pora, which finds a time that suits you both.`,
        url,
        'The link works once and expires in 14 days. Nothing is shared until you accept.',
      ]),
    renderNotice: ({ title, body }, url, timeZone) =>
      createContent(`Pora: ${title}`, [
        body,
        url,
        `Times are in your time zone, ${timeZone}. You can turn these emails off in Pora's Settings.`,
      ]),
  },
  pl: {
    renderSignInCode: (code) =>
      createContent(`${code} to Twój kod logowania do aplikacji Pora`, [
        `Twój kod logowania do aplikacji Pora to ${code}.`,
        'Kod jest jednorazowy i wygasa po 10 minutach. Jeśli to nie Ty próbujesz się zalogować, zignoruj tę wiadomość.',
      ]),
    renderInvitation: (inviterName, url) =>
      createContent(`${inviterName} zaprasza Cię do aplikacji Pora`, [
        `${inviterName} chce umawiać z Tobą spotkania w aplikacji Pora, która sama znajduje wspólny termin.`,
        url,
        'Link jest jednorazowy i wygasa po 14 dniach. Dopóki nie przyjmiesz zaproszenia, niczego nie udostępniamy.',
      ]),
    renderNotice: ({ title, body }, url, timeZone) =>
      createContent(`Pora: ${title}`, [
        body,
        url,
        `Godziny podajemy w Twojej strefie czasowej (${timeZone}). Te wiadomości możesz wyłączyć w ustawieniach aplikacji Pora.`,
      ]),
  },
};
