import { fireEvent, screen } from '@testing-library/react-native';
import { router } from 'expo-router';

import help from '@/i18n/pt-BR/help';
import { buildCustomer, buildFacilityConfig } from '@test/builders';
import { renderScreen } from '@test/render';

import { FirstStepsBanner } from './FirstSteps';
import { GUIDES } from './guides';
import { SupportContactRow } from './SupportContactRow';

describe('guides', () => {
  it.each(GUIDES)('$id has an icon for each step', ({ id, stepIcons }) => {
    expect(stepIcons).toHaveLength(help.guides[id].steps.length);
  });
});

describe('FirstStepsBanner', () => {
  const config = buildFacilityConfig({ priceIntervals: [] });

  it('opens the first step that is not done', async () => {
    await renderScreen(<FirstStepsBanner />, { config });

    fireEvent.press(screen.getByText('Defina seus preços'));

    expect(router.push).toHaveBeenCalledWith('/prices');
  });

  it('disappears when dismissed', async () => {
    await renderScreen(<FirstStepsBanner />, { config });

    fireEvent.press(screen.getByRole('button', { name: 'Dispensar primeiros passos' }));

    expect(screen.queryByText(/Primeiros passos/)).toBeNull();
  });

  it('is hidden once every step is done', async () => {
    await renderScreen(<FirstStepsBanner />, { customers: [buildCustomer({ bookingCount: 1 })] });

    expect(screen.queryByText(/Primeiros passos/)).toBeNull();
  });

  it('is hidden from managers', async () => {
    await renderScreen(<FirstStepsBanner />, { config, role: 'manager' });

    expect(screen.queryByText(/Primeiros passos/)).toBeNull();
  });
});

describe('SupportContactRow', () => {
  it("opens an e-mail to the operator's address", async () => {
    const operator = { name: 'Quadras Ltda.', contactEmail: 'ajuda@example.com' };
    const { services } = await renderScreen(<SupportContactRow title="Suporte" />, {
      handlers: { 'GET /operator': () => operator },
    });

    fireEvent.press(await screen.findByText('ajuda@example.com'));

    expect(services.urlOpener.openUrl).toHaveBeenCalledWith(
      expect.stringMatching(/^mailto:ajuda@example\.com\?subject=/),
    );
  });
});
