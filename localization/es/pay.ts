import type { Catalogue } from '../catalogue';
import { listed } from '../counted';
import { common } from './common';

export const pay: Catalogue['pay'] = {
  rate: { class: (money) => `${money} por clase`, hour: (money) => `${money} por hora` },
  and: ' y ',
  per: 'Se paga',
  units: { class: 'Por clase', hour: 'Por hora' },
  currency: 'Moneda',
  searchCurrency: 'Buscar una moneda',
  searchCurrencyHint: 'Por su código, como EUR, o por país.',
  noCurrency: 'Ninguna moneda tiene ese código, ni ningún país ese nombre.',
  whichAmount: (choices) => `¿Quieres decir ${listed(choices, 'o')}?`,
  whichCurrency: (sign, chosen) => `¿Qué moneda es «${sign}»? No es ${chosen}, así que elígela en Moneda.`,
  unknown: 'sin indicar',
  notStated: 'Pago sin indicar',
  agreed: (pay) => `Pago acordado: ${pay}`,
  agreedFor: (pay, amount) => `Pago acordado por ${amount}: ${pay}`,
  withoutRate: (count) => `${common.classes(count)} sin tarifa`,
  underpaid: { all: 'Por debajo de tu mínimo', some: 'En parte bajo tu mínimo' },
};

export const statement: Catalogue['statement'] = {
  title: 'Resumen mensual',
  link: 'Clases, horas y pago',
  heading: (month, name) =>
    name ? `${name}: clases de ${month.toLowerCase()}` : `Clases de ${month.toLowerCase()}`,
  line: (classes, pay, total) => `${classes}, ${pay}${total && `: ${total}`}`,
  noRate: (payText) => (payText ? `sin tarifa («${payText}»)` : 'sin tarifa'),
  total: (total) => `Total: ${total}`,
  everyone: 'En conjunto',
  toCome: (count) => `Incluye ${common.classes(count)} por dar`,
  notAnInvoice: 'Clases reservadas, con el pago acordado para cada una. No es una factura.',
  shareAll: 'Compartir todo el mes',
  shareOne: (name) => `Compartir el resumen de ${name}`,
  cutShort: 'Hay demasiadas reservas desde este mes para leerlas todas, así que pueden faltar algunas.',
  empty: 'No hay clases este mes',
  emptyBody: {
    instructor: 'Aquí se suman, por estudio, las clases que te reservan.',
    studio: 'Aquí se suman, por instructor, las clases que reservas.',
  },
};
