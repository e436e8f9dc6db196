import { AppText } from '@/components/ui/app-text';
import { Card } from '@/components/ui/card';
import { Screen } from '@/components/ui/screen';
import { useTranslation } from '@/context/appearance-context';
import { legalDocuments } from '@/locales';
import type { ScreenProps } from '@/types/routes';

export function LegalScreen({ route }: ScreenProps<'Privacy' | 'Terms'>) {
  const { locale } = useTranslation();
  return (
    <Screen>
      {Object.values(legalDocuments[locale][route.name]).map(({ heading, text }) => (
        <Card key={heading} title={heading}>
          <AppText selectable>{text}</AppText>
        </Card>
      ))}
    </Screen>
  );
}
