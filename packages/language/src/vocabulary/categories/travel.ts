import type { Topic } from '../topic.ts';

export const travel: Topic = {
  things: `
    passagem aérea, passagem de avião, bilhete aéreo, ponte aérea, voo, taxa de embarque, bagagem,
    despacho de mala, mala despachada, marcação de assento, remarcação de passagem, sala VIP,
    passagem rodoviária, passagem interestadual, passagem da viagem, passagem das férias,
    ônibus de viagem, ônibus leito, semileito,

    hospedagem, estadia, pernoite, diária de hotel, diária de pousada, aluguel de temporada,
    aluguel por temporada, casa de temporada, aluguel da casa de praia, aluguel da casa na praia,
    all inclusive, taxa de turismo, taxa de preservação,

    pacote de viagem, pacote turístico, pacote de férias, excursão, caravana, romaria, mochilão,
    lua de mel, cruzeiro marítimo, viagem de navio, viagem de férias, city tour,
    passeio turístico, passeio de buggy, passeio de bugue, passeio de jangada, passeio de balão,
    traslado, translado, seguro viagem, seguro de viagem, chip internacional, visto americano,
    visto de turista, visto canadense, compra de milhas, souvenir, suvenir,

    casa de praia, casa na praia, temporada,

    carro alugado, motorhome, aluguel de chalé, aluguel de cabana, glamping, meia pensão,
    pensão completa, late check-out, early check-in, upgrade de assento, assento conforto,
    mala extra, chip de viagem, taxa consular, taxa do visto, ETIAS, Eurail, lembrancinha de viagem,
    passagem internacional, peregrinação, ecoturismo, multipropriedade,
  `,
  places: `
    hotel, hotel fazenda, apart-hotel, pousada, pousadinha, hostel, albergue, resort, chalé,
    hospedaria, camping, agência de viagem, agência de turismo, agente de viagem, guia turístico,
    guia de turismo, bugueiro, companhia aérea, cia aérea, linhas aéreas, airlines,
    casa de câmbio, free shop, duty free,

    hotelaria, flat, estalagem, consulado, operadora de turismo, receptivo,
  `,
  merchants: `
    LATAM, Gol Linhas Aéreas, VoeGol, passagem da Gol, passagem na Gol, passagem pela Gol,
    Azul Linhas Aéreas, VoeAzul, Azul Viagens, passagem da Azul, passagem na Azul,
    passagem pela Azul, passagem da LATAM, passagem na LATAM, passagem pela LATAM, Voepass,
    Avianca, Copa Airlines, American Airlines, United Airlines, Air France, Air Europa,
    TAP Air Portugal, KLM, Lufthansa, Iberia, Emirates, Qatar Airways, Aerolíneas Argentinas,
    JetSmart, Flybondi, Smiles, TudoAzul, MaxMilhas, 123milhas, 123 Milhas,

    Airbnb, Air bnb, Booking, Booking.com, Decolar, CVC, Hurb, Hotel Urbano, Hoteis.com, Expedia,
    Trivago, Agoda, Hostelworld, Skyscanner, ViajaNet, Zarpo, Civitatis, GetYourGuide, Ibis,
    Accor, Mercure, Novotel, Marriott, Sheraton, Intercity, Club Med, Iberostar, Vila Galé, MSC,
    Costa Cruzeiros, Dufry, Buser, ClickBus, FlixBus, Quero Passagem, Wemobi, Viação Cometa,
    Viação Garcia, Itapemirim, Gontijo, Águia Branca, Expresso Guanabara,

    Hilton, Hyatt, Wyndham, Meliá, Holiday Inn, Best Western, Blue Tree, Slaviero, Nacional Inn,
    Tauá, Costa do Sauípe, Rio Quente, Bancorbrás, Kayak, Trip.com, Vrbo, Passagens Promo,
    Assist Card, Airalo, Holafly, Ryanair, easyJet, Sky Airline, Turkish, British Airways,
    Air Canada, Aeroméxico, ITA Airways, Rentcars, Hertz, Viação Catarinense, Viação 1001,
    Viação Ouro e Prata, Eucatur, Real Expresso, Expresso do Sul, Pássaro Marron, Guichê Virtual,
    DeÔnibus,

    voo da Gol,
  `,
  hints: `
    viagem, viajem, viajei, viajar, viajamos, viajando, férias, turismo, avião, aéreo, cruzeiro,
    navio, milhas, transfer, tour, bate e volta, Azul, TAM, TAP,

    Localiza, Unidas, ✈, 🏨,

    despachei, Gramado, Porto Seguro, Porto de Galinhas, Maceió, Noronha,
    Fernando de Noronha, Caldas Novas, Foz do Iguaçu, Jericoacoara, Maragogi, Búzios,
    Campos do Jordão, Balneário Camboriú, Floripa, Lisboa, Portugal, Paris, Europa, Orlando, Miami,
    Cancún, Buenos Aires, Bariloche, Chile, Argentina, Nordeste,

    Ubatuba, Ilhabela, Guarujá, Paraty, Arraial do Cabo, Cabo Frio, Angra, Ilha Grande, Bombinhas,
    Trancoso, Itacaré, Morro de São Paulo, Canoa Quebrada, Jeri, Jalapão, Lençóis Maranhenses,
    Chapada, Pantanal, Capitólio, Monte Verde, Ouro Preto, Pirenópolis, Serra Gaúcha, Alter do Chão,
    Uruguai, Montevidéu, Mendoza, Atacama, Machu Picchu, Punta Cana, Nova York, Londres, Itália,
    Espanha, EUA, litoral, feriadão, turístico,
  `,
};
