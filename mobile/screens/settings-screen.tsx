import Constants from 'expo-constants';
import { useRouter } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ExportRow } from '@/components/settings/export-row';
import { MembershipGroup } from '@/components/settings/membership-group';
import { SignOutRow } from '@/components/settings/sign-out-row';
import { TitleHeader } from '@/components/ui/headers';
import { ListGroup } from '@/components/ui/list-group';
import { ListRow } from '@/components/ui/list-row';
import { Screen } from '@/components/ui/screen';
import { SegmentedControl, type SegmentOption } from '@/components/ui/segmented-control';
import { Text } from '@/components/ui/text';
import { spacing } from '@/constants/theme';
import { useAccount, useUpdateAccount } from '@/contexts/session-context';
import type { Theme } from '@/services/api/generated';

const THEME_OPTIONS: SegmentOption<Theme>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

export function SettingsScreen(): ReactElement {
  const router = useRouter();
  const account = useAccount();
  const updateAccount = useUpdateAccount();

  return (
    <Screen hasTabBar header={<TitleHeader title="Settings" />}>
      <MembershipGroup />
      <ListGroup title="Preferences">
        <SegmentedControl
          label="Theme"
          options={THEME_OPTIONS}
          value={account.theme}
          onChange={(theme) => void updateAccount({ theme })}
          style={styles.themeControl}
        />
        <ListRow
          icon="cash-outline"
          title="Currency"
          value={account.currency}
          onPress={() => router.navigate('/currency')}
        />
      </ListGroup>
      <ListGroup title="Your data">
        <ExportRow />
        <ListRow
          icon="shield-checkmark-outline"
          title="Privacy and AI"
          onPress={() => router.navigate('/privacy')}
        />
      </ListGroup>
      <ListGroup style={styles.untitledGroup}>
        <SignOutRow />
        <ListRow
          icon="trash-outline"
          title="Delete account"
          isDestructive
          onPress={() => router.navigate('/delete-account')}
        />
      </ListGroup>
      <Text variant="small" align="center">
        Perfora {Constants.expoConfig?.version}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  themeControl: { margin: spacing.sm },
  untitledGroup: { marginTop: spacing.xs },
});
