import { zodResolver } from '@hookform/resolvers/zod';
import { linkOptionsSchema } from '@pora/core/api';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { useTranslation } from '@/context/appearance-context';
import { useApiMutation } from '@/hooks/use-api';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { FieldPair } from '../ui/field';
import { FormTextField } from '../ui/form-fields';

const numberTextSchema = z.string().transform((text) => (text.trim() === '' ? null : Number(text)));
const formSchema = z.object({
  maxUses: numberTextSchema.pipe(linkOptionsSchema.shape.maxUses.unwrap()),
  expiresInDays: numberTextSchema.pipe(linkOptionsSchema.shape.expiresInDays),
});

export function LinkInvitationForm() {
  const { t } = useTranslation();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { maxUses: '', expiresInDays: '14' },
  });
  const { mutate, isPending } = useApiMutation({
    mutationFn: (api, options: z.output<typeof formSchema>) =>
      api.createInvitation({ body: { channel: 'link', ...options } }),
    topics: ['contacts'],
  });
  const createLink = () => void handleSubmit((options) => mutate(options))();
  return (
    <Card>
      <FieldPair>
        <FormTextField
          control={control}
          name="maxUses"
          inputMode="numeric"
          label={t('invitations.maxUses')}
          placeholder={t('invitations.unlimited')}
          errorMessage={t('invitations.maxUsesError')}
        />
        <FormTextField
          control={control}
          name="expiresInDays"
          inputMode="numeric"
          label={t('invitations.expiresInDays')}
          errorMessage={t('invitations.expiresInDaysError')}
        />
      </FieldPair>
      <Button
        icon="link"
        label={t('invitations.createLink')}
        isBusy={isPending}
        onPress={createLink}
      />
    </Card>
  );
}
