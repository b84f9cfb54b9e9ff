import { buildCustomer } from '@test/builders';

import { getSearchIndex, searchCustomers } from './customerSearch';

const customers = [
  buildCustomer({ name: 'Maria da Conceição', phone: '+5511987654321' }),
  buildCustomer({ name: 'Érica Fontes', phone: '+5531988887777' }),
  buildCustomer({ name: 'Ana Lima', phone: '+5555991112222' }),
  buildCustomer({ name: 'Adriana Reis', phone: '+551131230000' }),
  buildCustomer({ name: 'Turma das 19', phone: '+5521970006060' }),
];

function searchNames(query: string) {
  return searchCustomers(getSearchIndex(customers), query).map(({ name }) => name);
}

describe('searchCustomers', () => {
  it('lists everyone in pt-BR order for an empty query', () => {
    expect(searchNames('')).toEqual([
      'Adriana Reis',
      'Ana Lima',
      'Érica Fontes',
      'Maria da Conceição',
      'Turma das 19',
    ]);
  });

  it.each([
    'conceicao',
    'CONCEIÇÃO ',
    'conc maria',
    '4321',
    '8765-43',
    '(11) 98765-4321',
    '+55 11 98765',
    '011987654321',
    '\u202a+55\u00a011\u00a098765\u20114321\u202c',
    'maria 4321',
  ])('finds one customer by %j', (query) => {
    expect(searchNames(query)).toEqual(['Maria da Conceição']);
  });

  it('finds a mobile number typed without its ninth digit', () => {
    expect(searchNames('(31) 8888-7777')).toEqual(['Érica Fontes']);
  });

  it('does not match 55 against the country code', () => {
    expect(searchNames('55')).toEqual(['Ana Lima']);
  });

  it('lists matches at the start of a word first', () => {
    expect(searchNames('ana')).toEqual(['Ana Lima', 'Adriana Reis']);
  });

  it('matches digits in a name as well as in phones', () => {
    expect(searchNames('19')).toEqual(['Turma das 19', 'Érica Fontes', 'Maria da Conceição']);
  });

  it('treats regular expression characters as text', () => {
    expect(searchNames('[a-z]*')).toEqual([]);
  });
});
