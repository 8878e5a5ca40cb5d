import type { Topic } from '../topic.ts';

export const taxesFees: Topic = {
  things: `
    imposto, tributo, IPVA, IPTU, ITR, ITBI, ITCMD, IOF, ICMS, ISS, ISSQN, IPI, Cofins, CSLL,
    IRPF, IRPJ, IRRF, Difal, Funrural, imposto de renda, cota do IR, parcela do IR,
    declaração do IR, carnê-leão, come-cotas, malha fina, DARF, GNRE, guia do INSS, carnê do INSS,
    contribuição do INSS, INSS autônomo, guia do MEI, boleto do MEI, imposto do MEI, taxa do MEI,
    mensalidade do MEI, DASMEI, Simples Nacional, guia do Simples, dívida ativa,
    imposto de importação, taxa de importação, taxa da alfândega, taxa das blusinhas,
    taxa de lixo, taxa de incêndio, taxa de bombeiro, laudêmio, parcela do IPVA, parcela do IPTU,
    carnê do IPTU,

    multa, multinha, multa de trânsito, multa de velocidade, multa de estacionamento,
    multa por atraso, multa eleitoral, infração, licenciamento, DPVAT, SPVAT, seguro obrigatório,
    CRLV, documento do carro, documento da moto, emplacamento, placa Mercosul, vistoria veicular,
    vistoria do carro, laudo cautelar, transferência do carro, transferência da moto,
    transferência de veículo, pátio do Detran, CNH, renovação da CNH, carteira de motorista,
    habilitação, psicotécnico,

    tarifa bancária, taxa bancária, tarifa do banco, taxa do banco, tarifa da conta,
    manutenção da conta, taxa de manutenção, cesta de serviços, pacote de serviços,
    tarifa de saque, taxa de saque, tarifa de TED, taxa de TED, tarifa do Pix, taxa do Pix,
    taxa de transferência, tarifa de boleto, taxa de boleto, anuidade, anuidade do cartão,
    taxa do cartão, seguro do cartão, taxa de administração, taxa de custódia, corretagem,
    taxa de câmbio, spread, taxa da maquininha, taxa de antecipação, encargo, juros de mora,

    alvará, habite-se, AVCB, licença sanitária, licença ambiental, certidão,
    certidão de nascimento, certidão de casamento, escritura, registro de imóvel, averbação,
    procuração, reconhecimento de firma, reconhecer firma, autenticação de documento,
    cópia autenticada, apostilamento, emolumento, custas processuais, custas judiciais,
    segunda via, RG, carteira de identidade, passaporte, taxa do passaporte,
    contribuição sindical, mensalidade do sindicato, conselho de classe,

    anuidade do Coren, CRM, CRO, CRC, GRU, GTA do gado, ANTT,

    adiantamento a depositante, avaliação emergencial de crédito, aviso por SMS, ganho de capital,
    Refis, DASN, guia GPS, CCIR, taxa de marinha, contribuição de melhoria, outorga, RRT, ATPV, CRV,
    gravame, comunicação de venda, placa do carro, placa da moto, diária do pátio, exame do Detran,
    exame médico da CNH, mudança de categoria, Lei Seca, matrícula do imóvel, ata notarial,
    união estável, casamento civil, testamento, antecedentes criminais, título de eleitor,
    baixa de protesto, despacho postal, Remessa Conforme, desembaraço aduaneiro,
  `,
  places: `
    cartório, tabelião, tabelionato, despachante, sindicato, alfândega, junta comercial,
    vigilância sanitária,
  `,
  merchants: `
    Detran, Ciretran, Receita Federal, Sefaz, Secretaria da Fazenda, PGFN, Poupatempo, DNIT, PRF,
    Inmetro, Jucesp, CREA, Coren, Creci, Crefito, CREF, OAB, Ecad,

    Ibama, Incra, Cetesb, Senatran, Jucemg, Jucerja, CRP, CRMV, CRF, CRN, Cremesp, Zapay,
  `,
  hints: `
    taxa, taxinha, tarifa, taxado, taxada, multado, multada, MEI, INSS, prefeitura, documento,
    documentação, vistoria, radar,
  `,
};
