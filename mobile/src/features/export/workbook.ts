import type * as Xlsx from 'xlsx';

import { t } from '@/i18n';
import type exportStrings from '@/i18n/pt-BR/export';

import { toTextCell, type Cell } from './cells';

export const WORKBOOK_MIME_TYPE =
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet';
const ROWS_PER_BATCH = 500;
/** Column widths are in characters. The padding leaves room for the header's filter button. */
const COLUMN_PADDING = 3;
const MAX_COLUMN_WIDTH = 45;

type SheetKey = keyof typeof exportStrings.sheets;
type ColumnKey = keyof typeof exportStrings.columns;

export interface Sheet {
  name: string;
  headers: string[];
  /** Functions, so that the cells can be built in batches. */
  rowBuilders: (() => Cell[])[];
}

/** `columns` maps each header's translation key to its cell, in display order. */
export function defineSheet<Row>(
  key: SheetKey,
  rows: readonly Row[],
  columns: Partial<Record<ColumnKey, (row: Row) => Cell>>,
): Sheet {
  const cellBuilders = Object.values(columns);
  return {
    name: t(`export:sheets.${key}`),
    headers: (Object.keys(columns) as ColumnKey[]).map((column) => t(`export:columns.${column}`)),
    rowBuilders: rows.map((row) => () => cellBuilders.map((buildCell) => buildCell(row))),
  };
}

/** Lets the screen draw its progress between blocks of synchronous work. */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, 0));
}

/** A formatted number is about as wide as its format. */
function getCellWidth(cell: Cell | undefined): number {
  if (!cell) return 0;
  return String(cell.t === 's' ? cell.v : (cell.z ?? cell.v)).length;
}

function getColumnWidth(rows: readonly Cell[][], columnIndex: number): number {
  const width = rows.reduce((max, row) => Math.max(max, getCellWidth(row[columnIndex])), 0);
  return Math.min(width + COLUMN_PADDING, MAX_COLUMN_WIDTH);
}

/**
 * Returns an .xlsx file. `onProgress` gets the share of rows built; after it gets 1, the file is
 * written in one synchronous step.
 */
export async function writeWorkbook(
  sheets: readonly Sheet[],
  onProgress?: (builtShare: number) => void,
): Promise<Uint8Array> {
  // Loaded on first use, to keep the library's evaluation out of the app's start.
  const { utils, write }: typeof Xlsx = require('xlsx');
  const workbook = utils.book_new();
  const totalRowCount = sheets.reduce((count, sheet) => count + sheet.rowBuilders.length, 0);
  let builtRowCount = 0;

  for (const { name, headers, rowBuilders } of sheets) {
    const rows = [headers.map(toTextCell)];
    for (const buildRow of rowBuilders) {
      if (builtRowCount % ROWS_PER_BATCH === 0) {
        onProgress?.(builtRowCount / totalRowCount);
        await yieldToEventLoop();
      }
      rows.push(buildRow());
      builtRowCount += 1;
    }
    const worksheet = utils.aoa_to_sheet(rows);
    worksheet['!cols'] = headers.map((_, index) => ({ wch: getColumnWidth(rows, index) }));
    worksheet['!autofilter'] = {
      ref: utils.encode_range({ r: 0, c: 0 }, { r: rows.length - 1, c: headers.length - 1 }),
    };
    utils.book_append_sheet(workbook, worksheet, name);
  }

  onProgress?.(1);
  await yieldToEventLoop();
  const options = { type: 'array', bookType: 'xlsx', bookSST: true, compression: true } as const;
  return new Uint8Array(write(workbook, options) as ArrayBuffer);
}
