import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';

import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { RadioIcon } from '@/components/ui/radio-icon';
import { useIsOnline } from '@/contexts/connectivity-context';
import { useAccount, useUpdateAccount } from '@/contexts/session-context';
import { useToast } from '@/contexts/toast-context';
import { useGoBack } from '@/hooks/use-go-back';
import { getCurrencyName } from '@/lib/currencies';
import { getErrorMessage } from '@/services/api/error-messages';

/** Lists `codes` with the account's currency first. Selecting one saves it and closes the screen. */
export function CurrencyList({ codes }: { codes: string[] }): ReactElement {
  const goBack = useGoBack();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const selectedCode = useAccount().currency;
  const updateAccount = useUpdateAccount();
  const change = useMutation({
    mutationFn: (currency: string) => updateAccount({ currency }),
    onError: (error) => showToast(getErrorMessage(error), { tone: 'error' }),
  });
  const orderedCodes = [
    ...codes.filter((code) => code === selectedCode),
    ...codes.filter((code) => code !== selectedCode),
  ];

  return (
    <ListGroup footnote="Exchange rates come from the European Central Bank.">
      {orderedCodes.map((code) => (
        <ListRow
          key={code}
          title={getCurrencyName(code)}
          value={code}
          accessibilityRole="radio"
          aria-checked={code === selectedCode}
          disabled={!isOnline && code !== selectedCode}
          isLoading={change.isPending && change.variables === code}
          trailing={<RadioIcon isSelected={code === selectedCode} />}
          onPress={() =>
            code === selectedCode ? goBack() : change.mutate(code, { onSuccess: goBack })
          }
        />
      ))}
    </ListGroup>
  );
}
