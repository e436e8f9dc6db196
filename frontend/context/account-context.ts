import type { Account } from '@/services/account/account';
import { createRequiredContext } from './required-context';

export const [AccountContext, useAccount] = createRequiredContext<Account>('AccountContext');
