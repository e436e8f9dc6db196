import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';
import { useTranslation } from '@/context/appearance-context';
import { SheetContext, type Confirmation } from '@/context/sheet-context';
import { AppText } from '../ui/app-text';
import { BottomSheet } from '../ui/bottom-sheet';
import { Button } from '../ui/button';

interface ConfirmationContentProps extends Confirmation {
  onClose: () => void;
}

function ConfirmationContent({
  body,
  confirmLabel,
  cancelLabel,
  isDestructive,
  onConfirm,
  onClose,
}: ConfirmationContentProps) {
  const { t } = useTranslation();

  function handleConfirm(): void {
    onClose();
    onConfirm();
  }

  return (
    <>
      {body !== undefined && <AppText color="textMuted">{body}</AppText>}
      <Button
        variant={isDestructive ? 'danger' : 'primary'}
        label={confirmLabel}
        onPress={handleConfirm}
      />
      <Button variant="plain" label={cancelLabel ?? t('common.notNow')} onPress={onClose} />
    </>
  );
}

interface SheetProviderProps {
  children: ReactNode;
}

/** Hosts the app's one sheet, because iOS cannot present a modal while another is closing. */
export function SheetProvider({ children }: SheetProviderProps) {
  const [sheet, setSheet] = useState<{ title: string; content: ReactNode } | null>(null);
  const closeSheet = () => setSheet(null);
  const showSheet = (title: string, content: ReactNode) => {
    Keyboard.dismiss();
    setSheet({ title, content });
  };
  const askToConfirm = (confirmation: Confirmation) =>
    showSheet(confirmation.title, <ConfirmationContent {...confirmation} onClose={closeSheet} />);

  return (
    <SheetContext value={{ showSheet, askToConfirm, closeSheet }}>
      {children}
      {sheet && (
        <BottomSheet title={sheet.title} onClose={closeSheet}>
          {sheet.content}
        </BottomSheet>
      )}
    </SheetContext>
  );
}
