import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';

import { CodeInput } from '@/components/sign-in/code-input';
import { Banner } from '@/components/ui/banner';
import { Button, type Action } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { TextButton } from '@/components/ui/text-button';
import { useSession } from '@/contexts/session-context';
import { useCountdown } from '@/hooks/use-countdown';
import { CODE_LENGTH } from '@/lib/sign-in-input';
import { formatCount } from '@/lib/stamp-text';
import { hasErrorCode } from '@/services/api/api-error';
import { getErrorMessage } from '@/services/api/error-messages';
import { requestMagicCode } from '@/services/api/generated';
import { authenticateWithCode } from '@/services/sign-in';

const RESEND_DELAY_SECONDS = 30;

interface CodeFormProps {
  email: string;
  /** The code of the link that opened the screen, or an empty string. */
  linkCode: string;
}

/** Verifies the code as soon as it is complete, and offers to send a new one. */
export function CodeForm({ email, linkCode }: CodeFormProps): ReactElement {
  const { signIn } = useSession();
  const [code, setCode] = useState(linkCode);
  const { remainingSeconds, startCountdown } = useCountdown(linkCode ? 0 : RESEND_DELAY_SECONDS);

  const { mutate: verifyCode, ...verification } = useMutation({
    mutationFn: (completeCode: string) => authenticateWithCode(email, completeCode).then(signIn),
    onError(error) {
      if (hasErrorCode(error, 'invalid_code')) {
        setCode('');
      }
    },
  });
  const resend = useMutation({
    mutationFn: () => requestMagicCode({ email }),
    onSuccess() {
      changeCode('');
      startCountdown(RESEND_DELAY_SECONDS);
    },
  });

  const isComplete = code.length === CODE_LENGTH;
  useEffect(() => {
    if (isComplete) {
      verifyCode(code);
    }
  }, [isComplete, code, verifyCode]);

  function changeCode(newCode: string): void {
    if (!verification.isPending) {
      verification.reset();
      setCode(newCode);
    }
  }

  const needsNewCode = hasErrorCode(
    verification.error,
    'code_expired',
    'code_attempt_limit_reached',
  );
  const isCodeRejected = needsNewCode || hasErrorCode(verification.error, 'invalid_code');
  const requestError = (isCodeRejected ? null : verification.error) ?? resend.error;
  const resendAction: Action = {
    label: 'Send a new code',
    isLoading: resend.isPending,
    onPress: () => resend.mutate(),
  };

  return (
    <>
      <CodeInput
        code={code}
        onChangeCode={changeCode}
        error={isCodeRejected ? getErrorMessage(verification.error) : undefined}
      />
      {requestError && <Banner tone="error" message={getErrorMessage(requestError)} />}
      {resend.isSuccess && verification.isIdle && (
        <Banner tone="success" message="New code sent" detail="Earlier codes no longer work." />
      )}
      {needsNewCode ? (
        <Button {...resendAction} />
      ) : (
        <>
          <Button
            label={verification.isError && isComplete ? 'Try again' : 'Sign in'}
            disabled={!isComplete}
            isLoading={verification.isPending}
            onPress={() => verifyCode(code)}
          />
          {remainingSeconds > 0 ? (
            <Text variant="caption" align="center">
              No email? Check your spam folder.{'\n'}You can send a new code in{' '}
              {formatCount(remainingSeconds, 'second')}.
            </Text>
          ) : (
            <TextButton {...resendAction} />
          )}
        </>
      )}
    </>
  );
}
