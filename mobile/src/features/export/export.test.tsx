import { act, renderHook, screen, userEvent, waitFor } from '@testing-library/react-native';
import { Workbook, type Cell } from 'exceljs';

import { getErrorCodeMessage } from '@/api';
import type { ApiSchema } from '@/api/types';
import { startApp, type TestApp } from '@test/app';
import { buildBooking, buildCourt, buildCustomer, buildFacility } from '@test/builders';
import { createProblem, createWrapper, renderScreen } from '@test/render';

import { ExportScreen } from './ExportScreen';
import { listFacilitySheets } from './sheets';
import { useCustomerExport } from './useCustomerExport';
import { writeWorkbook } from './workbook';

type FacilityExport = ApiSchema<'FacilityExport'>;

const WHOLE_HISTORY = { from: null, to: null, bookingCount: 1 };

function buildExport(overrides: Partial<FacilityExport> = {}): FacilityExport {
  return {
    facility: buildFacility(),
    staff: [],
    courts: [buildCourt()],
    priceRules: [],
    customers: [buildCustomer()],
    series: [],
    bookings: [buildBooking()],
    payments: [],
    blocks: [],
    ...overrides,
  };
}

/** Reads the first data row of a sheet with ExcelJS, which shares no code with the writer. */
async function readFirstRow(bytes: Uint8Array, sheetName: string) {
  const workbook = await new Workbook().xlsx.load(bytes.buffer as ArrayBuffer);
  const sheet = workbook.getWorksheet(sheetName)!;
  const cells: Record<string, Cell> = {};
  sheet.getRow(1).eachCell((header, column) => (cells[header.text] = sheet.getCell(2, column)));
  return cells;
}

async function exportFirstRow(sheetName: string, overrides: Partial<FacilityExport>) {
  return readFirstRow(await writeWorkbook(listFacilitySheets(buildExport(overrides))), sheetName);
}

function getSharedFiles({ services }: TestApp) {
  return jest.mocked(services.fileSharer.shareFile).mock.calls.map(([file]) => file);
}

describe('the workbook', () => {
  it("has the exact times in the facility's zone, as date cells", async () => {
    const row = await exportFirstRow('Reservas', {
      facility: buildFacility({ timezone: 'America/Manaus' }),
      bookings: [
        buildBooking({
          businessDate: '2027-01-31',
          startsAt: '2027-02-01T03:30:00Z',
          endsAt: '2027-02-01T05:00:00Z',
        }),
      ],
    });

    // ExcelJS returns a cell's wall-clock time as a UTC date.
    expect([row.Dia, row['Início'], row.Fim].map((cell) => cell?.value)).toEqual([
      new Date('2027-01-31T00:00:00Z'),
      new Date('2027-01-31T23:30:00Z'),
      new Date('2027-02-01T01:00:00Z'),
    ]);
  });

  it('has amounts as numbers in reais with a currency format', async () => {
    const row = await exportFirstRow('Reservas', {
      bookings: [buildBooking({ priceCents: 120_099, paidCents: 8_750 })],
    });

    expect([row.Valor?.value, row['Valor pago']?.value]).toEqual([1200.99, 87.5]);
    expect(row.Valor?.numFmt).toBe('"R$" #,##0.00');
  });

  it.each(['=HYPERLINK("x")', '+55 Futebol', '007', 'Ana <b> & "Zé" 🎾', 'Time_x0041_'])(
    'keeps the name %s as text',
    async (name) => {
      const row = await exportFirstRow('Clientes', { customers: [buildCustomer({ name })] });

      expect(row.Nome?.value).toBe(name);
    },
  );

  it("shows a deleted customer's booking without a name or phone", async () => {
    const row = await exportFirstRow('Reservas', { customers: [] });

    expect([row.Cliente?.value, row.Telefone?.value]).toEqual(['Cliente removido', null]);
  });

  it('reports its progress in batches', async () => {
    const bookings = Array.from({ length: 1_200 }, () => buildBooking());
    const shares: number[] = [];

    await writeWorkbook(listFacilitySheets(buildExport({ bookings })), (share) => {
      shares.push(Math.round(share * 10) / 10);
    });

    expect(shares).toEqual([0, 0.4, 0.8, 1]);
  });
});

describe('ExportScreen', () => {
  it('shares the whole history by default', async () => {
    const app = await renderScreen(<ExportScreen />, {
      handlers: { 'GET /export/parts': () => [WHOLE_HISTORY], 'GET /export': () => buildExport() },
    });

    await userEvent.press(await screen.findByRole('button', { name: 'Exportar planilha' }));

    expect(await screen.findByText('Planilha gerada')).toBeOnTheScreen();
    expect(app.server.getRequests('GET /export')[0]?.query).toEqual({});
    expect(getSharedFiles(app)[0]?.fileName).toMatch(/^quadrario-[a-z-]+-2027-01-13\.xlsx$/);
  });

  it('counts the bookings of the chosen period', async () => {
    const { server } = await renderScreen(<ExportScreen />, {
      handlers: { 'GET /export/parts': () => [WHOLE_HISTORY] },
    });

    await userEvent.press(screen.getByRole('radio', { name: 'Mês passado' }));

    await waitFor(() =>
      expect(server.getRequests('GET /export/parts').at(-1)?.query).toEqual({
        from: '2026-12-01',
        to: '2026-12-31',
      }),
    );
  });

  it('exports one part of a long history at a time', async () => {
    const parts = [
      { from: null, to: '2026-06-30', bookingCount: 10_000 },
      { from: '2026-07-01', to: null, bookingCount: 2_345 },
    ];
    const app = await renderScreen(<ExportScreen />, {
      handlers: { 'GET /export/parts': () => parts, 'GET /export': () => buildExport() },
    });

    await userEvent.press(await screen.findByText('Planilha 2'));

    expect(await screen.findByText('Planilha 2 · exportada')).toBeOnTheScreen();
    expect(app.server.getRequests('GET /export')[0]?.query).toEqual({ from: '2026-07-01' });
    expect(getSharedFiles(app)[0]?.fileName).toMatch(/-parte-2\.xlsx$/);
  });

  it('shows a failed download and offers the export again', async () => {
    const failRequest = () => {
      throw createProblem(500, 'internal_error');
    };
    const app = await renderScreen(<ExportScreen />, {
      handlers: { 'GET /export/parts': () => [WHOLE_HISTORY], 'GET /export': failRequest },
    });

    await userEvent.press(await screen.findByRole('button', { name: 'Exportar planilha' }));

    expect(await screen.findByText(getErrorCodeMessage('internal_error'))).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Exportar planilha' })).toBeEnabled();
    expect(getSharedFiles(app)).toEqual([]);
  });

  it('says that it needs a connection while offline', async () => {
    await renderScreen(<ExportScreen />, { isOffline: true });

    expect(await screen.findByText(/A exportação precisa de conexão/)).toBeOnTheScreen();
  });
});

describe('useCustomerExport', () => {
  it('shares a workbook whose file name is safe for any customer name', async () => {
    const customer = buildCustomer({ name: '../Conceição D’Ávila' });
    const data = { customer, series: [], bookings: [], payments: [] };
    const app = await startApp({ handlers: { 'GET /customers/{id}/export': () => data } });
    const { result } = renderHook(useCustomerExport, { wrapper: createWrapper(app) });

    await act(() => result.current.exportCustomer(customer.id));

    const [file] = getSharedFiles(app);
    expect(file?.fileName).toBe('dados-conceicao-davila-2027-01-13.xlsx');
    expect((await readFirstRow(file!.bytes, 'Cadastro')).Nome?.value).toBe(customer.name);
  });
});
