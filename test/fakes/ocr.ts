import type { Ocr } from '@foiquanto/server/features/receipts/ocr';

const COUPON = `SUPERMERCADO BOA COMPRA LTDA
CNPJ 11.222.333/0001-81
Documento Auxiliar da Nota Fiscal de Consumidor Eletrônica
Código Descrição Qtde UN Vl Unit Vl Total
1021 ARROZ TIPO 1 5KG 1 UN 28,90 28,90
2044 CAFE TORRADO 500G 2 UN 21,50 43,00
3310 LEITE INTEGRAL 1L 2 UN 7,75 15,50
Qtde total de itens 3
Valor a Pagar R$ 87,40
Dinheiro 100,00
Troco R$ 12,60
NFC-e 000004321 Série 001 13/01/2027 18:42:10`;

export interface FakeOcr extends Ocr {
  /** Sets what every photo says from now on, with one text for each pass. */
  willRead(...passes: string[]): void;
}

/** Reads any photo as R$ 87,40 of groceries on 13 January 2027, until told otherwise. */
export function createFakeOcr(): FakeOcr {
  let texts = [COUPON];
  return {
    read: () => Promise.resolve(texts),
    willRead(...passes) {
      texts = passes;
    },
  };
}
