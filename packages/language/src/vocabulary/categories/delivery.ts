import type { Topic } from '../topic.ts';

export const delivery: Topic = {
  things: `
    delivery, deliveri, delivre, tele-entrega, telentrega, tele-pizza, disk pizza, disque pizza,
    disk lanche, disk marmita, disk bebida, disk cerveja, taxa de entrega, entrega de comida,
    comida por aplicativo, comida pelo aplicativo, comida por app, comida pelo app, comida no app,
    app de comida, aplicativo de comida, pedido de comida, pedido no iFood, pedido do iFood,
  `,
  merchants: `
    iFood, i food, ifod, ifud, aifood, aifud, aifude, IFD, Rappi, Rappi Turbo, Uber Eats,
    UberEats, 99Food, 99 Food, Keeta, aiqfome, aiquefome, Zé Delivery, ZéDelivery, Delivery Much,
    James Delivery, Quero Delivery, UaiRango, Pede.ai, PedidosJá, Daki, Cornershop, Glovo, Goomer,
    Tonolucro, Plus Delivery,
  `,
  hints: `
    entregador, entregadora, entrega, motoboy, pedi comida, pedimos comida,
  `,
};
