import { render, screen } from '@testing-library/react-native';
import { ScrollView, Text } from 'react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { spacing } from '@/constants/theme';

import { ListScreen } from './list-screen';

const INSETS = { top: 47, right: 0, bottom: 34, left: 0 };

async function renderListScreen(screenProps = {}) {
  await render(
    <SafeAreaInsetsContext value={INSETS}>
      <ListScreen {...screenProps}>
        {(listProps) => <ScrollView testID="list" {...listProps} />}
      </ListScreen>
    </SafeAreaInsetsContext>,
  );
}

function getBottomPadding() {
  return screen.getByTestId('list').props.contentContainerStyle.paddingBottom;
}

it('pads the end of the list by the bottom safe area', async () => {
  await renderListScreen();

  expect(getBottomPadding()).toBe(INSETS.bottom + spacing.md);
});

it.each([
  ['tab bar', { hasTabBar: true }],
  ['footer', { footer: <Text>Footer</Text> }],
])('omits the bottom safe area above a %s', async (_, screenProps) => {
  await renderListScreen(screenProps);

  expect(getBottomPadding()).toBe(spacing.md);
});
