import type { legal as englishLegal } from '../en/legal';

export const legal: typeof englishLegal = {
  Privacy: {
    summary: {
      heading: 'W skrócie',
      text: 'Pora używa Twoich danych wyłącznie do umawiania spotkań. Nie wyświetla reklam, nie zawiera narzędzi śledzących i niczego nie sprzedaje. Za dane odpowiada organizacja, która prowadzi Twój serwer (operator). Skontaktujesz się z nią pod adresem, z którego przychodzą kody logowania.',
    },
    stored: {
      heading: 'Co przechowuje serwer',
      text: 'Twój adres e-mail, imię i nazwisko, strefę czasową i ustawienia; dostępność, wydarzenia osobiste, kontakty, zaproszenia, spotkania i powiadomienia; a także zapis każdego logowania wraz z tokenem powiadomień, jeśli na nie zezwolisz. Gdy logujesz się przez Google, przechowuje też identyfikator konta Google. Aby ograniczać nadużycia, przez krótki czas trzyma skróty adresów e-mail i IP.',
    },
    shared: {
      heading: 'Co widzą inni',
      text: 'Twoje kontakty widzą Twoje imię i nazwisko, strefę czasową oraz godziny preferowane, możliwe i niedostępne. Czas zajęty wygląda tak samo jak niedostępny, a tytułów Twoich wydarzeń nie widzi nikt inny. Uczestnicy spotkania widzą jego tytuł i termin oraz nawzajem swoje imiona i odpowiedzi. Organizator dowiaduje się, że możesz mieć kolizję terminów, ale nie wie jaką. Każda osoba, która ma Twoje zaproszenie, może zobaczyć Twoje imię i nazwisko.',
    },
    calendars: {
      heading: 'Połączone kalendarze',
      text: 'Po połączeniu Kalendarza Google Pora może odczytywać kalendarze, które należą do Ciebie. Przechowuje zaszyfrowany klucz dostępu oraz tytuły i godziny wydarzeń od 7 dni wstecz do 60 dni naprzód. Wydarzenia z kalendarza w telefonie zostają na telefonie; gdy blokowanie jest włączone, wysyłane są tylko godziny początku i końca zajętych terminów. Odłączenie kalendarza usuwa pochodzące z niego dane.',
    },
    delivery: {
      heading: 'E-maile i powiadomienia',
      text: 'Wiadomości e-mail przechodzą przez serwer pocztowy operatora. Powiadomienia push przechodzą przez bramkę operatora, a następnie przez Apple lub Google, które dostarczają je na telefon. Jedne i drugie mogą zawierać imiona, tytuły i terminy spotkań. Cała komunikacja między aplikacją a serwerem jest szyfrowana.',
    },
    device: {
      heading: 'Na Twoim urządzeniu',
      text: 'Pora przechowuje dane logowania, kopię ostatnich danych i niewysłane zmiany, aby działać bez internetu. Wylogowanie je usuwa. Aplikacja nie używa plików cookie.',
    },
    deletion: {
      heading: 'Usuwanie danych',
      text: 'W ustawieniach wybierz „Poproś o usunięcie danych”. Twoje logowania, zaproszenia i dostęp do Google wygasają od razu, a organizowane przez Ciebie spotkania zostają odwołane. Resztę usuwamy w ciągu 30 dni, zwykle w kilka minut. W historii innych osób widniejesz jako „Usunięty użytkownik”, bez wpisanych przez Ciebie tytułów. Po kopię danych i w innych sprawach, które ich dotyczą, napisz do operatora.',
    },
  },
  Terms: {
    service: {
      heading: 'Usługa',
      text: 'Pora pomaga udostępniać wolne terminy i uzgadniać spotkania. Usługę świadczy organizacja, która prowadzi Twój serwer (operator). Logując się, akceptujesz ten regulamin.',
    },
    account: {
      heading: 'Twoje konto',
      text: 'Używaj własnego adresu e-mail i dbaj o jego bezpieczeństwo: każdy, kto ma dostęp do Twojej poczty, może zalogować się na Twoje konto.',
    },
    conduct: {
      heading: 'Zasady korzystania',
      text: 'Zapraszaj tylko osoby, które spodziewają się kontaktu z Twojej strony. Nie używaj aplikacji do nękania innych, podszywania się pod nich, łamania prawa ani zakłócania działania usługi. Operator może ograniczyć lub zamknąć konto, które narusza te zasady.',
    },
    content: {
      heading: 'Twoje treści',
      text: 'To, co wpisujesz, pozostaje Twoją własnością. Pozwalasz operatorowi przechowywać te treści i pokazywać je innym zgodnie z polityką prywatności.',
    },
    liability: {
      heading: 'Brak gwarancji',
      text: 'Propozycje terminów są tak aktualne, jak dostępność i kalendarze uczestników, a powiadomienia mogą się opóźniać. W zakresie dozwolonym przez prawo Pora jest udostępniana w obecnej postaci, bez odpowiedzialności za pominięte spotkania. Nie ogranicza to Twoich praw ustawowych.',
    },
    ending: {
      heading: 'Rezygnacja',
      text: 'W każdej chwili możesz przestać korzystać z aplikacji i usunąć konto w ustawieniach.',
    },
  },
};
