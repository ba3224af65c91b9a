import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { useState } from 'react';
import { BackHandler, ScrollView, TextInput } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { pressButton } from '@/test/press-button';

import { Button } from './button';
import { Sheet } from './sheet';
import { SheetProvider } from './sheet-provider';
import { TextField } from './text-field';

function NotesSheet({ hasUnsavedChanges }: { hasUnsavedChanges: boolean }) {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button label="Open" onPress={() => setIsOpen(true)} />
      <Sheet
        title="Details"
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        hasUnsavedChanges={hasUnsavedChanges}
      >
        <TextField label="Notes" />
      </Sheet>
    </>
  );
}

async function openSheet({ hasUnsavedChanges = false } = {}) {
  await render(
    <GestureHandlerRootView>
      <SheetProvider>
        <NotesSheet hasUnsavedChanges={hasUnsavedChanges} />
      </SheetProvider>
    </GestureHandlerRootView>,
  );
  await pressButton('Open');
  await screen.findByLabelText('Notes');
}

async function expectSheetToClose() {
  await waitFor(() => expect(screen.queryByLabelText('Notes')).not.toBeOnTheScreen());
}

it('closes on Close', async () => {
  await openSheet();

  await pressButton('Close');

  await expectSheetToClose();
});

it('hides the screen behind it from screen readers', async () => {
  await openSheet();

  expect(screen.queryByRole('button', { name: 'Open' })).toBeNull();
});

it('opens again after closing', async () => {
  await openSheet();
  await pressButton('Close');

  await pressButton('Open');

  expect(await screen.findByLabelText('Notes')).toBeOnTheScreen();
});

it("closes on Android's back button", async () => {
  const addEventListener = jest.spyOn(BackHandler, 'addEventListener');
  await openSheet();

  await act(() => addEventListener.mock.lastCall[1]());

  await expectSheetToClose();
});

it('stays open when the user keeps unsaved changes', async () => {
  await openSheet({ hasUnsavedChanges: true });
  await pressButton('Close');

  await pressButton('Keep editing');

  expect(screen.getByLabelText('Notes')).toBeOnTheScreen();
});

it('closes when the user discards unsaved changes', async () => {
  await openSheet({ hasUnsavedChanges: true });
  await pressButton('Close');

  await pressButton('Discard');

  await expectSheetToClose();
});

it('scrolls to the focused input when the keyboard shrinks the sheet', async () => {
  await openSheet();
  const [scrollView] = screen.container.queryAll(({ type }) => type === 'RCTScrollView');
  jest.spyOn(TextInput.State, 'currentlyFocusedInput').mockReturnValueOnce({
    measureLayout: (_content, onSuccess) => onSuccess(0, 400, 300, 75),
  });

  await fireEvent(scrollView, 'layout', { nativeEvent: { layout: { height: 350 } } });

  expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 157, animated: false });
});
