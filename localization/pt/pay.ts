import type { Catalogue } from '../catalogue';
import { listed } from '../counted';
import { common } from './common';

export const pay: Catalogue['pay'] = {
  rate: { class: (money) => `${money} por aula`, hour: (money) => `${money} por hora` },
  and: ' e ',
  per: 'Forma de pagamento',
  units: { class: 'Por aula', hour: 'Por hora' },
  currency: 'Moeda',
  searchCurrency: 'Buscar uma moeda',
  searchCurrencyHint: 'Pelo código, como BRL, ou pelo país.',
  noCurrency: 'Nenhuma moeda tem esse código, e nenhum país tem esse nome.',
  whichAmount: (choices) => `Você quer dizer ${listed(choices, 'ou')}?`,
  whichCurrency: (sign, chosen) => `Que moeda é “${sign}”? Não é ${chosen}, então escolha-a em Moeda.`,
  unknown: 'não informado',
  notStated: 'Pagamento não informado',
  agreed: (pay) => `Pagamento combinado: ${pay}`,
  agreedFor: (pay, amount) => `Pagamento combinado por ${amount}: ${pay}`,
  withoutRate: (count) => `${common.classes(count)} sem valor`,
  underpaid: { all: 'Abaixo do seu mínimo', some: 'Em parte abaixo do seu mínimo' },
};

export const statement: Catalogue['statement'] = {
  title: 'Extrato mensal',
  link: 'Aulas, horas e pagamento',
  heading: (month, name) =>
    name ? `${name}: aulas de ${month.toLowerCase()}` : `Aulas de ${month.toLowerCase()}`,
  line: (classes, pay, total) => `${classes}, ${pay}${total && `: ${total}`}`,
  noRate: (payText) => (payText ? `sem valor (“${payText}”)` : 'sem valor'),
  total: (total) => `Total: ${total}`,
  everyone: 'No conjunto',
  toCome: (count) => `Inclui ${common.classes(count)} ainda por dar`,
  notAnInvoice: 'Aulas reservadas, com o pagamento combinado para cada uma. Isto não é uma nota fiscal.',
  shareAll: 'Compartilhar o mês inteiro',
  shareOne: (name) => `Compartilhar o extrato de ${name}`,
  cutShort: 'Há reservas demais desde este mês para ler todas, então algumas podem estar faltando.',
  empty: 'Nenhuma aula neste mês',
  emptyBody: {
    instructor: 'As aulas que os estúdios reservam com você são somadas aqui, por estúdio.',
    studio: 'As aulas que você reserva são somadas aqui, por instrutor.',
  },
};
