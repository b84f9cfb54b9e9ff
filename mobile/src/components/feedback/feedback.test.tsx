import { act, fireEvent, screen } from '@testing-library/react-native';
import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';

import { renderScreen } from '@test/render';

import { Button, useDiscardGuard, useToast } from '..';

describe('toast', () => {
  function BlockButton({ onUndo }: { onUndo: () => void }) {
    const showToast = useToast();
    return (
      <Button
        label="Bloquear"
        onPress={() =>
          showToast({ message: 'Bloqueado', action: { label: 'Desfazer', onPress: onUndo } })
        }
      />
    );
  }

  it('runs its action and closes', async () => {
    const onUndo = jest.fn();
    await renderScreen(<BlockButton onUndo={onUndo} />);
    fireEvent.press(screen.getByRole('button', { name: 'Bloquear' }));

    fireEvent.press(screen.getByRole('button', { name: 'Desfazer' }));

    expect(onUndo).toHaveBeenCalledTimes(1);
    expect(screen.queryByText('Bloqueado')).toBeNull();
  });
});

describe('useDiscardGuard', () => {
  const backAction = { type: 'GO_BACK' };

  function EditedForm() {
    const allowExit = useDiscardGuard(true);
    return <Button label="Salvar" onPress={allowExit} />;
  }

  async function attemptExit() {
    const onPreventedExit = jest.mocked(usePreventRemove).mock.lastCall?.[1];
    await act(async () => onPreventedExit?.({ data: { action: backAction } }));
  }

  const getNavigation = useNavigation;

  it('leaves once the user agrees to discard', async () => {
    await renderScreen(<EditedForm />);
    await attemptExit();

    await act(async () => fireEvent.press(screen.getByRole('button', { name: 'Descartar' })));

    expect(getNavigation().dispatch).toHaveBeenCalledWith(backAction);
  });

  it('stays when the user keeps editing', async () => {
    await renderScreen(<EditedForm />);
    await attemptExit();

    await act(async () =>
      fireEvent.press(screen.getByRole('button', { name: 'Continuar editando' })),
    );

    expect(getNavigation().dispatch).not.toHaveBeenCalled();
  });

  it('leaves without asking after a save', async () => {
    await renderScreen(<EditedForm />);
    fireEvent.press(screen.getByRole('button', { name: 'Salvar' }));

    await attemptExit();

    expect(getNavigation().dispatch).toHaveBeenCalledWith(backAction);
  });
});
