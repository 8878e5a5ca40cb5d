import { setOf } from './list.ts';

/** Frequent words that are never a typo for a term that resembles them: "primo" is no "Prime". */
export const COMMON_WORDS = setOf(`
  mae, pai, filho, filha, irmao, irma, primo, prima, tio, tia, avo, neto, neta, sogro, sogra,
  cunhado, cunhada, marido, esposa, mulher, homem, vizinho, vizinha, colega, sobrinho, sobrinha,
  namorado, namorada, crianca, familia, pessoal, galera, povo, turma, senhor, senhora, dona, dono,
  compadre, comadre, cacula, bebe, pequeno, pequena, banco, conta, caixa, casa, rua, bairro, centro,
  cidade, esquina, lugar, lado, frente, volta, caminho, porta, parte, resto, troca, novo, nova,
  grande, maior, menor, melhor, pior, legal, lindo, linda, branco, preto, verde, cheio, vazio,
  longe, perto, junto, primeiro, primeira, ultimo, ultima, proximo, proxima, sempre, como, tempo,
  vida, nome, jeito, forma, ponto, ideia, problema, aplicativo, site, grupo, mensagem, foto, video,
  plano, pacote, lata, garrafa, saco, pote, peca, item, negocio, trem, treco, troco, fazer, ficar,
  levar, pegar, passar, deixar, voltar, tomar, saber, falar, mandar, tirar, trocar, usar, estar,
  pode, faz, fez, teve, disse, falou, fome, sede, sono, medo, cozinha, sala, quarto, fila, roda,
  vaga, carta, festa, fato, fase, mesa, rede, sorte, susto, vizinhanca, sozinho, sozinha, pouquinho,
  rapidinho, loterica, mainha, painho, voinha, cria, madrinha, padrinho, vozinha, tiazinha,
`);
