import type { ReactNode } from 'react';
import { createRequiredContext } from './required-context';

export interface Confirmation {
  title: string;
  body?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  onConfirm: () => void;
}

interface Sheets {
  showSheet: (title: string, content: ReactNode) => void;
  askToConfirm: (confirmation: Confirmation) => void;
  closeSheet: () => void;
}

export const [SheetContext, useSheets] = createRequiredContext<Sheets>('SheetContext');
