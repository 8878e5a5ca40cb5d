import type { Topic } from '../topic.ts';

export const education: Topic = {
  things: `
    educação, mensalidade escolar, mensalidade da escola, mensalidade do colégio,
    mensalidade da faculdade, mensalidade da facul, mensalidade da creche, mensalidade do curso,
    matrícula da escola, matrícula da faculdade, taxa de matrícula, rematrícula, semestralidade,
    graduação, pós-graduação, MBA, mestrado, doutorado, especialização, supletivo, EAD,
    ensino médio, ensino fundamental, pré-escola, contraturno, APM,

    curso, cursinho, curso online, curso técnico, curso profissionalizante, curso de inglês,
    curso de espanhol, curso de francês, curso de informática, curso de programação,
    curso de maquiagem, curso de confeitaria, curso de manicure, curso de barbeiro,
    pré-vestibular, preparatório, aula particular, aula de inglês, aula de espanhol,
    aula de francês, aula de alemão, aula de italiano, aula de Libras, aula de matemática,
    aula de português, aula de redação, aula de reforço, reforço escolar, aula de música,
    aula de violão, aula de guitarra, aula de piano, aula de teclado, aula de bateria,
    aula de canto, aula de desenho, aula de teatro, aula de direção, workshop, bootcamp, mentoria,
    capacitação, palestra, seminário, simpósio, congresso, certificação, intercâmbio,

    vestibular, Enem, Fuvest, concurso, concurso público, inscrição do concurso,
    inscrição do Enem, taxa do Enem, taxa do concurso, prova da OAB, exame da OAB, TOEFL, IELTS,
    simulado, TCC, monografia, diploma, histórico escolar, formatura, colação de grau,
    carteirinha de estudante, carteira de estudante,

    material escolar, materiais escolares, material da escola, material didático,
    lista de material, taxa de material, uniforme escolar, uniforme da escola, farda da escola,
    fardamento escolar, mochila escolar, agenda escolar, transporte escolar, van escolar,
    van da escola, perua escolar, perua da escola, ônibus escolar, passeio da escola,
    excursão da escola, feira de ciências, feira do livro,

    livro, livrinho, livro didático, paradidático, e-book, ebook, apostila, dicionário, gramática,
    Vade Mecum, caderno, fichário, estojo, lancheira, lápis, lápis de cor, lapiseira, caneta,
    canetinha, hidrocor, marca-texto, apontador, borracha escolar, régua, compasso, transferidor,
    esquadro, giz, giz de cera, guache, tinta guache, massa de modelar, cola branca, cola bastão,
    cartolina, papel sulfite, sulfite, papel A4, folha A4, papel crepom, papel almaço,
    papel contact, resma, post-it, grampeador, calculadora científica, xerox, fotocópia,
    encadernação, plastificação,

    pós, reforço, banca de reforço, beca, plotagem, fardamento, farda,

    catequese, Bíblia, devocional, hinário, atlas, tabuada, caligrafia, cartilha, alfabetização,
    robótica, período integral, correção de redação, banco de questões, flashcard, Encceja,
    Revalida, prova de residência, prova de título, segunda chamada, prova substitutiva,
    formatação do TCC, publicação de artigo, licenciatura, bacharelado, tecnólogo, masterclass,
    minicurso, webinar, MOPP, NR10, NR35, CPA-20, álbum de formatura, festa da escola,
    olimpíada de matemática, planner, bloco de notas, pasta catálogo, papel cartão, papel vegetal,
    folha de EVA, durex, fita adesiva, clipes, corretivo líquido, fita corretiva, pincel atômico,
    lousa, quadro branco, prancheta,
  `,
  places: `
    escola, escolinha, colégio, creche, berçário, maternal, jardim de infância, faculdade, facul,
    facu, universidade, escola de idiomas, escola de inglês, escola de música, autoescola,
    auto escola, CFC, professor particular, professora particular, explicadora, papelaria,
    livraria, sebo, biblioteca, copiadora, editora,

    centro educacional, instituto de ensino, centro universitário, educandário, liceu,
    conservatório, tia da van, tio da van, tio da perua, pedagoga,
  `,
  merchants: `
    Estácio, Anhanguera, Unopar, Unip, Uninove, Uninter, Unicesumar, Uniasselvi, Uninassau,
    Unisinos, Ulbra, Unifor, Univali, Unisul, Unicid, Unifacs, Uniube, FMU, PUC, Mackenzie, FGV,
    Insper, Ibmec, ESPM, FIAP, FAAP, Anhembi Morumbi, Senac, Senai, Kumon, Wizard, Fisk, CCAA,
    CNA, Yázigi, Wise Up, Cultura Inglesa, KNN, inFlux, Open English, Cambly, Preply, italki,
    Duolingo, Babbel, Alura, Udemy, Coursera, Domestika, Rocketseat, EBAC, Hotmart, Descomplica,
    Stoodi, Estratégia Concursos, Gran Cursos, Qconcursos, AlfaCon, Passei Direto, Microlins,
    Cebrac, Vunesp, Cebraspe, Cesgranrio, Kalunga, Estante Virtual, Livraria Leitura,
    Livraria Cultura, Livraria Saraiva, Livrarias Curitiba, Tilibra, Faber-Castell, Chamex,

    Unifran, Unigranrio, UniCarioca, Unijorge, Unama, UniRitter, Feevale, Unoeste, Unisa,
    UniFatecie, Faveni, Sesi, Maple Bear, Poliedro, Bernoulli, Ferretto, Medcurso, Medway, CERS,
    IBFC, Idecan, Quadrix, Conquer, Instituto Mix, Grau Técnico, Rockfeller, Aliança Francesa,
    Goethe, Fluency, DataCamp, FTD, Stabilo, Bic, Acrilex,
  `,
  hints: `
    aula, aulinha, professor, professora, prof, matrícula, inglês, espanhol, estudo, escolar,
    semestre, impressão, borracha, calculadora, uniforme, treinamento,

    📚,

    fac,

    ensino, educacional, idiomas, estudar, disciplina, módulo, tese, dissertação, acadêmico,
    universitário, leitura, imprimir, imprimi, cópia, imersão, coach,

    período, mensalidade,

    faculd,
  `,
};
