import type { Topic } from '../topic.ts';

export const leisure: Topic = {
  things: `
    lazer, entretenimento, ingresso, meia-entrada, cineminha, sessão de cinema, peça de teatro,
    espetáculo, stand-up, standup, festival, show de rock, show de comédia, show sertanejo,
    entrada do show, entrada da festa, camarote, abadá, open bar, couvert artístico, micareta,
    bloquinho de carnaval, bloco de carnaval, festa junina, quermesse, arraiá, vaquejada, rodeio,
    festa do peão, rave, baile, baile funk, roda de samba, noitada, karaokê, videokê, happy hour,

    festa de aniversário, festa infantil, decoração de festa, artigo de festa, buffet infantil,
    aluguel de chácara, aluguel de sítio, aluguel do salão de festa, pula-pula, cama elástica,
    piscina de bolinha, confraternização, roda gigante, montanha-russa, carrossel, pedalinho,
    tirolesa, teleférico, bondinho, passeio de barco, passeio de lancha, passeio de escuna,
    passeio a cavalo, cavalgada, piquenique, day use, cadeira na praia, mensalidade do clube,

    boliche, sinuca, bilhar, fliperama, kart, paintball, airsoft, laser tag, escape room,
    patinação, futebol, futebolzinho, futsal, fut, futebol society, futevôlei, vôlei, basquete,
    beach tennis, padel, aluguel de quadra, aluguel do campo, inscrição da corrida,
    corrida de rua, meia maratona, pescaria, vara de pesca, material de pesca, anzol, molinete,
    carretilha, surfe, surf, kitesurf, caiaque, rafting, rapel, escalada, mergulho, parapente,
    paraquedas, asa delta, jet ski,

    jogo de videogame, jogo de tabuleiro, jogo online, jogo de PS4, jogo de PS5, jogo de Xbox,
    jogo de Switch, jogo de PC, joguinho, board game, DLC, passe de batalha, Robux, V-Bucks,
    vbucks, Riot Points, FIFA Points, Free Fire, Fortnite, Roblox, Minecraft, Valorant,
    League of Legends, Counter-Strike, Call of Duty, GTA, EA FC, eFootball, Genshin, Clash Royale,
    Brawl Stars, Candy Crush, carta Pokémon, figurinha, álbum de figurinha, álbum da Copa,
    baralho, gibi, quadrinhos, palavras cruzadas, corda de violão,

    loteria, Mega-Sena, megasena, Mega da Virada, Lotofácil, Lotomania, Timemania, Dupla Sena,
    Tele Sena, bolão, raspadinha, jogo do bicho, bingo, aposta, fezinha, tigrinho, pôquer, poker,

    pré-estreia, matinê, IMAX, drive-in, orquestra, recital, sarau, show de mágica, show de humor,
    show ao vivo, pista premium, área VIP, arquibancada, entrada do cinema, entrada do museu,
    entrada do parque, entrada da balada, entrada do jogo, passaporte do parque, trio elétrico,
    ensaio de escola de samba, desfile de carnaval, fantasia de carnaval, festa julina,
    festa de réveillon, festa à fantasia, festa da firma, calourada, chopada, choppada, cervejada,
    luau, seresta, bailão, pagodinho, sambinha, Bienal do Livro,

    jogo de futebol, jogo do Flamengo, jogo do Corinthians, jogo do Palmeiras, jogo do São Paulo,
    jogo do Santos, jogo do Vasco, jogo do Fluminense, jogo do Botafogo, jogo do Grêmio,
    jogo do Inter, jogo do Cruzeiro, jogo do Galo, jogo do Atlético, jogo do Bahia,
    jogo do Vitória, jogo do Sport, jogo do Fortaleza, jogo do Ceará, jogo do Remo,
    jogo do Paysandu, jogo da seleção, mensalidade da pelada, aluguel do society, quadra de areia,
    quadra de tênis, handebol, frescobol, peteca, pingue-pongue, tênis de mesa, squash,
    pickleball, golfe, minigolfe, bocha, pebolim, arco e flecha, tiro esportivo, stand up paddle,
    windsurf, wakeboard, canoagem, canoa havaiana, boia cross, banana boat, snorkel, arvorismo,
    bungee jump, trekking, voo de parapente, salto de paraquedas, pista de gelo, pista de skate,
    toboágua, carrinho bate-bate, trenzinho, maria fumaça, passeio de trem, isca artificial,
    isca viva, linha de pesca, colônia de férias,

    jogo na Steam, jogo de celular, jogo de cartas, moeda do jogo, skin de jogo,
    diamante do Free Fire, battle pass, Valorant Points, Minecoins, PUBG, Dota, Overwatch,
    The Sims, Elden Ring, God of War, Resident Evil, Red Dead, Mario Kart, Mortal Kombat,
    Rocket League, Clash of Clans, Coin Master, Pokémon Go, Mobile Legends, CS2, CSGO, Yu-Gi-Oh,
    RPG de mesa, realidade virtual, máquina de pelúcia, cosplay, action figure, aeromodelo,
    disco de vinil, livro de colorir, Bobbie Goods, caça-palavras, sudoku, linha de crochê,
    novelo de lã, tela de pintura,

    aposta esportiva, Loteca, Super Sete, Mais Milionária, Loteria Federal, Trimania, Hiper Saúde,
    caça-níquel, Cartola FC,

    aparelhagem, isca, vara de pescar, igarapé, escuna, álbum, dominó, gift card,

    encordoamento, corda de guitarra, baqueta, partitura, afinação, luthier,
  `,
  places: `
    cinema, cine, teatro, circo, museu, planetário, zoológico, zoo, jardim botânico,
    parque de diversão, parque de diversões, parque aquático, parque temático, parquinho,
    brinquedoteca, espaço kids, balada, baladinha, boate, danceteria, casa de show, casa noturna,
    gafieira, salão de festa, estádio, autódromo, kartódromo, bilheteria, cambista, pesqueiro,
    pesque-pague, pesque e pague, balneário, lan house, cassino, DJ,

    cinemateca, cineclube, centro cultural, pinacoteca, sambódromo, escola de samba, comedy club,
    lounge, CTG, clube de campo, clube de tiro, estande de tiro, hipódromo, jockey, ludoteca,
    luderia, arcade, parque de trampolim, parque nacional, ecoparque, fazendinha, oceanário,
    termas, thermas, beach club, casa de festa, animador de festa, recreador, recreadora,
    casa de aposta, motel,
  `,
  merchants: `
    Cinemark, Cinépolis, Kinoplex, UCI, Cinesystem, Moviecom, Cineflix, Centerplex, Cineart,
    Ingresso.com, Sympla, Eventim, Ticketmaster, Ticket360, Ingresse, Blueticket,
    Bilheteria Digital, Tickets for Fun, Guichê Web, Ticket Sports, Rock in Rio, Lollapalooza,
    The Town, Tomorrowland, Oktoberfest, CCXP, Beto Carrero, Hopi Hari, Beach Park, Hot Park,
    Wet'n Wild, Thermas dos Laranjais, Playcenter, Playland, Game Station, Magic Games, MASP,
    Inhotim, Sesc,

    Steam, Steamgames, Epic Games, Nuuvem, PSN, PS Store, PlayStation Store, Nintendo eShop,
    Riot Games, Garena, Blizzard, Ubisoft, Supercell, Bet365, Betano, Sportingbet, Betfair,
    Betnacional, Superbet, EstrelaBet, Esportes da Sorte, KTO,

    Cine Araújo, Cinemais, Arcoplex, GNC Cinemas, Cinesercla, Uhuu, Shotgun, Ticketmais, BaladAPP,
    Q2 Ingressos, Ingresso Rápido, Ingresso Digital, FutebolCard, Planeta Atlântida, João Rock,
    Festival de Verão, Fortal, Carnatal, Villa Mix, Numanice, Anime Friends, Brasil Game Show,
    Snowland, Unipraias, Parque da Mônica, Animália Park, BioParque, Museu do Amanhã,
    Cristo Redentor, AABB, Impulso Park, Hotzone, Eneba, Hoyoverse, Level Up, Rockstar Games,
    Electronic Arts, Novibet, Vaidebet, PokerStars, Loterias Caixa,
  `,
  hints: `
    show, festa, festinha, rolê, rolezinho, passeio, passear, diversão, farra, resenha, churrasco,
    churras, pagode, samba, forró, carnaval, bloquinho, filme, musical, exposição, evento, jogo,
    game, skin, pelada, society, quadra, campeonato, torneio, clube, parque, praia, cachoeira,
    trilha, pesca, hobby, bet, apostei, Quina, Maracanã, Mineirão, Allianz Parque,

    🎬, 🎮, 🎟,
  `,
};
