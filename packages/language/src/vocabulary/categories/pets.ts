import type { Topic } from '../topic.ts';

export const pets: Topic = {
  things: `
    ração, ração de cachorro, ração de gato, ração de peixe, sachê de gato, sachê de cachorro,
    petisco de cachorro, petisco de gato, comida de cachorro, comida de gato, comida de peixe,
    comida de passarinho, biscoito de cachorro, osso de cachorro, bifinho, ossinho, alpiste,
    painço, catnip,

    areia de gato, areia da gata, areia higiênica, areia sanitária, granulado sanitário,
    caixa de areia, tapete higiênico, coleira, focinheira, comedouro, arranhador,
    caixa de transporte, casinha de cachorro, cama de cachorro, caminha de cachorro, cama de gato,
    caminha de gato, cama pet, roupa de cachorro, roupinha de cachorro, brinquedo de cachorro,
    brinquedo de gato, brinquedo pet, shampoo de cachorro, colar elizabetano, gaiola, terrário,
    filtro de aquário,

    banho e tosa, tosa, banho do cachorro, banho no cachorro, banho da cachorra,
    banho na cachorra, banho do gato, banho do pet, banho do dog, adestramento,
    creche do cachorro, creche pet, hotel de cachorro, hotel pet, hotelzinho do cachorro,
    hospedagem do cachorro, passeio do cachorro, táxi dog, plano pet, plano de saúde pet,
    plano de saúde do cachorro, plano de saúde do gato,

    castração, antipulgas, anti-pulgas, carrapaticida, remédio de pulga, remédio de carrapato,
    vermífugo, antirrábica, vacina antirrábica, vacina de raiva, vacina V8, vacina V10,
    consulta veterinária, consulta no veterinário, consulta na veterinária,
    consulta do veterinário, consulta com o veterinário, consulta com a veterinária,
    consulta no vet, consulta vet,

    vacina do cachorro, vacina da cachorra, vacina da cadela, vacina do gato, vacina da gata,
    vacina do pet, vacina do dog, remédio do cachorro, remédio da cachorra, remédio da cadela,
    remédio do gato, remédio da gata, remédio do pet, remédio do dog, consulta do cachorro,
    consulta da cachorra, consulta da cadela, consulta do gato, consulta da gata, consulta do pet,
    exame do cachorro, exame da cachorra, exame do gato, exame da gata, cirurgia do cachorro,
    cirurgia da cachorra, cirurgia da cadela, cirurgia do gato, cirurgia da gata,
    internação do cachorro, internação da cachorra, internação do gato, internação da gata,

    Bravecto, NexGard, Simparic, Credeli, Frontline, Seresto, Scalibor, Drontal, Vermivet,
    Capstar, Apoquel, Pedigree, Whiskas, Friskies, Royal Canin, Purina, Pro Plan, Dog Chow,
    Cat Chow, GranPlus, Gran Plus, Special Dog, Special Cat, Premier Pet, Fórmula Natural, Guabi,
    Biofresh, Pipicat, Dreamies, Churu,

    feno de coelho, mistura de sementes, farinhada, tenébrio, osso de siba, poleiro, serragem,
    peixe betta, peixe ornamental, anticloro, peitoral, guia do cachorro,
    plaquinha de identificação, cata-caca, fralda pet, microchip, vacina V4, vacina V5,
    vacina de giárdia, teste FIV e FeLV, cinomose, parvovirose, leishmaniose, eutanásia,
    cremação do cachorro, cremação pet, ferradura, casqueamento, Revolution, Advocate, Milbemax,
    Endogard, Cytopoint, Agemoxi, Dentastix, Quatree, N&D,
  `,
  places: `
    pet shop, petshop, pet center, veterinário, veterinária, vet, clínica veterinária,
    hospital veterinário, farmácia veterinária, agropecuária, agropet, casa de ração, tosador,
    tosadora, adestrador, adestradora, passeador, passeadora, dog walker, pet sitter, cat sitter,
    canil, gatil,

    aquarismo, avicultura, ferrador, estética animal, hotelzinho pet, groomer,
  `,
  merchants: `
    Cobasi, Petz, Petlove, Pet Love, Petland, Petcamp, American Pet, DogHero, Dog Hero, Zee.Dog,
    ZeeDog, Zee.Now,
  `,
  hints: `
    pet, cachorro, cachorra, cachorrinho, cachorrinha, cadela, cadelinha, cão, cãozinho, dog,
    doguinho, catioro, cusco, vira-lata, gato, gata, gatinho, gatinha, bichano, filhote, bichinho,
    animal de estimação, calopsita, periquito, papagaio, canário, passarinho, hamster,
    porquinho da índia, chinchila, coelho, jabuti, tartaruga, aquário, shih tzu, shitzu, poodle,
    pinscher, yorkshire, labrador, pitbull, buldogue, pug, spitz, pulga, carrapato, sachê,
    caminha, castrar, castrei, banho,

    🐶, 🐱, 🐕, 🐈, 🐾,

    felino, canino, bicho, auau, aumigo, lhasa, maltês, rottweiler, pastor alemão, border collie,
    dachshund, husky, beagle, chihuahua, siamês, agapornis, curió, trinca-ferro, cacatua, furão,
    betta, peixinho, cavalo, égua, potro, sarna,

    tosar, tosei,
  `,
};
