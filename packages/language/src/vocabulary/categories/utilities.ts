import type { Topic } from '../topic.ts';

export const utilities: Topic = {
  things: `
    conta de luz, boleto da luz, fatura da luz, talão de luz, papel da luz, luz, energia,
    energia elétrica, conta de energia, fatura de energia, talão de energia, eletricidade,
    iluminação pública, religação, taxa de religação, bandeira vermelha, energia por assinatura,

    conta de água, conta d'água, conta dágua, boleto da água, fatura da água, talão de água,
    água de casa, água encanada, água e esgoto, esgoto, taxa de esgoto, taxa de água, saneamento,
    hidrômetro, caminhão-pipa, carro-pipa,

    gás, gaz, gás de cozinha, gás encanado, gás natural, conta de gás, botijão, butijão, bujão,
    botija, botijão de gás, bujão de gás, recarga de gás, GLP, P13,

    internet, internete, conta de internet, fatura da internet, plano de internet,
    mensalidade da internet, internet de casa, net de casa, conta da net, banda larga,
    fibra óptica, fibra ótica, Wi-Fi, wifi, dados móveis, pacote de dados, pacote de internet,
    TV a cabo, TV por assinatura,

    conta de telefone, conta do celular, fatura do celular, fatura do telefone, plano de celular,
    plano de telefone, plano controle, pós-pago, telefone fixo, telefonia, recarga de celular,
    recarga no celular, recarga celular, recarga do telefone, crédito de celular,
    crédito no celular, crédito celular, crédito no cel, crédito no telefone, crédito do telefone,
    chip de celular, roaming, conta da casa,

    conta da Claro, fatura da Claro, plano da Claro, recarga da Claro, recarga Claro,
    crédito da Claro, conta da Vivo, fatura da Vivo, plano da Vivo, recarga da Vivo, recarga Vivo,
    crédito da Vivo, conta da TIM, fatura da TIM, plano da TIM, recarga da TIM, recarga TIM,
    crédito da TIM, conta da Oi, fatura da Oi, plano da Oi, recarga da Oi,

    garrafão de água, garrafão,

    ponto adicional, modem, conta de consumo,

    gais,
  `,
  places: `
    companhia de energia, cia de energia, distribuidora de energia, concessionária de energia,
    companhia elétrica, companhia de água, cia de água, distribuidora de gás, depósito de gás,
    provedor, provedor de internet, operadora de celular, telecom,
  `,
  merchants: `
    Enel, Eletropaulo, CPFL, Elektro, EDP, Escelsa, Cemig, Copel, Celesc, CEEE, RGE, Coelba,
    Celpe, Cosern, Coelce, Neoenergia, Energisa, Equatorial, Celpa, Cemar, Cepisa, Ceal, Celg,
    CEB, Cemat, Enersul, Ceron, Eletroacre, Sulgipe, Amazonas Energia, Roraima Energia,
    conta da Light,

    Sabesp, Sanasa, Cedae, Águas do Rio, Águas de Niterói, Águas de Manaus, Águas de Teresina,
    Águas Guariroba, Águas Cuiabá, Prolagos, Iguá, Aegea, BRK, Copasa, Cesama, Cesan, Sanepar,
    Casan, Corsan, DMAE, SAAE, Samae, Semae, Embasa, Compesa, Cagece, Cagepa, Caern, Caema,
    Agespisa, Deso, Saneago, Caesb, Sanesul, Saneatins, Cosanpa, Caerd, Caesa, Saneacre,

    Comgás, Naturgy, Gasmig, Compagas, Sulgás, Bahiagás, Copergás, Ultragaz, Liquigás,
    Supergasbras, Copagaz, Nacional Gás, Consigaz, Fogás, Amazongás,

    TIM, TIM Controle, TIM Beta, TIM Live, Vivo Fibra, Vivo Easy, Vivo Controle, Vivo Móvel,
    Claro Net, Claro Flex, Claro Controle, Claro Fibra, Claro TV, Oi Fibra, Telefônica, Embratel,
    Algar, Sercomtel, Brisanet, Unifique, Alares, Sumicity, Giga+ Fibra, Ligga, Vero Internet,
    Desktop Internet, Nio Fibra, Starlink, HughesNet, Sky,

    Nextel, NuCel, Correios Celular, Veek, Valenet, Mhnet, Depasa, Semasa, Certel, Coprel, SCGás,
    Potigás, Cegás, Minasgás, Butano,
  `,
  hints: `
    água, net, recarga, chip, operadora, Claro, Vivo, Light,

    💡, ⚡, 💧,

    telefone,
  `,
};
