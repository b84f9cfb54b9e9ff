import auth from './auth';
import availability from './availability';
import blocks from './blocks';
import bookingEditor from './bookingEditor';
import bookings from './bookings';
import calendar from './calendar';
import closures from './closures';
import common from './common';
import courts from './courts';
import customers from './customers';
import errors from './errors';
import dataExport from './export';
import facility from './facility';
import help from './help';
import messages from './messages';
import more from './more';
import notifications from './notifications';
import payments from './payments';
import prices from './prices';
import privacy from './privacy';
import reports from './reports';
import series from './series';
import settings from './settings';
import sports from './sports';
import staff from './staff';
import sync from './sync';
import tasks from './tasks';

export const ptBR = {
  auth,
  availability,
  blocks,
  bookingEditor,
  bookings,
  calendar,
  closures,
  common,
  courts,
  customers,
  errors,
  export: dataExport,
  facility,
  help,
  messages,
  more,
  notifications,
  payments,
  prices,
  privacy,
  reports,
  series,
  settings,
  sports,
  staff,
  sync,
  tasks,
} as const;
