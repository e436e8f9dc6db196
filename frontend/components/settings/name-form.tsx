import { zodResolver } from '@hookform/resolvers/zod';
import { displayNameSchema } from '@pora/core/api';
import { useForm } from 'react-hook-form';
import * as z from 'zod';
import { useTranslation } from '@/context/appearance-context';
import { useProfileEditor } from '@/hooks/use-profile';
import { formatError } from '@/locales/formatters';
import { Button } from '../ui/button';
import { FormTextField } from '../ui/form-fields';

const resolver = zodResolver(z.object({ displayName: displayNameSchema }));

interface NameFormProps {
  onSaved?: () => void;
}

export function NameForm({ onSaved }: NameFormProps) {
  const { t } = useTranslation();
  const { profile, updateProfile, isSaving, error } = useProfileEditor(onSaved);
  const { control, handleSubmit } = useForm({
    resolver,
    defaultValues: { displayName: profile.displayName },
  });
  const saveName = () => void handleSubmit((update) => updateProfile(update))();
  return (
    <>
      <FormTextField
        control={control}
        name="displayName"
        label={t('settings.name')}
        errorMessage={t('settings.nameError')}
        error={error ? formatError(t, error) : undefined}
        autoComplete="name"
        autoCapitalize="words"
        selectTextOnFocus
        onSubmitEditing={saveName}
      />
      <Button label={t('common.save')} isBusy={isSaving} onPress={saveName} />
    </>
  );
}
