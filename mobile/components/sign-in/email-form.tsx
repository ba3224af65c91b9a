import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/ui/button';
import { FormTextField } from '@/components/ui/form-text-field';
import { TextButton } from '@/components/ui/text-button';
import { emailFormSchema } from '@/lib/sign-in-input';
import { hasErrorCode } from '@/services/api/api-error';
import { getErrorMessage } from '@/services/api/error-messages';
import { requestMagicCode } from '@/services/api/generated';

function openCodeEntry(email: string): void {
  router.navigate({ pathname: '/sign-in', params: { email } });
}

export function EmailForm(): ReactElement {
  const { control, handleSubmit, setError } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: '' },
  });
  const codeRequest = useMutation({
    mutationFn: (email: string) => requestMagicCode({ email }),
    onSuccess: (_response, email) => openCodeEntry(email),
    onError: (error) => setError('email', { message: getErrorMessage(error) }),
  });
  const submitForm = handleSubmit(({ email }) => {
    // A second code would invalidate the first, and the keyboard's send key is never disabled.
    if (!codeRequest.isPending) {
      codeRequest.mutate(email);
    }
  });

  return (
    <>
      <FormTextField
        control={control}
        name="email"
        label="Email address"
        isLabelHidden
        placeholder="Email address"
        icon="mail-outline"
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        onSubmitEditing={() => void submitForm()}
      />
      <Button
        label="Email me a sign-in link"
        isLoading={codeRequest.isPending}
        onPress={() => void submitForm()}
      />
      {codeRequest.isError && hasErrorCode(codeRequest.error, 'sign_in_limit_reached') && (
        <TextButton
          label="I already have a code"
          onPress={() => openCodeEntry(codeRequest.variables)}
        />
      )}
    </>
  );
}
