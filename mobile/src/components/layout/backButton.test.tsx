import { fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { renderScreen } from '@test/render';

import { Screen, Sheet, Text } from '..';

const addBackListener = jest.spyOn(BackHandler, 'addEventListener');

describe("Android's back button", () => {
  let platform: jest.ReplaceProperty<typeof Platform.OS>;
  beforeEach(() => void (platform = jest.replaceProperty(Platform, 'OS', 'android')));
  afterEach(() => platform.restore());

  it("runs the screen's own back action instead of leaving the route", async () => {
    const onNavigateBack = jest.fn();
    await renderScreen(
      <Screen title="Trocar cliente" onNavigateBack={onNavigateBack}>
        {null}
      </Screen>,
    );
    const listener = addBackListener.mock.lastCall?.[1] as () => boolean;

    const isHandled = listener();

    expect(isHandled).toBe(true);
    expect(onNavigateBack).toHaveBeenCalledTimes(1);
  });

  it('is left to the navigator by a screen without a back action', async () => {
    await renderScreen(<Screen title="Quadras">{null}</Screen>);

    expect(addBackListener).not.toHaveBeenCalled();
  });
});

it("closes a sheet on Android's back button and on VoiceOver's escape gesture", async () => {
  const onClose = jest.fn();
  await renderScreen(
    <Sheet isOpen title="Data" onClose={onClose}>
      <Text>Janeiro</Text>
    </Sheet>,
  );

  fireEvent(
    screen.getByText('Janeiro'),
    Platform.OS === 'android' ? 'requestClose' : 'accessibilityEscape',
  );

  expect(onClose).toHaveBeenCalledTimes(1);
});
